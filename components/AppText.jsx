import { StyleSheet, Text } from 'react-native';
import { FONT, TEXT_STYLES } from '../constants/theme';
import { themedStyles } from '../context/palette';
import { useViewport } from '../context/viewport';

/** Applies the phone's text size here, not natively, so that layouts can reckon with the result. */
export function useFontSize(variant, mostScale = TEXT_STYLES[variant].mostScale ?? 2) {
  return TEXT_STYLES[variant].size * Math.min(useViewport().fontScale, mostScale);
}

/** All of the app's text. `variant` names a text style and `color` a palette entry. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight = TEXT_STYLES[variant].weight,
  mostScale,
  tabular,
  centered,
  style,
  ...props
}) {
  const { size } = TEXT_STYLES[variant];
  const fontSize = useFontSize(variant, mostScale);
  return (
    <Text
      allowFontScaling={false}
      style={[
        variants[variant],
        weights[weight],
        useInks()[color],
        fontSize !== size && sized(size, fontSize),
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const sized = (size, fontSize) => ({
  fontSize,
  lineHeight: Math.round(fontSize * (size > 17 ? 1.22 : 1.36)),
});

const styleEach = (names, styleOf) =>
  Object.fromEntries(names.map((name) => [name, styleOf(name)]));

const variants = StyleSheet.create(
  styleEach(Object.keys(TEXT_STYLES), (name) => {
    const { size, tracking, capitals } = TEXT_STYLES[name];
    return {
      ...sized(size, size),
      letterSpacing: tracking,
      textTransform: capitals ? 'uppercase' : 'none',
    };
  }),
);

const weights = StyleSheet.create(
  styleEach(Object.keys(FONT), (name) => ({ fontFamily: FONT[name] })),
);

const INKS = ['text', 'quiet', 'onFill', 'accentText', 'dangerText', 'gapText', 'goalText'];
const useInks = themedStyles((palette) => styleEach(INKS, (name) => ({ color: palette[name] })));

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
