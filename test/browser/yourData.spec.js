import { readFileSync } from 'node:fs';
import { MB, MINUTE, SECOND } from '../../constants/limits';
import { studyLog } from '../support/studyLog';
import { decodeClip } from '../support/ffmpeg';
import { expect, test } from './support/app';
import { pickFile } from './support/picker';

const fixture = (name) => readFileSync(`test/fixtures/csv/${name}.csv`);

const storedSessions = (page) => page.evaluate(() => window.deskreel.services.repository.list());

async function wipeStore(page, app) {
  await page.evaluate(() => localStorage.clear());
  await app.relaunch();
}

async function changePhone(page, app) {
  await page.evaluate(async () => {
    const { files } = window.deskreel.services;
    for (const folder of ['videos', 'safety']) {
      for (const { path } of await files.list(folder)) await files.remove(path);
    }
  });
  await wipeStore(page, app);
  await app.tab('Settings');
}

test.beforeEach(async ({ app }) => {
  await app.open();
});

test('a backup brings sessions and settings to a new phone, once', async ({ app, page }) => {
  await app.phone('seedHistory', 30);
  await app.start('Optics');
  await app.wait(8 * SECOND);
  await app.end();
  await app.tab('Settings');
  await page.getByRole('radio', { name: 'Front' }).click();
  await expect(app.button('Back up')).toContainText('Videos are not in it');
  const before = await storedSessions(page);
  const { name, path } = await app.share('Back up');
  expect(name).toBe('Deskreel backup 2027-01-07.json');

  await changePhone(page, app);
  await pickFile(page, 'Restore', readFileSync(path), name);
  await expect(app.id('preview-sessions')).toHaveText('31');
  expect(await storedSessions(page)).toEqual([]);
  await app.expectAccessible();
  await app.press('Add 31 sessions');
  await expect(app.button('Restore')).toContainText('31 sessions added to History');
  await expect(page.getByRole('radio', { name: 'Front' })).toBeChecked();
  expect(await storedSessions(page)).toEqual(before);

  await pickFile(page, 'Restore', readFileSync(path), name);
  await expect(app.id('restore-preview')).toContainText(/No new sessions.*Duplicates.*31/);
  await app.press('Close');

  await app.tab('History');
  await app.id('history-row').first().click();
  await expect(app.text('Video unavailable')).toBeVisible();
});

test('the safety copy brings the history back after the store is wiped', async ({ app, page }) => {
  await app.phone('seedHistory', 30);
  const before = await storedSessions(page);
  await app.skip(MINUTE);

  await wipeStore(page, app);
  await expect(app.text('Your history can be brought back')).toBeVisible();
  await app.expectAccessible();
  await app.press('Restore history');
  await expect(app.button('Restore history')).toBeHidden();

  await app.relaunch();
  expect(await storedSessions(page)).toEqual(before);
  await expect(app.button('Restore history')).toBeHidden();
});

test('the safety copy is offered until it is discarded, which asks first', async ({
  app,
  page,
}) => {
  await app.phone('seedHistory', 30);
  await app.skip(MINUTE);
  await wipeStore(page, app);
  await app.press('Dismiss');
  await app.relaunch();
  await app.press('Discard the copy');
  await app.press('Discard');
  await app.relaunch();
  await expect(app.button('Restore history')).toBeHidden();
  expect(await storedSessions(page)).toEqual([]);
});

test('deleting all videos keeps the history and the running session’s clip', async ({ app }) => {
  await app.start('Biology');
  await app.wait(MINUTE);
  await app.end();
  await app.press('Done');
  await app.tab('Session');
  await app.start('French');
  await app.tab('Settings');
  await app.press('Delete all videos (keep history)');
  await app.press('Delete all videos');

  await app.tab('History');
  await app.id('history-row').click();
  await expect(app.text('Video unavailable')).toBeVisible();
  await expect(app.id('studied-time')).toHaveText('1:00');
  await app.wait(MINUTE);
  await app.tab('Session');
  await app.end();
  expect(decodeClip((await app.share()).path)).toHaveLength(16);
});

test('an export imports back to the same sessions on a new phone', async ({ app, page }) => {
  await app.phone('seedHistory', 30);
  await app.tab('Settings');
  const before = await storedSessions(page);
  const { name, path } = await app.share('Export CSV');
  expect(name).toBe('Deskreel sessions 2027-01-07.csv');

  await changePhone(page, app);
  await pickFile(page, 'Import CSV', readFileSync(path), name);
  await app.press('Add 30 sessions');
  await expect(app.id('import-preview')).toBeHidden();
  expect(await storedSessions(page)).toMatchObject(
    before.map(({ id, ...session }) => ({ ...session, origin: 'imported' })),
  );
});

