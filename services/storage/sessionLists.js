import { SLICE_LENGTH, chunk } from '../../utils/slices';

const PART_LENGTH = 100;

const recordsOf = (parts) => parts.flatMap(({ value }) => value ?? []);
const anyFailed = (parts) => parts.some(({ failed }) => failed);
const mayGoOn = ({ value, damaged }) => damaged || value?.length >= PART_LENGTH;
const applyEdits = (edits, records) => edits.reduce((list, edit) => edit(list), records);
const isSame = (a, b) => a.length === b.length && a.every((record, at) => record === b[at]);

/**
 * One list for each session, such as its gaps under `gaps:<sessionId>`. A long list goes on under
 * `gaps:<sessionId>:1` and so on, which bounds both a value and what one change has to write.
 * Memory holds only the unsaved edits, which are applied to a fresh read. An edit takes a list and
 * gives a list, and must be harmless if repeated.
 */
export function createSessionLists({ guarded, writes }, kind) {
  const unsaved = new Map();

  const keyOf = (id, part) => (part === 0 ? `${kind}:${id}` : `${kind}:${id}:${part}`);
  const remember = (id, edit) => unsaved.set(id, [...(unsaved.get(id) ?? []), edit]);

  /** For each id, the reading of each part of its list. */
  async function readParts(ids) {
    const partsOf = new Map(ids.map((id) => [id, []]));
    for (let part = 0, open = [...partsOf.keys()]; open.length > 0; part += 1) {
      const readings = await guarded.read(open.map((id) => keyOf(id, part)));
      open.forEach((id, at) => partsOf.get(id).push(readings[at]));
      open = open.filter((_, at) => mayGoOn(readings[at]));
    }
    return partsOf;
  }

  /** Gives `{ records, failed }` for each id, in order. After a failed read some may be missing. */
  async function getMany(ids) {
    const edits = ids.map((id) => unsaved.get(id) ?? []);
    const partsOf = await readParts(ids);
    return ids.map((id, at) => {
      const parts = partsOf.get(id);
      // The next write then sets the damage aside, so that it is not reported at every launch.
      if (parts.some(({ damaged }) => damaged)) remember(id, (list) => list);
      return { records: applyEdits(edits[at], recordsOf(parts)), failed: anyFailed(parts) };
    });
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

  async function writeSome() {
    const due = [...unsaved].slice(0, SLICE_LENGTH);
    if (due.length === 0) return false;
    const partsOf = await readParts(due.map(([id]) => id));
    const ready = due.filter(([id]) => !anyFailed(partsOf.get(id)));
    if (ready.length === 0) throw new Error(`The ${kind} cannot be written until they are read.`);
    await guarded.write(ready.flatMap(([id, edits]) => changedParts(id, partsOf.get(id), edits)));
    for (const [id, edits] of ready) {
      const later = unsaved.get(id).slice(edits.length);
      if (later.length > 0) unsaved.set(id, later);
      else unsaved.delete(id);
    }
    return unsaved.size > 0;
  }

  /** Takes `[id, edit]` pairs. */
  function editMany(pairs) {
    for (const [id, edit] of pairs) remember(id, edit);
    return writes.write([writeSome]);
  }

  return {
    getMany,
    get: async (id) => (await getMany([id]))[0].records,
    editMany,
    edit: (id, edit) => editMany([[id, edit]]),
    save: (id, list) => editMany([[id, () => list]]),
  };
}
