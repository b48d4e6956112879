import { SECOND } from '../../constants/limits';
import { clockLabels } from '../../modules/timelapse';
import { formatClock } from '../../utils/format';
import { readPictures } from '../support/ffmpeg';
import { expect, test } from './support/app';

const FRAME = { width: 720, height: 1280 };
const [CLOCK] = clockLabels({ time: '00:00:00' }, FRAME.width, FRAME.height);
const PATCH = { x: CLOCK.x + CLOCK.padding, y: CLOCK.y, width: 340, height: CLOCK.height };

/** The blue channel, in which the wooden desk is darkest, where the clock is drawn. */
function patchOf(clipPath, frameIndex) {
  const [{ at }] = readPictures(clipPath, { ...FRAME, frameIndex });
  const { x, y, width, height } = PATCH;
  return Array.from({ length: width * height }, (_, n) => at(x + (n % width), y + n / width)[2]);
}

/** Reads a patch by finding which time of the first three minutes, once drawn, is most like it. */
function readClock(page, patch) {
  const times = Array.from({ length: 180 }, (_, second) => formatClock(second * SECOND));
  return page.evaluate(
    ({ patch, times, width, height, fontSize }) => {
      const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      });
      context.font = `bold ${fontSize}px Helvetica, Arial, sans-serif`;
      const baseline = (height + context.measureText('H').actualBoundingBoxAscent) / 2;
      const misses = times.map((time) => {
        context.clearRect(0, 0, width, height);
        context.fillText(time, 0, baseline);
        const { data } = context.getImageData(0, 0, width, height);
        return patch.filter((value, n) => value > 180 !== data[n * 4 + 3] > 128).length;
      });
      const fewest = Math.min(...misses);
      return fewest < patch.length / 20 ? times[misses.indexOf(fewest)] : null;
    },
    { patch, times, ...PATCH, fontSize: CLOCK.fontSize },
  );
}

test('each frame shows the studied time, also after a pause', async ({ app, page }) => {
  await app.open();
  await expect(app.toggle('Clock in the clip')).not.toBeChecked();
  await app.toggle('Clock in the clip').click();
  await app.settled();
  await app.relaunch();
  await app.field('Subject').fill('유기화학');
  await expect(page.getByRole('img', { name: 'Camera preview' })).toHaveText(
    '00:00:00유기화학7 Jan 2027',
  );

  await app.start();
  await app.wait(40 * SECOND);
  await app.press('Pause');
  await app.skip(60 * SECOND);
  await app.press('Resume');
  await app.wait(28 * SECOND);
  const last = Number(await app.id('frame-count').innerText()) - 1;
  await app.end();

  const { path } = await app.share();
  expect(await readClock(page, patchOf(path, 0))).toBe('00:00:00');
  expect(await readClock(page, patchOf(path, 9))).toBe('00:00:36');
  expect(await readClock(page, patchOf(path, last))).toBe('00:01:08');
});

test('with the switch off the picture is untouched', async ({ app, page }) => {
  await app.open();
  await app.start('Biology');
  const seen = await page.locator('canvas').evaluate((canvas, { x, y, width, height }) => {
    const { data } = canvas.getContext('2d').getImageData(x, y, width, height);
    return [...data].filter((_, n) => n % 4 === 2);
  }, PATCH);
  await app.end();

  const filmed = patchOf((await app.share()).path, 0);
  const changed = filmed.filter((value, n) => Math.abs(value - seen[n]) > 32);
  expect(changed.length).toBeLessThan(filmed.length / 100);
});
