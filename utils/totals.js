import { dayCount, daysIn } from './days';
import { sumOf } from './numbers';
import { subjectKey } from './subjects';

// All of these add up the parts that utils/dayParts.js makes.

export const totalOf = (parts) => sumOf(parts, ({ ms }) => ms);

/** A map from day to time, which leaves out days with none. */
export function totalsByDay(parts) {
  const totals = new Map();
  for (const { day, ms } of parts) totals.set(day, (totals.get(day) ?? 0) + ms);
  return totals;
}

/** Each period with its time added as `ms`. */
export function totalsByPeriod(parts, periods) {
  const byDay = totalsByDay(parts);
  return periods.map((period) => ({
    ...period,
    ms: sumOf(daysIn(period), (day) => byDay.get(day) ?? 0),
  }));
}

/** `{ subject, ms }`, most time first, each subject in the spelling in which it first appears. */
export function totalsBySubject(parts) {
  const totals = new Map();
  for (const { session, ms } of parts) {
    const key = subjectKey(session.subject);
    if (!totals.has(key)) totals.set(key, { subject: session.subject, ms: 0 });
    totals.get(key).ms += ms;
  }
  return [...totals.values()].sort((a, b) => b.ms - a.ms);
}

export const meetsGoal = (ms, goalMs) => goalMs > 0 && ms >= goalMs;

/** The average leaves out the period's days before the `history` began and those still to come. */
export function periodFigures(parts, { period, history, today, goalMs }) {
  const byDay = totalsByDay(parts);
  const days = [...byDay.values()];
  const daysSoFar = dayCount({
    first: Math.max(period.first, history.first),
    last: Math.min(period.last, Math.max(today, ...byDay.keys())),
  });
  return {
    averageMs: totalOf(parts) / Math.max(1, daysSoFar),
    bestDayMs: Math.max(0, ...days),
    sessionCount: new Set(parts.map(({ session }) => session)).size,
    studiedDays: days.length,
    goalDays: days.filter((ms) => meetsGoal(ms, goalMs)).length,
  };
}
