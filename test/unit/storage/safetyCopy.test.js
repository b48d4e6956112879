import { HOUR } from '../../../constants/limits';
import {
  entryOf,
  historyOf,
  idsOf,
  launch,
  launchWith,
  runningSession,
  sessionNumber,
} from './storage';

const PATH = 'safety/backup.json';
const history = historyOf(30);

const wipe = ({ data }) => data.clear();
const copyText = async ({ files }) => new TextDecoder().decode(await files.readAll(PATH));
const idsInCopy = async (app) =>
  JSON.parse(await copyText(app)).entries.map(({ session }) => session.id);

async function started(launching) {
  const app = await launching;
  await app.safetyCopy.start();
  return app;
}

async function launchWithCopy(sessions = history) {
  const app = await started(launchWith(sessions));
  await app.repository.saveSettings({ intervalSec: 8 });
  await app.idle();
  return app;
}

async function expectWhole(app, sessions = history) {
  const next = await started(app.relaunch());
  const entries = await next.repository.getEntries(await next.repository.list());
  expect(entries).toMatchObject(sessions.map(entryOf));
  expect(next.repository.chosenSettings()).toEqual({ intervalSec: 8 });
  await next.idle();
  expect(next.shown()).toEqual([]);
}

describe('writing it', () => {
  test('it is the backup, written once the app is idle after a change', async () => {
    const app = await launchWithCopy();
    await app.library.describe(history[0].id, { note: 'new note' });
    await app.safetyCopy.settled();
    expect(await copyText(app)).not.toContain('new note');
    await app.idle();
    expect(await copyText(app)).toBe(await app.backup.write());
    expect(app.clock.pending()).toBe(0);
  });

  test('a launch with nothing changed neither reads nor writes it, and sets no timer', async () => {
    const app = await (await launchWithCopy()).relaunch();
    const readAll = jest.spyOn(app.files, 'readAll');
    await app.safetyCopy.start();
    expect(readAll).not.toHaveBeenCalledWith(PATH);
    expect([app.files.counts.writes, app.clock.pending()]).toEqual([0, 0]);
  });

  test('a fresh install is offered nothing, and sets no timer', async () => {
    const app = await started(launch());
    expect([app.shown(), app.clock.pending()]).toEqual([[], 0]);
  });

  test('it gives way to a session that starts, and is written after the session ends', async () => {
    const app = await launchWithCopy(historyOf(1000));
    const before = await copyText(app);
    await app.repository.saveSettings({ dailyGoalMin: 60 });
    const breathe = jest.spyOn(app.clock, 'breathe');
    breathe.mockImplementationOnce(() => app.repository.save(runningSession()));
    await app.idle();
    expect(breathe).toHaveBeenCalledTimes(1);
    await app.repository.saveSettings({ dailyGoalMin: 90 });
    expect(app.clock.pending()).toBe(0);
    await app.clock.advance(HOUR);
    await app.repository.save(sessionNumber(0));
    expect(await copyText(app)).toBe(before);
    await app.idle();
    expect(await idsInCopy(app)).toHaveLength(1001);
  });

  test('one that could not be written is written after the next launch', async () => {
    const app = await launchWithCopy();
    app.files.failWrites(Infinity);
    await app.repository.save(sessionNumber(0));
    await app.idle();
    const next = await started(app.relaunch());
    expect(await idsInCopy(next)).toHaveLength(30);
    await next.idle();
    expect(await idsInCopy(next)).toHaveLength(31);
  });

  test.each([
    ['a damaged copy is replaced', '{"format":"deskreel-backup","vers', false],
    [
      'a copy by a newer release is left untouched',
      '{"format":"deskreel-backup","version":2}',
      true,
    ],
  ])('%s', async (_, text, isKept) => {
    const app = await launchWith(history);
    await app.files.writeAll(PATH, text);
    await app.safetyCopy.start();
    await app.idle();
    expect(await copyText(app)).toBe(isKept ? text : await app.backup.write());
  });
});

