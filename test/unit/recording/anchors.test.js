import fc from 'fast-check';
import { MB, SECOND } from '../../../constants/limits';
import { createAnchorLog, loadAnchors } from '../../../services/recording/anchorLog';
import { frameAt, frameTime, withFrame } from '../../../utils/anchors';
import { launchPhone } from './phone';

const START = Date.UTC(2027, 0, 7, 9);

const timesOf = (anchors, frameCount) =>
  Array.from({ length: frameCount }, (_, frameIndex) => frameTime(anchors, frameIndex));

test('frameAt gives the last frame at or before a time, and 0 before the first', () => {
  const times = [0, 4000, 8000, 60_000, 64_000];
  const anchors = times.reduce((all, time, index) => withFrame(all, index, time, 4000), []);
  const asked = [-1, 0, 3999, 4000, 59_999, 60_000, Infinity];
  expect(asked.map((time) => frameAt(anchors, time, times.length))).toEqual([0, 0, 0, 1, 2, 3, 4]);
  expect(frameAt([], START, 0)).toBe(0);
});

test('every frame keeps its time through gaps, skipped stills and lost frames', () => {
  const stretch = fc.record({
    lost: fc.nat(4),
    frames: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 295, max: 305 })),
    stepMs: fc.constantFrom(1000, 1000, 2000, 35_000, 36_000, 1500),
  });
  fc.assert(
    fc.property(fc.array(stretch, { maxLength: 6 }), (stretches) => {
      const times = [];
      let anchors = [];
      let now = START;
      for (const { lost, frames, stepMs } of stretches) {
        times.length = Math.max(0, times.length - lost);
        for (let frame = 0; frame < frames; frame += 1) {
          now += stepMs;
          anchors = withFrame(anchors, times.push(now) - 1, now, SECOND);
        }
      }
      expect(timesOf(anchors, times.length)).toEqual(times);
    }),
  );
});

const coinTosses = fc.sample(fc.boolean(), 43_200);

test.each([
  ['no still', () => false, 1000],
  ['every other still', (second) => second % 2 === 1, 1000],
  ['half the stills, at random,', (second) => coinTosses[second], 5 * MB],
])(
  '12 h at 1 s with %s skipped is stored exactly, in few bytes',
  async (_, isSkipped, mostWritten) => {
    const { repository, store } = await launchPhone();
    const log = createAnchorLog(repository, { id: 'long', intervalSec: 1 }, []);
    const times = [];
    for (let second = 0; second < 43_200; second += 1) {
      const time = START + second * SECOND;
      if (!isSkipped(second)) await log.note(times.push(time) - 1, time);
    }
    const stored = timesOf(await loadAnchors(repository, 'long'), times.length);
    expect(stored.findIndex((time, frameIndex) => time !== times[frameIndex])).toBe(-1);
    expect(store.counts.largestValue).toBeLessThan(50_000);
    expect(store.counts.bytesWritten).toBeLessThan(mostWritten);
  },
);
