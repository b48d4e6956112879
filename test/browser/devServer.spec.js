import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { MINUTE, SECOND } from '../../constants/limits';
import { test as base, expect } from './support/app';
import { expectToPlay } from './support/player';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// React and its libraries warn only in the development bundle, which `npm run dev` serves.
const test = base.extend({
  site: [
    async ({}, provide) => {
      const port = await freePort();
      const address = `http://localhost:${port}/`;
      const server = spawn('npm', ['run', 'dev', '--', '--port', port], {
        detached: true,
        stdio: 'ignore',
        env: { ...process.env, CI: '1', BROWSER: 'none' },
      });
      try {
        await expect(async () => {
          const [, bundle] = (await (await fetch(address)).text()).match(/<script src="([^"]+)"/);
          expect((await fetch(new URL(bundle, address))).ok).toBe(true);
        }).toPass({ timeout: 4 * MINUTE });
        await provide(address);
      } finally {
        process.kill(-server.pid);
      }
    },
    { scope: 'worker', timeout: 5 * MINUTE },
  ],
});

test('under npm run dev, a whole session leaves the console clean', async ({ app, page }) => {
  await app.open();
  await app.phone('seedHistory', 50);
  await app.toggle('Clock in the clip').click();
  await app.start('Biology');
  await app.wait(80 * SECOND);
  await app.phone('leave', 'call');
  await app.skip(MINUTE);
  await app.phone('comeBack');
  await app.press('Pause');
  await app.skip(8 * SECOND);
  await app.press('Resume');
  await app.press('2 gaps');
  await app.press('Close');
  await app.end();
  await expect(app.id('studied-time')).toHaveText('2:20');
  await expectToPlay(app, page);
  await app.share();
  await app.press('Done');
  await app.id('history-row').first().click();
  await app.press('Back');
  await app.tab('Settings');
  await page.clock.runFor(10 * SECOND);
  expect(app.complaints).toEqual([]);
});
