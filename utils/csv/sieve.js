import dayjs from 'dayjs';
import { formatFullDate } from '../format';
import { createOverlapFinder, wallRange } from '../overlap';
import { subjectKey, subjectLabel } from '../subjects';

export const rangeKey = ({ from, to }) => `${from} ${to}`;

const dayKey = ({ from, studiedMs, subject }) =>
  `${new Date(from).toDateString()} ${studiedMs} ${subjectKey(subject)}`;

export function clashWith(session, { line }) {
  const which = `${subjectLabel(session.subject)}, ${formatFullDate(wallRange(session).from)}`;
  return { line, cause: `It overlaps a session in History (${which}).` };
}

/**
 * Gives a function that files each of the `entries` that have a time of day in `sifted`: as `fresh`,
 * as one of the `duplicates`, or among the `clashes`. Their sessions in `history` go into `held`.
 */
export function createTimedSieve(entries, { history, now, sifted }) {
  // A session that was renamed since is still the same one, so only its times are compared.
  const stored = new Map(history.map((session) => [rangeKey(wallRange(session, now)), session]));
  // A file's rows may share time, also once some of them are stored. `planImport` divides it.
  const held = new Set(entries.map((entry) => stored.get(rangeKey(entry))).filter(Boolean));
  const others = history.filter((session) => !held.has(session));
  const findOther = createOverlapFinder(others, now);
  const alreadyDivided = [...held].filter((session) => findOther(wallRange(session, now)));
  const findOverlap = createOverlapFinder(others.concat(alreadyDivided), now);
  const seen = new Set();
  sifted.held = [...held];

  return (entry) => {
    const range = rangeKey(entry);
    const identity = `${range} ${subjectKey(entry.subject)}`;
    const other = findOverlap(entry);
    if (stored.has(range) || seen.has(identity)) sifted.duplicates += 1;
    else if (other) sifted.clashes.push(clashWith(other, entry));
    else sifted.fresh.push(entry);
    seen.add(identity);
  };
}

/**
 * The same for entries with only a date, each of which moves on to its day's next free stretch.
 * They are known again by their date, length and subject.
 */
export function createUntimedSieve({ history, now, sifted }) {
  const unmatched = new Map();
  for (const session of history) {
    const key = dayKey({ ...session, ...wallRange(session, now) });
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  }
  const timed = sifted.fresh.map(({ from, to }) => ({
    startedAt: from,
    endedAt: to,
    clockOffsetMs: 0,
  }));
  const findOverlap = createOverlapFinder(history.concat(timed), now);
  const filledUntil = new Map();

  function freeStretch(entry) {
    const span = entry.to - entry.from;
    const latest = Math.min(now, dayjs(entry.from).endOf('day') + 1);
    for (let from = filledUntil.get(entry.from) ?? entry.from; from + span <= latest;) {
      const other = findOverlap({ from, to: from + span });
      if (!other) return { from, to: from + span };
      from = wallRange(other, now).to;
    }
    return null;
  }

  function place(entry) {
    const stretch = freeStretch(entry);
    if (stretch) {
      filledUntil.set(entry.from, stretch.to);
      sifted.fresh.push({ ...entry, ...stretch });
    } else {
      const cause = 'It has no start time, and its day has no room left for it.';
      sifted.clashes.push({ line: entry.line, cause });
    }
  }

  return (entry) => {
    const key = dayKey(entry);
    if (!unmatched.get(key)) return place(entry);
    unmatched.set(key, unmatched.get(key) - 1);
    sifted.duplicates += 1;
  };
}
