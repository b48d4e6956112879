import { expect } from '@playwright/test';

/** The clip's video element, as opposed to the camera's. */
export const playerIn = (page) => page.locator('video[src^="blob:"]').filter({ visible: true });

/** Presses Play and waits for the picture to move. */
export async function expectToPlay(app, page) {
  await app.press('Play');
  const played = () =>
    playerIn(page).evaluate((video) => video.played.length > 0 && video.videoWidth > 0);
  await expect.poll(played).toBe(true);
}
