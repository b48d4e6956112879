import { sampleHistory } from './sampleHistory';
import { cameraSettled } from './standins/camera';
import { phone } from './standins/phone';

/** What the panel's buttons and `window.deskreel` can do. docs/development.md lists them. */
export function createControls(services) {
  const { clock, files, repository, cameraPermission } = services;

  async function settled() {
    await services.launch();
    // Finished work can mount the camera, whose first picture starts more work.
    for (let round = 0; round < 2; round += 1) {
      await clock.breathe();
      await cameraSettled();
      await clock.breathe();
      await services.settled();
    }
    await clock.breathe();
  }

  return {
    leave: (away) => phone.setState({ away }),
    comeBack: () => phone.setState({ away: null }),
    takeCamera: () => phone.setState({ cameraTaken: true }),
    releaseCamera: () => phone.setState({ cameraTaken: false }),
    shiftClock: (ms) => phone.setState((s) => ({ clockShiftMs: s.clockShiftMs + ms })),
    setFreeBytes: (bytes) => files.setFreeBytes(bytes),
    setBattery: (level, charging) => phone.setState({ power: { level, charging } }),
    setHot: (hot) => phone.setState({ hot }),
    setTextScale: (textScale) => phone.setState({ textScale }),
    turn: () => phone.setState((s) => ({ sideways: !s.sideways })),
    toggleNotch: () => phone.setState((s) => ({ notch: !s.notch })),
    async setCameraPermission(permission) {
      phone.setState({ permission });
      await cameraPermission.refresh();
    },
    async seedHistory(count) {
      await services.launch();
      const stored = await repository.list();
      const earliest = stored.reduce(
        (time, { startedAt }) => Math.min(time, startedAt),
        clock.now(),
      );
      await repository.saveMany(sampleHistory(count, earliest));
      await settled();
    },
    settled,
    phoneState: phone.getState,
    services,
  };
}
