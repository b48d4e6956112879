import { sumOf } from '../numbers';
import { createOverlapFinder, wallRange } from '../overlap';
import { newSession } from '../session';
import { subjectKey, subjectLabel } from '../subjects';
import { clashWith } from './sieve';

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
 * Gives each moment to one of the `ranges` that cover it: the one that started last, as a task that
 * is begun interrupts the one before. Maps each range to its `ownMs` and to a `rival` that took some.
 */
function divideTime(ranges) {
  const shares = new Map(ranges.map((range) => [range, { ownMs: 0 }]));
  const open = [];
  let at = -Infinity;

  function passTo(time) {
    while (open.length > 0 && at < time) {
      const range = open[open.length - 1];
      const until = Math.max(at, Math.min(range.to, time));
      shares.get(range).ownMs += until - at;
      at = until;
      if (range.to <= time) open.pop();
    }
    at = time;
  }

  // Of two with the same times, the one that stands first comes to lie on top.
  for (const range of [...ranges].reverse().sort((a, b) => a.from - b.from || b.to - a.to)) {
    passTo(range.from);
    if (open.length > 0) shares.get(open[open.length - 1]).rival ??= range;
    open.push(range);
  }
  passTo(Infinity);
  return shares;
}

const coveredBy = ({ session, line, subject }, entry) =>
  session
    ? clashWith(session, entry)
    : { line: entry.line, cause: `It overlaps line ${line} (${subjectLabel(subject)}).` };

/**
 * What an import adds and skips, without the subjects whose keys are `unticked`. Rows that overlap
 * are all added, and the time that they share counts once: for the earlier row it is a pause.
 */
export function planImport({ entries, held, skipped }, unticked = new Set()) {
  const ticked = entries.filter(({ subject }) => !unticked.has(subjectKey(subject)));
  const stored = held.map((session) => ({ session, ...wallRange(session) }));
  const shares = divideTime(stored.concat(ticked));
  // A stored session never changes, so no row may take time that it already counts.
  const unyielding = held.filter(({ studiedMs }, at) => studiedMs > shares.get(stored[at]).ownMs);
  const findOverlap = createOverlapFinder(unyielding);

  const kept = [];
  const overlaps = [];
  for (const entry of ticked) {
    const { ownMs, rival } = shares.get(entry);
    const other = findOverlap(entry);
    if (other) overlaps.push(clashWith(other, entry));
    else if (entry.studiedMs <= ownMs) kept.push(entry);
    else if (ownMs === 0) overlaps.push(coveredBy(rival, entry));
    else kept.push({ ...entry, studiedMs: ownMs, sharedMs: entry.studiedMs - ownMs, rival });
  }
  return {
    entries: kept,
    studiedMs: sumOf(kept, (entry) => entry.studiedMs),
    shortened: kept.filter((entry) => entry.shortened).length,
    untimed: kept.filter((entry) => entry.untimed).length,
    shared: kept
      .filter((entry) => entry.sharedMs)
      .map((entry) => ({ ...coveredBy(entry.rival, entry), sharedMs: entry.sharedMs })),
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
