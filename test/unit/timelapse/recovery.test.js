import fc from 'fast-check';
import { createFakeEncoder } from '../../standins/encoder';
import { createFfmpegEncoder } from '../../standins/ffmpegEncoder';
import { decodeClip } from '../../support/ffmpeg';
import { withTempFile } from '../../support/tempFile';
import { testCard } from '../../support/testCard';
import { CLIP, createRig, FINISHED_BOXES, range, rigWithFile, stills, THUMBNAIL } from './rig';

const FRAMES = 70;
const MEBIBYTE = 1 << 20;

const same = (a, b) => Buffer.compare(a, b) === 0;

/** A small clip of real H.264, as it was just before finishing and just after. */
const real = {};

beforeAll(async () => {
  const rig = createRig({ encoder: createFfmpegEncoder({ framing: 'annexB' }) });
  const cards = range(0, FRAMES).map((index) => testCard(index % 3));
  await rig.timelapse.open(CLIP, 72, 128, 30, { maxFrames: FRAMES });
  await rig.film(cards.slice(0, 35));
  await rig.timelapse.rest();
  await rig.film(cards.slice(35));
  real.recording = await rig.bytes();
  real.frames = (await rig.read()).samples;
  real.clip = await rig.timelapse.finalize();
  real.finished = await rig.bytes();
  real.pictures = withTempFile(real.finished, decodeClip);
});

const wholeFramesBefore = (cut) => real.frames.filter(({ end }) => end <= cut);

test.each(['recording', 'finished'])(
  'a %s clip recovers to the very bytes that finishing gives',
  async (state) => {
    const rig = await rigWithFile(real[state]);
    expect(await rig.timelapse.recover(CLIP)).toEqual({ ...real.clip, thumbnailPath: null });
    expect(same(await rig.bytes(), real.finished)).toBe(true);
    expect(rig.files.counts.openHandles).toBe(0);
  },
);

test('over 1,000 cut points each recover to exactly the frames that were whole', async () => {
  const aroundEachFrame = real.frames.flatMap(({ end }) =>
    [-1, 0, 1, 7, 8, 92, 100, 101].map((by) => end + by),
  );
  const evenly = range(1, 501).map((part) => Math.floor((real.recording.length * part) / 500));
  const cuts = [...new Set([...aroundEachFrame, ...evenly])];
  expect(cuts.length).toBeGreaterThan(1000);

  for (const [index, cut] of cuts.entries()) {
    const whole = wholeFramesBefore(cut);
    const rig = await rigWithFile(real.recording.subarray(0, cut));
    const clip = await rig.timelapse.recover(CLIP);
    expect([cut, clip?.frameCount ?? 0]).toEqual([cut, whole.length]);
    if (!clip) continue;

    const { boxes, samples } = await rig.read();
    expect(boxes).toEqual(FINISHED_BOXES);
    expect(samples.filter(({ data }, frame) => same(data, whole[frame].data))).toHaveLength(
      whole.length,
    );
    if (index % 53 === 0) {
      expect(withTempFile(await rig.bytes(), decodeClip)).toEqual(
        real.pictures.slice(0, whole.length),
      );
    }
  }
});

test('a power cut that leaves zeros in place of the last writes costs only those frames', async () => {
  const { end } = real.frames[40];
  for (const cut of range(end - 120, end + 120)) {
    const rig = await rigWithFile(real.recording.slice().fill(0, cut));
    const { frameCount } = await rig.timelapse.recover(CLIP);
    expect([cut, frameCount]).toEqual([cut, wholeFramesBefore(cut).length]);
  }
});

test('a file that ends before its first frame begins is removed, with its thumbnail', async () => {
  const [{ end, data }] = real.frames;
  for (const cut of range(0, end - data.length - 100 + 1)) {
    const rig = await rigWithFile(real.recording.subarray(0, cut));
    await rig.files.writeAll(THUMBNAIL, 'picture');
    expect([cut, await rig.timelapse.recover(CLIP), await rig.files.list('videos')]).toEqual([
      cut,
      null,
      [],
    ]);
  }
});

