import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { encoder, signals } from './modules/timelapse/native';
import { createServices } from './services/createServices';
import { appState } from './services/device/appState';
import { battery } from './services/device/battery';
import { cameraKit } from './services/device/cameraKit';
import { display } from './services/device/display';
import { files } from './services/device/files';
import { haptics } from './services/device/haptics';
import { links } from './services/device/links';
import { locale } from './services/device/locale';
import { phoneClock } from './services/device/phoneClock';
import { picker } from './services/device/picker';
import { sharing } from './services/device/sharing';

const services = createServices({
  appState,
  battery,
  cameraKit,
  clock: phoneClock,
  display,
  encoder,
  files,
  haptics,
  links,
  locale,
  picker,
  sharing,
  signals,
  store: AsyncStorage,
});

registerRootComponent(() => <App services={services} />);
