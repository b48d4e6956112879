import { useLayoutEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { phone } from './standins/phone';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const UPRIGHT = { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 34 } };
const SIDEWAYS = { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } };

/** From this width on, the app sits in a phone-sized frame with the panel beside it. */
export const useWideWindow = () => useWindowDimensions().width >= 960;

/** Sizes the page's body as the phone's screen, and gives the app the same measures. */
export function usePhoneFrame() {
  const page = useWindowDimensions();
  const wide = useWideWindow();
  const fontScale = useStore(phone, (s) => s.textScale);
  const notch = useStore(phone, (s) => s.notch);
  const shape = useStore(phone, (s) => (s.sideways ? SIDEWAYS : UPRIGHT));
  const width = wide ? shape.width : page.width;
  const height = wide ? Math.min(shape.height, page.height - 24) : page.height;

  useLayoutEffect(() => {
    document.documentElement.classList.toggle('framed', wide);
    Object.assign(document.body.style, { width: `${width}px`, height: `${height}px` });
  }, [wide, width, height]);

  return useMemo(() => {
    const { insets } = width > height ? SIDEWAYS : UPRIGHT;
    return { width, height, fontScale, insets: notch ? insets : NO_INSETS };
  }, [width, height, fontScale, notch]);
}