test('a missing file gives no clip, and is not created', async () => {
  const { timelapse, files } = createRig();
  expect(await timelapse.recover(CLIP)).toBeNull();
  await expect(timelapse.reopen(CLIP)).rejects.toMatchObject({ code: 'ERR_NO_CLIP' });
  expect(await files.list('videos')).toEqual([]);
});

test('random bytes, alone or after the start of a real clip, give no clip and are left alone', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(64),
      fc.uint8Array({ minLength: 60, maxLength: 5000, size: 'max' }),
      async (kept, noise) => {
        const bytes = Buffer.concat([real.recording.subarray(0, kept), noise]);
        const rig = await rigWithFile(bytes);
        expect(await rig.timelapse.recover(CLIP)).toBeNull();
        expect(same(await rig.bytes(), bytes)).toBe(true);
      },
    ),
  ));

const damage = fc.record({
  place: fc.nat(),
  bytes: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 8 }),
    fc.constantFrom([0, 0, 0, 0], [0, 0, 0, 1], [0x7f, 0xff, 0xff, 0xff], [0xff, 0xff, 0xff, 0xff]),
  ),
});

test('a damaged clip keeps every frame before the damage, or else is left as it was', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('recording', 'finished'),
      fc.array(damage, { minLength: 1, maxLength: 3 }),
      async (state, damages) => {
        const bytes = real[state].slice();
        const places = damages.map(({ place }) => place % (bytes.length - 8));
        damages.forEach((wrong, index) => bytes.set(wrong.bytes, places[index]));
        const untouched = wholeFramesBefore(Math.min(...places));

        const rig = await rigWithFile(bytes);
        const clip = await rig.timelapse.recover(CLIP);
        expect(clip?.frameCount ?? 0).toBeGreaterThanOrEqual(untouched.length);
        expect(rig.files.counts.reads).toBeLessThan(4);
        expect(rig.files.counts.largestRead).toBeLessThanOrEqual(bytes.length);
        if (clip) {
          const { boxes, samples } = await rig.read();
          expect(clip).toMatchObject({ width: 72, height: 128, durationSec: clip.frameCount / 30 });
          expect(boxes).toEqual(FINISHED_BOXES);
          expect(samples.map(({ end }) => end)).toEqual(
            real.frames.slice(0, clip.frameCount).map(({ end }) => end),
          );
        } else {
          expect(same(await rig.bytes(), bytes)).toBe(true);
        }
      },
    ),
    { numRuns: 1000 },
  ));

describe('a two-hour clip', () => {
  async function killedAfterTwoHours() {
    const rig = createRig({ encoder: createFakeEncoder({ frameBytes: 14_400 }) });
    await rig.open(10_800);
    await rig.film(stills(0, 1800));
    return rig.relaunch();
  }

  test('is recovered a megabyte at a time, with a turn for the interface in between', async () => {
    const { timelapse, files, clock } = await killedAfterTwoHours();
    const breathe = jest.spyOn(clock, 'breathe');
    expect(await timelapse.recover(CLIP)).toMatchObject({
      frameCount: 1800,
      thumbnailPath: THUMBNAIL,
    });
    expect(files.counts.largestRead).toBe(MEBIBYTE);
    expect(files.counts.reads).toBeLessThan(30);
    expect(breathe).toHaveBeenCalledTimes(files.counts.reads - 1);
  });

  test('does not hold up a new session while it is being recovered', async () => {
    const { timelapse, clock } = await killedAfterTwoHours();
    let carryOn;
    const held = new Promise((resolve) => (carryOn = resolve));
    clock.breathe = () => held;
    const recovering = timelapse.recover(CLIP);

    await timelapse.open('videos/new.mp4', 1280, 720);
    expect(await timelapse.appendFrame('still')).toMatchObject({ frameCount: 1 });
    carryOn();
    expect(await recovering).toMatchObject({ frameCount: 1800 });
  });
});
