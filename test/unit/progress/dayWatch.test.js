import { HOUR } from '../../../constants/limits';
import { createDayWatch } from '../../../services/dayWatch';
import { createTestAppState } from '../../standins/appState';
import { createTestClock } from '../../standins/clock';
import { inTimeZone } from '../../support/timeZone';

function watchFrom(now, dayEndHour = 0) {
  const clock = createTestClock(Date.parse(now));
  const appState = createTestAppState();
  const { dayStart, subscribe } = createDayWatch({ clock, appState, dayEndHour });
  const heard = [];
  const stop = subscribe(() => heard.push(dayStart()));
  return { clock, appState, heard, stop };
}

test('wakes once a day, at its end, also when the clocks go back', () =>
  inTimeZone('Europe/London', async () => {
    const { clock, heard } = watchFrom('2026-10-24T04:00', 4);
    await clock.advance(25 * HOUR - 1);
    expect(clock.wakeUps).toBe(0);
    await clock.advance(24 * HOUR + 1);
    expect(heard).toEqual([Date.parse('2026-10-25T04:00Z'), Date.parse('2026-10-26T04:00Z')]);
  }));

test('keeps no timer in the background, and catches up on return', () => {
  const { clock, appState, heard } = watchFrom('2027-01-07T22:00');
  appState.set('background');
  expect(clock.pending()).toBe(0);
  clock.sleep(60 * HOUR);
  appState.set('active');
  expect(heard.at(-1)).toBe(Date.parse('2027-01-10T00:00'));
  expect(clock.pending()).toBe(1);
});

test('follows the phone into another time zone', async () => {
  const { appState, heard } = await inTimeZone('Europe/London', () =>
    watchFrom('2027-01-07T22:00'),
  );
  await inTimeZone('Asia/Seoul', () => appState.set('active'));
  expect(heard).toEqual([Date.parse('2027-01-08T00:00+09:00')]);
});

test('leaves nothing behind once stopped', () => {
  const { clock, appState, stop } = watchFrom('2027-01-07T22:00');
  stop();
  expect(clock.pending()).toBe(0);
  expect(appState.isWatched()).toBe(false);
});
