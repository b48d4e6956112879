import { MB } from '../../../constants/limits';
import { cleanNote, cleanSubject } from '../../../utils/text';
import {
  entryOf,
  gapOf,
  historyOf,
  launch,
  launchWith,
  runningSession,
  sessionNumber,
} from './storage';

const MAX_VALUE_BYTES = 500_000;

/** Two hours with a checkpoint every seventh frame, and 13 gaps. Gives the store's counts. */
async function twoHours({ repository, store }) {
  for (let checkpoint = 0; checkpoint * 7 <= 1800; checkpoint += 1) {
    await repository.save(runningSession({ frameCount: checkpoint * 7 }));
    if (checkpoint % 20 === 0) await repository.addGap(gapOf(runningSession(), checkpoint, null));
  }
  await repository.save(sessionNumber(0));
  return store.counts;
}

let large;
beforeAll(async () => {
  large = await launchWith(historyOf(10_000));
});

test('launch and a checkpoint cost the same with 10,000 sessions as with 20', async () => {
  const apps = [await launchWith(historyOf(20)), await large.relaunch()];
  for (const { repository } of apps) await repository.save(runningSession());
  expect(apps[1].store.counts).toEqual(apps[0].store.counts);
  expect(apps[1].store.counts).toMatchObject({ reads: 3, writes: 1 });
});

test('a 2 h session writes under 5 MB with 10,000 sessions stored', async () => {
  expect((await twoHours(await large.relaunch())).bytesWritten).toBeLessThan(5 * MB);
});

test('it still does when each of the newest 20 has the longest note in English', async () => {
  const app = await launchWith(historyOf(99, { note: 'n'.repeat(500) }));
  expect((await twoHours(app)).bytesWritten).toBeLessThan(5 * MB);
});

test('a checkpoint tells no subscriber', async () => {
  const { repository } = await launchWith(historyOf(30));
  const subscriber = jest.fn();
  repository.state.subscribe(subscriber);
  await repository.save(runningSession());
  await repository.save(runningSession({ frameCount: 30 }));
  expect(subscriber).not.toHaveBeenCalled();
});

test('editing an old session writes its page and nothing else', async () => {
  const { repository, store } = await large.relaunch();
  await repository.save(runningSession());
  await repository.save(sessionNumber(5000, { note: 'edited' }));
  expect(store.counts.writes).toBe(2);
});

test('10,000 sessions load in slices, newest first, and subscribers are told twice', async () => {
  const { repository, clock } = await large.relaunch();
  const breathe = jest.spyOn(clock, 'breathe');
  const told = [];
  repository.state.subscribe((state) => told.push(state));
  await repository.loadAll();
  expect(breathe.mock.calls.length).toBeGreaterThan(30);
  expect(told.map(({ complete }) => complete)).toEqual([false, true]);
  expect(told[0].sessions).toEqual(historyOf(300));
  expect(told[1].sessions).toHaveLength(10_000);
});

test('many sessions are saved in slices with rising progress, and subscribers are told once', async () => {
  const { repository } = await launch();
  const subscriber = jest.fn();
  repository.state.subscribe(subscriber);
  const progress = [];
  await repository.saveMany(historyOf(2000).map(entryOf), (fraction) => progress.push(fraction));
  expect(subscriber).toHaveBeenCalledTimes(1);
  expect(progress.length).toBeGreaterThan(25);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
});

test('Start is stored without waiting for an import to finish', async () => {
  const { repository, store } = await launch();
  const importing = repository.saveMany(historyOf(5000).map((session) => ({ session })));
  await repository.save(runningSession());
  expect(store.counts.writes).toBeLessThan(5);
  expect(store.data.get('sessions')).toContain(runningSession().id);
  await importing;
});

test.each([
  ['family emoji', '👨‍👩‍👧‍👦'],
  ['piles of combining marks', `한${'\u20d0'.repeat(15)}`],
  ['control characters', '\u0001'],
])('no value passes 500 KB with the longest notes of %s', async (_, character) => {
  const text = character.repeat(500);
  const history = historyOf(125, { subject: cleanSubject(text), note: cleanNote(text) });
  const app = await launchWith(historyOf(125));
  for (const session of history) await app.repository.save(session);
  expect(app.store.counts.largestValue).toBeLessThan(MAX_VALUE_BYTES);
  expect(await (await app.relaunch()).repository.list()).toEqual(history);
});

test('no value passes 500 KB with 10,000 gaps, and one more writes only the last of them', async () => {
  const session = runningSession();
  const gaps = Array.from({ length: 10_050 }, (_, at) => gapOf(session, at, at + 1));
  const { repository, store } = await launch();
  await repository.saveGaps(session.id, gaps);
  const before = store.counts.bytesWritten;
  await repository.addGap(gapOf(session, 10_050, null));
  expect(store.counts.bytesWritten - before).toBeLessThan(10_000);
  expect(store.counts.largestValue).toBeLessThan(MAX_VALUE_BYTES);
  expect(await repository.getGaps(session.id)).toHaveLength(10_051);
});
