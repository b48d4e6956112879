import { GAP_LABELS } from '../constants/gaps';
import { formatTime, formatTimeRange } from './format';
import { toWallTime } from './session';

/** "14:02–14:09", or "since 14:02" while the gap is open. */
export function gapTimes(session, gap, uses24HourClock) {
  const from = toWallTime(session, gap.startedAt);
  return gap.endedAt === null
    ? `since ${formatTime(from, uses24HourClock)}`
    : formatTimeRange(from, toWallTime(session, gap.endedAt), uses24HourClock);
}

/** "Video paused 14:02–14:09 (app in background)" */
export const gapSentence = (session, gap, uses24HourClock) =>
  `Video paused ${gapTimes(session, gap, uses24HourClock)} (${GAP_LABELS[gap.reason]})`;
