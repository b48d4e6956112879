import { GAP_LABELS } from '../constants/gaps';
import { formatTimeOfDay, formatTimeRange } from './format';
import { toWallTime } from './session';

/** "14:02–14:09", or "since 14:02" while the gap is open. */
export function gapTimes(session, gap, uses24HourClock) {
  const from = toWallTime(session, gap.startedAt);
  return gap.endedAt === null
    ? `since ${formatTimeOfDay(from, uses24HourClock)}`
    : formatTimeRange(from, toWallTime(session, gap.endedAt), uses24HourClock);
}

/** "Video paused 14:02–14:09 (app in background)" */
export const gapSentence = (session, gap, uses24HourClock) =>
  `Video paused ${gapTimes(session, gap, uses24HourClock)} (${GAP_LABELS[gap.reason]})`;

const MOST_IN_A_BREAK = 3;

/**
 * The gaps of the last break in filming that the student did not ask for, newest first. There are
 * several when one cause ran into another, as with a call on a locked phone.
 */
export function latestBreak(gaps) {
  const run = [];
  for (const gap of gaps.filter(({ reason }) => reason !== 'user_pause').reverse()) {
    const joins = run.length === 0 || gap.endedAt === run.at(-1).startedAt;
    if (!joins || run.length === MOST_IN_A_BREAK) break;
    run.push(gap);
  }
  return run;
}
