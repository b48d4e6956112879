import { HOUR, MINUTE } from '../../../constants/limits';
import { monthsName, shortDayName, weekName } from '../../../utils/dayWords';
import { monthOf, oneDay, weekOf, yearOf } from '../../../utils/periods';
import { totalOf, totalsByDay } from '../../../utils/totals';
import { studied } from '../../support/studied';
import { inTimeZone } from '../../support/timeZone';
import { dayFrom, isoOf, openLog } from './log';

const NIGHT = ['2027-01-05T23:30', '2027-01-06T00:45'];
const PAUSE = ['2027-01-05T23:50', '2027-01-06T00:10'];

const minutesByDate = (entry, options) =>
  Object.fromEntries(
    [...totalsByDay(openLog([entry], options).parts())].map(([day, ms]) => [
      isoOf(day),
      ms / MINUTE,
    ]),
  );

describe('a session over midnight', () => {
  test('gives each day its own time, less its own part of the pause', () => {
    const entry = studied(...NIGHT, { pauses: [PAUSE] });
    expect(minutesByDate(entry)).toEqual({ '2027-01-05': 20, '2027-01-06': 35 });
  });

  test('stays in one day when the day ends later', () => {
    const entry = studied(...NIGHT, { pauses: [PAUSE] });
    expect(minutesByDate(entry, { dayEndHour: 1 })).toEqual({ '2027-01-05': 55 });
  });

  test('is split by the phone’s clock, also when that was changed', () => {
    const entry = studied(...NIGHT, { pauses: [PAUSE], clockOffsetMs: -5 * HOUR });
    expect(minutesByDate(entry)).toEqual({ '2027-01-05': 20, '2027-01-06': 35 });
  });

  test('counts time with the screen locked as studied', () => {
    const { session, gaps } = studied(...NIGHT, { pauses: [PAUSE] });
    const locked = {
      reason: 'screen_locked',
      startedAt: gaps[0].endedAt,
      endedAt: session.endedAt,
    };
    const entry = { session, gaps: [...gaps, locked] };
    expect(minutesByDate(entry)).toEqual({ '2027-01-05': 20, '2027-01-06': 35 });
  });

  test('spreads paused time that has no gaps in proportion', () => {
    const entry = studied(...NIGHT, { pausedMs: 25 * MINUTE, origin: 'imported' });
    expect(minutesByDate(entry)).toEqual({ '2027-01-05': 20, '2027-01-06': 30 });
  });

  test('keeps all its time even if its gaps claim that it never ran', () => {
    const entry = studied(...NIGHT, { pauses: [NIGHT, NIGHT], pausedMs: 5 * MINUTE });
    expect(totalOf(openLog([entry]).parts())).toBe(70 * MINUTE);
  });

  test('gives nothing to a day that it spent paused', () => {
    const entry = studied(...NIGHT, { pauses: [[PAUSE[0], NIGHT[1]]] });
    expect(minutesByDate(entry)).toEqual({ '2027-01-05': 20 });
  });
});

test('reads gaps only for a paused session that crosses a boundary of the range’s days', () => {
  const pausedMs = MINUTE;
  const crossing = studied(...NIGHT, { pauses: [PAUSE] });
  const log = openLog([
    studied('2027-01-06T23:00', '2027-01-07T00:00', { pausedMs }),
    crossing,
    studied('2027-01-04T23:00', '2027-01-05T01:00'),
    studied('2026-12-20T23:00', '2026-12-21T01:00', { pausedMs }),
  ]);
  log.parts(weekOf(log.calendar.today, 1));
  expect(log.asked).toEqual([crossing.session]);
});

test.each([
  ['Europe/London', '2026-03-29', 23],
  ['Europe/London', '2026-10-25', 25],
  ['America/Santiago', '2024-09-08', 23],
  ['America/Santiago', '2024-04-06', 25],
  ['Australia/Lord_Howe', '2026-10-04', 23.5],
  ['Pacific/Apia', '2011-12-30', 0],
])('in %s, %s lasts %s hours', (zone, date, hours) =>
  inTimeZone(zone, () => {
    const { startOf } = openLog([]).calendar;
    expect(startOf(dayFrom(date) + 1) - startOf(dayFrom(date))).toBe(hours * HOUR);
  }),
);

test('today is still yesterday’s date until the day ends', () => {
  const todayAt = (now) => isoOf(openLog([], { now, dayEndHour: 4 }).calendar.today);
  expect(todayAt('2027-01-01T03:59:59.999')).toBe('2026-12-31');
  expect(todayAt('2027-01-01T04:00')).toBe('2027-01-01');
});

test('weeks, months and years follow the calendar', () => {
  const dates = ({ first, last }) => [isoOf(first), isoOf(last)];
  const sunday = dayFrom('2027-01-03');
  expect(dates(weekOf(sunday, 1))).toEqual(['2026-12-28', '2027-01-03']);
  expect(dates(weekOf(sunday, 0))).toEqual(['2027-01-03', '2027-01-09']);
  expect(dates(weekOf(sunday, 6))).toEqual(['2027-01-02', '2027-01-08']);
  expect(dates(monthOf(dayFrom('2028-02-10')))).toEqual(['2028-02-01', '2028-02-29']);
  expect(dates(yearOf(sunday))).toEqual(['2027-01-01', '2027-12-31']);
});

test('an empty history is just today', () => {
  expect(openLog([]).history).toEqual(oneDay(dayFrom('2027-01-07')));
});

test('names give the year wherever it could be mistaken', () => {
  const today = dayFrom('2027-01-07');
  const range = (first, last) => ({ first: dayFrom(first), last: dayFrom(last) });
  expect(shortDayName(today - 1, today)).toBe('Wed 6 Jan');
  expect(shortDayName(today - 7, today)).toBe('31 Dec 2026');
  expect(weekName(range('2026-12-28', '2027-01-03'), today)).toBe('28 Dec – 3 Jan');
  expect(weekName(range('2026-12-21', '2026-12-27'), today)).toBe('21 Dec – 27 Dec 2026');
  expect(monthsName(range('2026-08-17', '2027-01-07'), today)).toBe('Aug – Jan');
  expect(monthsName(range('2026-03-23', '2026-08-16'), today)).toBe('Mar – Aug 2026');
  expect(monthsName(range('2025-10-27', '2026-03-22'), today)).toBe('Oct\u00A0’25 – Mar\u00A0’26');
});
