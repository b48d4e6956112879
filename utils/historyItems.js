import { createCalendar } from './days';
import { toWallTime } from './session';
import { subjectKey } from './subjects';

/**
 * What History lists: for each local date a heading, then the sessions that started on it.
 * `sessions` come newest first, and so do the dates. A heading is `{ id, day, sessionsOn }`, where
 * `sessionsOn(day)` gives what is listed under any date.
 */
export function historyItems(sessions, calendar) {
  // Dates change at midnight, whenever the student's day ends.
  const dates = createCalendar({ now: calendar.startOf(calendar.today), dayEndHour: 0 });
  const groups = new Map();
  for (const session of sessions) {
    const day = dates.dayOf(toWallTime(session, session.startedAt));
    if (!groups.has(day)) groups.set(day, []);
    groups.get(day).push(session);
  }
  const sessionsOn = (day) => groups.get(day) ?? [];

  const items = [];
  // A changed clock can put a session on a date out of step with its neighbours.
  for (const day of [...groups.keys()].sort((a, b) => b - a)) {
    items.push({ id: `day ${day}`, day, sessionsOn });
    for (const session of sessionsOn(day)) items.push(session);
  }
  return items;
}

export const isHeading = (item) => 'day' in item;

/** Each `{ subject, sessions }` once, in the order and spelling in which it first appears. */
export function subjectGroups(sessions) {
  const groups = new Map();
  for (const session of sessions) {
    const key = subjectKey(session.subject);
    if (!groups.has(key)) groups.set(key, { subject: session.subject, sessions: [] });
    groups.get(key).sessions.push(session);
  }
  return [...groups.values()];
}
