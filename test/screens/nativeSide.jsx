// What lies below Expo's JavaScript on a phone. Import this before any code that uses Expo.
// Files are the stand-in that expo-file-system itself ships for jest-expo.
import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle } from 'react';
import { AppState, Platform, UIManager, View } from 'react-native';
import { createTestAppState } from '../standins/appState';
import { createFakeEncoder } from '../standins/encoder';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 5e9 }));

export const isIos = Platform.OS === 'ios';

const appState = createTestAppState();
const nudges = new Set();
let signals = null;
let stills = 0;

export const phone = {
  encoder: createFakeEncoder(isIos ? {} : { framing: 'annexB', lag: 1 }),
  /** The level of the whole phone, and on Android that of the app's window if it has its own. */
  systemBrightness: 0.7,
  windowBrightness: null,
  brightness: () => phone.windowBrightness ?? phone.systemBrightness,
  isKeptAwake: false,
  isCameraOn: false,
  isCameraTaken: false,
  permission: { status: 'granted', canAskAgain: true },
  battery: { level: 0.8, state: 1 },
  outOfBackup: new Set(),
  shareSheet: jest.fn(async () => {}),
  documentPicker: jest.fn(),

  setAppState: appState.set,
  isWatched: () => signals !== null,
  /** A signal that JavaScript sleeps through. */
  buffer: (kind, on) => signals?.push({ kind, on, at: performance.now() }),
  signal(kind, on) {
    phone.buffer(kind, on);
    nudges.forEach((nudge) => nudge());
  },
};

function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (phone.isCameraTaken) throw new Error('Failed to capture image');
      const still = new File(Paths.cache, 'Camera', `${(stills += 1)}.jpg`);
      still.create({ intermediates: true });
      return { uri: still.uri };
    },
  }));
  useEffect(() => {
    phone.isCameraOn = true;
    Promise.resolve().then(onCameraReady);
    return () => {
      phone.isCameraOn = false;
    };
  }, [onCameraReady]);
  return null;
}

class VideoPlayer extends globalThis.expo.SharedObject {
  pause() {}
  release() {}
}

const Timelapse = {
  ...phone.encoder,
  ...(isIos && { excludeFromBackup: (uri) => phone.outOfBackup.add(uri) }),
  monotonic: () => performance.now(),
  watchSignals: async () => (signals = []),
  unwatchSignals: async () => (signals = null),
  takeSignals: () => signals?.splice(0) ?? [],
  addListener(event, nudge) {
    nudges.add(nudge);
    return { remove: () => nudges.delete(nudge) };
  },
};

const ExpoBrightness = {
  getBrightnessAsync: async () => phone.brightness(),
  async setBrightnessAsync(level) {
    if (!isIos) phone.windowBrightness = level;
    else if (appState.current() !== 'background') phone.systemBrightness = level;
  },
  restoreSystemBrightnessAsync: async () => (phone.windowBrightness = null),
};

Object.assign(globalThis.expo.modules, {
  Timelapse,
  ExpoBrightness,
  ExpoBattery: {
    getBatteryLevelAsync: async () => Math.fround(phone.battery.level),
    getBatteryStateAsync: async () => phone.battery.state,
  },
  ExpoCamera: {
    getCameraPermissionsAsync: async () => phone.permission,
    requestCameraPermissionsAsync: async () => phone.permission,
  },
  ExpoDocumentPicker: { getDocumentAsync: (options) => phone.documentPicker(options) },
  ExpoKeepAwake: {
    activate: async () => (phone.isKeptAwake = true),
    deactivate: async () => (phone.isKeptAwake = false),
  },
  ExpoSharing: { shareAsync: (uri, options) => phone.shareSheet(uri, options) },
  ExpoVideo: { VideoPlayer },
});

const expoCore = jest.requireMock('expo-modules-core');
const { requireNativeViewManager } = expoCore;
expoCore.requireNativeViewManager = (name) =>
  name === 'ExpoCamera' ? CameraView : requireNativeViewManager(name);

UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined);

// A phone's views have this, and React Native's stand-ins for them do not. Nothing is laid out here.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 0, height: 0 });

Object.defineProperty(AppState, 'currentState', { get: appState.current });
AppState.addEventListener = (event, listener) => ({
  remove: event === 'change' ? appState.subscribe(listener) : () => {},
});
