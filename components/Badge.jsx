import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../constants/theme';
import { usePalette } from '../context/palette';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** `tone` is accent, danger, gap or goal. */
export function Badge({ label, icon, tone = 'accent' }) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={`${tone}Text`} />}
      <AppText variant="small" weight="semibold" color={`${tone}Text`} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: CORNER.pill,
  },
  label: { flexShrink: 1 },
});
