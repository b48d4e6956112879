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

const history = historyOf(150);
const recorded = sessionNumber(0);
const gapsKey = `gaps:${history[0].id}`;

const rewrite = (key, change) => (store) => store.data.set(key, change(store.data.get(key)));
const cutInHalf = (key) => rewrite(key, (text) => text.slice(0, text.length / 2));

async function record({ repository }) {
  await repository.save(runningSession());
  await repository.addGap(gapOf(recorded, 1, 2));
  await repository.save(recorded);
}

const setAside = ({ store }) =>
  [...store.data].filter(([key]) => key.startsWith('damaged:')).map(([, text]) => text);

describe('corrupt text', () => {
  test('`sessions` cut in half is reported and set aside, and the older pages remain', async () => {
    const app = await launchWith(history, cutInHalf('sessions'));
    const oldText = app.store.data.get('sessions');
    expect(app.shown()).toEqual(['history_unreadable']);
    await record(app);
    expect(setAside(app)).toEqual([oldText]);
    const next = await app.relaunch();
    expect(await next.repository.list()).toEqual([recorded, ...history.slice(20)]);
    expect(next.shown()).toEqual([]);
  });

  test.each(['', 'null', '[]', '7', '{"version":1}', '{"version":1,"sessions":{}}'])(
    '%p in `sessions` is set aside too',
    async (text) => {
      const app = await launchWith(
        [],
        rewrite('sessions', () => text),
      );
      await record(app);
      expect(setAside(app)).toEqual([text]);
    },
  );

  test('it is not overwritten while it cannot be set aside', async () => {
    const app = await launchWith(history, cutInHalf('sessions'));
    const oldText = app.store.data.get('sessions');
    app.store.failWrites(Infinity, /^damaged:/);
    await record(app);
    expect(app.store.data.get('sessions')).toBe(oldText);
    expect(app.shown()).toContain('save_failed');
  });

  test('a deleted session leaves the text that was set aside, and the others stay', async () => {
    const first = await launchWith(history);
    const text = await first.backup.write();
    const second = await first.relaunch((store) => {
      cutInHalf('sessions')(store);
      cutInHalf(gapsKey)(store);
    });
    await second.backup.restore(await second.backup.preview(text));
    const app = await second.relaunch();
    expect(setAside(app)).toHaveLength(2);
    await app.library.deleteSession(history[0].id);
    expect(app.keysHolding(history[0].id)).toEqual([]);
    expect(setAside(app)).toEqual([expect.stringContaining(history[1].id)]);
  });

  test.each([
    ['sessions', 5],
    ['sessions:1', 140],
    [`gaps:${sessionNumber(5).id}`, 5],
  ])('a session is not set aside with `%s` by its own deletion', async (key, number) => {
    const { id } = sessionNumber(number);
    const spoilFirst = rewrite(key, (text) => text.replace('"startedAt":', '"spoilt":'));
    const app = await launchWith(history, spoilFirst);
    await app.library.deleteSession(id);
    expect(app.keysHolding(id)).toEqual([]);
    expect(app.keysHolding('spoilt')).toHaveLength(key.startsWith('gaps') ? 0 : 1);
  });

  test('a second damage does not replace what was set aside the first time', async () => {
    const first = await launchWith(history, cutInHalf('sessions'));
    await record(first);
    const second = await first.relaunch(cutInHalf('sessions'));
    await record(second);
    expect(setAside(second)).toHaveLength(2);
  });

  test.each([
    ['sessions', 5],
    ['sessions:1', 140],
  ])('one bad record in `%s` costs only itself', async (key, number) => {
    const { id, startedAt } = sessionNumber(number);
    const spoil = rewrite(key, (text) =>
      text.replace(`"startedAt":${startedAt}`, '"startedAt":"?"'),
    );
    const app = await launchWith(history, spoil);
    expect(await app.repository.list()).toEqual(history.filter((session) => session.id !== id));
    expect(app.shown()).toEqual(['history_unreadable']);
    await record(app);
    expect(setAside(app)).toEqual([expect.stringContaining(id)]);
  });

  test('one bad gap costs only itself, and is not reported for ever', async () => {
    const app = await launchWith(
      history,
      rewrite(gapsKey, (text) => text.replace('call', 'kall')),
    );
    expect(await app.repository.getGaps(history[0].id)).toEqual([gapOf(history[0], 20, 30)]);
    expect(app.shown()).toEqual(['history_unreadable']);
    await record(app);
    expect(setAside(app)).toEqual([expect.stringContaining('kall')]);
    const next = await app.relaunch();
    expect(await next.repository.getGaps(history[0].id)).toHaveLength(1);
    expect(next.shown()).toEqual([]);
  });

  test('one bad setting costs only itself', async () => {
    const text = '{"version":1,"settings":{"intervalSec":99,"dailyGoalMin":60}}';
    const app = await launchWith(
      [],
      rewrite('settings', () => text),
    );
    expect(await app.repository.getSettings()).toMatchObject({ intervalSec: 4, dailyGoalMin: 60 });
    await app.repository.settled();
    expect(setAside(app)).toEqual([text]);
  });
});

