import { HOUR, MINUTE, SECOND } from '../../constants/limits';
import { decodeClip } from '../support/ffmpeg';
import { expect, test } from './support/app';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.start('Biology');
  await app.wait(MINUTE);
});

test('one tap continues a killed session, in the same clip', async ({ app, page }) => {
  await app.phone('leave', 'lock');
  await app.relaunch(99 * MINUTE + 1);
  await expect(page.getByRole('dialog')).toContainText('Your time is kept up to 14:01');
  await app.expectAccessible();
  await app.press('Continue session');
  await expect(app.id('elapsed')).toHaveText('01:40:00');
  await expect(app.id('gap-banner')).toHaveText('Video paused 14:01–15:40 (screen locked)');
  await app.wait(8 * SECOND);
  await app.end();
  expect(decodeClip((await app.share()).path)).toHaveLength(16 + 2);
});

test('"I studied until…" sets the end, but not in the future', async ({ app, page }) => {
  await app.relaunch(2 * HOUR);
  await app.press('I studied until…');
  await app.field('Ended: hour').fill('17');
  await app.press('Save');
  await expect(page.getByRole('alert')).toContainText('future');
  await app.expectAccessible();
  await app.field('Ended: hour').fill('15');
  await app.field('Ended: minute').fill('30');
  await app.press('Save');
  await app.id('history-row').click();
  await expect(app.id('studied-time')).toHaveText('1:30:00');
});

test('a week later there is no offer to continue, and the question is asked once', async ({
  app,
  page,
}) => {
  await app.relaunch(7 * 24 * HOUR);
  await expect(app.button('Keep as it is')).toBeVisible();
  await expect(app.button('Continue session')).toHaveCount(0);
  await app.press('Keep as it is');
  await app.relaunch();
  await expect(app.button('Start')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a damaged store gets a notice, and a new session can still be timed', async ({
  app,
  page,
}) => {
  await app.end();
  const half = await page.evaluate(() => {
    const text = localStorage.getItem('sessions');
    localStorage.setItem('sessions', text.slice(0, text.length / 2));
    return localStorage.getItem('sessions');
  });
  await app.relaunch();
  await expect(app.text('Some history could not be read')).toBeVisible();
  await app.start();
  await app.wait(8 * SECOND);
  await app.end();
  await expect(app.id('studied-time')).toHaveText('0:08');
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(half);
});
