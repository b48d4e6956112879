import { DEFAULT_SETTINGS } from '../../../constants/settings';
import { Refusal } from '../../../utils/refusal';
import {
  entryOf,
  gapOf,
  historyOf,
  idsOf,
  launch,
  launchWith,
  runningSession,
  sessionNumber,
} from './storage';

describe('sessions', () => {
  test('a fresh install has no sessions, the default settings and no notice', async () => {
    const app = await launch();
    expect(await app.repository.list()).toEqual([]);
    expect(await app.repository.get('nothing')).toBeNull();
    expect(await app.repository.getSettings()).toEqual(DEFAULT_SETTINGS);
    expect(app.shown()).toEqual([]);
  });

  test('every field comes back after a relaunch, newest first, in whatever order it was saved', async () => {
    const history = historyOf(250, {
      note: 'Line one\n“two” 🙂',
      landscape: true,
      clockOffsetMs: -5,
    });
    const app = await launchWith([...history].reverse());
    expect(await app.repository.list()).toEqual(history);
  });

  test('`sessions` holds the version, the running session and the newest 20, and pages the rest', async () => {
    const history = historyOf(130);
    const app = await launch();
    for (const session of [...history].reverse()) await app.repository.save(session);
    await app.repository.save(runningSession());
    expect(JSON.parse(app.store.data.get('sessions')).version).toBe(1);
    expect(app.storedIds('sessions')).toEqual(idsOf([runningSession(), ...history.slice(0, 20)]));
    expect(app.storedIds('sessions:2').sort()).toEqual(idsOf(history.slice(20, 30)));
    expect(app.storedIds('sessions:1').sort()).toEqual(idsOf(history.slice(30)));
  });

  test('`sessions` fills up to the newest 20 again after a deletion', async () => {
    const history = historyOf(30);
    const app = await launchWith(history);
    await app.repository.delete(history[0].id);
    expect(app.storedIds('sessions')).toEqual(idsOf(history.slice(1, 21)));
  });

  test.each([{ recovery: { wasPaused: true } }, { clipUnfinished: true }])(
    'an old session with %j is found at launch, without the pages',
    async (pending) => {
      const old = sessionNumber(99, { status: 'interrupted', ...pending });
      const app = await launchWith([...historyOf(50), old]);
      expect(app.repository.unfinished()).toEqual([old]);
    },
  );

  test('a session on a page is found by its id', async () => {
    const app = await launchWith(historyOf(50));
    expect(await app.repository.get(sessionNumber(45).id)).toEqual(sessionNumber(45));
  });

  test('a save shows at once, and the last of many unawaited saves is what is stored', async () => {
    const app = await launch();
    for (const note of ['a', 'b', 'c']) app.repository.save(sessionNumber(1, { note }));
    expect(app.repository.state.getState().sessions).toEqual([sessionNumber(1, { note: 'c' })]);
    await app.repository.settled();
    expect(await (await app.relaunch()).repository.list()).toEqual([
      sessionNumber(1, { note: 'c' }),
    ]);
  });

  test('deleting leaves no trace of the session, its gaps or its anchors', async () => {
    const app = await launchWith(historyOf(21));
    const { id } = sessionNumber(21);
    await app.repository.saveAnchorTail(id, [[0, 1, 4000, '1']]);
    await app.repository.delete(id);
    expect(JSON.stringify([...app.store.data])).not.toContain(id);
    expect(app.store.data.has('sessions:1')).toBe(false);
  });
});

describe('gaps and anchors', () => {
  const session = runningSession();

  test('a gap is stored when it opens, when its reason is corrected and when it closes', async () => {
    const app = await launch();
    const stored = () => JSON.parse(app.store.data.get(`gaps:${session.id}`)).gaps;
    await app.repository.addGap(gapOf(session, 1, null, 'background'));
    expect(stored()).toEqual([gapOf(session, 1, null, 'background')]);
    await app.repository.addGap(gapOf(session, 1, null, 'call'));
    await app.repository.closeGap(session.id, 'gap-1', gapOf(session, 1, 2).endedAt);
    expect(stored()).toEqual([gapOf(session, 1, 2, 'call')]);
  });

  test('a read sees the changes that are still on their way to the store', async () => {
    const { repository } = await launch();
    repository.save(session);
    repository.addGap(gapOf(session, 1, null));
    repository.closeGap(session.id, 'gap-1', gapOf(session, 1, 2).endedAt);
    repository.addGap(gapOf(session, 3, null));
    expect(await repository.getGaps(session.id)).toEqual([
      gapOf(session, 1, 2),
      gapOf(session, 3, null),
    ]);
  });

  test.each([0, 99, 100, 101, 200, 450])(
    'a list of 300 gaps can become one of %i',
    async (count) => {
      const gaps = (length) => Array.from({ length }, (_, at) => gapOf(session, at, at + 1));
      const app = await launch();
      await app.repository.saveGaps(session.id, gaps(300));
      await app.repository.saveGaps(session.id, gaps(count));
      expect(app.store.data.size).toBe(Math.ceil(count / 100));
      expect(await (await app.relaunch()).repository.getGaps(session.id)).toEqual(gaps(count));
    },
  );

  test('each of many sessions gets its own gaps and anchors back', async () => {
    const history = historyOf(450);
    const { repository } = await launchWith(history);
    const gaps = await repository.getGapsOf(idsOf(history));
    expect([...gaps.values()]).toEqual(history.map((one) => entryOf(one).gaps));
    expect(await repository.getAnchors(history[449].id)).toEqual(entryOf(history[449]).anchors);
  });
});

describe('settings', () => {
  test('each change is kept beside the others', async () => {
    const app = await launch();
    app.repository.saveSettings({ intervalSec: 8 });
    await app.repository.saveSettings({ defaultCamera: 'front' });
    const settings = await (await app.relaunch()).repository.getSettings();
    expect(settings).toEqual({ ...DEFAULT_SETTINGS, intervalSec: 8, defaultCamera: 'front' });
  });

  test('every setting that has a default can be stored', async () => {
    const app = await launch();
    await app.repository.saveSettings(DEFAULT_SETTINGS);
    expect((await app.relaunch()).repository.chosenSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test.each([0, 31, 2.5, '4', NaN])('an interval of %p is refused', async (intervalSec) => {
    const { repository } = await launch();
    const saving = repository.saveSettings({ intervalSec });
    await expect(saving).rejects.toThrow(Refusal);
    await expect(saving).rejects.toThrow('The interval must be a whole number from 1 to 30.');
    expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
  });
});
