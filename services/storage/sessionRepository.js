import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '../../constants/settings';
import { isFinished } from '../../utils/session';
import { inSlices } from '../../utils/slices';
import { createEntryStore } from './entryStore';
import { trimGaps, withGap, withGapClosed } from './gapLists';
import { createGuardedStore } from './guardedStore';
import { createSessionLists } from './sessionLists';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createWriteQueue } from './writeQueue';

/**
 * SessionRepository: sessions, their gaps and anchors, and the settings, on AsyncStorage.
 *
 * `state` holds the finished sessions, newest first, whether they are `complete`, and the settings.
 * A write changes memory at once, and resolves to whether the store then has all that memory has.
 * If it has not, the student is told and the next write tries again. Neither a failed read nor a
 * failed write ever rejects. docs/formats.md describes the keys.
 */
export function createSessionRepository({ store, notices, clock }) {
  const state = createStore(() => ({ sessions: [], complete: false, settings: DEFAULT_SETTINGS }));
  const watchers = new Set();
  const onChange = (change = {}) => watchers.forEach((watcher) => watcher(change));
  const guarded = createGuardedStore({ store, notices, clock });
  const writes = createWriteQueue({ notices, clock });
  const shared = { guarded, writes, state, clock, onChange };

  const sessions = createSessionStore(shared);
  const settings = createSettingsStore(shared);
  const gaps = createSessionLists(shared, 'gaps');
  const anchors = createSessionLists(shared, 'anchors');
  const anchorTail = createSessionLists(shared, 'anchorTail');
  const entries = createEntryStore({ ...shared, sessions, gaps, anchors, anchorTail });

  let loading = null;
  let loadingAll = null;
  const load = () => (loading ??= Promise.all([sessions.load(), settings.load()]));
  const loadAll = () => (loadingAll ??= load().then(sessions.loadPages));

  async function loadUntilKnown(ids) {
    await load();
    if (!ids.every(sessions.get)) await loadAll();
  }

  // The stored gaps stay whole when an end is moved earlier, so that moving it back loses nothing.
  async function getGapsOf(sessionIds) {
    await loadUntilKnown(sessionIds);
    const found = new Map();
    await inSlices(sessionIds, { clock }, async (ids) => {
      (await gaps.getMany(ids)).forEach(({ records }, at) => {
        const session = sessions.get(ids[at]);
        const hasNewEnd = session?.edited && isFinished(session);
        found.set(ids[at], hasNewEnd ? trimGaps(records, session.endedAt) : records);
      });
    });
    return found;
  }

  return {
    state,
    /** Reads the newest sessions and the settings, and nothing that grows with the history. */
    load,
    loadAll,

    unfinished: sessions.unfinished,
    async get(id) {
      await loadUntilKnown([id]);
      return sessions.get(id) ?? null;
    },
    /** The running session, if there is one, and then the finished ones. */
    async list() {
      await loadAll();
      // A restore or an import would take a session that is only unread for one that is missing.
      if (guarded.hadTrouble()) await sessions.readAgain();
      const running = sessions.unfinished().filter((session) => !isFinished(session));
      return running.concat(state.getState().sessions);
    },
    save: sessions.save,
    delete: (id) => writes.track(entries.delete(id)),

    getEntries: entries.getMany,
    /** Unlike the other writes, it changes memory a slice at a time. */
    saveMany: (many, onProgress) => writes.track(entries.saveMany(many, onProgress)),
    completeLists: entries.completeLists,

    getGapsOf,
    getGaps: async (sessionId) => (await getGapsOf([sessionId])).get(sessionId),
    saveGaps: gaps.save,
    addGap: (gap) => gaps.edit(gap.sessionId, (list) => withGap(list, gap)),
    closeGap: (sessionId, gapId, endedAt) =>
      gaps.edit(sessionId, (list) => withGapClosed(list, gapId, endedAt)),

    getAnchors: anchors.get,
    saveAnchors: anchors.save,
    /** The one anchor of a running session that still grows, kept apart to be cheap to write. */
    getAnchorTail: anchorTail.get,
    saveAnchorTail: anchorTail.save,

    async getSettings() {
      await load();
      return state.getState().settings;
    },
    /** Only the settings that have been set, without the defaults. */
    chosenSettings: settings.chosen,
    saveSettings: settings.save,
    /** Takes those of the settings that have not been set on this phone. */
    restoreSettings: settings.restore,

    /**
     * Calls `watcher({ deletedId })` after each change to the finished sessions or the settings,
     * and `watcher({ leftOver })` on reading sessions that an earlier run left unfinished.
     */
    watch: (watcher) => void watchers.add(watcher),
    /** Whether anything could not be read since launch. */
    hadTrouble: guarded.hadTrouble,
    flush: () => writes.write([]),
    settled: writes.settled,
  };
}
