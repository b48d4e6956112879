/**
 * The app's clocks and timers.
 *
 * - `now()` is wall time in ms, which the student can change.
 * - `monotonic()` is ms since some fixed moment. It never jumps, and it counts sleep.
 * - `after(ms, callback)` calls back once, and returns a function that cancels it.
 * - `breathe()` resolves once the interface has had a turn. Long jobs await it between slices.
 */
export function createClock({ now, monotonic, breathe }) {
  return {
    now,
    monotonic,
    breathe,
    after(ms, callback) {
      const timer = setTimeout(callback, ms);
      return () => clearTimeout(timer);
    },
  };
}
