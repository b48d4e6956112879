import { isDeepStrictEqual } from 'node:util';
import { HOUR, MB, MINUTE } from '../../../constants/limits';
import {
  NOW,
  entryOf,
  gapOf,
  historyOf,
  killAtEveryWrite,
  launch,
  launchWith,
  runningSession,
  sessionNumber,
} from './storage';

const backupOf = async (sessions) => (await launchWith(sessions)).backup.write();
const restore = async ({ backup }, text) => backup.restore(await backup.preview(text));

/** A backup as someone might put it together outside the app. */
const foreignBackup = (entries, fields) =>
  JSON.stringify({ version: 1, format: 'deskreel-backup', entries, ...fields });

async function entriesIn({ repository }) {
  const entries = await repository.getEntries(await repository.list());
  return entries.map(({ partial, ...entry }) => entry);
}

test('backup, wipe and restore give back every field of 10,000 sessions', async () => {
  const history = historyOf(10_000, { note: '“Ünit” 7\n🙂', clockInClip: true, camera: 'front' });
  const wiped = await launch();
  await restore(wiped, await backupOf(history));
  const entries = await entriesIn(await wiped.relaunch());
  expect(entries).toHaveLength(10_000);
  expect(entries.filter((entry, at) => !isDeepStrictEqual(entry, entryOf(history[at])))).toEqual(
    [],
  );
});

test('the preview says what would be added and left out, and stores nothing', async () => {
  const sameTimeAsThird = { ...sessionNumber(3), id: 'another' };
  const app = await launchWith([sessionNumber(1), sameTimeAsThird]);
  const entries = [...historyOf(5), sessionNumber(5)].map(entryOf);
  expect(await app.backup.preview(foreignBackup([...entries, { session: 'what?' }]))).toMatchObject(
    {
      sessions: [2, 4, 5].map((number) => sessionNumber(number)),
      studiedMs: 150 * MINUTE,
      duplicates: 2,
      overlapping: 1,
      skipped: 1,
    },
  );
  expect(app.store.counts.writes).toBe(0);
});

test('restoring replaces no session, gap or setting that is on the phone', async () => {
  const mine = {
    session: sessionNumber(1, { note: 'mine' }),
    gaps: [gapOf(sessionNumber(1), 1, 2)],
  };
  const app = await launch();
  await app.repository.saveMany([mine]);
  await app.repository.saveSettings({ intervalSec: 4 });
  const settings = { intervalSec: 9, dailyGoalMin: 90, weekStart: 'never' };
  await restore(app, foreignBackup(historyOf(2).map(entryOf), { settings }));
  const next = await app.relaunch();
  expect(await entriesIn(next)).toMatchObject([mine, entryOf(sessionNumber(2))]);
  expect(next.repository.chosenSettings()).toEqual({ intervalSec: 4, dailyGoalMin: 90 });
});

test('restoring twice adds nothing, also from a preview that has gone stale', async () => {
  const text = await backupOf(historyOf(30));
  const app = await launch();
  const preview = await app.backup.preview(text);
  await app.backup.restore(preview);
  await app.library.describe(sessionNumber(1).id, { note: 'since' });
  const { writes } = app.store.counts;
  await app.backup.restore(preview);
  await restore(app, text);
  expect(app.store.counts.writes).toBe(writes);
  expect(await app.backup.preview(text)).toMatchObject({ sessions: [], duplicates: 30 });
});

test('a kill at any write of a restore loses nothing, and running it again completes it', async () => {
  // Each overlaps the next, as sessions can when the phone's clock has been changed.
  const entries = historyOf(230).map((one, at) => {
    const session = { ...one, endedAt: one.startedAt + 4 * HOUR };
    return at % 50 === 0 ? entryOf(session) : { session, gaps: [], anchors: [] };
  });
  const own = entryOf(sessionNumber(300));
  const { store } = await launchWith([own.session]);
  const act = (app) => restore(app, foreignBackup(entries));
  const writes = await killAtEveryWrite(store.data, act, async (app) => {
    expect(await entriesIn(app)).toContainEqual(own);
    await act(app);
    expect(await entriesIn(await app.relaunch())).toEqual([...entries, own]);
  });
  expect(writes).toBeGreaterThan(12);
});

test('a backup leaves out the running session and what is pending for an interrupted one', async () => {
  const pending = { status: 'interrupted', recovery: { wasPaused: false }, clipUnfinished: true };
  const app = await launch();
  await restore(app, await backupOf([runningSession(), sessionNumber(1, pending)]));
  expect(await app.repository.list()).toMatchObject([sessionNumber(1, { status: 'interrupted' })]);
  expect(app.repository.unfinished()).toEqual([]);
});

test('a backup keeps the gaps behind an end that was moved earlier', async () => {
  const session = sessionNumber(1);
  const old = await launchWith([session]);
  await old.library.changeEnd(session.id, session.startedAt + MINUTE);
  const app = await launch();
  await restore(app, await old.backup.write());
  await app.library.changeEnd(session.id, session.endedAt);
  expect(await entriesIn(app)).toEqual([entryOf({ ...session, edited: true })]);
});

