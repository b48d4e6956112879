import { MINUTE, SECOND } from '../../constants/limits';
import { readPictures } from '../support/ffmpeg';
import { expect, test } from './support/app';
import { countWork } from './support/counters';

const isDim = async (app) => (await app.phone('phoneState')).dim;

test('the toggle holds through touches, hides the preview and keeps filming', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  await app.press('Dim');
  await app.id('elapsed').click();
  await app.wait(8 * SECOND);
  expect(await app.phone('phoneState')).toMatchObject({ dim: true, awake: true });
  await expect(page.getByRole('img', { name: 'Camera preview, hidden' })).toBeVisible();
  await expect(app.id('frame-count')).toHaveText('3');
  await app.expectAccessible();

  const before = await app.id('elapsed').boundingBox();
  await app.wait(MINUTE);
  expect(await app.id('elapsed').boundingBox()).not.toEqual(before);

  await app.tab('History');
  expect(await isDim(app)).toBe(false);
  await app.tab('Session');
  expect(await isDim(app)).toBe(true);
  await app.end();
  expect(await app.phone('phoneState')).toMatchObject({ dim: false, awake: false });
});

test('a minute without a touch dims, and the next touch both lifts it and acts', async ({
  app,
}) => {
  await app.open();
  await app.start();
  await app.wait(56 * SECOND);
  expect(await isDim(app)).toBe(false);
  await app.wait(4 * SECOND);
  expect(await isDim(app)).toBe(true);
  await app.press('Pause');
  expect(await isDim(app)).toBe(false);
  await expect(app.button('Resume')).toBeVisible();
});

test('it does not dim by itself under a dialog, or with the setting off', async ({ app }) => {
  await app.open();
  await app.start();
  await app.press('End');
  await app.skip(2 * MINUTE);
  expect(await isDim(app)).toBe(false);
  await app.press('Cancel');
  await app.tab('Settings');
  await app.toggle('Dim automatically').click();
  await app.tab('Session');
  await app.skip(2 * MINUTE);
  expect(await isDim(app)).toBe(false);
});

test('a dimmed minute wakes at most 80 times and renders only changed figures', async ({
  app,
  page,
}) => {
  const during = await countWork(page);
  await app.open();
  await app.start();
  await app.press('Dim');
  await app.wait(2 * SECOND, SECOND);

  const steady = await during(() => app.wait(56 * SECOND, SECOND));
  expect(steady.textChanges).toBeGreaterThan(2 * 56);
  expect(steady.elementsRendered).toBe(steady.textChanges);

  const { wakeUps } = await during(() => app.wait(MINUTE, SECOND / 4));
  expect(wakeUps).toBeGreaterThan(60);
  expect(wakeUps).toBeLessThanOrEqual(80);
});

test('no timer fires when idle or in the background', async ({ app, page }) => {
  const during = await countWork(page);
  const quietMinutes = async () => {
    await page.clock.runFor(MINUTE);
    return (await during(() => page.clock.runFor(10 * MINUTE))).wakeUps;
  };
  await app.open();
  await app.phone('seedHistory', 30);
  for (const tab of ['History', 'Settings', 'Session']) {
    await app.tab(tab);
    expect(await quietMinutes(), tab).toBe(0);
  }
  await app.start();
  await app.phone('leave', 'lock');
  expect(await quietMinutes(), 'locked').toBe(0);
});

test('drifting uncovers none of a camera that lies below the fold', async ({
  app,
  page,
}, testInfo) => {
  const size = { width: 320, height: 568 };
  await page.setViewportSize(size);
  await app.open();
  await app.phone('setTextScale', 2);
  await app.start('Organic chemistry mechanisms and synthesis revision');
  await app.phone('leave', 'lock');
  await app.skip(MINUTE);
  await app.phone('comeBack');
  await app.press('Dim');
  await app.wait(MINUTE);

  const path = testInfo.outputPath('dim.png');
  await page.screenshot({ path });
  const [{ at }] = readPictures(path, size);
  expect(at(size.width / 2, size.height - 1)).toEqual([0, 0, 0]);
});
