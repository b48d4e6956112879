import { CLIP_FPS, SECOND } from '../../constants/limits';
import { expect, test } from './support/app';
import { drag, swipeLeft, tapAt } from './support/gestures';
import { playerIn } from './support/player';

/** 200 s: filmed to 14:00:38, locked to 14:01:40, filmed to 14:02:02, paused to 14:03:00, filmed. */
async function recordWithGaps(app) {
  await app.open();
  await app.start('Biology');
  await app.wait(38 * SECOND);
  await app.phone('leave', 'lock');
  await app.skip(62 * SECOND);
  await app.phone('comeBack');
  await app.wait(22 * SECOND, SECOND);
  await app.press('Pause');
  await app.skip(58 * SECOND);
  await app.press('Resume');
  await app.wait(20 * SECOND, SECOND);
  await app.end();
}

async function recordBriefly(app) {
  await app.open();
  await app.start('Biology');
  await app.wait(12 * SECOND);
  await app.end();
}

async function openDetail(app) {
  await app.relaunch();
  await app.tab('History');
  await app.id('history-row').click();
}

/** The time of day matches, and the picture is on the frame that the timeline says it is. */
async function expectFrame({ app, page }, time) {
  await expect(app.id('frame-time')).toHaveText(time);
  const slider = page.getByRole('slider');
  await expect(slider).toHaveAttribute('aria-valuetext', time);
  const seconds = await playerIn(page).evaluate((video) => video.currentTime);
  await expect(slider).toHaveAttribute('aria-valuenow', `${Math.floor(seconds * CLIP_FPS) + 1}`);
}

test('the timeline seeks by drag, by a tap on a gap and by steps', async ({ app, page }) => {
  await recordWithGaps(app);
  const slider = page.getByRole('slider');
  await expect(slider).toHaveAccessibleName(
    /^Timeline from 14:00 to 14:03. Filmed 1 min. Not filmed 1 min. Paused 58 s$/,
  );
  await expectFrame({ app, page }, '14:00:00');
  await drag(slider, 0.6, 0.11);
  await expectFrame({ app, page }, '14:00:20');
  await drag(slider, 0.05, 0.35);
  await expectFrame({ app, page }, '14:00:36');
  await tapAt(slider, 0.35);
  await expectFrame({ app, page }, /^14:01:4[0-4]$/);
  await slider.press('ArrowLeft');
  await expectFrame({ app, page }, /^14:00:3[26]$/);
  await app.expectAccessible();

  await openDetail(app);
  await app.press('Paused by you, 14:02–14:03');
  await expectFrame({ app, page }, /^14:03:0[0-4]$/);
  await expect(playerIn(page)).toBeInViewport({ ratio: 0.99 });
  await app.expectAccessible();
});

test('the timeline follows playback to the last frame', async ({ app, page }) => {
  await recordWithGaps(app);
  const setSpeed = (rate) =>
    playerIn(page).evaluate((video, to) => (video.playbackRate = to), rate);
  await setSpeed(1 / 16);
  await app.press('Play');
  await expect(async () => {
    await page.clock.runFor(50);
    await expect(app.id('frame-time')).toHaveText(/^14:00:(?!00)/, { timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(app.button('Pause video')).toBeVisible();

  await setSpeed(1);
  await expect(app.id('frame-time')).toHaveText('14:03:20');
  await expect(app.button('Play')).toBeVisible();
});

test('a wide clip keeps its shape, and fills the screen on request', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await recordBriefly(app);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(async () => (await playerIn(page).boundingBox()).width).toBe(358);
  expect((await playerIn(page).boundingBox()).height).toBeCloseTo((358 * 9) / 16, 0);
  await app.press('Full screen');
  await expect(page.locator('video:fullscreen')).toHaveJSProperty('controls', true);
  await page.evaluate(() => document.exitFullscreen());
  await expect(playerIn(page)).toHaveJSProperty('controls', false);
});

test('a tall clip keeps its shape on the smallest phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await recordBriefly(app);
  const { width, height } = await playerIn(page).boundingBox();
  expect(width / height).toBeCloseTo(9 / 16, 2);
});

test('the shared clip is named after the subject that was just typed', async ({ app }) => {
  await recordBriefly(app);
  await app.field('Subject').fill('I/O: streams?');
  expect((await app.share()).name).toBe('Deskreel 2027-01-07 14.00 I O streams.mp4');
});

test('deleting a video frees its space and keeps the time', async ({ app, page }) => {
  await recordBriefly(app);
  await openDetail(app);
  await app.press('Delete video only');
  await app.expectAccessible();
  await app.press('Delete video');
  await expect(app.text('Video unavailable')).toBeVisible();
  await expect(app.id('studied-time')).toHaveText('0:12');
  expect(await page.evaluate(() => window.deskreel.services.files.list('videos'))).toEqual([]);
  await app.press('Back');
  await expect(app.id('history-row')).toHaveText(/Biology12 s.*Time only/);
});

for (const [fate, harm] of Object.entries({ 'is missing': 'remove', 'is no video': 'writeAll' })) {
  test(`a file that ${fate} reads "Video unavailable", and the time stays`, async ({
    app,
    page,
  }) => {
    await recordBriefly(app);
    await app.press('Done');
    await page.evaluate((call) => {
      const { files, repository } = window.deskreel.services;
      return files[call](repository.state.getState().sessions[0].videoPath, 'not a clip');
    }, harm);
    await openDetail(app);
    await expect(app.text('Video unavailable')).toBeVisible();
    await expect(app.button('Play').or(app.button('Share'))).toHaveCount(0);
    await expect(app.id('studied-time')).toHaveText('0:12');
    await expect(app.id('timeline')).toContainText('Filmed 12 s');
    await app.expectAccessible();
  });
}

test('the summary closes when its session is deleted in History', async ({ app }) => {
  await recordBriefly(app);
  await app.tab('History');
  await swipeLeft(app.id('history-row'));
  await app.press('Delete session');
  await expect(app.text('No sessions yet')).toBeVisible();
  await app.expectAccessible();
  await app.tab('Session');
  await expect(app.button('Start')).toBeVisible();
});
