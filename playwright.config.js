import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/browser/support/chromium';

export default defineConfig({
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30_000 },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.js' },
    { name: 'bench', testDir: 'test/bench', testMatch: '*.bench.js', timeout: 900_000 },
    { name: 'screenshots', testDir: 'dev/scripts', testMatch: 'screenshots.js', timeout: 900_000 },
  ],
});
