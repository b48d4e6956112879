import { newId } from '../../utils/session';
import {
  Anchor,
  FORMAT_VERSION,
  Gap,
  Session,
  packSession,
  parseEach,
  parseSettings,
} from './schema';

// A key starts with the kind of thing it holds, and its text is `{ version, [kind]: value }`.
const kindOf = (key) => key.split(':')[0];

const PARSERS = {
  sessions: (records) => parseEach(Session, records),
  gaps: (records) => parseEach(Gap, records),
  anchors: (records) => parseEach(Anchor, records),
  anchorTail: (records) => parseEach(Anchor, records),
  settings: parseSettings,
};

function encode(key, value) {
  const kind = kindOf(key);
  const packed = kind === 'sessions' ? value.map(packSession) : value;
  return JSON.stringify({ version: FORMAT_VERSION, [kind]: packed });
}

function decode(key, text) {
  if (text === undefined) return { failed: true };
  if (text === null) return {};
  try {
    const { version, [kindOf(key)]: stored } = JSON.parse(text);
    if (version > FORMAT_VERSION) return { newer: true };
    const { value, skipped } = PARSERS[kindOf(key)](stored);
    return { value, damaged: skipped > 0 };
  } catch {
    return { damaged: true };
  }
}

/** Whether the key behind this reading may be written or removed. */
export const isWritable = ({ failed, newer }) => !failed && !newer;

/**
 * The only code that touches AsyncStorage. It checks what it reads, tells the student about what it
 * could not, and copies damaged text to a key of its own before anything takes its place.
 */
export function createGuardedStore({ store, notices, clock }) {
  const toSetAside = new Map();
  const troubledKeys = new Set();

  /** A key whose read failed is left out. */
  async function readTexts(keys) {
    try {
      return new Map(await store.multiGet(keys));
    } catch {
      const texts = new Map();
      if (keys.length === 1) return texts;
      // One bad key fails the whole batch, and must cost only itself.
      for (const key of keys) texts.set(key, (await readTexts([key])).get(key));
      return texts;
    }
  }

  function report(key, notice = 'history_unreadable') {
    if (!troubledKeys.has(key)) notices.show(notice);
    troubledKeys.add(key);
  }

  return {
    /** Never rejects. Gives `{ value, failed, newer, damaged }` a key, and `{}` if it is missing. */
    async read(keys) {
      const texts = await readTexts(keys);
      return keys.map((key) => {
        const reading = decode(key, texts.get(key));
        if (reading.damaged) toSetAside.set(key, texts.get(key));
        if (reading.damaged || reading.failed) report(key);
        if (reading.newer) report(key, 'history_newer');
        return reading;
      });
    },

    /** Takes `[key, value]` pairs for keys that were read and are writable. Null removes a key. */
    async write(pairs) {
      for (const [key] of pairs) {
        if (!toSetAside.has(key)) continue;
        await store.multiSet([[`damaged:${key}:${newId(clock.now())}`, toSetAside.get(key)]]);
        toSetAside.delete(key);
      }
      const kept = pairs.filter(([, value]) => value !== null);
      const gone = pairs.filter(([, value]) => value === null);
      if (kept.length > 0)
        await store.multiSet(kept.map(([key, value]) => [key, encode(key, value)]));
      if (gone.length > 0) await store.multiRemove(gone.map(([key]) => key));
    },

    async keys() {
      try {
        return await store.getAllKeys();
      } catch (error) {
        report('*');
        throw error;
      }
    },

    hadTrouble: () => troubledKeys.size > 0,
  };
}
