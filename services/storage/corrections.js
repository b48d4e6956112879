import { HOUR, MAX_SESSION_MS, SECOND } from '../../constants/limits';
import { formatFullDate, formatSpan, formatTimeRange } from '../../utils/format';
import { sumOf } from '../../utils/numbers';
import { createOverlapFinder, wallRange } from '../../utils/overlap';
import { Refusal } from '../../utils/refusal';
import { isFinished, studiedTime } from '../../utils/session';
import { subjectLabel } from '../../utils/subjects';
import { trimGaps } from './gapLists';

/** Refuses a start and an end, by the phone's clock, that no session can have had. */
export function refuseImpossible({ from, to }, now) {
  if (!Number.isFinite(from) || !Number.isFinite(to)) throw new Refusal('Give a start and an end.');
  if (to <= from) throw new Refusal('The end must be after the start.');
  if (to > now) throw new Refusal('The end cannot be in the future.');
  if (to - from > MAX_SESSION_MS) {
    throw new Refusal(`A session cannot be longer than ${MAX_SESSION_MS / HOUR} hours.`);
  }
}

/** Refuses a stretch of time if one of `sessions` already counts any of it. */
export function refuseOverlap(range, sessions, { clock, locale }) {
  const now = clock.now();
  const other = createOverlapFinder(sessions, now)(range);
  if (!other) return;
  if (!isFinished(other)) throw new Refusal('That overlaps the session that is running now.');
  const { from, to } = wallRange(other, now);
  const shared = formatSpan(Math.max(SECOND, Math.min(to, range.to) - Math.max(from, range.from)));
  const when = `${formatFullDate(from)}, ${formatTimeRange(from, to, locale.uses24HourClock())}`;
  throw new Refusal(
    `That overlaps another session (${subjectLabel(other.subject)}, ${when}) by ${shared}.`,
  );
}

/** The session with another end. A pause counts only as far as it falls before that end. */
export function withEnd(session, gaps, endedAt) {
  const pauses = gaps.filter(({ reason }) => reason === 'user_pause');
  const pausedUntil = (end) => sumOf(trimGaps(pauses, end), (gap) => gap.endedAt - gap.startedAt);
  // An imported session knows how long it was paused but not when, so only the difference is applied.
  const pausedMs = Math.max(
    0,
    session.pausedMs + pausedUntil(endedAt) - pausedUntil(session.endedAt),
  );
  const changed = { ...session, endedAt, pausedMs, edited: true };
  return { ...changed, studiedMs: studiedTime(changed) };
}

/** The gap that a kill cut short, if the student says that the session went on until `endedAt`. */
export function gapCutShort(session, gaps, endedAt) {
  const gap = gaps[gaps.length - 1];
  const wasOpen = session.status === 'interrupted' && gap?.endedAt === session.endedAt;
  return wasOpen && gap.reason !== 'user_pause' && gap.endedAt < endedAt ? gap : null;
}
