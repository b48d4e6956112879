import { Camera, CameraView } from 'expo-camera';
import { Platform } from 'react-native';

let askedThisRun = false;

/** The camera's view, and its permission: 'granted', 'undetermined' or 'denied'. */
export const cameraKit = {
  View: CameraView,
  async getPermission() {
    const { status, canAskAgain } = await Camera.getCameraPermissionsAsync();
    // Android reports a lapsed "Only this time" as denied, though the student never said no.
    const worthAsking = Platform.OS === 'android' && canAskAgain && !askedThisRun;
    return status === 'denied' && worthAsking ? 'undetermined' : status;
  },
  async requestPermission() {
    askedThisRun = true;
    return (await Camera.requestCameraPermissionsAsync()).status;
  },
};
