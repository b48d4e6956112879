import { StyleSheet, View } from 'react-native';
import { CORNER } from '../constants/theme';
import { usePalette } from '../context/palette';
import { clamp } from '../utils/numbers';

/** `share` runs from 0 to 1. Without a `label` the bar only illustrates the words beside it. */
export function ProgressBar({ share, color = 'accent', label }) {
  const palette = usePalette();
  const percent = clamp(share, 0, 1) * 100;
  const meaning = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.bar, { backgroundColor: palette.line }]} {...meaning}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: CORNER.pill } });
