import { HOUR, MINUTE } from '../../constants/limits';
import { studied } from '../support/studied';
import { expect, test } from './support/app';
import { drag, tapAt } from './support/gestures';
import { openHistory } from './support/history';

// The tests' phone is in London, which keeps UTC in winter. Today is Thursday, 7 January.
const LOG = [
  studied('2027-01-07T09:00Z', '2027-01-07T09:45Z', { subject: 'Biology' }),
  studied('2027-01-05T23:30Z', '2027-01-06T00:45Z', {
    subject: 'French',
    pauses: [['2027-01-05T23:50Z', '2027-01-06T00:10Z']],
  }),
  studied('2027-01-03T10:00Z', '2027-01-03T12:00Z', { subject: 'biology' }),
  studied('2026-06-15T10:00Z', '2026-06-15T13:00Z', { subject: 'French' }),
];

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Taps this week's column of the grid, in the row of a weekday counted from 0. */
async function tapThisWeek(app, row) {
  const grid = app.id('activity-grid');
  const { width, height } = await grid.boundingBox();
  await grid.click({ position: { x: width - 8, y: height - 8 - (6 - row) * 14.7 } });
}

test('History shows today, the streak and the grid, where a tap lists a day', async ({
  app,
  page,
}) => {
  await openHistory({ app, page }, LOG);
  await expect(app.id('day-total')).toHaveText('45 min');
  await expect(app.id('streak')).toHaveText('3 days');
  await expect(app.id('activity-grid')).toHaveAccessibleName(/7 January: 3 h 40 min on 4 days/);
  await expect(app.id('history-row').first()).toBeInViewport({ ratio: 1 });

  await drag(app.id('activity-grid'), 0.2, 0.7);
  await app.settled();
  await expect(app.button('Show all days')).toBeHidden();

  await tapThisWeek(app, 1);
  await expect(app.id('day-total')).toHaveText('20 min');
  await expect(app.id('history-row')).toHaveText([/French/]);
  await tapThisWeek(app, 2);
  await expect(app.id('day-total')).toHaveText('35 min');
  await expect(app.id('history-row')).toHaveText([/French/]);
  await app.expectAccessible();

  await tapThisWeek(app, 2);
  await app.press('Biology');
  await expect(app.text('Today · Biology')).toBeVisible();
  await expect(app.id('streak')).toHaveText('1 day');
  await expect(app.id('activity-grid')).toHaveAccessibleName(/2 h 45 min on 2 days/);
  await expect(app.id('history-row')).toHaveCount(2);
});

test('buttons reach an earlier month’s day without touching the grid', async ({ app, page }) => {
  await openHistory({ app, page }, LOG);
  await expect(app.text('Aug – Jan')).toBeVisible();
  await expect(app.button('Next months')).toBeDisabled();
  await app.press('Previous months');
  await expect(app.id('activity-grid')).toHaveAccessibleName(/3 h on 1 day/);
  await expect(app.button('Previous months')).toBeDisabled();

  await app.press('Choose a day');
  await app.press('Previous month');
  await app.press('Previous month');
  await app.expectAccessible();
  await app.press('Monday, 15 June 2026, 3 h');
  await expect(app.id('history-row')).toHaveText([/15 Jun 2026/]);

  await app.press('Show all days');
  await expect(app.id('day-total')).toHaveText('45 min');
  await expect(app.button('Next months')).toBeDisabled();
});

