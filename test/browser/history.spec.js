import { studied } from '../support/studied';
import { expect, test } from './support/app';
import { drag, swipeLeft } from './support/gestures';
import { openHistory } from './support/history';

const LOG = [
  studied('2027-01-07T11:00Z', '2027-01-07T12:30Z', { subject: 'Algèbre', note: 'Past paper' }),
  studied('2027-01-07T09:00Z', '2027-01-07T09:45Z', { subject: 'Biology', status: 'interrupted' }),
  studied('2027-01-04T23:30Z', '2027-01-05T00:30Z', { subject: 'bio', origin: 'imported' }),
  studied('2026-12-30T10:00Z', '2026-12-30T10:20Z', { note: 'French, past tense', edited: true }),
];

test('lists sessions by date, newest first, with totals and marks', async ({ app, page }) => {
  await openHistory({ app, page }, LOG);
  await app.phone('toggleNotch');
  await expect(app.text('4 sessions · 3 h 35 min')).toBeVisible();
  await expect(app.id('history-day')).toHaveText([
    'Thursday, 7 January2 h 15 min',
    'Monday, 4 January30 min on this day',
    'Wednesday, 30 December 202620 min',
  ]);
  await expect(app.id('history-row')).toHaveText([
    /Algèbre1 h 30 min7 Jan 2027, 11:00/,
    /Biology45 min.*Interrupted/,
    /bio1 h4 Jan 2027, 23:30.*Imported/,
    /No subject20 min.*Edited/,
  ]);
  const newest = await app.id('history-row').first().boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect(newest.y + newest.height).toBeLessThan(tabBar.y);
  await app.expectAccessible();
});

test('searches subjects and notes, within the subject filter', async ({ app, page }) => {
  await openHistory({ app, page }, LOG);
  await app.field('Search').pressSequentially('algebre');
  await expect(app.id('history-row')).toHaveText([/Algèbre/]);
  await app.field('Search').fill('PAST');
  await expect(app.id('history-row')).toHaveText([/Algèbre/, /No subject/]);
  await expect(app.text('2 sessions · 1 h 50 min')).toBeVisible();

  await app.press('Biology');
  await expect(app.text('Nothing found')).toBeVisible();
  await app.expectAccessible();
  await app.press('Close search');
  await expect(app.id('history-row')).toHaveText([/Biology/]);
});

test('a swipe deletes only when it is long enough and confirmed', async ({ app, page }) => {
  await openHistory({ app, page }, LOG);
  const second = app.id('history-row').nth(1);
  await drag(second, 0.9, 0.78);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await swipeLeft(second);
  await app.press('Cancel');
  await expect(app.id('history-row')).toHaveCount(4);

  for (const subject of ['Biology', 'bio']) {
    await page.clock.runFor(500);
    await swipeLeft(second);
    await expect(page.getByRole('dialog')).toContainText(`${subject} · `);
    await app.press('Delete session');
  }
  await expect(app.id('history-row')).toHaveText([/Algèbre/, /No subject/]);
  await second.click();
  await expect(app.id('studied-time')).toHaveText('20:00');
});

test('renames a subject everywhere, and merges it into another', async ({ app, page }) => {
  await openHistory({ app, page }, LOG);
  await app.press('Rename or merge');
  await app.expectAccessible();
  await app.press('Rename bio');
  await app.field('New name').fill(' ');
  await expect(app.button('Rename')).toBeDisabled();
  await app.field('New name').fill('BIOLOGY');
  await expect(page.getByRole('dialog')).toContainText('1 session of “bio” will join “Biology”');
  await app.expectAccessible();
  await app.press('Merge');
  await expect(app.id('subject-row')).toHaveText([/Algèbre/, /Biology2 sessions/, /No subject/]);

  await app.press('Rename Biology');
  await app.field('New name').fill('Genetics');
  await app.press('Rename');
  await app.relaunch();
  await app.tab('History');
  await app.press('Genetics');
  await expect(app.id('history-row')).toHaveText([/Genetics45 min/, /Genetics1 h/]);
});

const WAYS_OUT = {
  'going back': (app) => app.press('Back'),
  'changing tab': (app) => app.tab('Settings'),
  'leaving the app': (app) => app.phone('leave', 'switch'),
  'a moment’s thought': (app) => app.skip(1000),
};

test('keeps a note however the student moves on from typing it', async ({ app, page }) => {
  await openHistory({ app, page }, LOG);
  await app.id('history-row').first().click();
  for (const [way, leave] of Object.entries(WAYS_OUT)) {
    await app.field('Note').fill(`Typed before ${way}`);
    await leave(app);
    await app.relaunch();
    await app.tab('History');
    await app.id('history-row').first().click();
    await expect(app.field('Note')).toHaveValue(`Typed before ${way}`);
  }
});

test('a long history keeps few rows, and its place, behind another screen', async ({
  app,
  page,
}) => {
  await app.open({ at: null });
  await app.phone('seedHistory', 1000);
  await app.tab('History');
  const list = app.id('history-list');
  const row = app.id('history-row').nth(20);
  await row.hover();
  const place = await list.evaluate((element) => element.scrollTop);

  await row.click();
  await expect(app.id('studied-time')).toBeVisible();
  await app.press('Back');
  expect(await page.getByTestId('history-row').count()).toBeLessThan(100);
  await expect(list).toHaveJSProperty('scrollTop', place);
});
