import { statSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { MB, MINUTE, SECOND } from '../../constants/limits';
import { decodeClip, probeClip } from '../support/ffmpeg';
import { expect } from './support/app';
import { PHONE } from './support/chromium';
import { driveApp, OPENED_AT } from './support/driver';
import { swipeLeft } from './support/gestures';
import { expectToPlay } from './support/player';
import { killBrowser, storeOnDisk } from './support/process';
import { test } from './support/webcam';

async function record(app, subject, ms) {
  await app.start(subject);
  await app.wait(ms);
  await app.end();
}

test('1. Empty history', async ({ app }) => {
  await app.open();
  await app.tab('History');
  await expect(app.text('No sessions yet')).toBeVisible();
  await expect(app.button('Start')).toBeVisible();
});

test('2. Basic session', async ({ app }) => {
  await app.open();
  await record(app, 'Biology', 2 * MINUTE);
  await expect(app.id('studied-time')).toHaveText('2:00');
  await expect(app.id('frame-count')).toHaveText('31');
  await expect(app.text('1 s')).toBeVisible();
  await app.press('Done');
  await expect(app.id('history-row')).toHaveCount(1);
  await expect(app.id('history-row')).toContainText('Biology');
});

test('3. Lock screen', async ({ app }) => {
  await app.open();
  await app.start();
  await app.wait(8 * SECOND);
  await app.phone('leave', 'lock');
  await app.wait(MINUTE);
  await app.phone('comeBack');
  await expect(app.id('elapsed')).toHaveText('00:01:08');
  await expect(app.id('gap-banner')).toHaveText('Video paused 14:00–14:01 (screen locked)');
  await expect(app.id('frame-count')).toHaveText('3');
  await app.wait(4 * SECOND);
  await expect(app.id('frame-count')).toHaveText('4');
});

test('4. User pause', async ({ app }) => {
  await app.open();
  await app.start();
  await app.wait(20 * SECOND);
  await app.press('Pause');
  await app.wait(30 * SECOND);
  await expect(app.id('elapsed')).toHaveText('00:00:20');
  await expect(app.id('frame-count')).toHaveText('6');
  await app.press('Resume');
  await app.wait(12 * SECOND);
  await app.end();
  await expect(app.id('studied-time')).toHaveText('0:32');
});

test('5. Size estimate', async ({ app }) => {
  await app.open();
  await expect(app.text('≈26 MB / 60 s per 2 h')).toBeVisible();
  await app.tab('Settings');
  await expect(app.id('estimate-2h')).toContainText('≈26 MB · 60 s');
  for (let step = 0; step < 4; step += 1) await app.press('Increase interval');
  await expect(app.id('estimate-2h')).toContainText('≈13 MB · 30 s');
  await app.tab('Session');
  await expect(app.text('Every 8 s')).toBeVisible();
});

test('6. Permission denied', async ({ app, context }) => {
  // Granting another permission alone makes Chromium deny the camera.
  await context.clearPermissions();
  await context.grantPermissions(['geolocation']);
  await app.open();
  await app.press('Start');
  await expect(app.button('Open Settings')).toBeVisible();
  await app.press('Time without video');
  await app.wait(MINUTE);
  await app.end();
  await expect(app.id('studied-time')).toHaveText('1:00');
  await expect(app.text('No video')).toBeVisible();
  await expect(app.button('Play')).toHaveCount(0);
});

test('7. Share', async ({ app }) => {
  await app.open();
  await record(app, 'Biology', 20 * SECOND);
  const shared = await app.share();
  expect(shared.name).toMatch(/Biology.*\.mp4$/);
  expect(probeClip(shared.path)).toMatchObject({ codec: 'h264', height: 720, frames: 6 });
});

test('8. Delete', async ({ app }) => {
  async function megabytesUsed() {
    await app.tab('Settings');
    await expect(app.id('storage-used')).toContainText('MB');
    return Number((await app.id('storage-used').innerText()).match(/([\d.]+) MB/)[1]);
  }
  await app.open();
  await record(app, 'Biology', 2 * MINUTE);
  const { size } = statSync((await app.share()).path);
  await app.press('Done');
  expect(Math.abs((await megabytesUsed()) - size / MB)).toBeLessThan(0.11);

  await app.tab('History');
  await swipeLeft(app.id('history-row'));
  await app.press('Delete session');
  await expect(app.id('history-row')).toHaveCount(0);
  await expect.poll(megabytesUsed).toBe(0);
});

test('9. Force quit', async ({ site, launchOptions }, testInfo) => {
  const profile = testInfo.outputPath('profile');
  async function launch(at) {
    const options = { ...PHONE, ...launchOptions, permissions: ['camera'] };
    const context = await chromium.launchPersistentContext(profile, options);
    const [page] = context.pages();
    const app = driveApp(page, site);
    await app.open({ at });
    return { context, page, app };
  }

  const first = await launch(OPENED_AT);
  await first.app.start('Biology');
  await first.app.wait(100 * SECOND);
  await storeOnDisk(first.page, profile);
  await killBrowser(first.context);

  const { context, page, app } = await launch(OPENED_AT + 10 * MINUTE);
  await app.press('Keep as it is');
  await expect(app.id('history-row')).toContainText('Interrupted');
  await app.id('history-row').click();
  await expect(app.id('studied-time')).toHaveText('1:40');
  await expectToPlay(app, page);
  expect(decodeClip((await app.share()).path)).toHaveLength(26);
  await context.close();
});

test('10. Offline', async ({ app, page, context, site }) => {
  await app.open();
  const outside = [];
  const bundled = (request) => request.method() === 'GET' && request.url().startsWith(site);
  await context.route('**/*', (route) => {
    if (bundled(route.request())) return route.continue();
    outside.push(route.request().url());
    return route.abort('internetdisconnected');
  });
  context.on('response', (response) => response.ok() || outside.push(response.url()));
  page.on('websocket', (socket) => outside.push(socket.url()));

  await record(app, 'Biology', MINUTE);
  await expectToPlay(app, page);
  expect(probeClip((await app.share()).path).frames).toBe(16);
  await app.press('Done');
  await app.id('history-row').click();
  await expect(app.id('studied-time')).toHaveText('1:00');
  await app.tab('Settings');
  await app.share('Export CSV');
  expect(outside).toEqual([]);
});

test('11. Edit subject', async ({ app }) => {
  await app.open();
  await record(app, 'Biology', 8 * SECOND);
  await app.press('Done');
  await app.id('history-row').click();
  await app.field('Subject').fill('Organic chemistry');
  await app.press('Back');
  await expect(app.id('history-row')).toContainText('Organic chemistry');
  await expect(app.button('Organic chemistry')).toBeVisible();
  await expect(app.button('Biology')).toHaveCount(0);
});