test.describe('Import CSV', () => {
  test.beforeEach(({ app }) => app.tab('Settings'));

  test('adds only the ticked subjects, and nothing twice', async ({ app, page }) => {
    await pickFile(page, 'Import CSV', fixture('simple-time-tracker'));
    await expect(app.id('import-preview')).toContainText('Simple Time Tracker');
    await expect(app.id('preview-time')).toHaveText('3 h 42 min');
    await page.getByRole('checkbox', { name: 'Gym' }).uncheck();
    await expect(app.id('preview-time')).toHaveText('2 h 42 min');
    await app.expectAccessible();
    await app.press('Add 2 sessions');
    await expect(app.button('Import CSV')).toContainText('2 sessions added to History');

    await pickFile(page, 'Import CSV', fixture('simple-time-tracker'));
    await expect(app.id('import-preview')).toContainText(/Duplicates\D*2/);
    await expect(page.getByRole('checkbox')).toHaveAccessibleName('Gym');
    await app.press('Close');

    await app.tab('History');
    await expect(app.id('history-row')).toHaveText([/화학.*Imported/, /Español.*Imported/]);
  });

  test('asks whether the day or the month comes first', async ({ app, page }) => {
    await pickFile(page, 'Import CSV', 'Date,Start,Minutes\n3/4/2026,9:00,30\n5/4/2026,9:00,ages');
    await expect(app.id('import-preview')).toContainText('Line 2 has “3/4/2026” under “Date”.');
    await expect(app.button('Add 1 session')).toBeHidden();

    await page.getByRole('radio', { name: 'Month first' }).check();
    await expect(app.id('import-preview')).toContainText(/Line 3\s*“ages” is not a duration/);
    await page.getByRole('radio', { name: 'Day first' }).check();
    await app.expectAccessible();
    await app.press('Add 1 session');
    await expect(app.id('import-preview')).toBeHidden();
    expect(await storedSessions(page)).toMatchObject([{ startedAt: Date.UTC(2026, 3, 3, 8) }]);
  });

  test('says where it counts shared time once, and where it makes up a time', async ({
    app,
    page,
  }) => {
    await pickFile(page, 'Import CSV', 'Date,Time,Subject\n2026-11-13,9-11,Art\n,10-12,Law');
    await expect(app.id('preview-time')).toHaveText('3 h');
    await expect(app.text('It overlaps line 3 (Law). That takes 1 h off it.')).toBeVisible();
    await app.press('Add 2 sessions');

    await pickFile(page, 'Import CSV', 'Date,Minutes\n2026-11-13,90');
    await expect(app.id('import-preview')).toContainText(/No start time\D*1/);
  });

  test('shows thousands of subjects and skipped lines a page at a time', async ({ app, page }) => {
    const minutes = (index) => (index % 2 ? 'ages' : 50);
    await pickFile(page, 'Import CSV', studyLog(6000, { subjects: 6000, minutes }));
    await expect(app.id('preview-sessions')).toHaveText('3,000');
    await expect(page.getByRole('checkbox', { name: /^Subject/ })).toHaveCount(20);
    await app.press('Next skipped lines');
    await expect(app.text('Line 43')).toBeVisible();
    await app.expectAccessible();

    await page.getByRole('checkbox', { name: 'All subjects' }).uncheck();
    await app.press('Next subjects');
    await page.getByRole('checkbox', { name: 'Subject 40' }).check();
    await app.press('Add 1 session');
    await expect(app.id('import-preview')).toBeHidden();
    expect(await storedSessions(page)).toMatchObject([{ subject: 'Subject 40' }]);
  });

  test('shows progress while it reads', async ({ page }) => {
    await page.evaluate(() => {
      window.deskreel.services.clock.breathe = () => new Promise(() => {});
    });
    await pickFile(page, 'Import CSV', studyLog(1000));
    await expect(page.getByLabel('Import CSV progress')).toBeVisible();
  });
});

test('a file that will not do is refused with its cause', async ({ app, page }) => {
  await app.tab('Settings');
  for (const [button, content, cause] of [
    ['Import CSV', Buffer.alloc(20 * MB + 1, 'a'), '20 MB'],
    ['Import CSV', studyLog(20_001), 'past 20,000 sessions'],
    ['Import CSV', Buffer.from('Start,End,Subject\n,,Français', 'latin1'), 'not UTF-8'],
    ['Import CSV', 'Name,Price\nTea,3', 'no column names'],
    ['Restore', fixture('goodtime'), 'not a Deskreel backup'],
  ]) {
    await pickFile(page, button, content);
    await expect(page.getByRole('dialog')).toContainText(cause);
    await app.press('OK');
  }
  expect(await storedSessions(page)).toEqual([]);

  await app.press('Export CSV');
  await expect(page.getByRole('dialog')).toContainText('no finished sessions');
  await app.expectAccessible();
});
