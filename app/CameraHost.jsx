import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { CLIP_LONG_SIDE, CLIP_SHORT_SIDE } from '../constants/limits';
import { useCameraPermission, useCameraStage } from '../context/cameraStage';
import { useForeground } from '../context/foreground';
import { useRecorder } from '../context/recording';
import { useServices } from '../context/services';

/**
 * The app's only camera view. Phones stop one that is hidden, detached or moved to another parent,
 * so it lies behind the navigators for setup and recording alike, and screens hide it by covering it.
 */
export function CameraHost() {
  const { state, scroll } = useCameraStage();
  const { frame, aiming } = useStore(state);
  const facing = useRecorder((s) => (s.session ? s.wantsCamera && s.session.camera : aiming));
  const foreground = useForeground();
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: -scroll.get() }] }));

  return (
    <Animated.View aria-hidden collapsable={false} style={[styles.host, frame, following]}>
      {facing && foreground && <Lens facing={facing} />}
    </Animated.View>
  );
}

function Lens({ facing }) {
  const { camera, cameraKit } = useServices();
  const view = useRef(null);
  const granted = useCameraPermission() === 'granted';

  useEffect(() => {
    if (!granted) camera.fail();
    return () => camera.detach();
  }, [camera, granted]);

  // A view that is mounted before the grant never captures.
  if (!granted) return null;
  return (
    <cameraKit.View
      ref={view}
      facing={facing}
      ratio="16:9"
      pictureSize={`${CLIP_LONG_SIDE}x${CLIP_SHORT_SIDE}`}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => view.current && camera.attach(view.current)}
      onMountError={() => camera.fail()}
      style={styles.lens}
    />
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  lens: { flex: 1, backgroundColor: 'black' },
});
