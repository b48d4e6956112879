import { StyleSheet, TextInput, View } from 'react-native';
import { CORNER, FONT, SPACE } from '../constants/theme';
import { usePalette, useWellColor } from '../context/palette';
import { limitText } from '../utils/text';
import { AppText, useFontSize } from './AppText';
import { Icon } from './Icon';

/** `most` limits the characters typed. With an `icon`, the label is for screen readers only. */
export function TextField({
  label,
  icon,
  most = Infinity,
  multiline,
  onChangeText,
  style,
  ...props
}) {
  const palette = usePalette();
  const fontSize = useFontSize('heading');
  return (
    <View style={[styles.field, style]}>
      {!icon && (
        <AppText variant="overline" color="quiet" aria-hidden style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={styles.well}>
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          multiline={multiline}
          enterKeyHint={multiline ? undefined : 'done'}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          placeholderTextColor={palette.quiet}
          onChangeText={(text) => onChangeText(limitText(text.trimStart(), most))}
          style={[
            styles.input,
            { fontSize, color: palette.text, backgroundColor: useWellColor() },
            icon && styles.afterIcon,
            multiline && styles.multiline,
          ]}
          {...props}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="quiet" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  label: { paddingHorizontal: SPACE.xs },
  well: { justifyContent: 'center' },
  input: {
    fontFamily: FONT.regular,
    width: '100%',
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: CORNER.control,
  },
  afterIcon: { paddingLeft: 40 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
});
