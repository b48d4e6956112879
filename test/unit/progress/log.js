import { dayParts, historyRange } from '../../../utils/dayParts';
import { createCalendar, dayAt } from '../../../utils/days';
import { spellDay } from '../../../utils/dayWords';
import { currentStreak } from '../../../utils/streak';

export function dayFrom(isoDate) {
  const [year, month, date] = isoDate.split('-').map(Number);
  return dayAt(year, month - 1, date);
}

export const isoOf = (day) => spellDay(day, 'YYYY-MM-DD');

/** Stored `entries` as the screens see them at `now`. `asked` collects whose gaps were read. */
export function openLog(entries, { now = '2027-01-07T14:00', dayEndHour = 0 } = {}) {
  const sessions = entries.map(({ session }) => session);
  const calendar = createCalendar({ now: new Date(now).getTime(), dayEndHour });
  const history = historyRange(sessions, calendar);
  const asked = [];
  function gapsOf(session) {
    asked.push(session);
    return entries.find((entry) => entry.session === session).gaps;
  }
  return {
    sessions,
    calendar,
    history,
    asked,
    parts: (range = history) => dayParts(sessions, range, calendar, gapsOf),
    streak: () => currentStreak(sessions, calendar, gapsOf),
  };
}
