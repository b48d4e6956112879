import { lastIndexWhere } from './bisect';
import { toWallTime, wallStart } from './session';

/** When a session took place by the phone's clock. One that still runs lasts until `now`. */
export const wallRange = (session, now) => ({
  from: wallStart(session),
  to: session.endedAt === null ? now : toWallTime(session, session.endedAt),
});

/**
 * Gives a function that takes `{ from, to }` and finds one of `sessions` that shares time with it.
 * Ranges that only touch share none. Each look-up is a binary search.
 */
export function createOverlapFinder(sessions, now) {
  const ranges = sessions
    .map((session) => ({ session, ...wallRange(session, now) }))
    .filter(({ from, to }) => from < to)
    .sort((a, b) => a.from - b.from);

  // For each range, the one that ends last among it and all that start before it.
  let last = ranges[0];
  const lastToEnd = ranges.map((range) => (last = range.to > last.to ? range : last));

  return ({ from, to }) => {
    const candidate = lastToEnd[lastIndexWhere(ranges.length, (at) => ranges[at].from < to)];
    return from < to && candidate?.to > from ? candidate.session : undefined;
  };
}
