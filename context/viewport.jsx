import { createContext, useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TOUCH } from '../constants/theme';

const UPRIGHT_TABS_HEIGHT = 60;

const ViewportContext = createContext(null);

/** `frame` is the size, text scale and insets to use in place of the window's own. */
export function ViewportProvider({ frame, children }) {
  const measured = { ...useWindowDimensions(), insets: useSafeAreaInsets() };
  const { width, height, fontScale, insets } = frame ?? measured;

  const viewport = useMemo(() => {
    const landscape = width > height;
    const tabBar = {
      height: landscape ? TOUCH : UPRIGHT_TABS_HEIGHT,
      bottom: Math.max(insets.bottom, SPACE.sm),
    };
    return {
      width,
      height,
      fontScale,
      insets,
      landscape,
      tabBar,
      /** Room to leave at the foot of a screen for the floating tab bar. */
      tabBarClearance: tabBar.bottom + tabBar.height + (landscape ? SPACE.sm : SPACE.md),
      /** Large text leaves no room for things side by side. */
      cramped: width / fontScale < 280,
    };
  }, [width, height, fontScale, insets]);

  return <ViewportContext value={viewport}>{children}</ViewportContext>;
}

export const useViewport = () => useContext(ViewportContext);
