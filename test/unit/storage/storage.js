import { HOUR, MINUTE, SECOND } from '../../../constants/limits';
import { createNotices } from '../../../services/notices';
import { createBackup } from '../../../services/storage/backup';
import { createLibrary } from '../../../services/storage/library';
import { createSafetyCopy } from '../../../services/storage/safetyCopy';
import { createSessionRepository } from '../../../services/storage/sessionRepository';
import { videoPathsOf } from '../../../services/storage/videoPaths';
import { createTestAppState } from '../../standins/appState';
import { createTestClock } from '../../standins/clock';
import { createMemoryFiles } from '../../standins/files';
import { createMemoryStore } from '../../standins/store';
import { finishedSession } from '../../support/studied';

export const NOW = Date.UTC(2027, 0, 7, 9);

/** A filmed hour with ten minutes paused. Session 1 began 3 h ago, session 2 began 6 h ago. */
export function sessionNumber(number, fields) {
  const id = `session-${String(number).padStart(9, '0')}`;
  const startedAt = NOW - number * 3 * HOUR;
  return finishedSession({
    id,
    subject: ['Maths', 'Organic chemistry', '한국사'][Math.abs(number) % 3],
    startedAt,
    endedAt: startedAt + HOUR,
    lastAliveAt: startedAt + HOUR,
    pausedMs: 10 * MINUTE,
    videoEnabled: true,
    frameCount: 750,
    videoBytes: 10_800_000,
    videoDurationSec: 25,
    ...videoPathsOf({ id }),
    ...fields,
  });
}

export const runningSession = (fields) =>
  sessionNumber(0, { status: 'recording', endedAt: null, pausedMs: 0, studiedMs: 0, ...fields });

export const gapOf = (session, fromMinute, toMinute, reason = 'user_pause') => ({
  id: `gap-${fromMinute}`,
  sessionId: session.id,
  startedAt: session.startedAt + fromMinute * MINUTE,
  endedAt: toMinute === null ? null : session.startedAt + toMinute * MINUTE,
  reason,
});

/** A session with its pause from minute 20 to 30, a call from 40 to 45, and their anchors. */
export const entryOf = (session) => ({
  session,
  gaps: [gapOf(session, 20, 30), gapOf(session, 40, 45, 'call')],
  anchors: [
    [0, session.startedAt, 4000, '1121'],
    [299, session.startedAt + 30 * MINUTE, 4000, '1'],
  ],
});

/** Sessions 1 to `count`, which is newest first. */
export const historyOf = (count, fields) =>
  Array.from({ length: count }, (_, index) => sessionNumber(index + 1, fields));

export const idsOf = (sessions) => sessions.map(({ id }) => id);

/** One run of the app's storage services, launched on stand-ins. */
export async function launch({
  store = createMemoryStore(),
  files = createMemoryFiles(),
  clock = createTestClock(NOW),
} = {}) {
  const app = { store, files, clock, notices: createNotices(), appState: createTestAppState() };
  app.locale = { uses24HourClock: () => true };
  app.repository = createSessionRepository(app);
  app.library = createLibrary(app);
  app.backup = createBackup(app);
  app.safetyCopy = createSafetyCopy(app);
  await app.repository.load();
  return {
    ...app,
    shown: () => app.notices.state.getState().kinds,
    storedIds: (key) => idsOf(JSON.parse(store.data.get(key)).sessions),
    keysHolding: (text) =>
      [...store.data].filter(([, held]) => held.includes(text)).map(([key]) => key),
    /** Kills the app, lets `meddle` at its store, and launches it again. */
    relaunch(meddle) {
      const left = store.relaunch();
      meddle?.(left);
      return launch({ store: left, files: files.relaunch() });
    },
    async idle() {
      await clock.advance(30 * SECOND);
      await app.safetyCopy.settled();
    },
  };
}

/** A fresh launch on a store that holds these sessions with their gaps and anchors. */
export async function launchWith(sessions, meddle) {
  const app = await launch();
  await app.repository.saveMany(sessions.map(entryOf));
  return app.relaunch(meddle);
}

/** Runs `act` once for each write that it makes, killed at that write, then `check`s the relaunch. */
export async function killAtEveryWrite(entries, act, check, options) {
  for (let nth = 1; ; nth += 1) {
    const app = await launch({ store: createMemoryStore(entries) });
    app.store.killAtWrite(nth, options);
    await act(app);
    if (!app.store.wasKilled()) return nth - 1;
    await check(await app.relaunch());
  }
}
