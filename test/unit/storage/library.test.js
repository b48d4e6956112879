import { Refusal } from '../../../utils/refusal';
import { historyOf, launchWith, runningSession, sessionNumber } from './storage';

const history = historyOf(25);
const [newest] = history;
const running = runningSession();
const NO_FILES = { videoPath: null, thumbnailPath: null, videoBytes: 0 };

/** 25 finished sessions and a running one, each with 1,000 bytes of video and 10 of thumbnail. */
async function launchWithVideos() {
  const app = await launchWith(history);
  await app.repository.save(running);
  for (const { videoPath, thumbnailPath } of [running, ...history]) {
    await app.files.writeAll(videoPath, new Uint8Array(1000));
    await app.files.writeAll(thumbnailPath, new Uint8Array(10));
  }
  return app;
}

const stored = async (app) => (await app.relaunch()).repository.list();

test('a subject and a note are tidied, limited and changed apart from each other', async () => {
  const app = await launchWith([newest]);
  await Promise.all([
    app.library.describe(newest.id, { subject: '  Organic   chemistry ' }),
    app.library.describe(newest.id, { note: '🙂'.repeat(501) }),
  ]);
  expect(await stored(app)).toEqual([
    { ...newest, subject: 'Organic chemistry', note: '🙂'.repeat(500) },
  ]);
});

test('deleting a session removes its row, gaps, video and thumbnail, and storage used drops', async () => {
  const app = await launchWithVideos();
  const before = await app.library.usage();
  await app.library.deleteSession(newest.id);
  expect((await app.library.usage()).videoBytes).toBe(before.videoBytes - 1010);
  expect(app.keysHolding(newest.id)).toEqual([]);
  expect(await stored(app)).toEqual([running, ...history.slice(1)]);
});

test('a session whose video cannot be removed stays, so that the student can try again', async () => {
  const app = await launchWithVideos();
  app.files.failWrites(1);
  await expect(app.library.deleteSession(newest.id)).rejects.toThrow();
  expect(await app.repository.get(newest.id)).toEqual(newest);
});

test('deleting a video keeps the time, the gaps and the frame count', async () => {
  const app = await launchWithVideos();
  await app.library.deleteVideo(newest.id);
  expect((await app.library.usage()).videoBytes).toBe(25 * 1010);
  expect(await app.repository.get(newest.id)).toEqual({ ...newest, ...NO_FILES });
  expect(await app.repository.getGaps(newest.id)).toHaveLength(2);
});

test('a video that no session names counts as storage used', async () => {
  const app = await launchWith([]);
  app.files.setFreeBytes(5000);
  await app.files.writeAll('videos/stray.mp4', new Uint8Array(77));
  expect(await app.library.usage()).toEqual({ freeBytes: 5000, videoBytes: 77 });
});

test('deleting all videos takes thumbnails and strays, and spares the running session', async () => {
  const app = await launchWithVideos();
  await app.files.writeAll('videos/stray.mp4', new Uint8Array(77));
  await app.library.deleteAllVideos();
  const left = (await app.files.list('videos')).map(({ path }) => path);
  expect(left).toEqual([running.videoPath, running.thumbnailPath]);
  expect(await stored(app)).toEqual([running, ...historyOf(25, NO_FILES)]);
});

test.each(['describe', 'deleteSession', 'deleteVideo', 'changeEnd'])(
  '%s refuses the running session and one that is gone',
  async (action) => {
    const app = await launchWithVideos();
    await expect(app.library[action](running.id, {})).rejects.toThrow(/still running/);
    await expect(app.library[action]('gone', {})).rejects.toThrow(Refusal);
    expect(await app.files.size(running.videoPath)).toBe(1000);
    expect(await stored(app)).toEqual([running, ...history]);
  },
);

test('an edit that arrives after a deletion does not bring the session back', async () => {
  const app = await launchWith([newest]);
  app.library.deleteSession(newest.id);
  await expect(app.library.describe(newest.id, { note: 'late' })).rejects.toThrow(/deleted/);
  expect(await stored(app)).toEqual([]);
});

describe('renaming a subject', () => {
  async function rename(subjects, from, to) {
    const app = await launchWith(subjects.map((subject, at) => sessionNumber(at + 1, { subject })));
    await app.library.renameSubject(from, to);
    return (await stored(app)).map(({ subject }) => subject);
  }

  test('it reaches every letter case, spacing and Unicode form', async () => {
    const subjects = ['Café math', 'CAFE\u0301  MATH', 'Art'];
    expect(await rename(subjects, 'café math', ' Algebra ')).toEqual(['Algebra', 'Algebra', 'Art']);
  });

  test('a name in use merges the two under the spelling given', async () => {
    expect(await rename(['Chem', 'chemistry', ''], 'Chem', 'Chemistry')).toEqual([
      'Chemistry',
      'Chemistry',
      '',
    ]);
  });

  test('it reaches the pages, and marks nothing as edited', async () => {
    const app = await launchWith(historyOf(250, { subject: '' }));
    await app.library.renameSubject('', 'Latin');
    expect(await stored(app)).toEqual(historyOf(250, { subject: 'Latin' }));
  });

  test('an empty name is refused', async () => {
    await expect(rename(['Art'], 'Art', '  ')).rejects.toThrow('Give the subject a name.');
  });
});
