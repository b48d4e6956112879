import { Text } from 'react-native';
import { FONT, TEXT_STYLES } from '../constants/theme';
import { usePalette } from '../context/palette';
import { useViewport } from '../context/viewport';

/** Applies the phone's text size here, not natively, so that layouts can reckon with the result. */
export function useTextStyle(variant, { weight, mostScale } = {}) {
  const base = TEXT_STYLES[variant];
  const fontSize = base.size * Math.min(useViewport().fontScale, mostScale ?? base.mostScale ?? 2);
  return {
    fontFamily: FONT[weight ?? base.weight],
    fontSize,
    lineHeight: Math.round(fontSize * (base.size > 17 ? 1.22 : 1.36)),
    letterSpacing: base.tracking,
    textTransform: base.capitals ? 'uppercase' : 'none',
  };
}

/** All of the app's text. `variant` names a text style and `color` a palette entry. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  mostScale,
  tabular,
  centered,
  style,
  ...props
}) {
  const own = {
    ...useTextStyle(variant, { weight, mostScale }),
    color: usePalette()[color],
    ...(tabular && { fontVariant: ['tabular-nums'] }),
    ...(centered && { textAlign: 'center' }),
  };
  return <Text allowFontScaling={false} style={[own, style]} {...props} />;
}
