import { formatDate } from '../format';
import { sumOf } from '../numbers';
import { createOverlapFinder, wallRange } from '../overlap';
import { newSession } from '../session';
import { subjectKey, subjectLabel } from '../subjects';

const rangeKey = ({ from, to }) => `${from} ${to}`;

/**
 * Sorts a file's entries, given to `sift` one by one, into those that are `fresh`, `duplicates` of
 * a session in `history` or of an earlier line, and `clashes` with time that is already counted.
 */
export function createSieve(history, now) {
  const findOverlap = createOverlapFinder(history, now);
  // A session that was renamed since is still the same one, so only its times are compared.
  const stored = new Set(history.map((session) => rangeKey(wallRange(session, now))));
  const seen = new Set();
  const sifted = { fresh: [], duplicates: 0, clashes: [] };

  function sift(entry) {
    const range = rangeKey(entry);
    const identity = `${range} ${subjectKey(entry.subject)}`;
    const other = findOverlap(entry);
    if (stored.has(range) || seen.has(identity)) {
      sifted.duplicates += 1;
    } else if (other) {
      const which = `${subjectLabel(other.subject)}, ${formatDate(wallRange(other, now).from)}`;
      sifted.clashes.push({
        line: entry.line,
        cause: `It overlaps a session in History (${which}).`,
      });
    } else {
      sifted.fresh.push(entry);
    }
    seen.add(identity);
  }

  return { sift, sifted };
}

/** Each subject once, as first spelled, with its `count` and `studiedMs`. The largest is first. */
export function subjectsOf(entries) {
  const subjects = new Map();
  for (const { subject, studiedMs } of entries) {
    const key = subjectKey(subject);
    if (!subjects.has(key)) subjects.set(key, { key, subject, count: 0, studiedMs: 0 });
    subjects.get(key).count += 1;
    subjects.get(key).studiedMs += studiedMs;
  }
  return [...subjects.values()].sort((a, b) => b.studiedMs - a.studiedMs);
}

/**
 * What an import adds and skips, without the subjects whose keys are `unticked`. `entries` come in
 * order of start. Of two that overlap the earlier stays, so unticking it lets the other in.
 */
export function planImport({ entries, skipped }, unticked = new Set()) {
  const kept = [];
  const overlaps = [];
  for (const entry of entries) {
    if (unticked.has(subjectKey(entry.subject))) continue;
    const last = kept[kept.length - 1];
    if (last && entry.from < last.to) {
      const cause = `It overlaps line ${last.line} (${subjectLabel(last.subject)}).`;
      overlaps.push({ line: entry.line, cause });
    } else {
      kept.push(entry);
    }
  }
  return {
    entries: kept,
    studiedMs: sumOf(kept, (entry) => entry.studiedMs),
    shortened: kept.filter((entry) => entry.shortened).length,
    skipped: skipped.concat(overlaps).sort((a, b) => a.line - b.line),
  };
}

export const toSession = ({ from, to, studiedMs, subject, note }) =>
  newSession({
    subject,
    note,
    startedAt: from,
    endedAt: to,
    pausedMs: to - from - studiedMs,
    studiedMs,
    status: 'completed',
    origin: 'imported',
  });
