import { newId } from '../../utils/session';

const PREFIX = 'damaged:';

// Each stored session opens with its id. No subject or note can read so, as its quotes are escaped.
const BEFORE_EACH_SESSION = /(?=\{"id":")/;

/** The text of a key less all that it says of one session, or null when it says nothing else. */
function without(sessionId, key, text) {
  const [kind, owner] = key.replace(PREFIX, '').split(':');
  if (kind !== 'sessions' || text === null) return owner === sessionId ? null : text;
  const isOther = (record) => !record.startsWith(`{"id":"${sessionId}"`);
  return text.split(BEFORE_EACH_SESSION).filter(isOther).join('');
}

/** Keeps damaged text under keys of its own. Only the student's deletions take anything out. */
export function createSetAside({ store, clock }) {
  const waiting = new Map();
  const deletedIds = [];
  let keptKeys = null;

  return {
    note: (key, text) => waiting.set(key, text),

    /** Call before writing a key. Rejects if its damaged text could not be kept. */
    async keep(key) {
      if (!waiting.has(key)) return;
      const text = deletedIds.reduce((left, id) => without(id, key, left), waiting.get(key));
      if (text !== null) await store.multiSet([[`${PREFIX}${key}:${newId(clock.now())}`, text]]);
      waiting.delete(key);
      keptKeys = null;
    },

    async forget(sessionId) {
      deletedIds.push(sessionId);
      keptKeys ??= (await store.getAllKeys()).filter((key) => key.startsWith(PREFIX));
      for (const key of keptKeys) {
        const text = await store.getItem(key);
        const left = without(sessionId, key, text);
        if (left === text) continue;
        await (left === null ? store.multiRemove([key]) : store.multiSet([[key, left]]));
      }
    },
  };
}