describe('when the store has lost something', () => {
  const cut = (key) => (store) => store.data.set(key, store.data.get(key).slice(0, 20));

  test.each([
    ['is wiped', wipe],
    ['has `sessions` cut short', cut('sessions')],
    ['has a page cut short', cut('sessions:1')],
  ])('a store that %s gets everything back, timelines included', async (_, meddle) => {
    const app = await started((await launchWithCopy()).relaunch(meddle));
    expect(app.shown()).toContain('safety_copy');
    await app.safetyCopy.restore();
    expect(app.shown()).not.toContain('safety_copy');
    await expectWhole(app);
  });

  test.each([1, 2, 3, 4])(
    'write %i of a session, torn by a kill, loses no finished one',
    async (nth) => {
      const before = await launchWithCopy();
      before.store.killAtWrite(nth, { torn: true });
      await before.repository.save(runningSession());
      await before.repository.save(sessionNumber(0));
      const app = await started(before.relaunch());
      expect(app.shown()).toContain('safety_copy');
      await app.safetyCopy.restore();
      expect((await app.repository.list()).slice(-30)).toEqual(history);
    },
  );

  test('a page that vanished without a trace is noticed', async () => {
    const app = await started(
      (await launchWithCopy()).relaunch(({ data }) => data.delete('sessions:1')),
    );
    await app.idle();
    expect(app.shown()).toEqual(['safety_copy']);
    expect(await idsInCopy(app)).toHaveLength(30);
  });

  test.each(['settings', `gaps:${history[3].id}`, `anchors:${history[3].id}`])(
    'a damaged `%s` is mended from the copy, not copied into it',
    async (key) => {
      const app = await started((await launchWithCopy()).relaunch(cut(key)));
      const before = JSON.parse(await copyText(app));
      await app.repository.save(history[0]);
      await app.idle();
      expect(JSON.parse(await copyText(app))).toEqual(before);
      expect(app.clock.pending()).toBe(0);
      await expectWhole(app);
    },
  );

  test('an unanswered offer outlasts new sessions, relaunches and a second wipe', async () => {
    let app = await launchWithCopy();
    const recorded = [];
    for (const meddle of [wipe, undefined, wipe, undefined]) {
      app = await started(app.relaunch(meddle));
      expect(app.shown()).toEqual(['safety_copy']);
      recorded.unshift(sessionNumber(-recorded.length));
      await app.repository.saveMany([entryOf(recorded[0])]);
      await app.idle();
    }
    await app.safetyCopy.restore();
    await expectWhole(app, [...recorded, ...history]);
  });

  test('a copy that cannot be read just now is not replaced', async () => {
    const app = await (await launchWithCopy()).relaunch(wipe);
    jest.spyOn(app.files, 'readAll').mockRejectedValue(new Error('The read failed.'));
    await app.safetyCopy.start();
    await app.repository.save(sessionNumber(0));
    await app.idle();
    const next = await started(app.relaunch());
    await next.idle();
    expect(next.shown()).toEqual(['safety_copy']);
    expect(await idsInCopy(next)).toHaveLength(31);
  });

  test('declining ends the offer for good, also when the app is killed right after', async () => {
    const app = await started((await launchWithCopy()).relaunch(wipe));
    await app.safetyCopy.decline();
    await app.safetyCopy.settled();
    expect(app.shown()).toEqual([]);
    const next = await started(app.relaunch());
    await next.idle();
    expect([next.shown(), await idsInCopy(next)]).toEqual([[], []]);
  });
});

describe('what the student deleted', () => {
  test('it leaves the copy, down to the last session', async () => {
    const app = await launchWithCopy([history[0]]);
    await app.library.deleteSession(history[0].id);
    await app.idle();
    expect(await idsInCopy(app)).toEqual([]);
    expect((await started(app.relaunch())).shown()).toEqual([]);
  });

  test('on a full disk it leaves the copy once the student has made room', async () => {
    const app = await launchWithCopy();
    app.files.failWrites(Infinity);
    await app.library.deleteSession(history[0].id);
    await app.idle();
    app.appState.set('background');
    await app.idle();
    app.files.failWrites(0);
    app.appState.set('active');
    await app.idle();
    expect(await idsInCopy(app)).toEqual(idsOf(history.slice(1)));
    app.appState.set('background');
    expect(app.clock.pending()).toBe(0);
  });

  test('it is not offered back after a kill before the copy was written', async () => {
    const app = await launchWithCopy();
    await app.library.deleteSession(history[0].id);
    const next = await started(app.relaunch());
    await next.idle();
    expect(next.shown()).toEqual([]);
    expect(await idsInCopy(next)).toEqual(idsOf(history.slice(1)));
  });

  test('it does not come back when the store is wiped before the copy was written', async () => {
    const app = await launchWithCopy();
    await app.library.deleteSession(history[0].id);
    const next = await started(app.relaunch(wipe));
    await next.safetyCopy.restore();
    await expectWhole(next, history.slice(1));
  });
});
