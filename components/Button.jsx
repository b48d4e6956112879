import { StyleSheet } from 'react-native';
import { CORNER, SPACE, TOUCH } from '../constants/theme';
import { usePalette } from '../context/palette';
import { useViewport } from '../context/viewport';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const KINDS = {
  main: { fill: 'accentFill', color: 'onFill' },
  tinted: { fill: 'accentTint', color: 'accentText' },
  plain: { color: 'accentText' },
  danger: { fill: 'dangerFill', color: 'onFill' },
  dangerTinted: { fill: 'dangerTint', color: 'dangerText' },
};

export function Button({ label, icon, kind = 'main', small, style, ...props }) {
  const { landscape, cramped } = useViewport();
  const { fill, color } = KINDS[kind];
  const own = { backgroundColor: usePalette()[fill], minHeight: small || landscape ? TOUCH : 52 };
  return (
    <Tappable aria-label={label} style={[styles.button, own, style]} {...props}>
      {icon && !cramped && <Icon name={icon} color={color} size={small ? 17 : 19} />}
      <AppText
        variant={small ? 'body' : 'heading'}
        weight="semibold"
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.card,
  },
  label: { flexShrink: 1 },
});
