// What the capture module relies on from any encoder. Jest runs these promises on the test encoders
// and Playwright on the dev build's, so each one is handed the runner's `expect`.
import { concat } from '../../modules/timelapse/src/bytes';
import { createPacketReader } from '../../modules/timelapse/src/h264/packets';
import { probeClip, readPictures } from './ffmpeg';
import { withTempFile } from './tempFile';
import { nameOf, ORIENTATIONS, readCard, testCard } from './testCard';

const PORTRAIT = { width: 720, height: 1280 };
const LANDSCAPE = { width: 1280, height: 720 };
const SETTINGS = {
  ...PORTRAIT,
  quarterTurn: false,
  fps: 30,
  bitRate: 3_456_000,
  keyFrameInterval: 30,
};
const WHOLE_FRAME = { x: 0, y: 0, ...PORTRAIT };
const UNREADABLE = 'data:image/jpeg;base64,unreadable';
const LABEL = {
  text: '12:34',
  x: 60,
  y: 100,
  height: 80,
  fontSize: 56,
  padding: 24,
  radius: 16,
  maxWidth: 400,
  bold: true,
  plateOpacity: 0.5,
};

const encode = (encoder, uri, frameIndex, drawing) =>
  encoder.encode(uri, {
    frameIndex,
    keyFrame: frameIndex % 30 === 0,
    picture: WHOLE_FRAME,
    labels: [],
    ...drawing,
  });

/** One run from start to stop, as frames. */
async function film(encoder, uris, { settings, drawing } = {}) {
  await encoder.start({ ...SETTINGS, ...settings });
  const packets = [];
  for (const [index, uri] of uris.entries()) {
    packets.push(...(await encode(encoder, uri, index, drawing)));
  }
  return createPacketReader()([...packets, ...(await encoder.stop())]);
}

/** Frames as a bare H.264 stream, so that no MP4 of ours has a say. */
const streamOf = (frames) =>
  concat(frames.flatMap(({ units }) => units.flatMap((unit) => [[0, 0, 1], unit])));

const watch = (frames, size) =>
  withTempFile(streamOf(frames), (path) => readPictures(path, size ?? probeClip(path)));

const keyIndexes = (frames) => frames.flatMap(({ config }, index) => (config ? [index] : []));

