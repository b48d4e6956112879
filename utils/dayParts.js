import { daysIn, isWithin } from './days';
import { sumOf } from './numbers';
import { toSessionTime, toWallTime, wallStart } from './session';

// A session that ends on the stroke of midnight has no part in the new day.
const lastMoment = (session) =>
  toWallTime(session, Math.max(session.startedAt, session.endedAt - 1));

const overlap = (from, to, otherFrom, otherTo) =>
  Math.max(0, Math.min(to, otherTo) - Math.max(from, otherFrom));

export const sessionRange = (session, calendar) => ({
  first: calendar.dayOf(wallStart(session)),
  last: calendar.dayOf(lastMoment(session)),
});

/** From the oldest session to today, or to the newest if a wrong clock put it later. */
export function historyRange(sessions, calendar) {
  let from = calendar.startOf(calendar.today);
  let to = from;
  for (const session of sessions) {
    from = Math.min(from, wallStart(session));
    to = Math.max(to, lastMoment(session));
  }
  return { first: calendar.dayOf(from), last: calendar.dayOf(to) };
}

/** Compares plain numbers, so that sessions outside the range cost next to nothing. */
export function sessionsTouching(sessions, range, calendar) {
  const from = calendar.startOf(range.first);
  const to = calendar.startOf(range.last + 1);
  return sessions.filter((session) => lastMoment(session) >= from && wallStart(session) < to);
}

/** How long the session ran on that day, less its pauses. */
function unpausedOn(day, session, pauses, calendar) {
  const from = Math.max(session.startedAt, toSessionTime(session, calendar.startOf(day)));
  const to = Math.min(session.endedAt, toSessionTime(session, calendar.startOf(day + 1)));
  const paused = sumOf(pauses, (gap) => overlap(from, to, gap.startedAt, gap.endedAt ?? to));
  return Math.max(0, to - from - paused);
}

// Days share the studied time in proportion to their unpaused time. That is exact when every
// pause has its gap, and it spreads evenly the pauses that have none, as in an import.
function splitSession(session, calendar, gapsOf) {
  const range = sessionRange(session, calendar);
  const whole = [{ session, day: range.first, ms: session.studiedMs }];
  if (range.first === range.last) return whole;

  const gaps = session.pausedMs > 0 ? gapsOf(session) : [];
  const pauses = gaps.filter(({ reason }) => reason === 'user_pause');
  const weights = daysIn(range).map((day) => unpausedOn(day, session, pauses, calendar));
  let weightLeft = sumOf(weights, (weight) => weight);
  if (weightLeft === 0) return whole;

  // Each day takes its share of what is left, so rounding can neither lose nor add time.
  let msLeft = session.studiedMs;
  return weights.map((weight, index) => {
    const ms = weight === weightLeft ? msLeft : Math.round((msLeft * weight) / weightLeft);
    msLeft -= ms;
    weightLeft -= weight;
    return { session, day: range.first + index, ms };
  });
}

/**
 * The time studied in a range, as one `{ session, day, ms }` for each day on which a session has
 * any. Every total, chart and day's list is made from these parts, which is why they agree.
 *
 * `gapsOf(session)` is asked only about a session that was paused and runs into another day.
 */
export const dayParts = (sessions, range, calendar, gapsOf) =>
  sessionsTouching(sessions, range, calendar)
    .flatMap((session) => splitSession(session, calendar, gapsOf))
    .filter(({ day, ms }) => ms > 0 && isWithin(day, range));
