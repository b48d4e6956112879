import { HOUR, MINUTE } from '../../constants/limits';
import { studied } from '../support/studied';
import { expect, test } from './support/app';
import { openHistory, typeTime } from './support/history';

// The time now is 14:00.
const LOG = [
  studied('2027-01-07T09:00Z', '2027-01-07T10:00Z', { subject: 'Biology' }),
  studied('2027-01-07T01:00Z', '2027-01-07T03:00:40Z', {
    subject: 'French',
    pauses: [['2027-01-07T01:50Z', '2027-01-07T02:10Z']],
  }),
];

const FUTURE = 'The end cannot be in the future.';
const BACKWARDS = 'The end must be after the start.';
const TOO_LONG = 'A session cannot be longer than 12 hours.';
const OVERLAP = 'That overlaps another session (Biology, 7 Jan 2027, 09:00–10:00) by 30 min.';

test('refuses an impossible end with the reason, and takes a possible one', async ({
  app,
  page,
}) => {
  await openHistory({ app, page }, LOG);
  await app.id('history-row').last().click();
  await app.press('Change the end');
  const refusals = { '00:59': BACKWARDS, '14:01': FUTURE, '13:01': TOO_LONG, '09:30': OVERLAP };
  for (const [end, reason] of Object.entries(refusals)) {
    await typeTime(app, 'Ended', end);
    await app.press('Save');
    await expect(page.getByRole('alert')).toHaveText(reason);
  }
  await app.expectAccessible();
  await typeTime(app, 'Ended', '24:00');
  await expect(app.button('Save')).toBeDisabled();

  await typeTime(app, 'Ended', '03:00');
  await app.press('Save');
  await expect(app.id('studied-time')).toHaveText('1:40:40');
  await expect(app.text('Edited')).toHaveCount(0);

  await app.press('Change the end');
  await typeTime(app, 'Ended', '02:00');
  await app.press('Save');
  await expect(app.id('studied-time')).toHaveText('50:00');
  await expect(app.id('timeline')).toContainText('Studied 50 minPaused 10 min');
  await app.press('Back');
  await expect(app.id('history-row').last()).toHaveText(/French50 min.*Edited/);
});

test('a forgotten End is put right from the summary', async ({ app }) => {
  await app.open();
  await app.start();
  await app.wait(MINUTE / 2);
  await app.phone('leave', 'lock');
  await app.skip(5 * HOUR);
  await app.phone('comeBack');
  await app.end();
  await app.press('Change the end');
  await typeTime(app, 'Ended', '15:30');
  await app.press('Save');
  await expect(app.id('studied-time')).toHaveText('1:30:00');
  await expect(app.id('today-total').last()).toContainText('1 h 30 min');

  await app.field('Subject').fill('  Statistics ');
  await app.press('Done');
  await expect(app.id('history-row')).toHaveText(/Statistics1 h 30 min.*MBEdited/);
});

test('adds a session that was not timed, and never counts time twice', async ({ app, page }) => {
  await openHistory({ app, page }, LOG);
  await app.press('French');
  await app.press('Add session');
  await app.field('Subject').fill('Latin');
  for (const [start, end, reason] of [
    ['12:00', '11:00', BACKWARDS],
    ['13:30', '14:30', FUTURE],
    ['00:00', '12:01', TOO_LONG],
    ['09:30', '11:00', OVERLAP],
  ]) {
    await typeTime(app, 'Started', start);
    await typeTime(app, 'Ended', end);
    await app.press('Save');
    await expect(page.getByRole('alert')).toHaveText(reason);
  }
  await app.expectAccessible();
  await app.press('Close');
  await app.press('Keep editing');

  await app.press('Started: previous day');
  await app.press('Save');
  const added = /Latin1 h 30 min6 Jan 2027, 09:30.*Edited/;
  await expect(app.id('history-row')).toHaveText([/Biology/, /French/, added]);
  await app.id('history-row').last().click();
  await expect(app.text('No video')).toBeVisible();
  await expect(app.button('Play')).toHaveCount(0);
  await expect(
    page.getByRole('img', { name: 'Timeline from 09:30 to 11:00. Studied 1 h 30 min' }),
  ).toBeVisible();
  await app.expectAccessible();
});

test('offers an hour that is still free for a session that was not timed', async ({
  app,
  page,
}) => {
  await openHistory({ app, page }, [studied('2027-01-07T13:10:30Z', '2027-01-07T13:55Z')]);
  await app.press('Add session');
  await app.press('Save');
  await expect(app.id('history-row').last()).toHaveText(/1 h7 Jan 2027, 12:10/);
});
