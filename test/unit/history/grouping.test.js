import { HOUR } from '../../../constants/limits';
import { createCalendar } from '../../../utils/days';
import { spellDay } from '../../../utils/dayWords';
import { groupByDate, subjectGroups } from '../../../utils/grouping';
import { at, finished } from './sessions';

function started(id, date, hour, fields) {
  const startedAt = new Date(2027, 0, date, hour, 30).getTime();
  return finished({ id, startedAt, endedAt: startedAt + HOUR, ...fields });
}

const grouped = (sessions, dayEndHour = 0) =>
  groupByDate(sessions, createCalendar({ now: at(0), dayEndHour }));

function listOf(...given) {
  const { sessions, opensGroup, dateAt } = grouped(...given);
  return sessions.flatMap(({ id }, index) =>
    opensGroup(index) ? [spellDay(dateAt(index), 'D MMM'), id] : id,
  );
}

test.each([0, 4])(
  'lists a session under the date it started on, when days end at %i:00',
  (hour) => {
    const sessions = [started('noon', 7, 12), started('night', 7, 1), started('late', 6, 23)];
    expect(listOf(sessions, hour)).toEqual(['7 Jan', 'noon', 'night', '6 Jan', 'late']);
  },
);

test('dates a session by the clock as it was changed', () => {
  const setBack = started('set back', 7, 12, { clockOffsetMs: -24 * HOUR });
  const sessions = [started('morning', 7, 9), setBack, started('eve', 6, 9)];
  expect(listOf(sessions)).toEqual(['7 Jan', 'morning', '6 Jan', 'set back', 'eve']);
});

test('finds the sessions of a date, and those of the dates beside it', () => {
  const sessions = [9, 8, 7, 7, 6, 4].map((date, index) => started(`${index}`, date, 20 - index));
  expect(grouped(sessions).around(2)).toEqual(sessions.slice(2, 4));
  expect(grouped(sessions).around(2, 1)).toEqual(sessions.slice(1, 5));
  expect(grouped(sessions).around(5, 1)).toEqual(sessions.slice(5));
});

test('groups the spellings of a subject under the newest', () => {
  const sessions = ['Linear algebra', '', 'LINEAR  ALGEBRA'].map((subject) =>
    finished({ subject }),
  );
  expect(subjectGroups(sessions)).toEqual([
    { subject: 'Linear algebra', sessions: [sessions[0], sessions[2]] },
    { subject: '', sessions: [sessions[1]] },
  ]);
});
