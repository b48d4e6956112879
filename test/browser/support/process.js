import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

/**
 * Waits until what the page has stored is on disk. A phone's AsyncStorage is there when a write
 * resolves, but Chromium holds localStorage in memory for some seconds first.
 */
export async function storeOnDisk(page, profile) {
  const mark = 'everything-before-this-is-written';
  await page.evaluate((key) => localStorage.setItem(key, ''), mark);
  const folder = path.join(profile, 'Default');
  const holdsMark = () =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .some((file) => /Local ?Storage/.test(file) && readFileSync(file).includes(mark));
  await expect(() => expect(holdsMark()).toBe(true)).toPass({ timeout: 90_000 });
}

/** Kills every process of this context's browser, with no chance to tidy up. */
export async function killBrowser(context) {
  const devTools = await context.browser().newBrowserCDPSession();
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // Children first: once the main process is gone they may exit by themselves.
  const mainLast = processInfo
    .filter(({ id }) => id > 0)
    .sort((a, b) => (a.type === 'browser') - (b.type === 'browser'));
  for (const { id } of mainLast) process.kill(id, 'SIGKILL');
  await closed;
}
