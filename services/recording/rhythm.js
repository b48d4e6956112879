import { SECOND } from '../../constants/limits';

/** When frames are due. Beats are counted from the session's start, so lateness never adds up. */
export function createRhythm({ startedAt, intervalSec }, now) {
  const intervalMs = intervalSec * SECOND;
  const beatNear = (time, round) => startedAt + round((time - startedAt) / intervalMs) * intervalMs;
  const lastBeat = (time) => beatNear(time, Math.floor);
  let isFirst = lastBeat(now) === startedAt;
  let dueAt = startedAt;

  return {
    lastBeat,
    dueAt: () => dueAt,
    /** Moves on to the first beat after `time`. Beats that were missed are not made up. */
    pass(time) {
      isFirst = false;
      dueAt = lastBeat(time) + intervalMs;
    },
    /** Nothing is due before `time`. The first frame, as aimed, then waits for no beat. */
    holdUntil(time) {
      dueAt = Math.max(dueAt, isFirst ? time : beatNear(time, Math.ceil));
    },
  };
}
