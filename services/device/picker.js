import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const picker = {
  /** Resolves to `{ name, size, bytes() }`, or to null if the student picks nothing. */
  async pickFile() {
    // Apps disagree on a CSV's media type, so a filter would grey out good files.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    return { name: assets[0].name, size: copy.size, bytes: () => copy.bytes() };
  },
};
