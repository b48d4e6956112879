import { HOUR, MINUTE, SECOND } from '../../constants/limits';

const LINES = 12;
const WORDS_A_LINE = 5;
const WORD_MS = 8 * SECOND;

/** A number from 0 to 1 that looks random but follows from `n`. */
const scatter = (n) => Math.abs((Math.sin(n * 12.9898) * 43758.5453) % 1);

function brush(context) {
  const fill = (color, trace) => {
    context.fillStyle = color;
    context.beginPath();
    trace();
    context.fill();
  };
  return {
    box: (color, x, y, width, height, radius = 0) =>
      fill(color, () => context.roundRect(x, y, width, height, radius)),
    disc: (color, x, y, radius) => fill(color, () => context.arc(x, y, radius, 0, 2 * Math.PI)),
    at(x, y, angle, draw) {
      context.save();
      context.translate(x, y);
      context.rotate(angle);
      draw();
      context.restore();
    },
  };
}

function wood({ box }, width, height) {
  box('#B9855A', 0, 0, width, height);
  for (let n = 0; n < 160; n += 1) {
    const [x, y] = [scatter(n) * width - 150, scatter(n + 0.5) * height];
    box(n % 2 ? '#00000010' : '#FFFFFF12', x, y, 200 + scatter(n + 0.2) * 400, 4, 2);
  }
  for (let y = 150; y < height; y += 210) box('#00000022', 0, y, width, 3);
}

function notebook({ box, disc, at }, time) {
  const word = Math.floor(time / WORD_MS);
  const written = word % (LINES * WORDS_A_LINE);
  const place = (n) => [-150 + (n % WORDS_A_LINE) * 68, -205 + Math.floor(n / WORDS_A_LINE) * 40];

  box('#00000030', -208, -268, 440, 560, 16);
  box('#FBF8F0', -220, -280, 440, 560, 14);
  box('#E9A6A0', -166, -280, 2, 560);
  for (let line = 0; line < LINES; line += 1) {
    box('#C9D8EA', -220, -192 + line * 40, 440, 2);
    disc('#8A6240', -196, -212 + line * 40, 6);
  }
  for (let n = 0; n < written; n += 1) {
    box('#2B4C8C', ...place(n), 34 + scatter(word - written + n) * 26, 7, 4);
  }
  at(...place(written), -0.5 - scatter(Math.floor(time / SECOND)) * 0.35, () => {
    box('#00000028', 4, 14, 16, 250, 8);
    box('#22252B', -3, 0, 6, 24, 3);
    box('#0974DE', -8, 18, 16, 240, 8);
  });
}

function mug({ box, disc }, time) {
  disc('#00000030', 10, 12, 84);
  box('#F4F1EA', 60, -16, 66, 32, 16);
  disc('#F4F1EA', 0, 0, 84);
  disc('#D9D3C7', 0, 0, 70);
  disc('#4A2C1A', 0, 0, 68 - (24 * (time % HOUR)) / HOUR);
}

function watch({ box, disc, at }, time) {
  const local = time - new Date(time).getTimezoneOffset() * MINUTE;
  const hand = (period, width, length) =>
    at(0, 0, (2 * Math.PI * (local % period)) / period, () =>
      box('#22252B', -width / 2, -length, width, length + 6, 4),
    );
  disc('#00000030', 10, 12, 96);
  disc('#22252B', 0, 0, 96);
  disc('#FFFFFF', 0, 0, 85);
  for (let n = 0; n < 12; n += 1) at(0, 0, (n * Math.PI) / 6, () => box('#9A9AA0', -2, -78, 4, 12));
  hand(12 * HOUR, 8, 44);
  hand(HOUR, 5, 66);
}

function books({ box, at }) {
  ['#2F6B5A', '#D8574A'].forEach((color, n) =>
    at(0, 0, n * 0.2 - 0.1, () => {
      box('#00000030', -120, -82, 260, 190, 10);
      box(color, -130, -95, 260, 190, 10);
      box('#FFFFFFCC', -80, -40, 160, 14, 7);
      box('#FFFFFF77', -80, -10, 100, 10, 5);
    }),
  );
}

function plant({ box, disc, at }) {
  disc('#00000030', 10, 12, 70);
  disc('#E8DCC8', 0, 0, 68);
  for (let n = 0; n < 11; n += 1) {
    at(0, 0, n * 2.4, () =>
      box(n % 2 ? '#3E8E55' : '#57A96B', 0, 0, 84 - n * 4, 84 - n * 4, [0, 70]),
    );
  }
}

// Each thing, and where it lies on an upright and on a sideways picture.
const THINGS = [
  [books, [210, 1120], [200, 300]],
  [plant, [570, 1110], [1090, 560]],
  [watch, [550, 200], [1080, 180]],
  [mug, [170, 110], [200, 560]],
  [notebook, [360, 660], [640, 360]],
];

/** Draws a desk from above as it looks at `time`: the page fills, the hands turn, the mug empties. */
export function drawDesk(canvas, time, facing) {
  const { width, height } = canvas;
  const tools = brush(canvas.getContext('2d', { willReadFrequently: true }));
  wood(tools, width, height);
  for (const [draw, upright, sideways] of THINGS) {
    const [x, y] = width > height ? sideways : upright;
    tools.at(facing === 'front' ? width - x : x, y, -0.05, () => draw(tools, time));
  }
}
