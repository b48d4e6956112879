import { isWritable } from './guardedStore';

const HEAD = 'sessions';
const SPARE = 'sessions:spare';

/**
 * The key `sessions`, which launch reads and each checkpoint writes. While it cannot be read, or is
 * of a newer format, `sessions:spare` takes its place, so a session timed then is still kept.
 */
export function createSessionHead({ guarded, index }) {
  const readings = { [HEAD]: { failed: true }, [SPARE]: { failed: true } };
  let heldIds = new Set();
  let written = null;

  /** Reads and gives what is still unread of the two keys. `sessions` comes last, so it wins. */
  async function read() {
    const keys = [SPARE, HEAD].filter((key) => readings[key].failed);
    if (keys.length === 0) return [];
    (await guarded.read(keys)).forEach((reading, position) => {
      const key = keys[position];
      readings[key] = reading;
      for (const session of reading.value ?? []) {
        heldIds.add(session.id);
        index.adopt(session);
      }
      if (isWritable(reading)) written = null;
    });
    return keys.flatMap((key) => readings[key].value ?? []);
  }

  async function write(sessions) {
    if (written?.length === sessions.length && written.every((one, at) => one === sessions[at])) {
      return;
    }
    const key = [HEAD, SPARE].find((candidate) => isWritable(readings[candidate]));
    if (!key) throw new Error('The sessions cannot be written until they have been read.');
    await guarded.write([[key, sessions]]);
    readings[key] = { value: sessions };
    heldIds = new Set(sessions.map(({ id }) => id));
    if (key === HEAD && (readings[SPARE].value || readings[SPARE].damaged)) {
      await guarded.write([[SPARE, null]]);
      readings[SPARE] = {};
    }
    written = sessions;
  }

  /** The sessions that are stored here and have not been deleted since. */
  const held = () => [...heldIds].map(index.get).filter(Boolean);

  return { read, write, held };
}
