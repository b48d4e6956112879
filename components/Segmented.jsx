import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TOUCH } from '../constants/theme';
import { usePalette, useWellColor } from '../context/palette';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** One choice out of a few `options`, each `{ value, label }`. */
export function Segmented({ label, options, value, onChange, style }) {
  const chosen = { backgroundColor: usePalette().accentFill };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: useWellColor() }, style]}
    >
      {options.map((option) => (
        <Tappable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, option.value === value && chosen]}>
            <AppText
              variant="detail"
              weight="semibold"
              color={option.value === value ? 'onFill' : 'text'}
              mostScale={1.6}
              centered
            >
              {option.label}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', borderRadius: CORNER.control },
  target: { flexGrow: 1, minHeight: TOUCH, minWidth: TOUCH, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER.control - 3,
  },
});
