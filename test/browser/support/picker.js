import { writeFile } from 'node:fs/promises';
import { test } from '@playwright/test';

/** Presses the button `name` and answers the file picker with `content`, as text or bytes. */
export async function pickFile(page, name, content, fileName = 'study log.csv') {
  // Given a buffer, Playwright would decode it in the page, slowly and on the app's own thread.
  const path = test.info().outputPath(fileName);
  await writeFile(path, content);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name, exact: true }).click(),
  ]);
  await chooser.setFiles(path);
}
