import { expect, test } from './support/app';

test.describe('the dev build’s files', () => {
  test.beforeEach(({ app }) => app.open());

  test('keep what was written in place, through a reload with the file still open', async ({
    app,
    page,
  }) => {
    await page.evaluate(async () => {
      const file = await window.deskreel.services.files.open('trial/a.mp4');
      await file.write(0, Uint8Array.of(1, 2, 3, 4));
      await file.write(3, Uint8Array.of(0, 8, 9).subarray(1));
    });
    await app.relaunch();

    const found = await page.evaluate(async () => {
      const { files } = window.deskreel.services;
      const file = await files.open('trial/a.mp4');
      return [await file.size(), [...(await file.read(2, 99))], await files.list('trial')];
    });
    expect(found).toEqual([5, [3, 8, 9], [{ path: 'trial/a.mp4', bytes: 5 }]]);
  });

  test('answer for what is missing without creating it', async ({ page }) => {
    const answers = await page.evaluate(async () => {
      const { files } = window.deskreel.services;
      const path = 'trial/none.mp4';
      await files.remove(path);
      return Promise.all([
        files.size(path),
        files.readAll(path),
        files.uri(path),
        files.list('trial'),
      ]);
    });
    expect(answers).toEqual([null, null, null, []]);
  });

  test('give one typed address for a file until it changes, and then let the old one go', async ({
    page,
  }) => {
    const seen = await page.evaluate(async () => {
      const { files } = window.deskreel.services;
      const path = 'trial/a.jpg';
      const revoked = [];
      URL.revokeObjectURL = (url) => revoked.push(url);

      await files.writeAll(path, 'the first, longer one');
      const [first, again] = await Promise.all([files.uri(path), files.uri(path)]);
      await files.writeAll(path, 'second');
      const second = await files.uri(path);
      const blob = await (await fetch(second)).blob();
      const text = await blob.text();
      await files.remove(path);
      return { first, again, second, revoked, text, type: blob.type };
    });
    const { first, second } = seen;
    expect(seen).toMatchObject({
      again: first,
      revoked: [first, second],
      text: 'second',
      type: 'image/jpeg',
    });
  });

  test('on a full disk take a write in place, and refuse one that needs space', async ({
    page,
  }) => {
    const outcome = await page.evaluate(async () => {
      const { files } = window.deskreel.services;
      const path = 'trial/a.mp4';
      await files.writeAll(path, Uint8Array.of(1, 2));
      const file = await files.open(path);
      files.setFreeBytes(0);
      const writes = await Promise.allSettled([
        file.write(1, Uint8Array.of(7)),
        file.write(2, Uint8Array.of(8)),
        files.writeAll(path, 'x'),
      ]);
      return [writes.map(({ status }) => status), [...(await files.readAll(path))]];
    });
    expect(outcome).toEqual([
      ['fulfilled', 'rejected', 'rejected'],
      [1, 7],
    ]);
  });
});
