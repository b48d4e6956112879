import { SLICE_LENGTH, chunk } from '../../utils/slices';

const PART_LENGTH = 100;

const recordsOf = (parts) => parts.flatMap(({ value }) => value ?? []);
const applyEdits = (edits, records) => edits.reduce((list, edit) => edit(list), records);
const isSame = (a, b) => a.length === b.length && a.every((record, at) => record === b[at]);

/**
 * One list for each session, such as its gaps under `gaps:<sessionId>`. A long list goes on under
 * `gaps:<sessionId>:1` and so on, which bounds both a value and what one change has to write.
 * Memory holds only the unsaved edits. Each is applied to a fresh read, and is harmless if repeated.
 */
export function createSessionLists({ guarded, kind }) {
  const unsaved = new Map();

  const keyOf = (id, part) => (part === 0 ? `${kind}:${id}` : `${kind}:${id}:${part}`);

  /** For each id, the reading of each part of its list. */
  async function readParts(ids) {
    const partsOf = new Map(ids.map((id) => [id, []]));
    for (let part = 0, open = [...partsOf.keys()]; open.length > 0; part += 1) {
      const readings = await guarded.read(open.map((id) => keyOf(id, part)));
      open.forEach((id, at) => partsOf.get(id).push(readings[at]));
      open = open.filter(
        (_, at) => readings[at].damaged || readings[at].value?.length >= PART_LENGTH,
      );
    }
    return partsOf;
  }

  function changedParts(id, parts, edits) {
    if (parts.some(({ newer }) => newer)) return [];
    const wanted = chunk(applyEdits(edits, recordsOf(parts)), PART_LENGTH);
    const changed = [];
    for (let part = 0; part < Math.max(parts.length, wanted.length); part += 1) {
      const { value = [], damaged } = parts[part] ?? {};
      if (damaged || !isSame(value, wanted[part] ?? [])) {
        changed.push([keyOf(id, part), wanted[part] ?? null]);
      }
    }
    return changed;
  }

  function markSaved(id, edits) {
    const later = unsaved.get(id).slice(edits.length);
    if (later.length > 0) unsaved.set(id, later);
    else unsaved.delete(id);
  }

  return {
    /** Gives `{ records, failed }` for each id, in order. After a failed read some may be missing. */
    async read(ids) {
      const edits = ids.map((id) => unsaved.get(id) ?? []);
      const partsOf = await readParts(ids);
      return ids.map((id, at) => ({
        records: applyEdits(edits[at], recordsOf(partsOf.get(id))),
        failed: partsOf.get(id).some(({ failed }) => failed),
      }));
    },

    edit(id, change) {
      unsaved.set(id, [...(unsaved.get(id) ?? []), change]);
    },

    /** A step for the write queue. */
    async writeSome() {
      const due = [...unsaved].slice(0, SLICE_LENGTH);
      if (due.length === 0) return false;
      const partsOf = await readParts(due.map(([id]) => id));
      const ready = due.filter(([id]) => !partsOf.get(id).some(({ failed }) => failed));
      if (ready.length === 0) throw new Error(`The ${kind} cannot be written until they are read.`);
      await guarded.write(ready.flatMap(([id, edits]) => changedParts(id, partsOf.get(id), edits)));
      for (const [id, edits] of ready) markSaved(id, edits);
      return unsaved.size > 0;
    },
  };
}
