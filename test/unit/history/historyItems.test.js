import { HOUR } from '../../../constants/limits';
import { createCalendar } from '../../../utils/days';
import { spellDay } from '../../../utils/dayWords';
import { historyItems, isHeading, subjectGroups } from '../../../utils/historyItems';
import { at, finished } from './sessions';

function started(id, date, hour, fields) {
  const startedAt = new Date(2027, 0, date, hour, 30).getTime();
  return finished({ id, startedAt, endedAt: startedAt + HOUR, ...fields });
}

const listOf = (sessions, dayEndHour = 0) =>
  historyItems(sessions, createCalendar({ now: at(0), dayEndHour })).map((item) =>
    isHeading(item) ? spellDay(item.day, 'D MMM') : item.id,
  );

test.each([0, 4])(
  'lists a session under the date it started on, when days end at %i:00',
  (hour) => {
    const sessions = [started('noon', 7, 12), started('night', 7, 1), started('late', 6, 23)];
    expect(listOf(sessions, hour)).toEqual(['7 Jan', 'noon', 'night', '6 Jan', 'late']);
  },
);

test('shows each date once and in order after the clock was changed', () => {
  const setBack = started('set back', 7, 12, { clockOffsetMs: -24 * HOUR });
  const sessions = [setBack, started('morning', 7, 9), started('eve', 6, 9)];
  expect(listOf(sessions)).toEqual(['7 Jan', 'morning', '6 Jan', 'set back', 'eve']);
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
