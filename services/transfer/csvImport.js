import { MAX_SESSIONS } from '../../constants/limits';
import { readEntry } from '../../utils/csv/entry';
import { subjectsOf, toSession } from '../../utils/csv/plan';
import { Doubt } from '../../utils/csv/questions';
import { rowsOf } from '../../utils/csv/rows';
import { createTimedSieve, createUntimedSieve, rangeKey } from '../../utils/csv/sieve';
import { findTable } from '../../utils/csv/table';
import { createValueReader } from '../../utils/csv/values';
import { formatCount } from '../../utils/format';
import { wallRange } from '../../utils/overlap';
import { Refusal } from '../../utils/refusal';
import { SLICE_LENGTH, inSlices, stageOf } from '../../utils/slices';

// Room for a full history with breaks and mistakes between its sessions.
const MOST_ROWS = 3 * MAX_SESSIONS;

const LIMIT = formatCount(MAX_SESSIONS, 'session');

function checkRoom(held, added) {
  if (added > 0 && held + added > MAX_SESSIONS) {
    throw new Refusal(
      `That file would take your history past ${LIMIT}. Remove some of its rows and try again.`,
    );
  }
}

/**
 * Importing a CSV file, in three steps of which only the last stores anything.
 *
 * - `open(text)` splits it into rows, and gives a file for `preview`.
 * - `preview(file, answers)` gives `{ question }` while something in the file can be read in several
 *   ways, and then `{ entries, subjects, duplicates, held, skipped }`. `answers` are by question id.
 * - `add(entries)` stores the entries that `planImport` kept, and gives whether all were saved.
 */
export function createCsvImport({ repository, clock }) {
  async function open(text, onProgress) {
    const table = findTable(text);
    const { survey, valuesOf } = createValueReader(table);
    const rows = [];
    let passed = 0;
    for (const row of rowsOf(table)) {
      if (passed++ % SLICE_LENGTH === 0) {
        onProgress?.(row.share);
        await clock.breathe();
      }
      if (!row.fault && !row.cells.some(Boolean)) continue;
      if (rows.push(survey(row)) > MOST_ROWS) {
        throw new Refusal(
          `That file has over ${formatCount(MOST_ROWS, 'row')}, and Deskreel holds up to ${LIMIT}.`,
        );
      }
    }
    if (rows.length === 0) throw new Refusal('That file has column names but no rows below them.');
    return { table, rows, valuesOf };
  }

  async function readRows({ table, rows, valuesOf }, answers, onProgress) {
    const now = clock.now();
    const read = { timed: [], untimed: [], unreadable: [] };
    await inSlices(rows, { clock, onProgress }, (slice) => {
      for (const row of slice) {
        try {
          const entry = readEntry(row, valuesOf(row, answers, now), table, now);
          (entry.untimed ? read.untimed : read.timed).push(entry);
        } catch (thrown) {
          if (!(thrown instanceof Refusal)) throw thrown;
          read.unreadable.push({ line: row.line, cause: thrown.message });
        }
      }
    });
    return read;
  }

  async function siftRows(file, answers, onProgress) {
    const history = await repository.list();
    const { timed, untimed, unreadable } = await readRows(file, answers, onProgress);
    const sifted = { fresh: [], duplicates: 0, clashes: [], held: [] };
    const against = { history, now: clock.now(), sifted };
    const siftAll = (entries, sift) =>
      inSlices(entries, { clock }, (slice) => {
        slice.forEach(sift);
        checkRoom(history.length, sifted.fresh.length);
      });
    await siftAll(timed, createTimedSieve(timed, against));
    if (untimed.length > 0) await siftAll(untimed, createUntimedSieve(against));

    await clock.breathe();
    const entries = sifted.fresh.sort((a, b) => a.from - b.from || a.to - b.to);
    return {
      entries,
      subjects: subjectsOf(entries),
      duplicates: sifted.duplicates,
      held: sifted.held,
      skipped: unreadable.concat(sifted.clashes),
    };
  }

  const preview = (file, answers, onProgress) =>
    siftRows(file, answers, onProgress).catch((thrown) => {
      if (thrown instanceof Doubt) return { question: thrown.question };
      throw thrown;
    });

  async function add(entries, onProgress) {
    // Some of them may have been stored since the preview.
    const history = await repository.list();
    const stored = new Set(history.map((session) => rangeKey(wallRange(session))));
    const toSave = [];
    await inSlices(entries, { clock, onProgress: stageOf(onProgress, 0, 0.3) }, (slice) => {
      for (const entry of slice) {
        if (!stored.has(rangeKey(entry))) toSave.push({ session: toSession(entry) });
      }
    });
    checkRoom(history.length, toSave.length);
    await clock.breathe();
    return repository.saveMany(toSave, stageOf(onProgress, 0.3, 1));
  }

  return { open, preview, add };
}
