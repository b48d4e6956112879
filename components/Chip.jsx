import { ScrollView, StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TOUCH } from '../constants/theme';
import { usePalette, useWellColor } from '../context/palette';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export function Chip({ label, selected, onPress }) {
  const palette = usePalette();
  const well = useWellColor();
  return (
    <Tappable
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: selected ? palette.accentFill : well }]}>
        <AppText
          variant="detail"
          weight="semibold"
          color={selected ? 'onFill' : 'text'}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

/** One line of chips, which scrolls sideways out to the edges of the screen. */
export function ChipRow({ children, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: 240, justifyContent: 'center' },
  pill: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderRadius: CORNER.pill },
  row: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
