import fc from 'fast-check';
import { HOUR, MINUTE } from '../../../constants/limits';
import { gridPage, shadeScale } from '../../../utils/chartScales';
import { daysIn } from '../../../utils/days';
import { sumOf } from '../../../utils/numbers';
import { monthOf, oneDay, periodsIn, weekOf, yearOf } from '../../../utils/periods';
import { totalOf, totalsByDay, totalsByPeriod, totalsBySubject } from '../../../utils/totals';
import { studied } from '../../support/studied';
import { inTimeZone } from '../../support/timeZone';
import { dayFrom, openLog } from './log';

// A zone, a moment, and the zone's hours ahead of UTC just before it and from then on.
const MOMENTS = [
  ['Europe/London', '2026-03-29T01:00Z', 0, 1],
  ['Europe/London', '2026-10-25T01:00Z', 1, 0],
  ['America/Los_Angeles', '2026-03-08T10:00Z', -8, -7],
  ['America/Los_Angeles', '2026-11-01T09:00Z', -7, -8],
  // These two change at midnight, which is skipped or comes twice.
  ['America/Santiago', '2024-09-08T04:00Z', -4, -3],
  ['America/Santiago', '2024-04-07T03:00Z', -3, -4],
  ['America/Havana', '2024-03-10T05:00Z', -5, -4],
  ['America/Havana', '2024-11-03T05:00Z', -4, -5],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z', 10.5, 11],
  ['Australia/Lord_Howe', '2026-04-04T15:00Z', 11, 10.5],
  // A new year and a leap day.
  ['Asia/Kathmandu', '2026-12-31T18:15Z', 5.75, 5.75],
  ['Pacific/Kiritimati', '2028-02-29T10:00Z', 14, 14],
];

const TICK = 15 * MINUTE;

/** Sessions one after another from three days before `moment`, with all times on a `grain`. */
function histories(moment, grain) {
  const upTo = (ms) => fc.nat(ms / grain).map((grains) => grains * grain);
  const plan = fc.record({
    rest: upTo(30 * HOUR),
    // Working and paused stretches by turns.
    stretches: fc.array(upTo(2 * HOUR), { minLength: 1, maxLength: 6 }),
    subject: fc.constantFrom('', 'Maths', 'MATHS', '한국어'),
    clockOffsetMs: fc.constantFrom(0, HOUR, -50 * HOUR),
  });
  function lay(plans) {
    let time = moment - 72 * HOUR;
    return plans.map(({ rest, stretches, ...fields }) => {
      const from = (time += rest);
      const spans = stretches.map((ms) => [time, (time += ms)]);
      return studied(from, time, { ...fields, pauses: spans.filter((_, index) => index % 2) });
    });
  }
  const overTheMoment = fc
    .tuple(upTo(5 * HOUR), upTo(5 * HOUR), upTo(HOUR))
    .map(([before, after, pause]) =>
      studied(moment - before - pause, moment + pause + after, {
        pauses: [[moment - pause, moment + pause]],
      }),
    );
  return fc.record({
    entries: fc
      .tuple(overTheMoment, fc.array(plan, { maxLength: 10 }))
      .map(([entry, plans]) => [entry, ...lay(plans)]),
    now: upTo(72 * HOUR).map((ms) => moment + ms),
    dayEndHour: fc.nat(6),
    weekStart: fc.nat(6),
  });
}

/** A model that shares no arithmetic with the app: it asks Intl for the date of each tick. */
function createModel(timeZone) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  function dayOf(time, dayEndHour) {
    const [date, clock] = format.format(time).split(' ');
    return dayFrom(date) - (parseInt(clock, 10) < dayEndHour ? 1 : 0);
  }
  return ({ entries, now, dayEndHour }) => {
    const ticks = [];
    for (const { session, gaps } of entries) {
      for (let time = session.startedAt; time < session.endedAt; time += TICK) {
        if (gaps.some((gap) => gap.startedAt <= time && time < gap.endedAt)) continue;
        ticks.push({ id: session.id, day: dayOf(time + session.clockOffsetMs, dayEndHour) });
      }
    }
    const idsOn = (day) => ticks.filter((tick) => tick.day === day).map(({ id }) => id);
    const today = dayOf(now, dayEndHour);
    let streak = idsOn(today).length > 0 ? 1 : 0;
    for (let day = today - 1; idsOn(day).length > 0; day -= 1) streak += 1;
    return {
      today,
      streak,
      msOn: (day) => idsOn(day).length * TICK,
      listOn: (day) => [...new Set(idsOn(day))],
    };
  };
}

describe.each(MOMENTS)('in %s around %s', (zone, iso, hoursBefore, hoursAfter) => {
  const moment = Date.parse(iso);
  const holds = (...property) => inTimeZone(zone, () => fc.assert(fc.property(...property)));

  test('the zone is really in force', () =>
    inTimeZone(zone, () => {
      const hoursAhead = (time) => 0 - new Date(time).getTimezoneOffset() / 60;
      expect([moment - 1, moment].map(hoursAhead)).toEqual([hoursBefore, hoursAfter]);
    }));

  test('days, weeks, months, years and subjects each add up to the sessions, to the millisecond', () =>
    holds(histories(moment, 1), fc.boolean(), ({ entries, weekStart, ...options }, imported) => {
      const stored = imported ? entries.map(({ session }) => ({ session, gaps: [] })) : entries;
      const { sessions, history, parts } = openLog(stored, options);
      const total = sumOf(sessions, ({ studiedMs }) => studiedMs);

      for (const periodOf of [oneDay, (day) => weekOf(day, weekStart), monthOf, yearOf]) {
        const periods = periodsIn(history, periodOf);
        expect(sumOf(periods, (period) => totalOf(parts(period)))).toBe(total);
        expect(totalOf(totalsByPeriod(parts(), periods))).toBe(total);
      }
      expect(totalOf(totalsBySubject(parts()))).toBe(total);
      expect(parts().every(({ ms }) => Number.isInteger(ms))).toBe(true);
    }));

  test('grid, streak, bars and list agree with a count of every quarter hour', () => {
    const modelOf = createModel(zone);
    return holds(histories(moment, TICK), (input) => {
      const { entries, weekStart } = input;
      const model = modelOf(input);
      const { calendar, history, parts, streak } = openLog(entries, input);
      expect([calendar.today, streak()]).toEqual([model.today, model.streak]);

      for (const day of daysIn(history)) {
        const week = weekOf(day, weekStart);
        const page = gridPage(day, { today: calendar.today, weekStart, weeks: 2 });
        expect({
          bar: totalsByPeriod(parts(week), periodsIn(week, oneDay))[day - week.first].ms,
          shaded: shadeScale(totalsByDay(parts(page)), 0)(day) > 0,
          list: parts(oneDay(day)).map(({ session }) => session.id),
        }).toEqual({ bar: model.msOn(day), shaded: model.msOn(day) > 0, list: model.listOn(day) });
      }
    });
  });
});
