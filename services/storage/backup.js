import { MAX_SESSIONS } from '../../constants/limits';
import { textOf } from '../../utils/fileText';
import { formatNumber } from '../../utils/format';
import { sumOf } from '../../utils/numbers';
import { createOverlapFinder, wallRange } from '../../utils/overlap';
import { Refusal } from '../../utils/refusal';
import { isFinished } from '../../utils/session';
import { inSlices, stageOf } from '../../utils/slices';
import { SIGNATURE, decodeBackup, encodeBackup, encodeEntry, parseEntries } from './backupFile';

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
    await clock.breathe();
    const onPhone = await repository.list();
    const known = onPhone.map(({ id }) => entries.get(id)).filter(Boolean);
    // A changed clock can make two real sessions overlap, so a backup's own are not compared.
    const others = onPhone.filter(({ id }) => !entries.has(id));
    const findOverlap = createOverlapFinder(others, clock.now());
    for (const { session } of known) entries.delete(session.id);
    const absent = [...entries.values()];
    const toAdd = [];
    await inSlices(absent, { clock }, (slice) =>
      toAdd.push(...slice.filter(({ session }) => !findOverlap(wallRange(session)))),
    );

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
      overlapping: absent.length - toAdd.length,
      skipped,
      settings,
      // Entries: those to add, all that the phone lacks (overlapping ones too), and those it has.
      entries: toAdd,
      absent,
      known,
    };
  }

  return {
    /** The text of a backup. `extra` holds entries and settings to write beside the store's. */
    async write(onProgress, extra = { entries: [] }) {
      const sessions = (await repository.list()).filter(isFinished);
      const lines = [];
      const add = (entries) => lines.push(...entries.map(encodeEntry));
      await inSlices(sessions, { clock, onProgress }, async (slice) =>
        add(await repository.getEntries(slice)),
      );
      await inSlices(extra.entries, { clock }, add);
      return encodeBackup({ ...extra.settings, ...repository.chosenSettings() }, lines);
    },

    preview,
    /** The same for a file from the picker. */
    previewFile: async (file, onProgress) => preview(await textOf(file, SIGNATURE), onProgress),

    /** Resolves to whether everything reached the store. Running it again completes it. */
    async restore({ entries, known, settings }, onProgress) {
      await repository.restoreSettings(settings);
      const knownShare = known.length / (known.length + entries.length || 1);
      await repository.completeLists(known, stageOf(onProgress, 0, knownShare));
      const onPhone = new Set((await repository.list()).map(({ id }) => id));
      const toAdd = entries.filter(({ session }) => !onPhone.has(session.id));
      return repository.saveMany(toAdd, stageOf(onProgress, knownShare, 1));
    },
  };
}
