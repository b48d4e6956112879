import { MAX_SESSION_MS, SECOND } from '../../../constants/limits';

/**
 * A stopwatch with a notebook, against which the recorder is checked. It counts in true time, and
 * shares no code with the app. Each entry of `sessions` has the `least` and `most` time it may keep.
 */
export function createModel() {
  const sessions = [];
  let now = 0;
  let clockShift = 0;
  let running = null;
  let leftAt = null;

  const studiedBy = (time) =>
    running.stretches.reduce((sum, [from, to]) => sum + Math.max(0, Math.min(to, time) - from), 0);
  const stretch = () => running.stretches[running.stretches.length - 1];
  const isPaused = () => stretch()[1] !== Infinity;

  function finish(status, earliestEnd, latestEnd = earliestEnd) {
    const [least, most] = [studiedBy(earliestEnd), studiedBy(latestEnd)];
    const shown = { from: running.startedAt + clockShift, to: latestEnd + clockShift };
    sessions.push({ ...running, status, least, most, shown });
    running = null;
  }

  function checkLimit() {
    if (running && now >= running.limit) finish('completed', running.limit);
  }

  const model = {
    sessions,
    isRunning: () => running !== null,
    isAway: () => leftAt !== null,
    studied: () => (running ? studiedBy(Math.min(now, running.limit)) : 0),

    start() {
      running ??= {
        startedAt: now,
        limit: now + MAX_SESSION_MS,
        stretches: [[now, Infinity]],
      };
    },
    pause() {
      if (running && !isPaused()) stretch()[1] = now;
    },
    resume() {
      if (running && isPaused()) running.stretches.push([now, Infinity]);
    },
    end() {
      if (running) finish('completed', now);
    },
    leave() {
      leftAt = now;
    },
    comeBack() {
      leftAt = null;
      checkLimit();
    },
    changeClock(ms) {
      clockShift += ms;
    },
    wait(ms) {
      now += ms;
      if (leftAt === null) checkLimit();
    },
    /** Returns the right answers to whether it can be continued. A kill in front may cost 30 s. */
    kill({ downMs, continues }) {
      const lastAlive = leftAt === null ? [now - 30 * SECOND, now] : [leftAt];
      leftAt = null;
      now += downMs;
      if (!running) return [undefined];
      const isInTime = now < running.limit;
      const awayFrom = Math.max(running.startedAt, lastAlive[0]) + clockShift;
      // Only a clock that was set back can put an earlier session into the time away.
      const mayClash = sessions.some(
        ({ shown }) => shown.from < now + clockShift && shown.to > awayFrom,
      );
      if (continues) model.resume();
      else finish('interrupted', ...lastAlive);
      return mayClash ? [isInTime, false] : [isInTime];
    },
  };
  return model;
}
