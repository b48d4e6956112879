import { SECOND } from '../../constants/limits';
import { studiedTime } from '../../utils/session';

// Also 30 frames at the shortest interval.
const CHECKPOINT_MS = 30 * SECOND;

/** Stores the running session with a sign of life, which is all the time that a kill can keep. */
export function createCheckpoints(repository, { currentSession, time, clip }) {
  let dueAt = -Infinity;

  function save() {
    const session = currentSession();
    const lastAliveAt = time.now();
    dueAt = lastAliveAt + CHECKPOINT_MS;
    const studiedMs = studiedTime(session, lastAliveAt);
    return repository.save({ ...session, ...clip.size(), studiedMs, lastAliveAt });
  }

  return {
    save,
    dueAt: () => dueAt,
    /** Saves early when the next frame would come too late, so as to need no wake-up of its own. */
    saveIfDue(nextFrameAt) {
      if (time.now() >= dueAt || (nextFrameAt !== null && nextFrameAt > dueAt)) save();
    },
  };
}
