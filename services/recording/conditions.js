import { createBackOff } from './backOff';
import { readSupplies } from './supplies';

// These describe one mounted view. Nothing turns them off once it is gone.
const VIEW_SIGNALS = ['camera_taken', 'camera_interrupted'];

const RIVAL_SIGNALS = ['camera_taken', 'camera_busy'];

/** What a running session knows of the phone: app state, signals, supplies and the camera's health. */
export function createConditions(services) {
  const backOff = createBackOff(services.clock);
  const signals = new Set();
  let appState = services.appState.current();
  let supplies = { lowStorage: false, lowBattery: false };
  let cameraFault = null;
  let isBackingOff = false;

  const allowFilming = () =>
    appState === 'active' && !supplies.lowStorage && !supplies.lowBattery && !signals.has('heat');

  function clearFault() {
    cameraFault = null;
    isBackingOff = false;
  }

  return {
    /** As `gapReason` takes them. */
    facts: () => ({ appState, signals, cameraFault, ...supplies }),
    isInFront: () => appState === 'active',
    isCameraInterrupted: () => VIEW_SIGNALS.some((kind) => signals.has(kind)),

    hearAppState(next) {
      appState = next;
      // An app in front is not locked, whether or not the unlock was heard.
      if (next === 'active') signals.delete('lock');
    },

    hearSignal({ kind, on }) {
      if (on) signals.add(kind);
      else signals.delete(kind);
      if (on && cameraFault && kind === 'camera_taken') cameraFault = 'taken';
      if (!on && cameraFault === 'taken' && RIVAL_SIGNALS.includes(kind)) backOff.shorten();
    },

    /** Catches up with what sends no event: storage, battery and the end of a back-off. */
    async refresh() {
      supplies = await readSupplies(services, supplies);
      if (!isBackingOff || !backOff.isOver()) return;
      isBackingOff = false;
      // Android calls the camera busy for our own use too, so this counts only after letting go.
      if (signals.has('camera_busy')) cameraFault = 'taken';
    },

    cameraFailed() {
      cameraFault = signals.has('camera_taken') ? 'taken' : (cameraFault ?? 'failed');
      isBackingOff = true;
      backOff.begin();
    },
    cameraWorked: clearFault,

    /** Decides whether the view is to be mounted. A view that goes takes its troubles with it. */
    settleCamera(sessionFilms) {
      const mayFilm = sessionFilms && allowFilming();
      if (!mayFilm) clearFault();
      const isWanted = mayFilm && !isBackingOff;
      if (!isWanted) VIEW_SIGNALS.forEach((kind) => signals.delete(kind));
      return isWanted;
    },
  };
}
