import { createContext, useContext, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useServices } from './services';

const StageContext = createContext(null);

/**
 * Joins the one camera view, which lies behind the navigators, to the window that a screen opens
 * onto it. `frame` is the window's place in `rootRef` before any `scroll`, and `aiming` is the camera
 * that setup wants to preview.
 */
export function CameraStageProvider({ children }) {
  const rootRef = useRef(null);
  const scroll = useSharedValue(0);
  const [stage] = useState(() => ({
    rootRef,
    scroll,
    state: createStore(() => ({ frame: { left: 0, top: 0, width: 9, height: 16 }, aiming: null })),
  }));
  return <StageContext value={stage}>{children}</StageContext>;
}

export const useCameraStage = () => useContext(StageContext);

export const useCameraPermission = () =>
  useStore(useServices().cameraPermission.state, (s) => s.status);
