import fc from 'fast-check';
import { HOUR, MINUTE } from '../../../constants/limits';
import { joinMoment, splitMoment } from '../../../utils/moment';
import { newSession, studiedTime, wallSpan } from '../../../utils/session';

test('studied time leaves out finished pauses and the open one', () => {
  const session = newSession({ startedAt: 0, pausedMs: 10 * MINUTE, pauseStartedAt: 2 * HOUR });
  expect(studiedTime(session, 5 * HOUR)).toBe(110 * MINUTE);
  expect(studiedTime({ ...session, endedAt: 3 * HOUR }, 9 * HOUR)).toBe(110 * MINUTE);
});

test('studied time is never negative and never more than the wall span', () => {
  const time = fc.nat(24 * HOUR);
  const fields = fc.record({
    startedAt: time,
    endedAt: fc.option(time),
    pausedMs: time,
    pauseStartedAt: fc.option(time),
  });
  fc.assert(
    fc.property(fields.map(newSession), time, (session, now) => {
      expect(studiedTime(session, now)).toBeGreaterThanOrEqual(0);
      expect(studiedTime(session, now)).toBeLessThanOrEqual(wallSpan(session, now));
    }),
  );
});

test('every minute of the day survives a form, on either clock', () => {
  for (let minute = 0; minute < 24 * 60; minute += 1) {
    const time = new Date(2027, 0, 7, 0, minute).getTime();
    expect([true, false].map((uses24) => joinMoment(splitMoment(time, uses24)))).toEqual([
      time,
      time,
    ]);
  }
});

test.each([
  ['24', '00', null],
  ['0', '30', 'AM'],
  ['13', '30', 'PM'],
  ['9', '60', null],
  ['', '00', null],
  ['-1', '00', null],
])('hour "%s" and minute "%s" (%s) are not a time', (hour, minute, half) => {
  expect(joinMoment({ day: 0, hour, minute, half })).toBeNull();
});
