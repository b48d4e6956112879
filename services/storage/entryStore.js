import { inSlices, stageOf } from '../../utils/slices';

const hasLists = ({ gaps, anchors }) => gaps?.length > 0 || anchors?.length > 0;

/** The whole list, but only if that takes nothing away from the stored one. */
function completed(stored, whole) {
  if (stored.length >= whole.length) return stored;
  const records = new Set(whole.map((record) => JSON.stringify(record)));
  return stored.every((record) => records.has(JSON.stringify(record))) ? whole : stored;
}

/** Reads and writes sessions together with their lists, as entries: `{ session, gaps, anchors }`. */
export function createEntryStore({ sessions, gaps, anchors, anchorTail, guarded, writes, clock }) {
  function writeLists(entries, choose, onProgress) {
    return inSlices(entries.filter(hasLists), { clock, onProgress }, async (slice) => {
      const editsOf = (kind) =>
        slice
          .filter((entry) => entry[kind]?.length > 0)
          .map((entry) => [entry.session.id, (stored) => choose(stored, entry[kind])]);
      await Promise.all([gaps.editMany(editsOf('gaps')), anchors.editMany(editsOf('anchors'))]);
    });
  }

  return {
    /** The entries of a slice of sessions, gaps untrimmed. One is `partial` if a read failed. */
    async getMany(slice) {
      const ids = slice.map(({ id }) => id);
      const [gapLists, anchorLists] = await Promise.all([gaps.getMany(ids), anchors.getMany(ids)]);
      return slice.map((session, at) => ({
        session,
        gaps: gapLists[at].records,
        anchors: anchorLists[at].records,
        partial: gapLists[at].failed || anchorLists[at].failed,
      }));
    },

    /** Lists go first: whatever a kill interrupts, a session that is in the store is there whole. */
    async saveMany(entries, onProgress) {
      const listShare = entries.some(hasLists) ? 0.5 : 0;
      if (listShare > 0) {
        await writeLists(entries, (_, list) => list, stageOf(onProgress, 0, listShare));
      }
      const all = entries.map(({ session }) => session);
      const saved = await sessions.saveMany(all, stageOf(onProgress, listShare, 1));
      onProgress?.(1);
      return saved;
    },

    /** Puts back the gaps and anchors that the store has lost of these entries. */
    completeLists: (entries, onProgress) => writeLists(entries, completed, onProgress),

    /** The row goes last, so whatever a kill leaves can be deleted again. */
    async delete(id) {
      await Promise.all([
        writes.write([() => guarded.forget(id)]),
        ...[gaps, anchors, anchorTail].map(({ save }) => save(id, [])),
        sessions.delete(id),
      ]);
      // What a full store refused may fit now.
      return writes.write([]);
    },
  };
}
