import { SECOND } from '../../constants/limits';
import { captionAt } from './caption';
import { createRhythm } from './rhythm';
import { requestStill } from './still';

// iOS raises a native exception for a still asked for before its capture session is back.
const AFTER_RETURN_MS = SECOND;

/**
 * Carries one still a beat from the camera to the clip. A beat that comes while the last one is
 * still at work is skipped. The loop has no timer: its run calls `update`, and is called back
 * through `onChange(at?)` when the conditions or the clip have changed.
 */
export function createFrameLoop(services, parts, onChange) {
  const { currentSession, time, conditions, gaps, clip } = parts;
  const rhythm = createRhythm(currentSession(), time.now());
  let isTicking = false;
  let cameraSince = null;
  let beat = null;
  let still = null;

  async function takeFrame() {
    // A frame is dated by its beat, unless that fell in the gap which has just closed.
    const since = cameraSince;
    const frameTimeNow = () => Math.max(rhythm.lastBeat(time.now()), since);
    let takenAt = frameTimeNow();
    let uri = null;
    still = requestStill(services, () => {
      if (conditions.isCameraInterrupted()) throw new Error('The camera is interrupted.');
      takenAt = frameTimeNow();
      rhythm.pass(takenAt);
    });
    const session = currentSession();
    try {
      uri = await still.uri;
      if (uri === null) return;
      await clip.add(uri, takenAt, captionAt(session, takenAt));
      conditions.cameraWorked();
      gaps.filmedAt(takenAt);
    } catch {
      conditions.cameraFailed();
    }
    onChange(takenAt);
    // A still that cannot be deleted now is swept at the next launch.
    if (uri) await services.files.discard(uri).catch(() => {});
  }

  async function playBeat() {
    await conditions.refresh();
    onChange();
    if (isTicking && cameraSince !== null) await takeFrame();
    still = null;
    beat = null;
  }

  return {
    /** `ticking`: the session is filming and in front. It may still have to do without a camera. */
    update({ ticking, wantsCamera }) {
      const now = time.now();
      if (ticking && !isTicking) rhythm.holdUntil(now);
      isTicking = ticking;
      if (!wantsCamera && cameraSince !== null) {
        still?.giveUp();
        clip.rest().then(() => onChange());
      }
      cameraSince = wantsCamera ? (cameraSince ?? now) : null;
      if (isTicking && now >= rhythm.dueAt()) {
        rhythm.pass(now);
        beat ??= playBeat();
      }
    },
    returned: () => rhythm.holdUntil(time.now() + AFTER_RETURN_MS),
    /** When `update` is next needed, or null. */
    dueAt: () => (isTicking ? rhythm.dueAt() : null),
    /** Takes no more stills, and resolves once the one in flight is in the clip or given up. */
    async stop() {
      isTicking = false;
      if (!still) return;
      still.hurry();
      await beat;
    },
    settled: () => beat,
  };
}
