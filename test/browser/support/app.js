import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';
import { driveApp } from './driver';

export { expect };

export const test = base.extend({
  /** The address of the exported dev build. */
  site: [
    async ({}, provide) => {
      const server = createServer(sirv(process.env.DESKREEL_BUILD ?? 'dev/dist'));
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${server.address().port}/`);
      server.closeAllConnections();
      server.close();
    },
    { scope: 'worker' },
  ],

  /** The app in this test's page: see driver.js. Any error or warning in the console fails the test. */
  app: async ({ page, site }, provide) => {
    const app = driveApp(page, site);
    await provide(app);
    expect(app.complaints).toEqual([]);
  },
});
