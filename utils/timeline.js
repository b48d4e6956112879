import { SECOND } from '../constants/limits';
import { frameAt, frameTime, withFrame } from './anchors';
import { clamp, sumOf } from './numbers';
import { wallSpan } from './session';

// A stretch is `{ kind, from, to, gap? }` in session time. Its kind is 'filmed', 'unfilmed' or
// 'paused', and 'timed' where a session that never meant to film was running.

const lengthOf = ({ from, to }) => to - from;

const intervalOf = (session) => session.intervalSec * SECOND;

function runningKind(session) {
  if (session.frameCount > 0) return 'filmed';
  return session.videoEnabled ? 'unfilmed' : 'timed';
}

/** The wall span, cut at the edges of each gap. */
function cutAtGaps(session, gaps) {
  const stretches = [];
  let from = session.startedAt;
  function extendTo(time, fields) {
    const to = clamp(time, from, session.endedAt);
    if (to > from) stretches.push({ ...fields, from, to });
    from = to;
  }
  const running = { kind: runningKind(session) };
  for (const gap of [...gaps].sort((a, b) => a.startedAt - b.startedAt)) {
    extendTo(gap.startedAt, running);
    const kind = gap.reason === 'user_pause' ? 'paused' : 'unfilmed';
    extendTo(gap.endedAt ?? session.endedAt, { kind, gap });
  }
  extendTo(session.endedAt, running);
  return stretches;
}

/** For a session that has lost its anchors, as a restored one has: a steady rhythm between gaps. */
function estimateAnchors(session, stretches) {
  const intervalMs = intervalOf(session);
  const steadyFrom = (frame, time) => withFrame([], frame, time, intervalMs);
  const anchors = steadyFrom(0, session.startedAt);
  let filmedMs = 0;
  for (const stretch of stretches.filter(({ kind }) => kind === 'filmed')) {
    const frame = Math.round(filmedMs / intervalMs);
    if (frame < session.frameCount) anchors.push(...steadyFrom(frame, stretch.from));
    filmedMs += lengthOf(stretch);
  }
  return anchors;
}

const unfilmedAfter = (time, stretches) =>
  stretches.flatMap((stretch) => {
    if (stretch.kind !== 'filmed') return stretch;
    const edge = clamp(time, stretch.from, stretch.to);
    const rest = { kind: 'unfilmed', from: edge, to: stretch.to };
    return [{ ...stretch, to: edge }, rest].filter(lengthOf);
  });

/**
 * A finished session laid out along its wall span, and tied to the frames of its clip.
 *
 * - `stretches` cover the span exactly, in order. `totals` gives the time of each kind present.
 * - `unplacedPauseMs` is paused time that no gap accounts for, as in an imported session.
 */
export function createTimeline(session, gaps, storedAnchors) {
  const cut = cutAtGaps(session, gaps);
  const anchors = storedAnchors.length > 0 ? storedAnchors : estimateAnchors(session, cut);
  const lastFrame = Math.max(0, session.frameCount - 1);
  const timeOf = (frame) => frameTime(anchors, frame);
  const frameShownAt = (time) => frameAt(anchors, time, session.frameCount);

  // Moving the end later adds time that was not filmed and is no gap either.
  const filmedUntil = session.edited ? timeOf(lastFrame) + intervalOf(session) : session.endedAt;
  const stretches = unfilmedAfter(filmedUntil, cut);

  const span = wallSpan(session);
  const drawn = (kind) => sumOf(stretches, (each) => (each.kind === kind ? lengthOf(each) : 0));
  const unplacedPauseMs = Math.max(0, span - session.studiedMs - drawn('paused'));
  const correction = { [runningKind(session)]: -unplacedPauseMs, paused: unplacedPauseMs };
  const totals = ['filmed', 'timed', 'unfilmed', 'paused']
    .map((kind) => ({ kind, ms: drawn(kind) + (correction[kind] ?? 0) }))
    .filter(({ ms }) => ms > 0);

  const timeAt = (share) => session.startedAt + clamp(share, 0, 1) * span;

  /** The first frame after a gap, or the clip's last if filming never resumed. */
  function frameAfter(gap) {
    const end = gap.endedAt ?? session.endedAt;
    const frame = frameShownAt(end);
    return timeOf(frame) < end ? Math.min(frame + 1, lastFrame) : frame;
  }

  return {
    stretches,
    totals,
    unplacedPauseMs,
    timeOf,
    frameAfter,
    /** How far along the span a time lies, from 0 to 1. */
    shareOf: (time) => clamp((time - session.startedAt) / (span || 1), 0, 1),
    frameAtShare: (share) => frameShownAt(timeAt(share)),
    /** The same for a tap: the nearest gap within `reach`, itself a share, leads to its cut. */
    frameAtTap(share, reach) {
      const time = timeAt(share);
      const distance = ({ from, to }) => Math.max(from - time, time - to, 0);
      const [nearest] = stretches
        .filter((stretch) => stretch.gap && distance(stretch) <= reach * span)
        .sort((a, b) => distance(a) - distance(b));
      return nearest ? frameAfter(nearest.gap) : frameShownAt(time);
    },
  };
}
