import { readFileSync } from 'node:fs';
import { HOUR, MB, MINUTE } from '../../constants/limits';
import { decodeClip, probeClip } from '../support/ffmpeg';
import { readWithMp4box } from '../support/mp4box';
import { expect } from './support/app';
import { playerIn } from './support/player';
import { test } from './support/webcam';

test('two hours at 4 s give an ordinary 60 s clip of about 26 MB', async ({ app, page }) => {
  test.setTimeout(20 * MINUTE);
  await app.open();
  await app.start('Biology');
  await app.wait(2 * HOUR);
  await app.end();
  await expect(app.id('studied-time')).toHaveText('2:00:00');

  const { path } = await app.share();
  const clip = probeClip(path);
  expect(clip).toMatchObject({ codec: 'h264', width: 1280, height: 720, fps: 30, frames: 1801 });
  expect(clip.seconds).toBeCloseTo(60, 1);
  expect(clip.bytes).toBeGreaterThan(22 * MB);
  expect(clip.bytes).toBeLessThan(30 * MB);
  expect(decodeClip(path)).toHaveLength(1801);
  expect(readWithMp4box(readFileSync(path))).toMatchObject({
    isFragmented: false,
    boxes: ['ftyp', 'free', 'moov', 'mdat'],
  });

  await expect.poll(() => playerIn(page).evaluate((video) => video.readyState)).toBeGreaterThan(1);
  const landedAt = await playerIn(page).evaluate(async (video) => {
    video.currentTime = 45;
    await new Promise((resolve) => video.addEventListener('seeked', resolve));
    return video.currentTime;
  });
  expect(landedAt).toBe(45);
});
