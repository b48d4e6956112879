import { Refusal } from '../refusal';
import { plain, quote } from './cells';
import { NO_YEAR, fittingOrders, readDays, readYears } from './dates';
import { readDuration } from './durations';
import { createFieldReader } from './fields';
import { Doubt } from './questions';
import { splitDateTime } from './times';

const DATED_ROLES = ['date', 'start', 'endDate', 'end'];

// Few sessions start this early, so such an hour may well be in the afternoon.
const LAST_SMALL_HOUR = 6;

const holdsTime = (role) => role === 'start' || role === 'end';

/**
 * Reads a table's cells as values. One date can show how all the others are meant, so each row goes
 * through `survey` first. A cell that cannot be read throws a `Refusal`, and one that can be read
 * in several ways throws a `Doubt` unless `answers` settles it.
 */
export function createValueReader({ columns }) {
  const daysByDate = new Map();
  let orders;
  let uses24Hours = false;

  const fieldsOf = createFieldReader(columns);

  const wantsTime = (role) => holdsTime(role) && Boolean(columns.date);

  function splitField(role, text) {
    const split = splitDateTime(text);
    // "13.11" is no time of day under "Date", and "9.3" is no date beside it.
    if (!holdsTime(role) && !split.date) return { date: plain(text), time: null };
    return wantsTime(role) && !split.time ? { date: '?', time: null } : split;
  }

  function survey(row) {
    const fields = fieldsOf(row.cells);
    for (const role of DATED_ROLES.filter((dated) => fields[dated])) {
      const { date, time } = splitField(role, fields[role]);
      if (time && holdsTime(role) && !time.half && !time.eitherHalf) uses24Hours = true;
      if (!daysByDate.has(date)) daysByDate.set(date, readDays(date));
    }
    return { ...row, fields };
  }

  function valuesOf(row, answers, now) {
    const text = (role) => row.fields[role] ?? '';

    function choose(role, kind, readings, id = `${role} ${kind}`) {
      const [first, ...others] = Object.values(readings);
      if (answers[id]) return readings[answers[id]];
      if (others.length > 0 && others.every((other) => +other === +first)) return first;
      throw new Doubt({
        id,
        kind,
        readings,
        line: row.line,
        column: columns[role] ?? columns.duration,
        cell: text(role),
      });
    }

    function chooseDay(role, days) {
      orders ??= fittingOrders([...daysByDate.values()]);
      if (orders.length === 1) return days[orders[0]];
      // Where the dates contradict one another, each that has a single reading keeps it.
      const fitting = Object.entries(days).filter(
        ([order]) => !orders[0] || orders.includes(order),
      );
      if (fitting.length <= 1) return fitting[0]?.[1];
      return choose(role, 'order', Object.fromEntries(fitting), 'order');
    }

    function chooseHalf(time) {
      const isOpen = time?.eitherHalf && time.hours <= LAST_SMALL_HOUR && !uses24Hours;
      if (!isOpen || splitDateTime(text('end')).time?.half) return time;
      const afternoon = { ...time, hours: time.hours + 12, half: 'p', eitherHalf: false };
      return choose('start', 'half', { afternoon, morning: time });
    }

    return {
      text,

      /** `{ day, time }`, of which a cell can lack either or both. */
      dateTime(role) {
        if (!text(role)) return {};
        const { date, time } = splitField(role, text(role));
        if (!date) return { time: role === 'start' ? chooseHalf(time) : time };
        const days = daysByDate.get(date);
        const day = days.certain ?? chooseDay(role, days);
        if (day?.year() === NO_YEAR) {
          return { day: choose(role, 'year', readYears(day, now), 'year'), time };
        }
        if (day) return { day, time };
        const wanted =
          !time && wantsTime(role) ? 'a time of day' : 'a date with a day, month and year';
        throw new Refusal(`${quote(text(role))} is not ${wanted}.`);
      },

      /** In ms, or null for an empty cell. A reading that `isExpected` needs no question. */
      duration(role, isExpected = () => false) {
        if (!text(role)) return null;
        const ms = readDuration(text(role), columns[role].unit, (kind, readings) => {
          const expected = kind === 'mark' ? undefined : Object.values(readings).find(isExpected);
          return expected ?? choose(role, kind, readings);
        });
        if (Number.isFinite(ms)) return ms;
        throw new Refusal(`${quote(text(role))} is not a duration.`);
      },

      choose,
    };
  }

  return { survey, valuesOf };
}
