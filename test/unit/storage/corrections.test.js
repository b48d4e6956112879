import fc from 'fast-check';
import { HOUR, MINUTE } from '../../../constants/limits';
import { NOW, entryOf, gapOf, launch, launchWith, runningSession, sessionNumber } from './storage';

// An hour that began 15 h ago, paused from minute 20 to 30, with a call from 40 to 45.
const session = sessionNumber(5);
const minute = (count) => session.startedAt + count * MINUTE;

describe('changing an end', () => {
  test.each([
    [10, 10, []],
    [20, 20, []],
    [25, 20, [gapOf(session, 20, 25)]],
    [42, 32, [gapOf(session, 20, 30), gapOf(session, 40, 42, 'call')]],
    [720, 710, entryOf(session).gaps],
  ])(
    'an end at minute %i leaves %i minutes studied, and no gap past it',
    async (end, studied, gaps) => {
      const app = await launchWith([session]);
      await app.library.changeEnd(session.id, minute(end));
      const { repository } = await app.relaunch();
      expect(await repository.get(session.id)).toEqual({
        ...session,
        endedAt: minute(end),
        studiedMs: studied * MINUTE,
        pausedMs: (end - studied) * MINUTE,
        edited: true,
      });
      expect(await repository.getGaps(session.id)).toEqual(gaps);
    },
  );

  test('changing it back gives back every pause and gap, whatever came between', async () => {
    const ends = fc.array(fc.integer({ min: 1, max: 90 }));
    const property = fc.asyncProperty(ends, async (minutes) => {
      const { library, repository } = await launchWith([session]);
      for (const end of [5, ...minutes, 60]) await library.changeEnd(session.id, minute(end));
      expect(await repository.get(session.id)).toEqual({ ...session, edited: true });
      expect(await repository.getGaps(session.id)).toEqual(entryOf(session).gaps);
    });
    await fc.assert(property, { numRuns: 30 });
  });

  test('a pause of an imported session, which has no gap, still counts', async () => {
    const { library, repository } = await launch();
    await repository.save({ ...session, origin: 'imported' });
    for (const end of [5, 40]) await library.changeEnd(session.id, minute(end));
    expect((await repository.get(session.id)).studiedMs).toBe(30 * MINUTE);
  });

  test('"I studied until…" extends an interrupted session', async () => {
    const interrupted = { ...session, status: 'interrupted', recovery: { wasPaused: false } };
    const { library, repository } = await launchWith([interrupted]);
    await library.changeEnd(session.id, minute(100));
    expect(repository.unfinished()).toEqual([
      { ...interrupted, endedAt: minute(100), studiedMs: 90 * MINUTE, edited: true },
    ]);
  });

  test.each([
    ['screen_locked', 100],
    ['user_pause', 60],
  ])('a %s gap that a kill cut short then lasts until minute %d', async (reason, lastMinute) => {
    const { repository, library } = await launchWith([]);
    const killed = sessionNumber(1, { status: 'interrupted', pausedMs: 0 });
    await repository.saveMany([{ session: killed, gaps: [gapOf(killed, 60, 60, reason)] }]);
    await library.changeEnd(killed.id, killed.startedAt + 100 * MINUTE);
    expect(await repository.getGaps(killed.id)).toEqual([gapOf(killed, 60, lastMinute, reason)]);
    expect((await repository.get(killed.id)).studiedMs).toBe(100 * MINUTE);
  });

  test('the end is by the clock that the student sees, also when it was changed', async () => {
    const { library, repository } = await launchWith([{ ...session, clockOffsetMs: HOUR }]);
    await library.changeEnd(session.id, minute(50) + HOUR);
    expect((await repository.get(session.id)).studiedMs).toBe(40 * MINUTE);
  });

  test('the same end again marks nothing as edited', async () => {
    const { library, repository } = await launchWith([session]);
    await library.changeEnd(session.id, session.endedAt);
    expect(await repository.get(session.id)).toEqual(session);
  });

  test.each([
    [minute(-1), 'The end must be after the start.'],
    [minute(0), 'The end must be after the start.'],
    [NOW + 1, 'The end cannot be in the future.'],
    [minute(720) + 1, 'A session cannot be longer than 12 hours.'],
    [
      minute(190),
      /overlaps another session \(Organic chemistry, \d Jan 2027, \d\d:\d\d–\d\d:\d\d\) by 10 min/,
    ],
    [NaN, 'Give a start and an end.'],
  ])('an end of %p is refused: %s', async (end, reason) => {
    const { library, repository } = await launchWith([sessionNumber(4), session]);
    await expect(library.changeEnd(session.id, end)).rejects.toThrow(reason);
    expect(await repository.get(session.id)).toEqual(session);
  });

  test('a session may end as the next starts, and one that overlaps may be shortened', async () => {
    const { library, repository } = await launchWith([
      sessionNumber(4),
      { ...session, endedAt: minute(230) },
    ]);
    for (const end of [200, 100, 180]) await library.changeEnd(session.id, minute(end));
    expect((await repository.get(session.id)).endedAt).toBe(sessionNumber(4).startedAt);
  });

  test('it is refused while the pauses cannot be read', async () => {
    const { library } = await launchWith([session], (store) => store.failReads(Infinity, /^gaps/));
    await expect(library.changeEnd(session.id, minute(10))).rejects.toThrow(/could not be read/);
  });
});

describe('adding a session', () => {
  const lastHour = { startedAt: NOW - HOUR, endedAt: NOW };

  test('it is stored as completed, without video, and marked as edited', async () => {
    const app = await launch();
    const added = await app.library.addSession({
      subject: ' Latin ',
      note: 'Library',
      ...lastHour,
    });
    expect(await (await app.relaunch()).repository.list()).toEqual([added]);
    expect(added).toMatchObject({
      subject: 'Latin',
      note: 'Library',
      studiedMs: HOUR,
      status: 'completed',
      frameCount: 0,
      origin: 'manual',
      edited: true,
    });
  });

  test.each([
    [{ startedAt: NOW, endedAt: NOW - 1 }, /after the start/],
    [{ startedAt: NOW, endedAt: NOW + 1 }, /future/],
    [{ startedAt: NOW - 13 * HOUR, endedAt: NOW }, /12 hours/],
    [{ startedAt: minute(5), endedAt: minute(6) }, /overlaps another/],
    [{ startedAt: minute(-5), endedAt: minute(65) }, /overlaps another/],
    [lastHour, /running now/],
  ])('%j is refused: %s', async (times, reason) => {
    const app = await launchWith([runningSession({ startedAt: NOW - MINUTE }), session]);
    await expect(app.library.addSession(times)).rejects.toThrow(reason);
    expect(await app.repository.list()).toHaveLength(2);
  });

  test('a double tap adds it once', async () => {
    const { library, repository } = await launch();
    await Promise.allSettled([library.addSession(lastHour), library.addSession(lastHour)]);
    expect(await repository.list()).toHaveLength(1);
  });
});
