import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARE_FOLDER } from './files';

let sheetIsOpen = false;

/** The receiver sees the name on disk. It may read the file late, so the next launch deletes it. */
function fileNamed(name) {
  // Joining the parts would leave [ ] and ^ unescaped, which Android refuses in a URI.
  const file = new File(`${Paths.cache.uri}${SHARE_FOLDER}/${encodeURIComponent(name)}`);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

async function share(prepareFile, mimeType) {
  if (sheetIsOpen) return;
  sheetIsOpen = true;
  try {
    await shareAsync((await prepareFile()).uri, { mimeType });
  } finally {
    sheetIsOpen = false;
  }
}

/** The share sheet. Cancelling looks the same as sharing. A call is ignored while it is open. */
export const sharing = {
  shareFile: (path, { name, mimeType }) =>
    share(async () => {
      const original = new File(Paths.document, path);
      try {
        const copy = fileNamed(name);
        await original.copy(copy, { overwrite: true });
        return copy;
      } catch (error) {
        // A full phone has no room for the copy, just when clips most need to be moved off it.
        if (original.exists) return original;
        throw error;
      }
    }, mimeType),

  shareText: (text, { name, mimeType }) =>
    share(() => {
      const file = fileNamed(name);
      file.write(text);
      return file;
    }, mimeType),
};
