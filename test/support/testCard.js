// Numbered stills that show, once they come out of a clip, what was done to them on the way.
// Around the centre of a grey card: a white square, a red patch above it, a green one on its left,
// and the number below, in binary. Lengths are in twelfths of the card's short side.
import { ffmpeg } from './ffmpeg';

const COLOURS = {
  grey: [128, 128, 128],
  white: [255, 255, 255],
  black: [0, 0, 0],
  red: [220, 30, 30],
  green: [30, 200, 30],
};
const BITS = 6;

function colourAt(right, down, number) {
  const within = (value, centre, reach) => Math.abs(value - centre) < reach;
  if (within(right, 0, 2) && within(down, 0, 2)) return COLOURS.white;
  if (within(right, 0, 2) && within(down, -3.5, 0.9)) return COLOURS.red;
  if (within(right, -3.5, 0.9) && within(down, 0, 2)) return COLOURS.green;
  if (within(right, 0, BITS / 2) && within(down, 3.5, 0.9)) {
    return (number >> Math.floor(right + BITS / 2)) & 1 ? COLOURS.white : COLOURS.black;
  }
  return COLOURS.grey;
}

// How a sensor's pixels lie for each EXIF orientation, as the filter that makes them from upright.
const AS_STORED = {
  1: 'null',
  2: 'hflip',
  3: 'hflip,vflip',
  4: 'vflip',
  5: 'transpose=cclock_flip',
  6: 'transpose=cclock',
  7: 'transpose=clock_flip',
  8: 'transpose=clock',
};
export const ORIENTATIONS = Object.keys(AS_STORED).map(Number);

/** A JPEG segment with one EXIF tag, 0x0112. */
const exifSegment = (orientation) =>
  Buffer.from(
    `ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`.replaceAll(
      ' ',
      '',
    ),
    'hex',
  );

const made = new Map();
const sizes = new Map();

function drawCard({ number, width, height, orientation }) {
  const unit = Math.min(width, height) / 12;
  const rgb = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const colour = colourAt((x + 0.5 - width / 2) / unit, (y + 0.5 - height / 2) / unit, number);
      rgb.set(colour, (y * width + x) * 3);
    }
  }
  const jpeg = ffmpeg(
    [
      ['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-s', `${width}x${height}`, '-i', '-'],
      ['-vf', AS_STORED[orientation], '-q:v', '2', '-f', 'mjpeg', '-'],
    ],
    rgb,
  );
  const tagged = Buffer.concat([jpeg.subarray(0, 2), exifSegment(orientation), jpeg.subarray(2)]);
  const uri = `data:image/jpeg;base64,${tagged.toString('base64')}`;
  sizes.set(uri, { width, height });
  return uri;
}

/** A card as a `data:` URI. `width` and `height` are upright, and `number` is under 64. */
export function testCard(number, { width = 144, height = 256, orientation = 1 } = {}) {
  const key = [number, width, height, orientation].join();
  if (!made.has(key)) made.set(key, drawCard({ number, width, height, orientation }));
  return made.get(key);
}

export const sizeOfCard = (uri) => sizes.get(uri);

const distance = (a, b) => Math.max(...a.map((value, index) => Math.abs(value - b[index])));

/** The card colour that a pixel shows, if it is within `tolerance` of one. */
export const nameOf = (pixel, tolerance = 40) =>
  Object.keys(COLOURS).find((name) => distance(COLOURS[name], pixel) <= tolerance);

/** What a decoded picture of a card shows. `square` is the white square's size in its pixels. */
export function readCard({ width, height, at }) {
  const isLight = (x, y) => Math.min(...at(x, y)) > 192;
  function extent(stepX, stepY) {
    let length = 0;
    while (isLight(width / 2 + stepX * (length + 0.5), height / 2 + stepY * (length + 0.5)))
      length += 1;
    return length;
  }
  const square = { width: extent(-1, 0) + extent(1, 0), height: extent(0, -1) + extent(0, 1) };
  const unit = square.width / 4;
  const pixel = (right, down) => at(width / 2 + right * unit, height / 2 + down * unit);
  const [above, left] = [pixel(0, -3.5), pixel(-3.5, 0)];

  let number = 0;
  for (let bit = 0; bit < BITS; bit += 1) {
    if (nameOf(pixel(bit + 0.5 - BITS / 2, 3.5)) === 'white') number += 1 << bit;
  }
  return {
    number,
    square,
    above,
    left,
    isUpright: nameOf(above) === 'red' && nameOf(left) === 'green',
    isUnstretched: square.width > 0 && Math.abs(square.width - square.height) <= 2,
  };
}
