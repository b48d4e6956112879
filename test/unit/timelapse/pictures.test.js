import { createFfmpegEncoder } from '../../standins/ffmpegEncoder';
import { decodeClip, probeClip, readPictures } from '../../support/ffmpeg';
import { withTempFile } from '../../support/tempFile';
import { nameOf, readCard, testCard } from '../../support/testCard';
import { CLIP, createRig, FINISHED_BOXES, range, THUMBNAIL } from './rig';

const STILL = {
  portrait: { width: 144, height: 256 },
  landscape: { width: 256, height: 144 },
};
const FRAME = { portrait: { width: 720, height: 1280 }, landscape: { width: 1280, height: 720 } };

const cards = (from, to, shape) => range(from, to).map((number) => testCard(number, STILL[shape]));

const expectedCards = (from, to) =>
  range(from, to).map((number) => ({ number, isUpright: true, isUnstretched: true }));

/** A file as ffmpeg sees it. Any decoding error throws. */
const watch = (bytes) =>
  withTempFile(bytes, (path) => {
    const facts = probeClip(path);
    return { facts, pictures: readPictures(path, facts) };
  });

async function startClip(firstStill, encoderOptions) {
  const rig = createRig({ encoder: createFfmpegEncoder(encoderOptions) });
  const { width, height } = await rig.timelapse.frameSize(firstStill);
  await rig.timelapse.open(CLIP, width, height, 30, { maxFrames: 100 });
  return rig;
}

test.each([
  ['portrait', { framing: 'lengthPrefixed' }],
  ['portrait', { framing: 'annexB', lag: 2 }],
  ['portrait', { framing: 'annexB', lag: 1, refusesPortrait: true }],
  ['landscape', { framing: 'lengthPrefixed', lag: 2 }],
  ['landscape', { framing: 'paddedAnnexB' }],
])(
  '%s frames come out in order, upright and unstretched across restarts, from %j',
  async (shape, encoderOptions) => {
    const rig = await startClip(cards(0, 1, shape)[0], encoderOptions);
    await rig.film(cards(0, 4, shape));
    await rig.timelapse.rest();
    await rig.film(cards(4, 5, shape));
    await rig.timelapse.finalize();

    const continued = rig.relaunch(createFfmpegEncoder(encoderOptions));
    await continued.timelapse.reopen(CLIP);
    await continued.film(cards(5, 8, shape));
    expect(await continued.timelapse.finalize()).toMatchObject({ frameCount: 8, ...FRAME[shape] });

    const { facts, pictures } = watch(await continued.bytes());
    const rotation = encoderOptions.refusesPortrait ? -90 : 0;
    expect(facts).toMatchObject({ codec: 'h264', fps: 30, frames: 8, rotation, ...FRAME[shape] });
    expect(pictures.map(readCard)).toMatchObject(expectedCards(0, 8));
    expect(await continued.read()).toMatchObject({ boxes: FINISHED_BOXES, isFragmented: false });
  },
);

test('a clip still being recorded already plays, with the pictures it will have when finished', async () => {
  const rig = await startClip(testCard(0));
  await rig.film(cards(0, 4, 'portrait'));
  expect((await rig.read()).isFragmented).toBe(true);
  const whileRecording = withTempFile(await rig.bytes(), decodeClip);

  await rig.timelapse.finalize();
  expect(whileRecording).toHaveLength(4);
  expect(withTempFile(await rig.bytes(), decodeClip)).toEqual(whileRecording);
});

test('a clip plays through a codec that comes back with another profile', async () => {
  const rig = await startClip(testCard(0));
  await rig.film(cards(0, 3, 'portrait'));
  await rig.timelapse.finalize();
  const continued = rig.relaunch(createFfmpegEncoder({ profile: 'baseline' }));
  await continued.timelapse.reopen(CLIP);
  await continued.film(cards(3, 6, 'portrait'));
  await continued.timelapse.finalize();

  expect((await continued.read()).samples.map(({ entry }) => entry)).toEqual([0, 0, 0, 1, 1, 1]);
  expect(watch(await continued.bytes()).pictures.map(readCard)).toMatchObject(expectedCards(0, 6));
});

test('a 4:3 still is cropped to fill the frame, and one from a turned phone is fitted whole', async () => {
  const fourByThree = testCard(0, { width: 240, height: 320, orientation: 6 });
  const rig = await startClip(fourByThree);
  await rig.film([fourByThree, testCard(1, STILL.landscape)]);
  await rig.timelapse.finalize();

  const [cropped, fitted] = watch(await rig.bytes()).pictures;
  const [thumbnail] = watch(await rig.files.readAll(THUMBNAIL)).pictures;
  const coloursAt = (picture, ...points) => points.map(([x, y]) => nameOf(picture.at(x, y)));
  expect([cropped, fitted].map(readCard)).toMatchObject(expectedCards(0, 2));
  expect(coloursAt(cropped, [0, 0], [719, 1279])).toEqual(['grey', 'grey']);
  expect(coloursAt(fitted, [0, 640], [719, 640], [360, 420])).toEqual(['grey', 'grey', 'black']);
  expect([readCard(thumbnail)]).toMatchObject(expectedCards(0, 1));
});

test('a caption is drawn into its own frame only', async () => {
  const rig = await startClip(testCard(0));
  await rig.timelapse.appendFrame(testCard(0), { caption: { time: '0:04', date: '7 Jan 2027' } });
  await rig.timelapse.appendFrame(testCard(0));
  await rig.timelapse.finalize();

  const isUntouched = ({ at }) => range(0, 720).every((x) => nameOf(at(x, 236), 4) === 'grey');
  expect(watch(await rig.bytes()).pictures.map(isUntouched)).toEqual([false, true]);
});
