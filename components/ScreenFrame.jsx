import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { READING_WIDTH, SPACE } from '../constants/theme';
import { usePalette } from '../context/palette';
import { useViewport } from '../context/viewport';
import { Notices } from './Notices';

/** Side padding that clears a notch and, unless `wide`, centres a readable column. */
export function useGutters(wide) {
  const { width, insets } = useViewport();
  const centring = wide ? 0 : (width - READING_WIDTH) / 2;
  return { paddingHorizontal: Math.max(insets.left, insets.right, centring) + SPACE.lg };
}

/**
 * What every screen stands in: clear of the status bar and the keyboard, under any notices.
 * A `seeThrough` one paints no canvas, so that the camera behind the navigators shows.
 */
export function ScreenFrame({ seeThrough, children }) {
  const canvas = { backgroundColor: usePalette().canvas };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, !seeThrough && canvas]}>
      <View style={[canvas, useGutters(), { paddingTop: useViewport().insets.top }]}>
        <Notices />
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
