import { dayParts, sessionRange, sessionsTouching } from './dayParts';
import { daysIn } from './days';

const FIRST_LOOK_DAYS = 64;

/** Leaves a session over two days unsplit, and so its gaps unread, when both days count anyway. */
function studiedDays(sessions, range, calendar, gapsOf) {
  const days = new Set();
  const crossing = [];
  for (const session of sessionsTouching(sessions, range, calendar)) {
    const { first, last } = sessionRange(session, calendar);
    if (first !== last) crossing.push(session);
    else if (session.studiedMs > 0) days.add(first);
  }
  const deciding = crossing.filter((session) =>
    daysIn(sessionRange(session, calendar)).some((day) => !days.has(day)),
  );
  for (const { day } of dayParts(deciding, range, calendar, gapsOf)) days.add(day);
  return days;
}

/**
 * Days in a row with any studied time. A today with none yet does not break the run.
 * It looks back over ever longer ranges, so its cost follows the streak and not the history.
 */
export function currentStreak(sessions, calendar, gapsOf) {
  let streak = 0;
  let day = calendar.today;
  for (let length = FIRST_LOOK_DAYS; ; length *= 4) {
    const range = { first: day - length + 1, last: day };
    const studied = studiedDays(sessions, range, calendar, gapsOf);
    for (; day >= range.first; day -= 1) {
      if (studied.has(day)) streak += 1;
      else if (day !== calendar.today) return streak;
    }
  }
}
