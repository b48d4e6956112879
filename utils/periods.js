import { dateOf, dayAt } from './days';

export const WEEK_DAYS = 7;

/** `weekStart` is the week's first weekday, with 0 for Sunday. */
export function weekOf(day, weekStart) {
  const first = day - ((dateOf(day).weekday - weekStart + WEEK_DAYS) % WEEK_DAYS);
  return { first, last: first + WEEK_DAYS - 1 };
}

export function monthOf(day) {
  const { year, month } = dateOf(day);
  return { first: dayAt(year, month, 1), last: dayAt(year, month + 1, 0) };
}

export function yearOf(day) {
  const { year } = dateOf(day);
  return { first: dayAt(year, 0, 1), last: dayAt(year + 1, 0, 0) };
}

export const oneDay = (day) => ({ first: day, last: day });

/** The periods that cover a range, where `periodOf` is one of the functions above. */
export function periodsIn(range, periodOf) {
  const periods = [];
  for (let day = range.first; day <= range.last; day = periods.at(-1).last + 1) {
    periods.push(periodOf(day));
  }
  return periods;
}
