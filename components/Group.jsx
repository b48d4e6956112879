import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { themedStyles } from '../context/palette';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with lines between them, a title above and perhaps a note below. */
export function Group({ title, note, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="overline" color="quiet" role="heading" aria-level={2} style={styles.side}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note && (
        <AppText variant="detail" color="quiet" style={styles.side}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { gap: SPACE.sm },
  side: { paddingHorizontal: SPACE.xs },
  card: { padding: 0, gap: 0 },
  line: { height: StyleSheet.hairlineWidth, marginLeft: SPACE.lg, backgroundColor: palette.line },
}));