/** Promises about calls and packets, which even an encoder that draws nothing keeps. */
export const PACKET_CONTRACT = {
  async 'measures a still upright, whatever its EXIF orientation'(encoder, expect) {
    for (const orientation of ORIENTATIONS) {
      const still = testCard(orientation, { orientation });
      expect(await encoder.measure(still)).toEqual({ width: 144, height: 256 });
    }
  },

  async 'has given one frame for each still by the time it stops, with key frames where asked'(
    encoder,
    expect,
  ) {
    const frames = await film(encoder, Array(32).fill(testCard(1)));
    expect(frames).toHaveLength(32);
    expect(keyIndexes(frames)).toEqual([0, 30]);
  },

  async 'forgets the previous run when started again'(encoder, expect) {
    await encoder.start(SETTINGS);
    await encode(encoder, testCard(1), 0);
    const frames = await film(encoder, [testCard(1), testCard(1)]);
    expect(frames).toHaveLength(2);
    expect(keyIndexes(frames)).toEqual([0]);
  },

  async 'can be stopped when it is not running, but cannot encode then'(encoder, expect) {
    expect(await encoder.stop()).toEqual([]);
    await expect(encode(encoder, testCard(1), 0)).rejects.toMatchObject({ code: 'ERR_ENCODER' });
  },

  async 'says so when a still cannot be read'(encoder, expect) {
    const unreadable = { code: 'ERR_UNREADABLE_STILL' };
    const thumbnail = { ...PORTRAIT, picture: WHOLE_FRAME };
    await encoder.start(SETTINGS);
    await expect(encoder.measure(UNREADABLE)).rejects.toMatchObject(unreadable);
    await expect(encode(encoder, UNREADABLE, 0)).rejects.toMatchObject(unreadable);
    await expect(encoder.thumbnail(UNREADABLE, thumbnail)).rejects.toMatchObject(unreadable);
    await encoder.stop();
  },

  async 'makes a JPEG thumbnail without being started'(encoder, expect) {
    const jpeg = await encoder.thumbnail(testCard(1), { ...PORTRAIT, picture: WHOLE_FRAME });
    expect([...jpeg.subarray(0, 2), ...jpeg.subarray(-2)]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
  },
};

/** Promises about what the frames show. */
export const PICTURE_CONTRACT = {
  async 'shows stills in order and upright, whatever their EXIF orientation'(encoder, expect) {
    const stills = ORIENTATIONS.map((orientation) => testCard(orientation, { orientation }));
    const cards = watch(await film(encoder, stills), PORTRAIT).map(readCard);
    expect(cards).toMatchObject(
      ORIENTATIONS.map((number) => ({ number, isUpright: true, isUnstretched: true })),
    );
  },

  async 'keeps colours true, in limited-range BT.709'(encoder, expect) {
    const frames = await film(encoder, [testCard(1)]);
    const stream = withTempFile(streamOf(frames), probeClip);
    expect(stream).toMatchObject({ pixelFormat: 'yuv420p', colourSpace: 'bt709' });
    const [picture] = watch(frames, stream);
    const { above, left } = readCard(picture);
    const pixels = [above, left, picture.at(360, 640), picture.at(20, 20)];
    expect(pixels.map((pixel) => nameOf(pixel, 6) ?? pixel)).toEqual([
      'red',
      'green',
      'white',
      'grey',
    ]);
  },

  async 'draws the still where it is told to, on black'(encoder, expect) {
    const drawing = { picture: { x: 180, y: 320, width: 360, height: 640 } };
    const [picture] = watch(await film(encoder, [testCard(1)], { drawing }), PORTRAIT);
    expect(readCard(picture)).toMatchObject({ number: 1, square: { width: 120, height: 120 } });
    const corners = [picture.at(170, 310), picture.at(190, 330), picture.at(550, 970)];
    expect(corners.map((pixel) => nameOf(pixel))).toEqual(['black', 'grey', 'black']);
  },

  async 'crops a still that overhangs the frame'(encoder, expect) {
    const drawing = { picture: { x: -90, y: -160, width: 900, height: 1600 } };
    const [picture] = watch(await film(encoder, [testCard(1)], { drawing }), PORTRAIT);
    expect(readCard(picture)).toMatchObject({ number: 1, square: { width: 300, height: 300 } });
  },

  async 'turns the frame and its labels anticlockwise for a quarter turn'(encoder, expect) {
    const turned = { settings: { quarterTurn: true }, drawing: { labels: [LABEL] } };
    const [picture] = watch(await film(encoder, [testCard(1)], turned));
    expect(picture).toMatchObject(LANDSCAPE);
    const turnedBack = { ...PORTRAIT, at: (x, y) => picture.at(y, 719 - Math.floor(x)) };
    expect(readCard(turnedBack)).toMatchObject({ number: 1, isUpright: true });
    expect(turnedBack.at(70, 140)[0]).toBeLessThan(80);
  },

  async 'draws a label as white text on a plate that fits it, up to the width allowed'(
    encoder,
    expect,
  ) {
    const long = { ...LABEL, y: 200, text: 'Organic chemistry 유기화학 '.repeat(3) };
    const drawing = { labels: [LABEL, long] };
    const [picture] = watch(await film(encoder, [testCard(1)], { drawing }), PORTRAIT);
    const row = (y) => Array.from({ length: picture.width }, (_, x) => picture.at(x, y)[1]);
    const isPlate = (green) => Math.abs(green - 64) < 12;
    const isText = (green) => green > 220;

    for (const [{ y }, least, most] of [
      [LABEL, 200, 300],
      [long, 400, 460],
    ]) {
      const middle = row(y + 40);
      expect(Math.abs(middle.findIndex(isPlate) - 60)).toBeLessThanOrEqual(1);
      expect(middle.findLastIndex(isPlate)).toBeGreaterThan(least);
      expect(middle.findLastIndex(isPlate)).toBeLessThanOrEqual(most);
      expect(middle.findIndex(isText)).toBeGreaterThanOrEqual(60 + 24);
      expect(middle.findLastIndex(isText)).toBeLessThanOrEqual(most - 24);
    }
  },

  async 'draws the thumbnail upright, at the size asked for'(encoder, expect) {
    const size = { width: 270, height: 480 };
    const still = testCard(6, { orientation: 6 });
    const jpeg = await encoder.thumbnail(still, { ...size, picture: { x: 0, y: 0, ...size } });
    const [picture] = withTempFile(jpeg, (path) => readPictures(path, probeClip(path)));
    expect(picture).toMatchObject(size);
    expect(readCard(picture)).toMatchObject({ number: 6, isUpright: true, isUnstretched: true });
  },
};
