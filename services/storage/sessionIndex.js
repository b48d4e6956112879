import { isFinished, toWallTime } from '../../utils/session';

/** By the starts that the student sees, since each session has its own clock offset. */
export const newestFirst = (a, b) =>
  toWallTime(b, b.startedAt) - toWallTime(a, a.startedAt) || (a.id < b.id ? 1 : -1);

/** Running, or with something left for the next launch to do: an offer to make, a clip to finish. */
export const isUnfinished = (session) =>
  !isFinished(session) || Boolean(session.recovery || session.clipUnfinished);

function mergeSorted(first, second) {
  const merged = [];
  let next = 0;
  for (const session of first) {
    while (next < second.length && newestFirst(second[next], session) < 0) {
      merged.push(second[next++]);
    }
    merged.push(session);
  }
  return merged.concat(second.slice(next));
}

/** The sessions in memory. The store is always brought into line with this, never the reverse. */
export function createSessionIndex() {
  const byId = new Map();
  const unfinished = new Map();
  const changedHere = new Set();
  const unsorted = new Set();
  let finished = [];

  function put(id, session) {
    // A checkpoint passes neither test, so it costs the same however long the history is.
    if ([byId.get(id), session].some((one) => one && isFinished(one))) unsorted.add(id);
    if (session) byId.set(id, session);
    else byId.delete(id);
    if (session && isUnfinished(session)) unfinished.set(id, session);
    else unfinished.delete(id);
  }

  return {
    get: (id) => byId.get(id),
    unfinished: () => [...unfinished.values()],

    /** Newest first, and the same array until a finished session changes. */
    finished() {
      if (unsorted.size === 0) return finished;
      const kept = finished.filter(({ id }) => !unsorted.has(id));
      const added = [...unsorted].map((id) => byId.get(id)).filter((one) => one && isFinished(one));
      finished = mergeSorted(kept, added.sort(newestFirst));
      unsorted.clear();
      return finished;
    },

    /** Saves a session or, with null, deletes it. No copy read later can undo that. */
    change(id, session) {
      changedHere.add(id);
      put(id, session);
    },

    /** Takes in a session that was read from the store. */
    adopt(session) {
      if (!changedHere.has(session.id)) put(session.id, session);
    },
  };
}
