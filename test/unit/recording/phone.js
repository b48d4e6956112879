import { SECOND } from '../../../constants/limits';
import { createTimelapse } from '../../../modules/timelapse';
import { createCamera } from '../../../services/device/camera';
import { createNotices } from '../../../services/notices';
import { createRecorder } from '../../../services/recording/recorder';
import { createSessionRepository } from '../../../services/storage/sessionRepository';
import { createTestAppState } from '../../standins/appState';
import { createTestCameraView } from '../../standins/cameraView';
import { createTestClock } from '../../standins/clock';
import { createFakeEncoder } from '../../standins/encoder';
import { createMemoryFiles } from '../../standins/files';
import { createTestSignals } from '../../standins/signals';
import { createMemoryStore } from '../../standins/store';

const CHOICES = { subject: 'Maths', camera: 'back', videoEnabled: true, clockInClip: false };

/** One run of the app: the real recorder, repository and capture module, on stand-ins. */
function createApp({ clock: phoneClock, store, files, power }, encoderOptions) {
  let isAlive = true;
  const after = (ms, callback) => phoneClock.after(ms, () => isAlive && callback());
  const clock = { ...phoneClock, after };
  const notices = createNotices();
  const encoder = createFakeEncoder(encoderOptions);
  const display = { isAwake: false, keepAwake: (on) => (display.isAwake = on) };
  const services = {
    notices,
    display,
    camera: createCamera(),
    timelapse: createTimelapse({ encoder, files, clock }),
    repository: createSessionRepository({ store, notices, clock }),
    signals: createTestSignals(clock),
    appState: createTestAppState(),
    battery: { read: async () => ({ ...power }) },
  };
  const recorder = createRecorder({ ...services, clock, files });
  const view = createTestCameraView({ camera: services.camera, clock, files });
  recorder.state.subscribe(({ wantsCamera }) => view.setMounted(wantsCamera));
  return { ...services, recorder, encoder, view, die: () => (isAlive = false) };
}

/** A phone with the app launched on it, and what a student can do to it. */
export async function launchPhone({
  intervalSec = 4,
  encoder,
  store = createMemoryStore(),
  files = createMemoryFiles(),
} = {}) {
  const clock = createTestClock();
  const phone = {
    clock,
    store,
    files,
    power: { level: 0.8, charging: false },

    state: () => phone.recorder.state.getState(),
    history: () => phone.repository.state.getState().sessions,
    shownNotices: () => phone.notices.state.getState().kinds,

    /** Timers stop while the app is in the background. */
    async wait(ms) {
      await clock.advance(0);
      if (phone.appState.current() === 'background') clock.sleep(ms);
      else await clock.advance(ms);
    },
    async start(choices) {
      phone.recorder.start({ ...CHOICES, ...choices });
      await clock.advance(0);
    },
    /** Resolves to the finished session. */
    async end() {
      await phone.recorder.end();
      await phone.recorder.settled();
      return phone.history()[0];
    },
    /** Sends the app to the background, for the signal 'lock' or 'call', or for no known cause. */
    leave(signal) {
      phone.appState.set('background');
      if (signal) phone.signals.send(signal);
    },
    comeBack() {
      phone.signals.buffer('lock', false);
      phone.signals.buffer('call', false);
      phone.appState.set('active');
    },
    kill() {
      phone.die();
      phone.store = phone.store.relaunch();
      phone.files = phone.files.relaunch();
    },
    /** Opens the app as far as its first screen, with recovery yet to run. */
    async open() {
      Object.assign(phone, createApp(phone, encoder));
      await phone.repository.load();
    },
    async launch() {
      await phone.open();
      await phone.recorder.launch();
      await phone.recorder.settled();
    },
    async killAndLaunch(afterMs = SECOND) {
      await clock.advance(0);
      phone.kill();
      clock.sleep(afterMs);
      await phone.launch();
    },
  };
  await phone.launch();
  await phone.repository.saveSettings({ intervalSec });
  return phone;
}

/** The same, with a session started. Options that are not the phone's are Start's choices. */
export async function startPhone({ intervalSec, encoder, store, files, ...choices } = {}) {
  const phone = await launchPhone({ intervalSec, encoder, store, files });
  await phone.start(choices);
  return phone;
}
