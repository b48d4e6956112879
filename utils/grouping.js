import { createCalendar } from './days';
import { wallStart } from './session';
import { subjectKey } from './subjects';

/**
 * Sessions, newest first, grouped by the local date on which they started. A group is worked out
 * when it is asked for, so a long history costs no more than the part of it on screen.
 */
export function groupByDate(sessions, calendar) {
  // Dates change at midnight, whenever the student's day ends.
  const dates = createCalendar({ now: calendar.startOf(calendar.today), dayEndHour: 0 });
  const dateAt = (index) => sessions[index] && dates.dayOf(wallStart(sessions[index]));

  return {
    sessions,
    dateAt,
    opensGroup: (index) => dateAt(index) !== dateAt(index - 1),
    /** The sessions that started on the same date as this one, or up to `days` either side. */
    around(index, days = 0) {
      const isNear = (other) => Math.abs(dateAt(other) - dateAt(index)) <= days;
      let [first, last] = [index, index];
      while (isNear(first - 1)) first -= 1;
      while (isNear(last + 1)) last += 1;
      return sessions.slice(first, last + 1);
    },
  };
}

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
