import { HOUR, MINUTE } from '../constants/limits';
import { WEEK_DAYS, weekOf } from './periods';

const DEEPEST_SHADE = 4;

const AXIS_STEPS = [
  ...[1, 2, 5, 10, 15, 20, 30].map((minutes) => minutes * MINUTE),
  ...[1, 2, 3, 4, 5, 10, 15, 20, 30, 40, 50].map((hours) => hours * HOUR),
];
const LARGE_STEP = 100 * HOUR;
const MOST_STEPS = 3;

/** Round times to rule a chart with, from zero to the first that reaches `mostMs`. */
export function axisTicks(mostMs) {
  const least = mostMs / MOST_STEPS;
  const step = AXIS_STEPS.find((ms) => ms >= least) ?? Math.ceil(least / LARGE_STEP) * LARGE_STEP;
  return Array.from({ length: Math.ceil(mostMs / step) + 1 }, (_, index) => index * step);
}

/**
 * Gives a function from a day to its shade in the grid, with 0 for no time. The deepest shade is
 * for meeting the goal or, without one, for the best quarter of the days, so that one very long
 * day does not wash out the rest.
 */
export function shadeScale(byDay, goalMs) {
  const sorted = [...byDay.values()].sort((a, b) => a - b);
  const fullMs = goalMs || sorted[Math.floor(sorted.length * 0.75)];
  return (day) => {
    if (!byDay.has(day)) return 0;
    const share = byDay.get(day) / fullMs;
    return share >= 1 ? DEEPEST_SHADE : Math.ceil(share * (DEEPEST_SHADE - 1));
  };
}

/** The page of the grid that holds `day`. Pages are `weeks` long, and one ends with this week. */
export function gridPage(day, { today, weekStart, weeks }) {
  const length = weeks * WEEK_DAYS;
  const end = weekOf(today, weekStart).last;
  const last = end - Math.floor((end - day) / length) * length;
  return { first: last - length + 1, last };
}
