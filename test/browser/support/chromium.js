import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The machine's own Chromium, which must be able to encode H.264. */
function chromiumPath() {
  const folders = process.env.PATH.split(path.delimiter);
  const places = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM ?? places.find(existsSync);
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM to its executable.');
  return found;
}

export const launchOptions = (args = []) => ({
  executablePath: chromiumPath(),
  args: ['--disable-gpu', '--disable-quic', ...args],
});

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
