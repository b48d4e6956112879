import { Refusal } from '../refusal';
import { quote } from './cells';
import { fittingOrders, readDays } from './dates';
import { readDuration } from './durations';
import { Doubt } from './questions';
import { splitDateTime } from './times';

const DATED_ROLES = ['date', 'start', 'endDate', 'end'];

/**
 * Reads a table's cells as values. One date can show how all the others are meant, so each row goes
 * through `survey` first. A cell that cannot be read throws a `Refusal`, and one that can be read
 * in several ways throws a `Doubt` unless `answers` settles it.
 */
export function createValueReader({ columns }) {
  const daysByDate = new Map();
  let orders;

  const cellOf = (row, role) => row.cells[columns[role]?.index] ?? '';

  function survey(row) {
    for (const cell of DATED_ROLES.map((role) => cellOf(row, role)).filter(Boolean)) {
      const { date } = splitDateTime(cell);
      if (!daysByDate.has(date)) daysByDate.set(date, readDays(date));
    }
  }

  function valuesOf(row, answers) {
    const text = (role) => cellOf(row, role);

    function choose(role, kind, readings, id = `${role} ${kind}`) {
      const [first, ...others] = Object.values(readings);
      if (answers[id]) return readings[answers[id]];
      if (others.length > 0 && others.every((other) => +other === +first)) return first;
      throw new Doubt({
        id,
        kind,
        readings,
        line: row.line,
        column: columns[role],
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

    return {
      text,

      /** `{ day, time }`, of which a cell can lack either or both. */
      dateTime(role) {
        if (!text(role)) return {};
        const { date, time } = splitDateTime(text(role));
        if (!date) return { time };
        const days = daysByDate.get(date);
        const day = days.certain ?? chooseDay(role, days);
        if (day) return { day, time };
        const wantsTime = !time && columns.date && (role === 'start' || role === 'end');
        const wanted = wantsTime ? 'a time of day' : 'a date with a day, month and year';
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
