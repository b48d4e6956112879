import { MB, MINUTE, SECOND } from '../../constants/limits';
import { probeClip } from '../support/ffmpeg';
import { expect, test } from './support/app';

const cameraIsOn = async (app) => (await app.phone('phoneState')).cameraMounted;

test('first use explains itself, until there is a session', async ({ app }) => {
  const promise = app.text('Nothing leaves your phone unless you share it.');
  await app.open();
  await expect(promise).toBeInViewport();
  await app.expectAccessible();
  await app.start();
  await app.end();
  await app.press('Done');
  await app.tab('Session');
  await expect(app.button('Start')).toBeVisible();
  await expect(promise).toHaveCount(0);
});

for (const [width, height] of [
  [390, 844],
  [844, 390],
]) {
  test(`a double tap starts one running session, at ${width}×${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.open();
    await app.button('Start').dblclick({ position: { x: 12, y: 12 } });
    await app.wait(8 * SECOND);
    await expect(app.id('elapsed')).toHaveText('00:00:08');
    await app.end();
    await app.press('Done');
    await expect(app.id('history-row')).toHaveCount(1);
  });
}

test('Start asks for an undecided permission, then films', async ({ app }) => {
  await app.open();
  await app.phone('setCameraPermission', 'undetermined');
  expect(await cameraIsOn(app)).toBe(false);
  await app.start();
  await expect(app.id('frame-count')).toHaveText('1');
});

test('a denied camera leads to the system settings, and is noticed when allowed', async ({
  app,
}) => {
  await app.open();
  await app.phone('setCameraPermission', 'denied');
  await app.expectAccessible();
  await app.press('Open Settings');
  expect((await app.phone('phoneState')).settingsOpened).toBe(1);
  await app.phone('setCameraPermission', null);
  await expect(app.button('Flip camera')).toBeVisible();
});

test('too little storage gets a warning that can be overruled', async ({ app, page }) => {
  await app.open();
  await app.phone('setFreeBytes', 125 * MB);
  await app.press('Start');
  await expect(page.getByRole('dialog')).toContainText('125 MB is free');
  await expect(page.getByRole('dialog')).toContainText('about 126 MB');
  await app.expectAccessible();
  await app.press('Continue anyway');
  await expect(app.id('frame-count')).toHaveText('1');
});

test('timer only leaves the camera off, needs no storage and is remembered', async ({ app }) => {
  await app.open();
  await app.toggle('Timer only').click();
  await app.settled();
  await app.relaunch();
  await expect(app.toggle('Timer only')).toBeChecked();
  await app.phone('setFreeBytes', 10 * MB);
  await app.start();
  await app.phone('leave', 'lock');
  await app.skip(10 * MINUTE);
  await app.phone('comeBack');
  expect(await app.phone('phoneState')).toMatchObject({ cameraMounted: false, awake: true });
  await expect(app.id('gap-banner')).toHaveCount(0);
  await app.end();
  await expect(app.id('studied-time')).toHaveText('10:00');
  await expect(app.text('No video')).toBeVisible();
});

test('a chip fills in a recent subject', async ({ app }) => {
  await app.open();
  await app.start('  Linear   algebra ');
  await app.end();
  await app.press('Done');
  await app.tab('Session');
  await app.press('Linear algebra');
  await expect(app.field('Subject')).toHaveValue('Linear algebra');
});

test('the default camera and the flip button choose the side that films', async ({ app, page }) => {
  const side = () =>
    page.evaluate(() => window.deskreel.services.recorder.state.getState().session.camera);
  await app.open();
  await app.press('Flip camera');
  await app.start();
  expect(await side()).toBe('front');
  await app.end();
  await app.press('Done');
  await app.tab('Settings');
  await app.expectAccessible();
  await expect(page.getByRole('radio', { name: 'Rear' })).toBeChecked();
  await page.getByRole('radio', { name: 'Front' }).click();
  await app.tab('Session');
  await app.start();
  expect(await side()).toBe('front');
});

test('the camera runs only for aiming and filming', async ({ app, page }) => {
  await app.open();
  expect(await cameraIsOn(app)).toBe(true);
  await app.tab('History');
  expect(await cameraIsOn(app)).toBe(false);
  await app.tab('Session');
  await app.start();
  await app.tab('Settings');
  await app.press('Increase interval');
  await app.wait(20 * SECOND);
  await expect(page.getByRole('tab', { name: 'Session' })).toContainText('0:20');
  await app.tab('Session');
  await expect(app.id('frame-count')).toHaveText('6');
  await app.phone('leave', 'switch');
  expect(await cameraIsOn(app)).toBe(false);
  await app.phone('comeBack');
  await app.press('Pause');
  expect(await app.phone('phoneState')).toMatchObject({ cameraMounted: false, awake: false });
});

test('the camera stays behind its window as the screen scrolls and turns', async ({
  app,
  page,
}) => {
  const expectAligned = () =>
    expect(async () => {
      const opening = await page.getByRole('img', { name: 'Camera preview' }).boundingBox();
      const camera = await page.locator('canvas').boundingBox();
      for (const side of Object.keys(opening))
        expect(Math.abs(camera[side] - opening[side])).toBeLessThan(1);
    }).toPass({ timeout: 10 * SECOND });

  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ at: null });
  await expectAligned();
  await app.toggle('Clock in the clip').scrollIntoViewIfNeeded();
  await expectAligned();
  await page.setViewportSize({ width: 844, height: 390 });
  await expectAligned();
  await app.start();
  await expectAligned();
  await app.end();
  expect(probeClip((await app.share()).path)).toMatchObject({ width: 1280, height: 720 });
});
