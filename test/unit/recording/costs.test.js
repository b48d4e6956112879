import { HOUR, MB, MINUTE, SECOND } from '../../../constants/limits';
import { historyOf } from '../storage/storage';
import { launchPhone, startPhone } from './phone';

test.each([
  ['filming at 4 s', 15, {}],
  ['filming at 30 s', 2, { intervalSec: 30 }],
  ['timing without video', 2, { videoEnabled: false }],
])('%s wakes the app %i times a minute', async (_, wakeUps, options) => {
  const phone = await startPhone(options);
  await phone.wait(10 * MINUTE);
  expect(phone.clock.wakeUps).toBe(10 * wakeUps);
});

test('timers that fire a millisecond early cost no second wake-up', async () => {
  const phone = await launchPhone();
  const { after } = phone.clock;
  phone.clock.after = (ms, callback) => after(ms - 1, callback);
  await phone.start();
  await phone.wait(MINUTE);
  expect([phone.clock.wakeUps, phone.state().frameCount]).toEqual([15, 16]);
});

test.each([1, 4, 7, 29, 30])(
  'at %i s no two checkpoints are over 30 s apart',
  async (intervalSec) => {
    const phone = await startPhone({ intervalSec });
    for (let second = 0; second < 100; second += 1) {
      await phone.wait(SECOND);
      const [{ lastAliveAt }] = JSON.parse(phone.store.data.get('sessions')).sessions;
      expect(phone.clock.now() - lastAliveAt).toBeLessThan(30 * SECOND);
    }
  },
);

test('a frame changes the live figures once, and nothing else', async () => {
  const phone = await startPhone();
  const { session, gaps } = phone.state();
  const listener = jest.fn();
  phone.recorder.state.subscribe(listener);
  phone.repository.state.subscribe(listener);
  await phone.wait(MINUTE);
  expect(listener).toHaveBeenCalledTimes(15);
  expect(phone.state().session).toBe(session);
  expect(phone.state().gaps).toBe(gaps);
});

test('idle there is no timer or listener, and in the background no timer, camera or encoder', async () => {
  const phone = await launchPhone();
  const { clock, signals, appState, view, encoder } = phone;
  const idleCosts = () => [clock.pending(), signals.isWatched(), appState.isWatched()];
  expect(idleCosts()).toEqual([0, false, false]);

  await phone.start();
  view.stills = 'hang';
  await phone.wait(5 * SECOND);
  phone.leave('lock');
  await phone.recorder.settled();
  expect([clock.pending(), view.isMounted, encoder.isRunning()]).toEqual([0, false, false]);

  phone.comeBack();
  await phone.end();
  expect(idleCosts()).toEqual([0, false, false]);
});

test('2 h with 10,000 sessions stored writes under 5 MB, and leaves no still behind', async () => {
  const phone = await launchPhone();
  await phone.repository.saveMany(historyOf(10_000).map((session) => ({ session })));
  await phone.killAndLaunch();
  await phone.start();
  await phone.wait(2 * HOUR - 1);
  expect((await phone.end()).frameCount).toBe(1800);
  expect(phone.store.counts.bytesWritten).toBeLessThan(5 * MB);
  expect([phone.files.stills.size, phone.files.counts.openHandles]).toEqual([0, 0]);
});
