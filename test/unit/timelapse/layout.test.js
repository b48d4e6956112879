import fc from 'fast-check';
import { clockLabels } from '../../../modules/timelapse';
import { frameFor, placePicture } from '../../../modules/timelapse/src/geometry';

const PORTRAIT = { width: 720, height: 1280 };
const LANDSCAPE = { width: 1280, height: 720 };
const CAPTION = { time: '11:59:56', subject: '유기화학 📚 '.repeat(8), date: '27 Sep 2027' };

describe('a still', () => {
  test.each([
    [[1080, 1920], PORTRAIT, { x: 0, y: 0, width: 720, height: 1280 }],
    [[3024, 4032], PORTRAIT, { x: -120, y: 0, width: 960, height: 1280 }],
    [[640, 480], LANDSCAPE, { x: 0, y: -120, width: 1280, height: 960 }],
    [[3024, 4032], LANDSCAPE, { x: 370, y: 0, width: 540, height: 720 }],
  ])('of %j lands in a frame of %j at %j', ([width, height], frame, picture) => {
    expect(placePicture({ width, height }, frame)).toEqual(picture);
  });

  test('of any size fills the frame of its own shape, fits whole in the other, and keeps its proportions', () => {
    const side = fc.integer({ min: 240, max: 9000 });
    fc.assert(
      fc.property(fc.record({ width: side, height: side }), (still) => {
        const own = frameFor(still);
        const filled = placePicture(still, own);
        const fitted = placePicture(still, { width: own.height, height: own.width });
        expect(Math.max(filled.x, filled.y)).toBe(0);
        expect(
          Math.min(filled.x + filled.width - own.width, filled.y + filled.height - own.height),
        ).toBe(0);
        expect(Math.min(fitted.x, fitted.y)).toBe(0);
        for (const { width, height } of [filled, fitted]) {
          const skew = Math.abs(width * still.height - height * still.width);
          expect(skew / Math.max(still.width, still.height)).toBeLessThanOrEqual(1);
        }
      }),
    );
  });
});

describe('the clock in the clip', () => {
  test('is time, subject and date, each under the last, and skips what is blank', () => {
    const labels = clockLabels(CAPTION, 720, 1280);
    expect(labels.map(({ text }) => text)).toEqual([
      CAPTION.time,
      CAPTION.subject.trim(),
      CAPTION.date,
    ]);
    expect(labels[1].y).toBeGreaterThan(labels[0].y + labels[0].height);
    expect(labels[2].y).toBeGreaterThan(labels[1].y + labels[1].height);

    const [, date] = clockLabels({ ...CAPTION, subject: ' ' }, 720, 1280);
    expect(date).toEqual({ ...labels[2], y: labels[1].y });
    expect(clockLabels(undefined, 720, 1280)).toEqual([]);
  });

  test.each([
    [PORTRAIT, { top: 0.14, bottom: 0.35, left: 0.09, right: 0.16 }],
    [LANDSCAPE, { top: 0.06, bottom: 0.35, left: 0.06, right: 0.16 }],
  ])(
    'in a frame of %j stays clear of the edges that story apps cover',
    ({ width, height }, edges) => {
      for (const label of clockLabels(CAPTION, width, height)) {
        expect(label.x).toBeGreaterThanOrEqual(width * edges.left);
        expect(label.y).toBeGreaterThanOrEqual(height * edges.top);
        expect(label.x + label.maxWidth).toBeLessThanOrEqual(width * (1 - edges.right));
        expect(label.y + label.height).toBeLessThanOrEqual(height * (1 - edges.bottom));
      }
    },
  );

  test('keeps a contrast of 4.5:1 on a pure white desk', () => {
    for (const { plateOpacity } of clockLabels(CAPTION, 720, 1280)) {
      const plateLuminance = ((1 - plateOpacity + 0.055) / 1.055) ** 2.4;
      expect(1.05 / (plateLuminance + 0.05)).toBeGreaterThan(4.5);
    }
  });

  test('shrinks with the frame, so a preview shows what the clip will', () => {
    const [full] = clockLabels(CAPTION, 720, 1280);
    const quartered = Object.entries(full).map(([name, value]) => [
      name,
      ['text', 'bold', 'plateOpacity'].includes(name) ? value : value / 4,
    ]);
    expect(clockLabels(CAPTION, 180, 320)[0]).toEqual(Object.fromEntries(quartered));
  });
});
