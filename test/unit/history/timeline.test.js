import fc from 'fast-check';
import { MINUTE, SECOND } from '../../../constants/limits';
import { withFrame } from '../../../utils/anchors';
import { sumOf } from '../../../utils/numbers';
import { createTimeline } from '../../../utils/timeline';
import { at, finished } from './sessions';

const INTERVAL_MS = 30 * SECOND;

/** Lives through `steps`, each `[minutes, gap reason or 'film']`, with a frame every 30 s. */
function record(steps, fields) {
  const gaps = [];
  const shots = [];
  let anchors = [];
  let now = at(0);
  for (const [minutes, reason] of steps) {
    const until = now + minutes * MINUTE;
    if (reason !== 'film') gaps.push({ reason, startedAt: now, endedAt: until });
    for (let time = now; reason === 'film' && time < until; time += INTERVAL_MS) {
      anchors = withFrame(anchors, shots.push(time) - 1, time, INTERVAL_MS);
    }
    now = until;
  }
  const pauses = gaps.filter(({ reason }) => reason === 'user_pause');
  const session = finished({
    endedAt: now,
    pausedMs: sumOf(pauses, (gap) => gap.endedAt - gap.startedAt),
    videoEnabled: true,
    intervalSec: INTERVAL_MS / SECOND,
    frameCount: shots.length,
    ...fields,
  });
  return { session, gaps, anchors, shots, timeline: createTimeline(session, gaps, anchors) };
}

const minutesOf = ({ stretches }) =>
  stretches.map(({ kind, from, to }) => `${kind} ${(to - from) / MINUTE}`);
const totalsOf = ({ totals }) => totals.map(({ kind, ms }) => `${kind} ${ms / MINUTE}`);

const HOUR_WITH_GAPS = [
  [10, 'film'],
  [20, 'screen_locked'],
  [10, 'film'],
  [5, 'user_pause'],
  [15, 'film'],
];

test('shows what was filmed, unfilmed and paused, in order', () => {
  const { timeline } = record(HOUR_WITH_GAPS);
  expect(minutesOf(timeline)).toEqual([
    'filmed 10',
    'unfilmed 20',
    'filmed 10',
    'paused 5',
    'filmed 15',
  ]);
  expect(totalsOf(timeline)).toEqual(['filmed 35', 'unfilmed 20', 'paused 5']);
});

test('holds the frame before a gap during a drag, and jumps to the one after it on a tap', () => {
  const { timeline } = record(HOUR_WITH_GAPS);
  expect(timeline.timeOf(timeline.frameAtShare(1 / 3))).toBe(at(9.5));
  expect(timeline.timeOf(timeline.frameAtTap(1 / 3, 0))).toBe(at(30));
});

test('lets a tap reach a gap too thin to hit, but not from afar', () => {
  const { timeline } = record([
    [300, 'film'],
    [1, 'call'],
    [299, 'film'],
  ]);
  expect(timeline.timeOf(timeline.frameAtTap(0.48, 0.03))).toBe(at(301));
  expect(timeline.timeOf(timeline.frameAtTap(0.25, 0.03))).toBe(at(150));
});

test('leads to the last frame from a gap that the session ended in', () => {
  const { timeline, gaps } = record([
    [10, 'film'],
    [5, 'low_storage'],
  ]);
  expect(timeline.frameAfter(gaps[0])).toBe(19);
});

test('keeps a drag past either end inside the clip', () => {
  const { timeline } = record(HOUR_WITH_GAPS);
  expect([timeline.frameAtShare(-1), timeline.frameAtShare(2)]).toEqual([0, 69]);
});

test('shows the time added by a later end as unfilmed', () => {
  const { timeline } = record([[10, 'film']], { endedAt: at(100), edited: true });
  expect(minutesOf(timeline)).toEqual(['filmed 10', 'unfilmed 90']);
});

test('stops at an earlier end, and parks the frames after it there', () => {
  const { timeline } = record(HOUR_WITH_GAPS, { endedAt: at(15), pausedMs: 0, edited: true });
  expect(minutesOf(timeline)).toEqual(['filmed 10', 'unfilmed 5']);
  expect(timeline.timeOf(69)).toBe(at(59.5));
  expect(timeline.shareOf(timeline.timeOf(69))).toBe(1);
});

test('calls nothing unfilmed in a session that was timed without the camera', () => {
  const steps = [
    [20, 'film'],
    [5, 'user_pause'],
    [5, 'film'],
  ];
  const { session, gaps } = record(steps, { videoEnabled: false, frameCount: 0 });
  expect(minutesOf(createTimeline(session, gaps, []))).toEqual(['timed 20', 'paused 5', 'timed 5']);
});

test('calls nothing filmed when the camera took no frame', () => {
  expect(minutesOf(createTimeline(finished({ videoEnabled: true }), [], []))).toEqual([
    'unfilmed 60',
  ]);
});

test('counts an imported pause without inventing a place for it', () => {
  const timeline = createTimeline(finished({ origin: 'imported', pausedMs: 10 * MINUTE }), [], []);
  expect(minutesOf(timeline)).toEqual(['timed 60']);
  expect(totalsOf(timeline)).toEqual(['timed 50', 'paused 10']);
  expect(timeline.unplacedPauseMs).toBe(10 * MINUTE);
});

test('draws nothing for a session with no length', () => {
  const timeline = createTimeline(finished({ endedAt: at(0), frameCount: 1 }), [], []);
  expect(timeline.stretches).toEqual([]);
  expect([timeline.shareOf(at(0)), timeline.frameAtTap(0.5, 0.1)]).toEqual([0, 0]);
});

const anySteps = fc.array(
  fc.tuple(fc.integer({ min: 1, max: 20 }), fc.constantFrom('film', 'film', 'call', 'user_pause')),
  { minLength: 1 },
);

test('covers the wall span exactly, whatever the order of the gaps and wherever it ends', () => {
  fc.assert(
    fc.property(anySteps, fc.integer({ min: 1, max: 200 }), (steps, minutes) => {
      const fields = { endedAt: at(minutes), pausedMs: 0, edited: true };
      const { session, gaps, anchors } = record(steps, fields);
      const { stretches } = createTimeline(session, gaps.reverse(), anchors);
      expect([...stretches.map(({ from }) => from), at(minutes)]).toEqual([
        at(0),
        ...stretches.map(({ to }) => to),
      ]);
    }),
  );
});

test('gives every frame the time at which it was taken, also once the anchors are lost', () => {
  fc.assert(
    fc.property(anySteps, fc.boolean(), (steps, lost) => {
      const { session, gaps, anchors, shots } = record(steps);
      const timeline = createTimeline(session, gaps, lost ? [] : anchors);
      expect(shots.map((_, frame) => timeline.timeOf(frame))).toEqual(shots);
    }),
  );
});
