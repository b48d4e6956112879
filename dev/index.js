import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from '../app/App';
import { createServices } from '../services/createServices';
import { haptics } from '../services/device/haptics';
import { locale } from '../services/device/locale';
import { createControls } from './controls';
import './page.css';
import { Panel } from './Panel';
import { cameraKit } from './standins/camera';
import { createBrowserEncoder } from './standins/encoder';
import { createBrowserFiles } from './standins/files';
import { appState, battery, clock, display, links, signals } from './standins/phone';
import { createDownloads, picker } from './standins/transfers';
import { usePhoneFrame } from './usePhoneFrame';

const files = createBrowserFiles();

const services = createServices({
  store: AsyncStorage,
  haptics,
  locale,
  // What a browser lacks, or the panel drives.
  clock,
  files,
  encoder: createBrowserEncoder(),
  signals,
  appState,
  battery,
  cameraKit,
  display,
  sharing: createDownloads(files),
  picker,
  links,
});

const controls = createControls(services);
window.deskreel = controls;

function DevApp() {
  return (
    <>
      <App services={services} frame={usePhoneFrame()} />
      <Panel controls={controls} />
    </>
  );
}

registerRootComponent(DevApp);
