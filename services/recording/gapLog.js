import { SECOND } from '../../constants/limits';
import { newId } from '../../utils/session';

// iOS tells of a lock about 10 s after it. Any later, and the student left first and locked then.
const LATE_SIGNAL_MS = 20 * SECOND;

// The camera can stop a moment before the app hears that it is leaving.
const LEAVING_MS = 2 * SECOND;

// From unlocking or hanging up until the app is back in front.
const RETURNING_MS = 5 * SECOND;

// A suspended iPhone app may hear of a lock or a call only as it wakes.
const WAKING_MS = SECOND;

// The camera permission dialog may still be closing when a first session starts.
const DIALOG_CLOSING_MS = SECOND;

const isLockOrCall = (reason) => reason === 'screen_locked' || reason === 'call';
const isAway = (reason) => isLockOrCall(reason) || reason === 'background';

/** Whether `reason`, heard at `at`, is what the open gap was about from its start. */
function corrects(gap, reason, at) {
  const age = at - gap.startedAt;
  if (age === 0) return true;
  if (gap.reason === 'background') return isLockOrCall(reason) && age <= LATE_SIGNAL_MS;
  if (gap.reason === 'camera_in_use') return reason === 'call' && age <= LEAVING_MS;
  if (gap.reason !== 'camera_error') return false;
  // That another app has the camera may show only at a retry.
  return reason === 'camera_in_use' || (isAway(reason) && age <= LEAVING_MS);
}

/** Whether a gap that ends `at` is only the last moment of the absence before it. */
function isTailOf(before, gap, at) {
  const longestMs = gap.reason === 'background' ? RETURNING_MS : WAKING_MS;
  const follows = before?.endedAt === gap.startedAt;
  return follows && isAway(before.reason) && isAway(gap.reason) && at - gap.startedAt <= longestMs;
}

/** Whether the cause of a gap that ends `at` was over before the pause ahead of it was. */
const endedInPause = (before, gap, at) =>
  before?.reason === 'user_pause' && before.endedAt === at && !isAway(gap.reason);

/** One session's gaps: in order, never overlapping, only the last open, and stored at once. */
export function createGapLog(repository, session, storedGaps) {
  let gaps = storedGaps;

  const last = () => gaps[gaps.length - 1];
  const openGap = () => (last()?.endedAt === null ? last() : null);

  function put(gap) {
    gaps = [...gaps.filter(({ id }) => id !== gap.id), gap];
    repository.addGap(gap);
  }

  function endGap({ id }, endedAt) {
    gaps = gaps.map((gap) => (gap.id === id ? { ...gap, endedAt } : gap));
    repository.closeGap(session.id, id, endedAt);
  }

  function dropLast() {
    gaps = gaps.slice(0, -1);
    repository.saveGaps(session.id, gaps);
  }

  function open(reason, at) {
    if (last()?.endedAt === at && last().reason === reason) put({ ...last(), endedAt: null });
    else put({ id: newId(at), sessionId: session.id, startedAt: at, endedAt: null, reason });
  }

  function close(gap, at) {
    const before = gaps[gaps.length - 2];
    const wasDialog = gap.reason === 'background' && at - session.startedAt < DIALOG_CLOSING_MS;
    if (isTailOf(before, gap, at)) {
      const reason = isLockOrCall(before.reason) ? before.reason : gap.reason;
      dropLast();
      put({ ...before, reason });
      close(last(), at);
    } else if (wasDialog || endedInPause(before, gap, at)) {
      dropLast();
    } else {
      endGap(gap, at);
    }
  }

  /** From `time` on the video is paused for `reason`, or not paused when that is null. */
  function set(reason, time) {
    const gap = openGap();
    if ((gap?.reason ?? null) === reason) return;
    const at = Math.max(time, last()?.endedAt ?? last()?.startedAt ?? session.startedAt);
    if (gap && reason && corrects(gap, reason, at)) {
      dropLast();
      open(reason, gap.startedAt);
      return;
    }
    if (gap) close(gap, at);
    if (reason) open(reason, at);
  }

  return {
    list: () => gaps,
    set,
    /** A retry's frame may reach the clip after a pause has closed the fault's gap around it. */
    filmedAt(time) {
      const gap = gaps.find(({ startedAt, endedAt }) => startedAt < time && time < (endedAt ?? 0));
      if (gap) endGap(gap, time);
    },
    /** The app was killed at `at`. If it had gone behind a lock or a call, that gap goes on. */
    setKilled(at) {
      const wasAway = last()?.endedAt === at && isAway(last().reason);
      set(wasAway ? last().reason : 'background', at);
    },
  };
}
