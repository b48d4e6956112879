import { HOUR, MB, MINUTE, SECOND } from '../../constants/limits';
import { expect, test } from './support/app';
import { expectToPlay } from './support/player';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.start('Biology');
  await app.wait(8 * SECOND);
});

test('the banner and the gap list say when and why the video paused', async ({ app, page }) => {
  for (const cause of ['switch', 'call']) {
    await app.phone('leave', cause);
    await app.skip(7 * MINUTE);
    await app.phone('comeBack');
    await app.wait(8 * SECOND);
  }
  await expect(page.getByRole('alert')).toHaveText('Video paused 14:07–14:14 (phone call)');
  await app.expectAccessible();
  await app.press('Dismiss');
  await expect(app.id('gap-banner')).toHaveCount(0);
  await app.press('2 gaps');
  await expect(app.id('gap-row')).toContainText([
    'App in background14:00–14:077 min',
    'Phone call14:07–14:147 min',
  ]);
  await app.expectAccessible();
});

const CAUSES = [
  ['camera in use by another app', ['takeCamera'], ['releaseCamera']],
  ['camera error', ['setCameraPermission', 'denied'], ['setCameraPermission', null]],
  ['storage almost full', ['setFreeBytes', 49 * MB], ['setFreeBytes', 100 * MB]],
  ['battery almost empty', ['setBattery', 0.05, false], ['setBattery', 0.05, true]],
  ['phone too hot', ['setHot', true], ['setHot', false]],
];

for (const [reason, cause, cure] of CAUSES) {
  test(`${reason}: the clock goes on and filming resumes by itself`, async ({ app }) => {
    await app.phone(...cause);
    await app.wait(MINUTE);
    await expect(app.id('gap-banner')).toContainText(`Video paused since 14:00 (${reason})`);
    await expect(app.id('capturing')).toHaveCount(0);
    await expect(app.id('frame-count')).toHaveText('3');

    await app.phone(...cure);
    await app.wait(MINUTE);
    await expect(app.id('capturing')).toBeVisible();
    await expect(app.id('frame-count')).not.toHaveText('3');
    await expect(app.button('1 gap')).toBeVisible();
    await expect(app.id('elapsed')).toHaveText('00:02:08');
  });
}

test('changing the phone’s clock changes neither the time nor the rhythm', async ({ app }) => {
  await app.phone('shiftClock', -HOUR);
  await app.wait(8 * SECOND);
  await app.phone('shiftClock', 2 * HOUR);
  await app.wait(8 * SECOND);
  await expect(app.id('elapsed')).toHaveText('00:00:24');
  await expect(app.id('frame-count')).toHaveText('7');
});

test('a session left locked ends at 12 h and says so, whichever tab was open', async ({ app }) => {
  await app.tab('Settings');
  await app.phone('leave', 'lock');
  await app.skip(15 * HOUR);
  await app.phone('comeBack');
  await expect(app.text('Session ended at 12 hours')).toBeVisible();
  await expect(app.id('studied-time')).toHaveText('12:00:00');
});

test('with the disk full the clip plays, and the time is saved once it can be', async ({
  app,
  page,
}) => {
  await app.phone('setFreeBytes', 0);
  await page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1;) {
      try {
        localStorage.setItem(`~${key}`, 'x'.repeat(size));
        key += 1;
      } catch {
        size /= 2;
      }
    }
  });
  await app.wait(20 * SECOND);
  await app.end();
  await expect(app.text('Could not save')).toBeVisible();
  await expect(app.id('studied-time')).toHaveText('0:28');
  await expectToPlay(app, page);

  await app.phone('leave', 'switch');
  await page.evaluate(() => localStorage.removeItem('~0'));
  await app.phone('comeBack');
  await expect(app.text('Could not save')).toHaveCount(0);
  await app.relaunch();
  await app.tab('History');
  await app.id('history-row').click();
  await expect(app.id('studied-time')).toHaveText('0:28');
});

test('a screen that throws leaves the session filming', async ({ app, page }) => {
  const breakLocale = (broken) =>
    page.evaluate((fails) => {
      window.deskreel.services.locale.uses24HourClock = () => {
        if (fails) throw new Error('Broken on purpose');
        return true;
      };
    }, broken);

  await breakLocale(true);
  await app.press('0 gaps');
  await expect(app.text('This screen could not be shown')).toBeVisible();
  await app.expectAccessible();
  await app.wait(8 * SECOND);
  await breakLocale(false);
  await app.press('Try again');
  await expect(app.id('elapsed')).toHaveText('00:00:16');
  await expect(app.id('frame-count')).toHaveText('5');
  expect(app.complaints.splice(0)).toEqual([expect.stringContaining('Broken on purpose')]);
});
