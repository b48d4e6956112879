import { View } from 'react-native';
import { CORNER, SPACE } from '../constants/theme';
import { themedStyles } from '../context/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says why there is nothing to show. Children are the buttons that lead on. */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} />
      </View>
      <AppText variant="figure" centered>
        {title}
      </AppText>
      {message && (
        <AppText color="quiet" centered style={styles.column}>
          {message}
        </AppText>
      )}
      {children && <View style={[styles.column, styles.actions]}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  empty: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  disc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
    borderRadius: CORNER.pill,
    backgroundColor: palette.accentTint,
  },
  column: { width: '100%', maxWidth: 340 },
  actions: { gap: SPACE.sm, marginTop: SPACE.sm },
}));
