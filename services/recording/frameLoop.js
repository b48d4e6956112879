import { SECOND } from '../../constants/limits';
import { captionAt } from './caption';
import { createRhythm } from './rhythm';
import { requestStill } from './still';

// iOS raises a native exception for a still asked for before its capture session is back.
const AFTER_RETURN_MS = SECOND;

// A view that has just been mounted takes this long to hear that another app has the camera.
const MOUNTING_MS = 2 * SECOND;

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
  let shotAt = -Infinity;
  let recheck = null;
  let beat = null;
  let still = null;

  async function takeFrame() {
    // A frame is dated by its beat, unless that fell in the gap which has just closed.
    const since = cameraSince;
    const frameTimeNow = () => Math.max(rhythm.lastBeat(time.now()), since);
    const isFirstShot = shotAt < since;
    let takenAt = frameTimeNow();
    let uri = null;
    still = requestStill(services, () => {
      if (conditions.isCameraInterrupted()) throw new Error('The camera is interrupted.');
      takenAt = frameTimeNow();
      shotAt = takenAt;
      rhythm.pass(takenAt);
    });
    const session = currentSession();
    try {
      uri = await still.uri;
      if (uri === null) return;
      await clip.add(uri, takenAt, captionAt(session, takenAt));
      conditions.cameraWorked();
      gaps.filmedAt(takenAt);
      onChange(takenAt);
    } catch {
      conditions.cameraFailed();
      // A camera that fails its first shot never resumed, so its gap follows straight on the last.
      onChange(isFirstShot ? since : takenAt);
    }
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
      if (ticking && !isTicking) {
        rhythm.holdUntil(now);
        // The student may have paused or left in order to free storage or to plug the phone in.
        if (!wantsCamera) recheck = conditions.refresh().then(() => onChange(now));
      }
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
    /** When the camera was lost, given that it is heard of only now. */
    lostAt() {
      const now = time.now();
      const isMounting =
        cameraSince !== null && shotAt < cameraSince && now - cameraSince <= MOUNTING_MS;
      return isMounting ? cameraSince : now;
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
    async settled() {
      await recheck;
      await beat;
    },
  };
}
