import { dateOf } from '../../../utils/days';
import { dayName, monthName, spellDay, weekName } from '../../../utils/dayWords';
import { monthOf, oneDay, WEEK_DAYS, weekOf, yearOf } from '../../../utils/periods';

const DAY_BARS = { daily: true, barOf: oneDay, barName: (bar, today) => dayName(bar.first, today) };

/** What each choice on the Progress screen shows: its period, its bars, and their words. */
export const RANGES = {
  week: {
    label: 'Week',
    periodOf: weekOf,
    periodName: weekName,
    ...DAY_BARS,
    axisLabel: ({ first }) => spellDay(first, 'dd'),
  },
  month: {
    label: 'Month',
    periodOf: monthOf,
    periodName: monthName,
    ...DAY_BARS,
    axisLabel: ({ first }) => (dateOf(first).date % WEEK_DAYS === 1 ? spellDay(first, 'D') : null),
  },
  year: {
    label: 'Year',
    periodOf: yearOf,
    periodName: ({ first }) => spellDay(first, 'YYYY'),
    daily: false,
    barOf: monthOf,
    barName: monthName,
    axisLabel: ({ first }) => spellDay(first, 'MMM')[0],
  },
};
