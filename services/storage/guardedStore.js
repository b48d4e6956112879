import {
  Anchor,
  FORMAT_VERSION,
  Gap,
  Session,
  packSession,
  parseEach,
  parseSettings,
} from './schema';
import { createSetAside } from './setAside';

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
 * The app's one way to AsyncStorage. It checks what it reads, tells the student about what it
 * could not, and copies damaged text to a key of its own before anything takes its place.
 */
export function createGuardedStore({ store, notices, clock }) {
  const setAside = createSetAside({ store, clock });
  const troubledKeys = new Set();

  /** For each key its text, null if there is none, or undefined if the read failed. */
  async function readTexts(keys) {
    try {
      return (await store.multiGet(keys)).map(([, text]) => text ?? null);
    } catch {
      // One bad key fails every `multiGet` made in the same tick, and must cost only itself.
      return Promise.all(keys.map((key) => store.getItem(key).catch(() => undefined)));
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
      return keys.map((key, at) => {
        const reading = decode(key, texts[at]);
        if (reading.damaged) setAside.note(key, texts[at]);
        if (reading.damaged || reading.failed) report(key);
        if (reading.newer) report(key, 'history_newer');
        return reading;
      });
    },

    /** Takes `[key, value]` pairs for keys that were read and are writable. Null removes a key. */
    async write(pairs) {
      for (const [key] of pairs) await setAside.keep(key);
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

    /** Takes a deleted session out of the text that is set aside, now and later. */
    forget: setAside.forget,
    hadTrouble: () => troubledKeys.size > 0,
  };
}