test('Progress gives weeks, months, years and subjects under History’s filter', async ({
  app,
  page,
}) => {
  await openHistory({ app, page }, LOG);
  await app.press('Progress');
  await expect(app.id('period-total')).toHaveText('1 h 40 min');
  await expect(app.id('bar-chart')).toHaveAccessibleName(
    'Chart of 4 Jan – 10 Jan. Tuesday, 5 January: 20 min. Wednesday, 6 January: 35 min. ' +
      'Thursday, 7 January: 45 min.',
  );
  await expect(app.id('period-figures')).toContainText('25 minDaily average');

  await choose(page, 'Month');
  await expect(app.id('subject-total')).toHaveText([
    'Biology2 h 45 min · 75%',
    'French55 min · 25%',
  ]);
  await app.expectAccessible();

  await app.press('French');
  await choose(page, 'Year');
  await expect(app.id('period-total')).toHaveText('55 min');
  await app.press('Previous year');
  await expect(app.id('bar-chart')).toHaveAccessibleName('Chart of 2026. June 2026: 3 h.');

  await tapAt(app.id('bar-chart'), 0.42);
  await app.press('Show month');
  await tapAt(app.id('bar-chart'), 0.44);
  await app.press('Show day');
  await expect(app.id('history-row')).toHaveText([/15 Jun 2026/]);
  await expect(app.button('French')).toHaveAttribute('aria-pressed', 'true');
});

test('the goal, the week’s first day and the day’s end are kept and applied', async ({
  app,
  page,
}) => {
  await openHistory({ app, page }, LOG);
  await app.tab('Settings');
  for (let step = 0; step < 4; step += 1) await app.press('Increase daily goal');
  await choose(page, 'Sun');
  await app.press('Increase end of day');
  await app.relaunch();

  await expect(app.id('today-total')).toHaveText('45 min');
  await expect(app.text('of 1 h')).toBeVisible();
  await app.start();
  await app.skip(15 * MINUTE);
  await app.end();
  await expect(app.id('today-total')).toHaveText('1 h');
  await expect(app.text('Goal met')).toBeVisible();

  await app.press('Done');
  await app.press('Progress');
  await expect(app.id('bar-chart')).toHaveAccessibleName(
    'Chart of 3 Jan – 9 Jan. Sunday, 3 January: 2 h. Tuesday, 5 January: 55 min. ' +
      'Thursday, 7 January: 1 h.',
  );
  await expect(app.id('period-figures')).toContainText('2 daysGoal met');
  await app.expectAccessible();
});

test('today moves on at the day’s end, with the app open or away', async ({ app, page }) => {
  await openHistory({ app, page }, LOG);
  await app.skip(10 * HOUR - MINUTE);
  await expect(app.id('day-total')).toHaveText('45 min');
  await app.skip(MINUTE);
  await expect(app.id('day-total')).toHaveText('0 min');
  await expect(app.id('streak')).toHaveText('3 days');

  await app.phone('leave', 'lock');
  await app.skip(24 * HOUR);
  await app.phone('comeBack');
  await expect(app.id('streak')).toHaveText('0 days');
});

test('an empty period says why, and offers a way on', async ({ app, page }) => {
  await openHistory({ app, page }, LOG.slice(2));
  await app.press('French');
  await app.press('Progress');
  await expect(app.text('Only “French” is being counted.')).toBeVisible();
  await expect(app.id('bar-chart')).toHaveAccessibleName(/Nothing studied/);
  await app.expectAccessible();

  await app.press('Count all subjects');
  await app.press('Previous week');
  await expect(app.id('period-total')).toHaveText('2 h');
  await app.press('Previous week');
  await app.press('Show this week');
  await app.press('Go to the timer');
  await expect(app.button('Start')).toBeVisible();
});

test('an old subject is found by search, and its filter ends with its last session', async ({
  app,
  page,
}) => {
  const topics = Array.from({ length: 60 }, (_, index) =>
    studied(Date.UTC(2027, 0, -index, 9), Date.UTC(2027, 0, -index, 10), {
      subject: `Topic ${index}`,
    }),
  );
  await openHistory({ app, page }, topics);
  await app.press('More subjects');
  await app.field('Find a subject').fill('topic 59');
  await app.expectAccessible();
  await app.press('Topic 59');
  await expect(app.id('history-row')).toHaveText([/Topic 59/]);
  await expect(app.button('Topic 59')).toBeInViewport({ ratio: 1 });

  await app.id('history-row').click();
  await app.press('Delete');
  await app.press('Delete session');
  await expect(app.button('All')).toHaveAttribute('aria-pressed', 'true');
});
