import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

function readStart(file, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const picker = {
  /** Resolves to `{ name, size, bytes(most?) }`, or to null if the student picks nothing. */
  async pickFile() {
    // Apps disagree on a CSV's media type, so a filter would grey out good files.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    const { size } = copy;
    return { name: assets[0].name, size, bytes: async (most = size) => readStart(copy, most) };
  },
};
