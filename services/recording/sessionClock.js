import { SECOND } from '../../constants/limits';

// Less than this is the phone keeping its clock right, not someone setting it.
const JUMP_MS = 5 * SECOND;

const EARLY_TIMER_MS = 50;

/**
 * Session time: the phone's clock less every jump that it has made against the monotonic one.
 * It never runs backwards, nor starts before the session's last sign of life.
 */
export function createSessionClock(clock, session) {
  let offset = session.clockOffsetMs;
  let latest = Math.max(clock.now() - offset, session.lastAliveAt ?? session.startedAt);
  const monotonicZero = latest - clock.monotonic();

  function now() {
    const wallTime = clock.now();
    const jump = wallTime - offset - (monotonicZero + clock.monotonic());
    if (Math.abs(jump) > JUMP_MS) offset += Math.round(jump);
    latest = Math.max(latest, wallTime - offset);
    return latest;
  }

  return {
    now,
    /** The session's `clockOffsetMs` as of the last reading. */
    offset: () => offset,
    fromMonotonic: (at) => now() - Math.max(0, Math.round(clock.monotonic() - at)),
    /** Sets a timer. One that fires a hair early counts as on time, which saves a second wake-up. */
    wakeAt: (time, callback) =>
      clock.after(Math.max(0, time - now()), () => {
        if (time - now() <= EARLY_TIMER_MS) latest = Math.max(latest, time);
        callback();
      }),
  };
}
