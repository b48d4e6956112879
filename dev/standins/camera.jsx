import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { cameraKit as realKit } from '../../services/device/cameraKit';
import { DeskCamera } from './DeskCamera';
import { clock, phone } from './phone';

let hasWebcam = false;
let starting = Promise.resolve();

/** Resolves once a camera that is starting has a picture, has failed, or is gone. */
export const cameraSettled = () => starting;

/** expo-camera reports ready before the browser has a picture, so this waits for the picture. */
function Webcam({ onCameraReady, onMountError, style, ...props }) {
  const wrapper = useRef(null);
  const started = useRef(null);
  const reportReady = useEffectEvent(onCameraReady);

  useEffect(() => {
    starting = new Promise((resolve) => (started.current = resolve));
    wrapper.current.querySelector('video').oncanplaythrough = () => {
      reportReady();
      started.current();
    };
    return () => started.current();
  }, []);

  function fail(error) {
    onMountError(error);
    started.current();
  }

  return (
    <View ref={wrapper} style={style}>
      <realKit.View {...props} onMountError={fail} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** The webcam, or the drawn desk where there is none. Another app can take either. */
function BrowserCamera({ ref, ...props }) {
  const source = useRef(null);
  const Source = hasWebcam ? Webcam : DeskCamera;

  useImperativeHandle(
    ref,
    () => ({
      async takePictureAsync(options) {
        // A phone shoots off the JavaScript thread, so the screen is never kept waiting for it.
        await clock.breathe();
        if (phone.getState().cameraTaken) throw new Error('Another app has the camera');
        return source.current.takePictureAsync(options);
      },
    }),
    [],
  );

  useEffect(() => {
    phone.setState({ cameraMounted: true });
    return () => phone.setState({ cameraMounted: false });
  }, []);

  return <Source ref={source} {...props} />;
}

async function browserPermission(ask) {
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  hasWebcam = devices.some(({ kind }) => kind === 'videoinput');
  if (hasWebcam) return ask();
  return (await realKit.getPermission()) === 'denied' ? 'denied' : 'granted';
}

export const cameraKit = {
  View: BrowserCamera,
  getPermission: async () =>
    phone.getState().permission ?? browserPermission(realKit.getPermission),
  async requestPermission() {
    if (phone.getState().permission === 'undetermined') phone.setState({ permission: null });
    return phone.getState().permission ?? browserPermission(realKit.requestPermission);
  },
};
