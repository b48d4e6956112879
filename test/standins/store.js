const matches = (pattern, key) =>
  typeof pattern === 'string' ? key === pattern : pattern.test(key);

/**
 * AsyncStorage in memory, with faults to order. As on iOS, a call that writes several keys writes
 * them one by one, so each key set or removed counts as a write of its own.
 */
export function createMemoryStore(entries = []) {
  const data = new Map(entries);
  const counts = { reads: 0, bytesRead: 0, writes: 0, bytesWritten: 0, largestValue: 0 };
  let faults = {};
  let doom = null;
  let killed = false;

  function failIfDue(kind, key) {
    if (killed) throw new Error('The app was killed.');
    const fault = faults[kind];
    if (fault && matches(fault.keys, key) && fault.count-- > 0) {
      throw new Error(`Could not ${kind} ${key}.`);
    }
  }

  function read(key) {
    failIfDue('read', key);
    counts.reads += 1;
    counts.bytesRead += Buffer.byteLength(data.get(key) ?? '');
    return data.get(key) ?? null;
  }

  function write(key, text) {
    failIfDue('write', key);
    counts.writes += 1;
    if (counts.writes === doom?.write) {
      killed = true;
      if (doom.torn && text !== null) data.set(key, text.slice(0, text.length / 2));
      throw new Error('The app was killed.');
    }
    if (text === null) return void data.delete(key);
    counts.bytesWritten += Buffer.byteLength(text);
    counts.largestValue = Math.max(counts.largestValue, Buffer.byteLength(text));
    data.set(key, text);
  }

  return {
    getItem: async (key) => read(key),
    setItem: async (key, text) => write(key, text),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => write(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => write(key, null)),
    async getAllKeys() {
      failIfDue('read', 'all keys');
      return [...data.keys()];
    },

    /** What is on disk: key to text. */
    data,
    counts,
    /** The next `count` reads fail, of one key or a pattern. `getAllKeys` reads as "all keys". */
    failReads(count = Infinity, keys = /./) {
      faults.read = { count, keys };
    },
    failWrites(count = Infinity, keys = /./) {
      faults.write = { count, keys };
    },
    heal() {
      faults = {};
    },
    /** The app dies in the nth write from now. A torn write leaves the first half of its text. */
    killAtWrite(nth, { torn = false } = {}) {
      doom = { write: counts.writes + nth, torn };
    },
    wasKilled: () => killed,
    /** Kills this run of the app, if it still lives, and gives what is on disk to the next. */
    relaunch() {
      killed = true;
      return createMemoryStore(data);
    },
  };
}
