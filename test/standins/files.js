const ROOMY = 64e9;

const toBytes = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);

/** A file's bytes, in a buffer that doubles so that appending costs the same however long it is. */
function createContent(bytes = new Uint8Array(0)) {
  let buffer = bytes;
  let length = bytes.length;
  return {
    bytes: () => buffer.subarray(0, length),
    write(offset, part) {
      if (part.length === 0) return;
      length = Math.max(length, offset + part.length);
      if (length > buffer.length) {
        const larger = new Uint8Array(length * 2);
        larger.set(buffer);
        buffer = larger;
      }
      buffer.set(part, offset);
    },
  };
}

/**
 * The files service in memory, with faults to order. A write is any `write`, `writeAll`, or
 * `remove` of a file that exists. Where one is torn, `landed(length)` says how many of its bytes
 * reach the file; `writeAll` and `remove` happen whole or not at all, as on a phone.
 */
export function createMemoryFiles(disk = { contents: new Map(), stills: new Set(), free: ROOMY }) {
  const { contents, stills } = disk;
  const counts = { writes: 0, bytesWritten: 0, reads: 0, largestRead: 0, openHandles: 0 };
  let failing = { count: 0 };
  let doom = null;
  let killed = false;

  const whileAlive =
    (action) =>
    async (...args) => {
      if (killed) throw new Error('The app was killed.');
      return action(...args);
    };

  /** Counts a write of `length` bytes, of which `fits` need no new space, and applies what lands. */
  function write({ length, fits }, apply) {
    counts.writes += 1;
    killed = counts.writes === doom?.write;
    if (killed || failing.count-- > 0) {
      const landed = (killed ? doom : failing).landed(length);
      apply(Math.min(landed, disk.free > 0 ? length : fits));
      throw new Error(killed ? 'The app was killed.' : 'The write failed.');
    }
    if (disk.free <= 0 && fits < length) throw new Error('No space left on device.');
    counts.bytesWritten += length;
    apply(length);
  }

  function open(path) {
    if (!contents.has(path)) contents.set(path, createContent());
    const content = contents.get(path);
    let isOpen = true;
    counts.openHandles += 1;
    const whileOpen = (action) =>
      whileAlive((...args) => {
        if (!isOpen) throw new Error('The file is closed.');
        return action(...args);
      });
    return {
      size: whileOpen(() => content.bytes().length),
      read: whileOpen((offset, length) => {
        counts.reads += 1;
        counts.largestRead = Math.max(counts.largestRead, length);
        return content.bytes().slice(offset, offset + length);
      }),
      write: whileOpen((offset, bytes) => {
        const fits = Math.min(bytes.length, Math.max(0, content.bytes().length - offset));
        write({ length: bytes.length, fits }, (n) => content.write(offset, bytes.subarray(0, n)));
      }),
      close: whileOpen(() => {
        isOpen = false;
        counts.openHandles -= 1;
      }),
    };
  }

  return {
    open: whileAlive(open),
    size: whileAlive((path) => contents.get(path)?.bytes().length ?? null),
    list: whileAlive((folder) =>
      [...contents]
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, content]) => ({ path, bytes: content.bytes().length })),
    ),
    remove: whileAlive((path) => {
      if (contents.has(path)) write({ length: 0, fits: 0 }, () => {});
      contents.delete(path);
    }),
    readAll: whileAlive((path) => contents.get(path)?.bytes().slice() ?? null),
    writeAll: whileAlive((path, content) => {
      const bytes = toBytes(content);
      write({ length: bytes.length, fits: 0 }, (landed) => {
        if (landed === bytes.length) contents.set(path, createContent(bytes));
      });
    }),
    uri: whileAlive((path) => (contents.has(path) ? `file:///documents/${path}` : null)),
    discard: whileAlive((stillUri) => void stills.delete(stillUri)),
    sweep: whileAlive(() => stills.clear()),
    freeBytes: whileAlive(() => disk.free),

    counts,
    /** The stills on disk. A test camera adds its URIs; `discard` and `sweep` take them away. */
    stills,
    /** At 0, a write that needs new space fails. */
    setFreeBytes(bytes) {
      disk.free = bytes;
    },
    /** The next `count` writes fail. */
    failWrites(count, landed = () => 0) {
      failing = { count, landed };
    },
    /** The app dies in the nth write from now: that call and every later one reject. */
    killAtWrite(nth, landed = () => 0) {
      doom = { write: counts.writes + nth, landed };
    },
    wasKilled: () => killed,
    /** Kills this run of the app, if it still lives, and gives the same disk to the next. */
    relaunch() {
      killed = true;
      return createMemoryFiles(disk);
    },
  };
}
