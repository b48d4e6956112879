import { createFakeEncoder } from '../../standins/encoder';
import { FRAMINGS } from '../../standins/packets';
import { CLIP, createRig, FINISHED_BOXES, range, stills, THUMBNAIL } from './rig';

const keyFramesOf = ({ samples }) =>
  range(0, samples.length).filter((index) => samples[index].isKey);

test('each frame is in the file when appendFrame answers, at the cost of one write', async () => {
  const rig = createRig();
  await rig.open();
  await rig.film(stills(0, 1));
  const writesBefore = rig.files.counts.writes;

  const result = await rig.film(stills(1, 3));
  expect(result).toEqual({ frameCount: 3, frameIndex: 2, bytes: await rig.files.size(CLIP) });
  expect(rig.files.counts.writes - writesBefore).toBe(2);
  expect(await rig.shown()).toEqual(stills(0, 3));
  expect((await rig.read()).boxes.join(' ')).toBe(`ftyp free free moov${' moof mdat'.repeat(3)}`);
});

test('finishing a two-hour clip writes under 1% of it, in place, with the disk full', async () => {
  const rig = createRig({ encoder: createFakeEncoder({ frameBytes: 14_296 }) });
  await rig.open(10_800);
  const { bytes } = await rig.film(stills(0, 1800));
  const writtenBefore = rig.files.counts.bytesWritten;
  rig.files.setFreeBytes(0);

  const clip = await rig.timelapse.finalize();
  expect(clip).toMatchObject({
    bytes,
    durationSec: 60,
    frameCount: 1800,
    thumbnailPath: THUMBNAIL,
  });
  expect(Math.floor(clip.frameBytes / 1800)).toBe(14_400);
  expect(rig.files.counts.bytesWritten - writtenBefore).toBeLessThan(bytes / 100);
  expect(await rig.read()).toMatchObject({
    boxes: FINISHED_BOXES,
    isFragmented: false,
    seconds: 60,
  });
  expect(rig.files.counts.openHandles).toBe(0);
  expect(rig.encoder.isRunning()).toBe(false);
});

test('twelve hours at one frame a second fit, even if every frame is a key frame', async () => {
  const rig = createRig();
  await rig.timelapse.open(CLIP, 720, 1280);
  const all = stills(0, 43_200);
  for (const still of all) {
    await rig.timelapse.appendFrame(still);
    await rig.timelapse.rest();
  }
  const clip = await rig.timelapse.finalize();
  expect(clip).toMatchObject({ frameCount: 43_200, durationSec: 1440 });
  expect((await rig.shown()).join()).toBe(all.join());
  expect(await rig.relaunch().timelapse.recover(CLIP)).toEqual(clip);
});

test('the encoder is asked for 3,456,000 bit/s and a key frame every 30 and after each rest', async () => {
  const rig = createRig();
  await rig.open();
  await rig.film(stills(0, 40));
  await rig.timelapse.rest();
  await rig.film(stills(40, 75));
  await rig.timelapse.finalize();

  expect(rig.encoder.last.start).toEqual([
    {
      width: 720,
      height: 1280,
      quarterTurn: false,
      fps: 30,
      bitRate: 3_456_000,
      keyFrameInterval: 30,
    },
  ]);
  expect(rig.encoder.last.encode[1].frameIndex).toBe(74);
  expect(keyFramesOf(await rig.read())).toEqual([0, 30, 40, 70]);
});

test('every way of packing frames, lagging or not, gives the same file', async () => {
  const clips = new Set();
  for (const [lag, framing] of FRAMINGS.entries()) {
    const rig = createRig({ encoder: createFakeEncoder({ framing, lag }) });
    await rig.open();
    await rig.film(stills(0, 35));
    await rig.timelapse.finalize();
    clips.add((await rig.bytes()).join());
  }
  expect(clips.size).toBe(1);
});

test('with a lagging encoder only written frames count, and a rest brings out the others', async () => {
  const rig = createRig({ encoder: createFakeEncoder({ lag: 3 }) });
  await rig.open();
  expect(await rig.film(stills(0, 2))).toEqual({ frameCount: 0, bytes: 0, frameIndex: 1 });
  expect(await rig.film(stills(2, 5))).toMatchObject({ frameCount: 2, frameIndex: 4 });
  expect(await rig.timelapse.rest()).toEqual({ frameCount: 5, bytes: await rig.files.size(CLIP) });
  expect(rig.encoder.isRunning()).toBe(false);
});

test('a changed SPS gets a sample entry of its own, and one seen before is used again', async () => {
  const levelOf = (start) => [31, 31, 40, 31][start - 1];
  const rig = createRig({ encoder: createFakeEncoder({ levelOf }) });
  await rig.open();
  for (const run of range(0, 4)) {
    await rig.film(stills(run * 2, run * 2 + 2));
    await rig.timelapse.rest();
  }
  await rig.timelapse.finalize();
  expect((await rig.read()).samples.map(({ entry }) => entry)).toEqual([0, 0, 0, 0, 1, 1, 0, 0]);
});

test.each([
  ['stays the same', () => 31],
  ['alternates', (start) => 30 + (start % 2)],
  ['is new each time', (start) => start],
])('a frame that the index has no room for is refused, when the SPS %s', async (name, levelOf) => {
  for (const maxFrames of range(1, 16)) {
    const rig = createRig({ encoder: createFakeEncoder({ levelOf }) });
    await rig.open(maxFrames);
    const filmForEver = async () => {
      for (const still of stills(0, 1000)) await rig.film([still]).then(rig.timelapse.rest);
    };
    await expect(filmForEver()).rejects.toMatchObject({ code: 'ERR_CLIP_FULL' });
    const clip = await rig.timelapse.finalize();
    expect(await rig.shown()).toEqual(stills(0, clip.frameCount));
    expect(await rig.timelapse.recover(CLIP)).toEqual(clip);
  }
});

test('calls that overlap run in the order given', async () => {
  const rig = createRig();
  const calls = [rig.open(), ...stills(0, 3).map((still) => rig.timelapse.appendFrame(still))];
  const ends = await Promise.all([rig.timelapse.finalize(), rig.timelapse.finalize(), ...calls]);
  expect(ends.slice(0, 2)).toMatchObject([{ frameCount: 3 }, null]);
  expect(await rig.shown()).toEqual(stills(0, 3));
});

test('a clip with no frames leaves no file', async () => {
  const rig = createRig();
  await rig.open();
  expect(await rig.timelapse.finalize()).toBeNull();
  expect(await rig.files.list('videos')).toEqual([]);
});

test('opening never writes over a clip', async () => {
  const rig = createRig();
  await rig.open();
  await rig.film(stills(0, 2));
  await expect(rig.open()).rejects.toMatchObject({ code: 'ERR_CLIP_EXISTS' });
  await expect(rig.film(['late'])).rejects.toMatchObject({ code: 'ERR_NO_CLIP' });
  expect(await rig.shown()).toEqual(stills(0, 2));
  expect(rig.files.counts.openHandles).toBe(0);
});

test.each([
  [721, 1280, 30, 10],
  [720, undefined, 30, 10],
  [720, 1280, 0, 10],
  [720, 1280, 30, NaN],
  [720, 1280, 30, Infinity],
])('%p × %p at %p fps for %p frames is refused', async (width, height, fps, maxFrames) => {
  const opening = createRig().timelapse.open(CLIP, width, height, fps, { maxFrames });
  await expect(opening).rejects.toThrow('Cannot record');
});
