import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { MINUTE, SECOND } from '../../../constants/limits';

/** A Thursday at 14:00 in the tests' time zone. */
export const OPENED_AT = Date.UTC(2027, 0, 7, 14);

/** What a student, and their phone, can do to the app in `page`. */
export function driveApp(page, site) {
  const complaints = [];
  page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
  });

  const visible = (locator) => locator.filter({ visible: true });
  const settled = () => page.evaluate(() => window.deskreel.settled());

  async function loaded() {
    await page.getByRole('tablist', { includeHidden: true }).waitFor();
    await settled();
  }

  const app = {
    complaints,
    settled,
    button: (name) => page.getByRole('button', { name, exact: true }),
    toggle: (name) => page.getByRole('switch', { name, exact: true }),
    field: (name) => page.getByRole('textbox', { name, exact: true }),
    text: (words) => visible(page.getByText(words, { exact: true })),
    id: (testId) => visible(page.getByTestId(testId)),

    /** Opens the app with its clock stopped `at` a time, or running if `at` is null. */
    async open({ at = OPENED_AT } = {}) {
      if (at !== null) {
        await page.clock.install({ time: at - MINUTE });
        await page.clock.pauseAt(at);
      }
      await page.goto(site);
      await loaded();
    },
    /** The phone kills the app, and the student opens it `afterMs` later. */
    async relaunch(afterMs = 0) {
      await page.goto('about:blank');
      if (afterMs) await page.clock.fastForward(afterMs);
      await page.goto(site);
      await loaded();
    },
    /** Calls one of `window.deskreel`'s controls. */
    async phone(name, ...values) {
      const result = await page.evaluate(
        ([control, given]) => window.deskreel[control](...given),
        [name, values],
      );
      await settled();
      return result;
    },
    /** Time passes in one jump, as for a suspended app. */
    async skip(ms) {
      await page.clock.fastForward(ms);
      await settled();
    },
    /** Time passes one interval after another, so that every frame is taken. */
    async wait(ms, intervalMs = 4 * SECOND) {
      for (let left = ms; left > 0; left -= intervalMs) await app.skip(Math.min(left, intervalMs));
    },
    async press(name) {
      // An open dialog comes last in the page, and its button is the one in reach.
      await app.button(name).last().click();
      await settled();
    },
    async tab(name) {
      await page.getByRole('tab', { name, exact: true }).click();
      await settled();
    },
    async start(subject) {
      if (subject) await app.field('Subject').fill(subject);
      await app.press('Start');
      await app.id('elapsed').waitFor();
      await settled();
    },
    async end() {
      await app.press('End');
      await app.press('End session');
      await app.id('studied-time').waitFor();
    },
    /** Presses a button that opens the share sheet, and gives the shared file's name and path. */
    async share(name = 'Share') {
      const [download] = await Promise.all([page.waitForEvent('download'), app.press(name)]);
      return { name: download.suggestedFilename(), path: await download.path() };
    },
    /** Fails on anything serious that axe finds on the screen, in either palette. */
    async expectAccessible() {
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() =>
          Promise.allSettled(document.getAnimations().map((a) => a.finished)),
        );
        const { violations } = await whileTimersFire(
          page,
          new AxeBuilder({ page }).exclude('.panel').setLegacyMode().analyze(),
        );
        const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
        const found = serious.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
        );
        expect(found, `axe, ${colorScheme}`).toEqual([]);
      }
    },
  };
  return app;
}

/** axe waits on zero-length timers, which a stopped clock holds back. This lets them through. */
async function whileTimersFire(page, work) {
  let done = false;
  const result = work.finally(() => (done = true));
  while (!done) await page.clock.runFor(1);
  return result;
}
