import dayjs from 'dayjs';
import { dateOf, timeOn } from './days';
import { formatDay } from './format';

// No change of the clocks moves noon to another date.
const noonOf = (day) => timeOn(day, 12);

const sameYear = (day, other) => dateOf(day).year === dateOf(other).year;

/** A day in one of dayjs's patterns. */
export const spellDay = (day, pattern) => dayjs(noonOf(day)).format(pattern);

/** "Thursday, 7 January", with the year when it is not this one. */
export const dayName = (day, today) => formatDay(noonOf(day), noonOf(today));

/** "Thu 7 Jan", or "7 Jan 2025" in another year. */
export const shortDayName = (day, today) =>
  spellDay(day, sameYear(day, today) ? 'ddd D MMM' : 'D MMM YYYY');

/** "4 Jan – 10 Jan", with the year when it ends in another. */
export const weekName = ({ first, last }, today) =>
  `${spellDay(first, 'D MMM')} – ${spellDay(last, sameYear(last, today) ? 'D MMM' : 'D MMM YYYY')}`;

export const monthName = ({ first }) => spellDay(first, 'MMMM YYYY');

/** "Aug – Jan" up to today. Other ranges get years: "Mar – Aug 2026", "Oct ’25 – Mar ’26". */
export function monthsName({ first, last }, today) {
  if (last === today) return `${spellDay(first, 'MMM')} – ${spellDay(last, 'MMM')}`;
  if (sameYear(first, last)) return `${spellDay(first, 'MMM')} – ${spellDay(last, 'MMM YYYY')}`;
  return `${spellDay(first, 'MMM\u00A0’YY')} – ${spellDay(last, 'MMM\u00A0’YY')}`;
}
