import { createTimelapse } from '../modules/timelapse';
import { createCameraPermission } from './cameraPermission';
import { createCamera } from './device/camera';
import { createDimmer } from './dimmer';
import { createNotices } from './notices';
import { createRecorder } from './recording/recorder';
import { createBackup } from './storage/backup';
import { createLibrary } from './storage/library';
import { createSafetyCopy } from './storage/safetyCopy';
import { createSessionRepository } from './storage/sessionRepository';
import { createTicker } from './ticker';
import { createTransfer } from './transfer/transfer';

// In order: each is handed the platform's parts and the services above it.
const FACTORIES = {
  notices: createNotices,
  repository: createSessionRepository,
  library: createLibrary,
  backup: createBackup,
  safetyCopy: createSafetyCopy,
  transfer: createTransfer,
  timelapse: createTimelapse,
  camera: createCamera,
  cameraPermission: createCameraPermission,
  recorder: createRecorder,
  ticker: createTicker,
  dimmer: createDimmer,
};

/** Builds the app's services on a `platform`, whose parts docs/architecture.md lists. */
export function createServices(platform) {
  const services = { ...platform };
  for (const [name, create] of Object.entries(FACTORIES)) services[name] = create(services);
  const { repository, recorder, safetyCopy, cameraPermission, files, appState } = services;

  // A student who leaves to free some storage comes back to find the unsaved saved.
  appState.subscribe(repository.flush);

  async function prepare() {
    // A leftover that cannot be swept now is tried again at the next launch.
    const sweeping = files.sweep().catch(() => {});
    await Promise.all([repository.load(), cameraPermission.refresh(), sweeping]);
    await recorder.launch();
  }

  // Android can mount the app again while JavaScript, and a session, keep running.
  let launched;
  let caughtUp;

  return {
    ...services,
    /** All that Start needs. Its cost does not grow with the history. */
    launch: () => (launched ??= prepare()),
    /** The rest, for once the first screen shows. */
    catchUp: () => (caughtUp ??= repository.loadAll().then(() => safetyCopy.start())),
    async settled() {
      await recorder.settled();
      await caughtUp;
      await repository.settled();
      await safetyCopy.settled();
    },
  };
}
