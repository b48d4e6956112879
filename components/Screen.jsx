import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SPACE, TOUCH } from '../constants/theme';
import { useKeyboardOpen } from '../context/keyboard';
import { usePalette } from '../context/palette';
import { useViewport } from '../context/viewport';
import { ScreenFrame, useGutters } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

/** A scrolling screen under a large title. Its `footer` stays put, above the tab bar. */
export function Screen({
  ref,
  fact,
  title,
  back,
  action,
  footer,
  wide,
  seeThrough,
  children,
  ...scrollProps
}) {
  const { canvas } = usePalette();
  const { tabBarClearance, landscape } = useViewport();
  const gutters = useGutters(wide);
  const keyboardOpen = useKeyboardOpen();
  const scroller = useRef(null);
  const content = useRef(null);
  useImperativeHandle(ref, () => scroller.current);

  useEffect(() => {
    if (!keyboardOpen) return;
    // Measuring fails, harmlessly, for a field of another screen or of a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - TOUCH) }),
      () => {},
    );
  }, [keyboardOpen]);

  const clearance = keyboardOpen ? SPACE.sm : tabBarClearance;
  // On its side, a phone has room above the keyboard for the field alone.
  const showFooter = Boolean(footer) && !(keyboardOpen && landscape);
  const spacing = {
    gap: landscape ? SPACE.md : SPACE.lg,
    paddingBottom: SPACE.sm + (showFooter ? 0 : clearance),
  };

  return (
    <ScreenFrame seeThrough={seeThrough}>
      <Animated.ScrollView ref={scroller} keyboardShouldPersistTaps="handled" {...scrollProps}>
        <View ref={content} collapsable={false} style={[gutters, spacing]}>
          {title && <ScreenHeader fact={fact} title={title} back={back} action={action} />}
          {children}
        </View>
      </Animated.ScrollView>
      {showFooter && (
        <View
          style={[styles.footer, gutters, { backgroundColor: canvas, paddingBottom: clearance }]}
        >
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACE.sm, paddingTop: SPACE.sm } });
