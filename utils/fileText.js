import { MB } from '../constants/limits';
import { formatBytes } from './format';
import { Refusal } from './refusal';

const MOST_BYTES = 20 * MB;

// Long notes and many gaps can take a real backup past that. This is 12 KB for each of 20,000
// sessions, and about the longest text that a phone's JavaScript engine could have written.
const MOST_BACKUP_BYTES = 250 * MB;

async function isBackup(file, signature) {
  if (!signature || file.size > MOST_BACKUP_BYTES) return false;
  const head = await file.bytes(signature.length);
  return [...signature].every((character, at) => head[at] === character.charCodeAt(0));
}

/** The text of a picked file. One that starts with `backupSignature` may pass the size limit. */
export async function textOf(file, backupSignature) {
  if (file.size > MOST_BYTES && !(await isBackup(file, backupSignature))) {
    throw new Refusal(
      `That file is over ${formatBytes(MOST_BYTES)}, the most that Deskreel reads.`,
    );
  }
  const bytes = await file.bytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      backupSignature
        ? 'That file is not UTF-8 text, so it is damaged or not a Deskreel backup.'
        : 'That file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.',
    );
  }
}
