import fc from 'fast-check';
import { HOUR, MINUTE } from '../../../constants/limits';
import { axisTicks, gridPage, shadeScale } from '../../../utils/chartScales';
import { timeOn } from '../../../utils/days';
import { weekOf } from '../../../utils/periods';
import { periodFigures, totalsBySubject } from '../../../utils/totals';
import { studied } from '../../support/studied';
import { dayFrom, isoOf, openLog } from './log';

const TODAY = dayFrom('2027-01-07');

const at = (daysAgo, hour) => timeOn(TODAY - daysAgo, hour);
const morning = (daysAgo, hours = 1, fields) =>
  studied(at(daysAgo, 8), at(daysAgo, 8 + hours), fields);

describe('the streak', () => {
  const streakOf = (daysAgo) => openLog(daysAgo.map((days) => morning(days))).streak();

  test('counts days in a row, each once', () => {
    expect(streakOf([0, 0, 1, 2, 4])).toBe(3);
  });

  test('waits for today, and ends after a whole day without study', () => {
    expect(streakOf([1, 2])).toBe(2);
    expect(streakOf([2, 3])).toBe(0);
    expect(streakOf([])).toBe(0);
  });

  test.each([63, 64, 65, 320, 1500])('reaches %i days', (length) => {
    expect(streakOf([...Array(length).keys(), length + 1])).toBe(length);
  });

  test('is not kept alive by a session left paused overnight', () => {
    const entry = studied(at(2, 22), at(1, 8), { pauses: [[at(2, 23), at(1, 8)]] });
    expect(openLog([morning(0), entry]).streak()).toBe(1);
  });

  test('reads no gaps that could not change it', () => {
    const log = openLog([
      morning(0),
      studied(at(1, 23), at(0, 1), { pausedMs: MINUTE }),
      morning(1),
    ]);
    expect(log.streak()).toBe(2);
    expect(log.asked).toEqual([]);
  });
});

test('spellings of one subject share a total, under the newest', () => {
  const subjects = ['Français', 'Maths', 'FRANC\u0327AIS', '', 'français', 'maths'];
  const log = openLog(subjects.map((subject, daysAgo) => morning(daysAgo, 1, { subject })));
  expect(totalsBySubject(log.parts())).toEqual([
    { subject: 'Français', ms: 3 * HOUR },
    { subject: 'Maths', ms: 2 * HOUR },
    { subject: '', ms: HOUR },
  ]);
});

describe('a period’s figures', () => {
  function thisWeek(entries) {
    const { parts, history } = openLog(entries);
    const period = weekOf(TODAY, 1);
    return periodFigures(parts(period), { period, history, today: TODAY, goalMs: 2 * HOUR });
  }

  test('count a split session once, and average from the first session to today', () => {
    expect(thisWeek([morning(1, 3), studied(at(2, 22), at(1, 1))])).toEqual({
      averageMs: 2 * HOUR,
      bestDayMs: 4 * HOUR,
      sessionCount: 2,
      studiedDays: 2,
      goalDays: 2,
    });
  });

  test('keep their average when a wrong clock dated a session next year', () => {
    expect(thisWeek([morning(-400), morning(3, 4)]).averageMs).toBe(HOUR);
  });
});

describe('the charts', () => {
  test('have at most four lines, the last above the tallest bar', () => {
    expect(axisTicks(5.5 * HOUR)).toEqual([0, 2 * HOUR, 4 * HOUR, 6 * HOUR]);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 800 * HOUR }), (ms) => {
        const ticks = axisTicks(ms);
        expect(ticks.length).toBeLessThanOrEqual(4);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(ms);
        expect(ticks.at(-2)).toBeLessThan(ms);
      }),
    );
  });

  function shades(minutes, goalMs) {
    const shadeOf = shadeScale(new Map(minutes.map((min, day) => [day, min * MINUTE])), goalMs);
    return [-1, ...minutes.keys()].map(shadeOf);
  }

  test('shade any studied day, and keep the deepest shade for the goal', () => {
    expect(shades([1, 30, 59, 60, 600], HOUR)).toEqual([0, 1, 2, 3, 4, 4]);
  });

  test('do not let one very long day wash out the others', () => {
    expect(shades([10, 30, 50, 60, 720], 0)).toEqual([0, 1, 2, 3, 4, 4]);
  });

  test('page the grid in whole weeks, back from this one', () => {
    const pageOf = (date) =>
      Object.values(gridPage(dayFrom(date), { today: TODAY, weekStart: 1, weeks: 2 })).map(isoOf);
    expect(pageOf('2026-12-28')).toEqual(['2026-12-28', '2027-01-10']);
    expect(pageOf('2026-12-27')).toEqual(['2026-12-14', '2026-12-27']);
    expect(pageOf('2027-01-11')).toEqual(['2027-01-11', '2027-01-24']);
  });
});