describe('a failed read', () => {
  test('`sessions` is read again before it is written, and nothing is lost', async () => {
    const app = await launchWith(history, (store) => store.failReads());
    expect(app.repository.state.getState().sessions).toEqual([]);
    expect(app.shown()).toEqual(['history_unreadable']);
    app.store.heal();
    await record(app);
    expect(await (await app.relaunch()).repository.list()).toEqual([recorded, ...history]);
  });

  test.each([
    ['sessions', 'by then', 5],
    ['sessions', 'at the next launch', 5],
    ['sessions:1', 'by then', 140],
  ])(
    'an older backup replaces nothing in `%s` if that is readable %s',
    async (key, when, number) => {
      const { id } = sessionNumber(number);
      const first = await launchWith(history);
      const text = await first.backup.write();
      await first.library.describe(id, { note: 'newer' });
      const app = await first.relaunch((store) => store.failReads(Infinity, key));
      await app.repository.loadAll();
      if (when === 'by then') app.store.heal();
      await app.backup.restore(await app.backup.preview(text));
      expect((await (await app.relaunch()).repository.get(id)).note).toBe('newer');
    },
  );

  test('nothing at all is written while nothing can be read', async () => {
    const app = await launchWith(history, (store) => store.failReads());
    expect(await app.repository.list()).toEqual([]);
    await record(app);
    await app.repository.saveSettings({ intervalSec: 8 });
    expect(app.store.counts.writes).toBe(0);
    expect(app.shown()).toEqual(['history_unreadable', 'save_failed']);
    app.store.heal();
    await app.repository.flush();
    expect(await app.repository.list()).toEqual([recorded, ...history]);
    expect(await (await app.relaunch()).repository.list()).toEqual([recorded, ...history]);
  });

  test('a session timed while `sessions` stays unreadable is kept, and joins it later', async () => {
    const block = (store) => store.failReads(Infinity, 'sessions');
    const first = await launchWith(history, block);
    const oldText = first.store.data.get('sessions');
    await first.repository.save(runningSession());

    const second = await first.relaunch(block);
    expect(second.repository.unfinished()).toEqual([runningSession()]);
    await second.repository.save(recorded);
    expect(second.store.data.get('sessions')).toBe(oldText);

    const third = await second.relaunch();
    await third.repository.save(recorded);
    expect(third.store.data.has('sessions:spare')).toBe(false);
    expect(await (await third.relaunch()).repository.list()).toEqual([recorded, ...history]);
  });

  test('an unreadable page costs only itself, is never written, and comes back when it can', async () => {
    const app = await launchWith(history, (store) => store.failReads(Infinity, 'sessions:2'));
    const oldText = app.store.data.get('sessions:2');
    expect(await app.repository.list()).toHaveLength(120);
    await record(app);
    expect(app.store.data.get('sessions:2')).toBe(oldText);
    app.store.heal();
    await app.repository.save(recorded);
    expect(await app.repository.list()).toEqual([recorded, ...history]);
  });

  test('an ended session is stored even while the pages cannot be listed', async () => {
    const app = await launchWith(history, (store) => store.failReads(Infinity, 'all keys'));
    await record(app);
    expect(await (await app.relaunch()).repository.list()).toEqual([recorded, ...history]);
  });

  test('a gap or a setting changed meanwhile joins those that could not be read', async () => {
    const before = await launchWith(history);
    await before.repository.saveSettings({ intervalSec: 8 });
    const app = await before.relaunch((store) => store.failReads(Infinity, /gaps|settings/));
    await app.repository.addGap(gapOf(history[0], 50, 51));
    await app.repository.saveSettings({ dailyGoalMin: 60 });
    app.store.heal();
    await app.repository.flush();
    const { repository } = await app.relaunch();
    expect(idsOf(await repository.getGaps(history[0].id))).toEqual(['gap-20', 'gap-40', 'gap-50']);
    expect(repository.chosenSettings()).toEqual({ intervalSec: 8, dailyGoalMin: 60 });
  });
});

describe('a newer format', () => {
  test('it is left untouched, and the student can still time a session and keep it', async () => {
    const newer = ['sessions', 'sessions:1', 'sessions:2', 'settings', gapsKey];
    const text = '{"version":2,"kept":"another way"}';
    const app = await launchWith(history, ({ data }) =>
      newer.forEach((key) => data.set(key, text)),
    );
    await record(app);
    await app.repository.saveSettings({ intervalSec: 8 });
    await app.repository.delete(history[0].id);
    expect(app.shown()).toEqual(['history_newer']);
    expect(app.keysHolding(text).sort()).toEqual([...newer].sort());
    expect(await (await app.relaunch()).repository.list()).toEqual([recorded]);
  });
});

describe('a failed write', () => {
  test('it is retried once, without a notice', async () => {
    const app = await launch();
    app.store.failWrites(1);
    expect(await app.repository.save(recorded)).toBe(true);
    expect(app.shown()).toEqual([]);
    expect(app.storedIds('sessions')).toEqual([recorded.id]);
  });

  test('a second failure shows the notice, and any later write saves what memory held', async () => {
    const app = await launch();
    app.store.failWrites(2);
    expect(await app.repository.save(recorded)).toBe(false);
    expect(app.shown()).toEqual(['save_failed']);
    expect(await app.repository.list()).toEqual([recorded]);
    expect(await app.repository.saveSettings({ intervalSec: 8 })).toBe(true);
    expect(app.shown()).toEqual([]);
    expect(app.storedIds('sessions')).toEqual([recorded.id]);
  });

  test('an import onto a full disk is saved whole once there is room', async () => {
    const many = historyOf(450);
    const app = await launch();
    app.store.failWrites();
    expect(await app.repository.saveMany(many.map(entryOf))).toBe(false);
    app.store.heal();
    expect(await app.repository.flush()).toBe(true);
    const { repository } = await app.relaunch();
    expect(await repository.getEntries(await repository.list())).toMatchObject(many.map(entryOf));
  });
});
