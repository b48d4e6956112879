import { MINUTE, SECOND } from '../../constants/limits';

const FIRST_WAIT_MS = SECOND;
const LONGEST_WAIT_MS = 30 * SECOND;

// One good still does not clear the record, or a flaky camera would be remounted all day.
const FORGET_AFTER_MS = 2 * MINUTE;

/** How long to leave a failed camera alone: twice as long after each failure in a row. */
export function createBackOff(clock) {
  let failedAt = -Infinity;
  let waitMs = FIRST_WAIT_MS;

  return {
    begin() {
      const now = clock.monotonic();
      const isRepeat = now - failedAt < FORGET_AFTER_MS;
      waitMs = isRepeat ? Math.min(2 * waitMs, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
      failedAt = now;
    },
    shorten() {
      waitMs = FIRST_WAIT_MS;
    },
    isOver: () => clock.monotonic() - failedAt >= waitMs,
  };
}
