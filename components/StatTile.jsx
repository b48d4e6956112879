import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const LEAST_WIDTH = 88;

export function StatTile({ icon, value, label, testID }) {
  const { fontScale } = useViewport();
  return (
    <Card accessible style={[styles.tile, { flexBasis: LEAST_WIDTH * fontScale }]}>
      {icon && <Icon name={icon} size={17} />}
      <AppText variant="figure" tabular centered testID={testID}>
        {value}
      </AppText>
      <AppText variant="overline" color="quiet" centered>
        {label}
      </AppText>
    </Card>
  );
}

/** Tiles side by side, in as many rows as they need. */
export const StatTiles = ({ style, ...props }) => <View style={[styles.tiles, style]} {...props} />;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
});
