import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard';
import { CameraStageProvider } from '../context/cameraStage';
import { ServicesContext } from '../context/services';
import { ViewportProvider } from '../context/viewport';
import { CameraHost } from './CameraHost';
import { Canvas } from './Canvas';
import { Navigator } from './Navigator';
import { useLaunch } from './useLaunch';

/** `frame` is for an app shown in part of a window: see ViewportProvider. */
export function App({ services, frame }) {
  const ready = useLaunch(services);
  if (!ready) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ViewportProvider frame={frame}>
            <CameraStageProvider>
              <Canvas>
                <CameraHost />
                <CrashGuard>
                  <Navigator />
                </CrashGuard>
              </Canvas>
            </CameraStageProvider>
          </ViewportProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
