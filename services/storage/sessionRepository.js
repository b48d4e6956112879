import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '../../constants/settings';
import { isFinished } from '../../utils/session';
import { inSlices, stageOf } from '../../utils/slices';
import { createGuardedStore } from './guardedStore';
import { createSessionLists } from './sessionLists';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { trimGaps } from './trimGaps';
import { createWriteQueue } from './writeQueue';

const hasLists = ({ gaps, anchors }) => gaps?.length > 0 || anchors?.length > 0;

/**
 * SessionRepository: sessions, their gaps and anchors, and the settings, on AsyncStorage.
 *
 * `state` holds the finished sessions, newest first, whether they are `complete`, and the settings.
 * A write changes memory at once and resolves to whether it reached the store. If it did not, the
 * student is told and the next write tries again. An entry is `{ session, gaps, anchors }`.
 */
export function createSessionRepository({ store, notices, clock }) {
  const state = createStore(() => ({ sessions: [], complete: false, settings: DEFAULT_SETTINGS }));
  const watchers = new Set();
  const onChange = (change = {}) => watchers.forEach((watcher) => watcher(change));
  const guarded = createGuardedStore({ store, notices, clock });
  const writes = createWriteQueue({ notices, clock });
  const sessions = createSessionStore({ guarded, writes, state, clock, onChange });
  const settings = createSettingsStore({ guarded, writes, state, onChange });
  const gaps = createSessionLists({ guarded, kind: 'gaps' });
  const anchors = createSessionLists({ guarded, kind: 'anchors' });
  const anchorTail = createSessionLists({ guarded, kind: 'anchorTail' });
  let loading = null;
  let loadingAll = null;

  const load = () => (loading ??= Promise.all([sessions.load(), settings.load()]));
  const loadAll = () => (loadingAll ??= load().then(sessions.loadPages));

  async function get(id) {
    await load();
    if (!sessions.get(id)) await loadAll();
    return sessions.get(id) ?? null;
  }

  function editList(lists, sessionId, change) {
    lists.edit(sessionId, change);
    return writes.write([lists.writeSome]);
  }

  // The stored gaps stay whole when an end is moved earlier, so that moving it back loses nothing.
  async function getGapsOf(sessionIds) {
    await (sessionIds.every(sessions.get) ? null : loadAll());
    const found = new Map();
    await inSlices(sessionIds, { clock }, async (ids) => {
      (await gaps.read(ids)).forEach(({ records }, at) => {
        const session = sessions.get(ids[at]);
        const isTrimmed = session?.edited && isFinished(session);
        found.set(ids[at], isTrimmed ? trimGaps(records, session.endedAt) : records);
      });
    });
    return found;
  }

  function restoreLists(entries, onProgress) {
    const orLonger = (list) => (stored) => (stored.length < list.length ? list : stored);
    return inSlices(entries.filter(hasLists), { clock, onProgress }, (slice) => {
      for (const { session, ...lists } of slice) {
        if (lists.gaps?.length) gaps.edit(session.id, orLonger(lists.gaps));
        if (lists.anchors?.length) anchors.edit(session.id, orLonger(lists.anchors));
      }
      return writes.write([gaps.writeSome, anchors.writeSome]);
    });
  }

  // Lists go first: whatever a kill interrupts, a session that is in the store is there whole.
  async function saveMany(entries, onProgress) {
    const listShare = entries.some(hasLists) ? 0.5 : 0;
    if (listShare > 0) await restoreLists(entries, stageOf(onProgress, 0, listShare));
    const all = entries.map(({ session }) => session);
    const saved = await sessions.save(all, stageOf(onProgress, listShare, 1));
    onProgress?.(1);
    return saved;
  }

  async function remove(id) {
    const deleted = await sessions.delete(id);
    for (const lists of [gaps, anchors, anchorTail]) await editList(lists, id, () => []);
    return deleted;
  }

  return {
    state,
    /** Reads the newest sessions and the settings, and nothing that grows with the history. */
    load,
    loadAll,
    unfinished: sessions.unfinished,
    get,
    async list() {
      await loadAll();
      const running = sessions.unfinished().filter((session) => !isFinished(session));
      return running.concat(state.getState().sessions);
    },
    save: (session) => sessions.save([session]),
    saveMany: (entries, onProgress) => writes.track(saveMany(entries, onProgress)),
    delete: (id) => writes.track(remove(id)),

    getGapsOf,
    getGaps: async (sessionId) => (await getGapsOf([sessionId])).get(sessionId),
    saveGaps: (sessionId, list) => editList(gaps, sessionId, () => list),
    addGap: (gap) =>
      editList(gaps, gap.sessionId, (list) =>
        list.some(({ id }) => id === gap.id)
          ? list.map((other) => (other.id === gap.id ? gap : other))
          : [...list, gap],
      ),
    closeGap: (sessionId, gapId, endedAt) =>
      editList(gaps, sessionId, (list) =>
        list.map((gap) => (gap.id === gapId ? { ...gap, endedAt } : gap)),
      ),
    getAnchors: async (sessionId) => (await anchors.read([sessionId]))[0].records,
    saveAnchors: (sessionId, list) => editList(anchors, sessionId, () => list),
    /** The one anchor of a running session that still grows, kept apart so that it is cheap. */
    getAnchorTail: async (sessionId) => (await anchorTail.read([sessionId]))[0].records,
    saveAnchorTail: (sessionId, list) => editList(anchorTail, sessionId, () => list),

    /** The entries of a slice of sessions, untrimmed. One is `partial` if a read failed. */
    async getEntries(slice) {
      const ids = slice.map(({ id }) => id);
      const [gapLists, anchorLists] = await Promise.all([gaps.read(ids), anchors.read(ids)]);
      return slice.map((session, at) => ({
        session,
        gaps: gapLists[at].records,
        anchors: anchorLists[at].records,
        partial: gapLists[at].failed || anchorLists[at].failed,
      }));
    },

    /** Stores each of the entries' lists where the store has none, or has lost some of it. */
    restoreLists,

    async getSettings() {
      await load();
      return state.getState().settings;
    },
    /** Only the settings that have been set, without the defaults. */
    chosenSettings: settings.chosen,
    saveSettings: settings.save,
    /** Takes those of the settings that have not been set on this phone. */
    restoreSettings: settings.restore,

    /** Calls `watcher({ deletedId })` after each change to the finished sessions or the settings. */
    watch: (watcher) => void watchers.add(watcher),
    /** Whether anything has failed to read since launch. */
    hadTrouble: guarded.hadTrouble,
    flush: () => writes.write([]),
    settled: writes.settled,
  };
}
