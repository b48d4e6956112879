/** Lets every promise that is ready run. */
const flush = () => new Promise((resolve) => setImmediate(resolve));

/** The app's clocks and timers, moved by hand. */
export function createTestClock(startedAt = Date.UTC(2027, 0, 7, 9)) {
  const timers = new Set();
  let elapsed = 0;
  let shift = 0;

  const nextDue = (until) =>
    [...timers].filter(({ due }) => due <= until).sort((a, b) => a.due - b.due)[0];

  const clock = {
    now: () => startedAt + elapsed + shift,
    monotonic: () => elapsed,
    after(ms, callback) {
      const timer = { due: elapsed + Math.max(0, ms), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    breathe: () => Promise.resolve(),

    /** How many timers have fired, and how many are waiting. */
    wakeUps: 0,
    pending: () => timers.size,
    /** Time passes with the app running: each timer fires when it is due. */
    async advance(ms) {
      const until = elapsed + ms;
      await flush();
      for (let timer = nextDue(until); timer; timer = nextDue(until)) {
        timers.delete(timer);
        elapsed = Math.max(elapsed, timer.due);
        clock.wakeUps += 1;
        timer.callback();
        await flush();
      }
      elapsed = until;
    },
    /** Time passes with the app suspended: overdue timers wait for the next `advance`. */
    sleep(ms) {
      elapsed += ms;
    },
    /** The student changes the phone's clock. */
    shift(ms) {
      shift += ms;
    },
  };
  return clock;
}
