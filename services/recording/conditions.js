import { SECOND } from '../../constants/limits';
import { createBackOff } from './backOff';
import { readSupplies } from './supplies';

// These describe one mounted view. Nothing turns them off once it is gone.
const VIEW_SIGNALS = ['camera_taken', 'camera_interrupted'];

// iOS tells only a mounted view that a taken camera is free again, so the view is kept this long.
const LISTEN_FOR_RELEASE_MS = 30 * SECOND;

/** What a running session knows of the phone: app state, signals, supplies and the camera's health. */
export function createConditions(services) {
  const { clock } = services;
  const backOff = createBackOff(clock);
  const signals = new Set();
  let appState = services.appState.current();
  let supplies = { lowStorage: false, lowBattery: false };
  let cameraFault = null;
  let isBackingOff = false;
  let takenAt = null;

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
      if (kind === 'camera_taken' && on) {
        takenAt = clock.monotonic();
        cameraFault &&= 'taken';
      }
      if (kind === 'camera_busy' && !on && cameraFault === 'taken') backOff.shorten();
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
      const isTaken = signals.has('camera_taken');
      if (isTaken && clock.monotonic() - takenAt < LISTEN_FOR_RELEASE_MS) return;
      cameraFault = isTaken ? 'taken' : (cameraFault ?? 'failed');
      isBackingOff = true;
      backOff.begin();
      if (isTaken) backOff.shorten();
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
