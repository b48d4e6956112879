import { MAX_SESSIONS, MB } from '../../constants/limits';
import { formatBytes, formatNumber } from '../../utils/format';
import { sumOf } from '../../utils/numbers';
import { createOverlapFinder, wallRange } from '../../utils/overlap';
import { Refusal } from '../../utils/refusal';
import { inSlices } from '../../utils/slices';
import { SIGNATURE, decodeBackup, encodeBackup, encodeEntry, parseEntries } from './backupFile';

const MAX_FILE_BYTES = 20 * MB;

// Long notes and many gaps can take a real backup past that. This is 12 KB for each of 20,000
// sessions, and about the longest text that a phone's JavaScript engine could have written.
const MAX_OWN_FILE_BYTES = 250 * MB;

const decodeText = (bytes) => new TextDecoder().decode(bytes);

async function readPicked(file) {
  const tooLarge = new Refusal(
    `That file is ${formatBytes(file.size)}. Deskreel reads files of up to ${formatBytes(MAX_FILE_BYTES)}.`,
  );
  if (file.size > MAX_OWN_FILE_BYTES) throw tooLarge;
  const bytes = await file.bytes();
  const isOurOwn = decodeText(bytes.subarray(0, SIGNATURE.length)) === SIGNATURE;
  if (bytes.length > MAX_FILE_BYTES && !isOurOwn) throw tooLarge;
  return decodeText(bytes);
}

/**
 * One JSON file of the finished sessions, their gaps and anchors, and the settings. Restoring only
 * ever adds. Each `onProgress` is called with 0 to 1, and a file that will not do is a `Refusal`.
 */
export function createBackup({ repository, clock }) {
  /** The entries of a backup by session id, and how many were repeats or could not be read. */
  async function read(text, onProgress) {
    const { settings, records } = decodeBackup(text);
    const entries = new Map();
    let skipped = 0;
    await clock.breathe();
    await inSlices(records, { clock, onProgress }, (slice) => {
      const parsed = parseEntries(slice);
      for (const entry of parsed.value) entries.set(entry.session.id, entry);
      skipped += parsed.skipped;
    });
    return { settings, entries, skipped, repeats: records.length - skipped - entries.size };
  }

  /** What restoring would add, and what it would leave out. Stores nothing. */
  async function preview(text, onProgress) {
    const { settings, entries, skipped, repeats } = await read(text, onProgress);
    const onPhone = await repository.list();
    const known = onPhone.map(({ id }) => entries.get(id)).filter(Boolean);
    // A changed clock can make two real sessions overlap, so a backup's own are not compared.
    const others = onPhone.filter(({ id }) => !entries.has(id));
    const findOverlap = createOverlapFinder(others, clock.now());
    for (const { session } of known) entries.delete(session.id);
    await clock.breathe();
    const toAdd = [...entries.values()].filter(({ session }) => !findOverlap(wallRange(session)));

    const isOurOwn = text.startsWith(SIGNATURE) && skipped === 0;
    if (!isOurOwn && toAdd.length > 0 && onPhone.length + toAdd.length > MAX_SESSIONS) {
      throw new Refusal(
        `That would take your history past ${formatNumber(MAX_SESSIONS)} sessions.`,
      );
    }
    const sessions = toAdd.map(({ session }) => session);
    return {
      sessions,
      studiedMs: sumOf(sessions, ({ studiedMs }) => studiedMs),
      duplicates: known.length + repeats,
      overlapping: entries.size - toAdd.length,
      skipped,
      entries: toAdd,
      known,
      settings,
    };
  }

  return {
    /** The text of a backup. `extra` holds entries and settings to write beside the store's. */
    async write(onProgress, extra = { entries: [] }) {
      await repository.loadAll();
      const lines = [];
      const add = (entries) => lines.push(...entries.map(encodeEntry));
      await inSlices(repository.state.getState().sessions, { clock, onProgress }, async (slice) =>
        add(await repository.getEntries(slice)),
      );
      await inSlices(extra.entries, { clock }, add);
      return encodeBackup({ ...extra.settings, ...repository.chosenSettings() }, lines);
    },

    preview,
    /** The same for a picked file, `{ size, bytes() }`. */
    previewFile: async (file, onProgress) => preview(await readPicked(file), onProgress),

    /** Resolves to whether everything reached the store. Running it again completes it. */
    async restore({ entries, known, settings }, onProgress) {
      await repository.restoreSettings(settings);
      await repository.restoreLists(known);
      const onPhone = new Set((await repository.list()).map(({ id }) => id));
      const toAdd = entries.filter(({ session }) => !onPhone.has(session.id));
      return repository.saveMany(toAdd, onProgress);
    },
  };
}