test.each([
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ['no line breaks', (text) => text.replaceAll('\n', '')],
  ['its first two lines joined', (text) => text.replace('\n', '')],
  ['empty lines', (text) => text.replaceAll('\n', '\n\n')],
])('a backup saved again with %s reads the same', async (_, resave) => {
  const text = resave(await backupOf(historyOf(3)));
  const preview = await (await launch()).backup.preview(text);
  expect(preview).toMatchObject({ entries: historyOf(3).map(entryOf), skipped: 0 });
});

test('one garbled line of a backup costs only its own session', async () => {
  const text = (await backupOf(historyOf(3))).replace('"gaps":[', '"gaps"?[');
  const preview = await (await launch()).backup.preview(text);
  expect(preview).toMatchObject({ sessions: historyOf(3).slice(1), skipped: 1 });
});

describe('a backup that was tampered with', () => {
  const previewOf = async (entry) => (await launch()).backup.preview(foreignBackup([entry]));

  test.each([
    '../safety/backup.json',
    'videos/../safety/backup.json',
    '/documents/videos/a.mp4',
    'file:///documents/a.mp4',
    sessionNumber(2).videoPath,
  ])('it cannot point at %s', async (path) => {
    const preview = await previewOf({
      session: sessionNumber(1, { videoPath: path, thumbnailPath: path }),
    });
    expect(preview.sessions).toEqual([sessionNumber(1, { videoPath: null, thumbnailPath: null })]);
  });

  test.each([
    { id: '../safety/backup' },
    { id: 'other:1' },
    { id: sessionNumber(2).id.toUpperCase() },
    { id: '' },
    { status: 'recording' },
    { endedAt: null },
    { endedAt: 0 },
    { endedAt: NOW + 12 * HOUR },
    { studiedMs: 2 * HOUR },
    { studiedMs: -1 },
  ])('a session with %j is skipped', async (fields) => {
    expect(await previewOf({ session: sessionNumber(1, fields) })).toMatchObject({
      sessions: [],
      skipped: 1,
    });
  });

  test('it cannot add gaps to another session, or text past the limits', async () => {
    const session = sessionNumber(1, { note: 'n'.repeat(MB), unknown: 'field' });
    const { entries } = await previewOf({ session, gaps: entryOf(sessionNumber(2)).gaps });
    expect(entries).toEqual([
      { session: sessionNumber(1, { note: 'n'.repeat(500) }), gaps: [], anchors: [] },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    ['', /not a Deskreel backup/],
    ['null', /not a Deskreel backup/],
    ['start,end\n1,2', /not a Deskreel backup/],
    ['{"version":1,"entries":[]}', /not a Deskreel backup/],
    ['{"format":"deskreel-backup","version":1,"entries":[{"sess', /damaged or was cut short/],
    ['{"format":"deskreel-backup","version":1,"entries":7}', /damaged/],
    ['{"format":"deskreel-backup","version":2}', /newer Deskreel/],
  ])('%p is refused: %s', async (text, reason) => {
    await expect((await launch()).backup.preview(text)).rejects.toThrow(reason);
  });

  test('a file over 20 MB is refused, unless the app wrote it', async () => {
    const picked = (text) => {
      const bytes = new TextEncoder().encode(text);
      return { size: bytes.length, bytes: async (most) => bytes.subarray(0, most) };
    };
    const text = await backupOf(historyOf(6000, { note: '\u0001'.repeat(500) }));
    const { backup } = await launch();
    expect((await backup.previewFile(picked(text))).sessions).toHaveLength(6000);
    await expect(backup.previewFile(picked(` ${text}`))).rejects.toThrow(/over 20 MB/);
  });

  test('a history past 20,000 sessions is refused, unless the app wrote the backup', async () => {
    const old = await launch();
    await old.repository.saveMany(historyOf(20_001).map((session) => ({ session })));
    const text = await old.backup.write();
    const { backup } = await launch();
    expect((await backup.preview(text)).sessions).toHaveLength(20_001);
    await expect(backup.preview(` ${text}`)).rejects.toThrow(/past 20,000 sessions/);
  });
});

test('writing, previewing and restoring each report progress and let the interface breathe', async () => {
  async function watched({ clock }, job) {
    const breathe = jest.spyOn(clock, 'breathe').mockClear();
    const onProgress = jest.fn();
    const result = await job(onProgress);
    expect(breathe.mock.calls.length).toBeGreaterThanOrEqual(4);
    expect(onProgress.mock.calls.length).toBeGreaterThanOrEqual(5);
    expect(onProgress).toHaveBeenLastCalledWith(1);
    return result;
  }
  const [old, app] = [await launchWith(historyOf(1000)), await launch()];
  const text = await watched(old, (onProgress) => old.backup.write(onProgress));
  const preview = await watched(app, (onProgress) => app.backup.preview(text, onProgress));
  await watched(app, (onProgress) => app.backup.restore(preview, onProgress));
});
