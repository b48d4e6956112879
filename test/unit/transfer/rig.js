import { readFileSync } from 'node:fs';
import { createNotices } from '../../../services/notices';
import { createBackup } from '../../../services/storage/backup';
import { createSessionRepository } from '../../../services/storage/sessionRepository';
import { createTransfer } from '../../../services/transfer/transfer';
import { planImport } from '../../../utils/csv/plan';
import { createTestClock } from '../../standins/clock';
import { createMemoryStore } from '../../standins/store';

export const fixture = (name) => readFileSync(`test/fixtures/csv/${name}.csv`, 'utf8');

/** "2026-10-19 08:00" in the current time zone, as epoch ms. */
export const local = (text) => new Date(text.replace(' ', 'T')).getTime();

/** A file of one day, each of whose `rows` is "start,minutes,subject". */
export const log = (...rows) =>
  ['Date,Start,Minutes,Subject', ...rows.map((row) => `2026-11-13,${row}`)].join('\n');

/** The real transfer and storage services, with a picker and a share sheet that a test works. */
export function createRig(store = createMemoryStore()) {
  const clock = createTestClock();
  const repository = createSessionRepository({ store, notices: createNotices(), clock });
  const backup = createBackup({ repository, clock });
  const picker = { pickFile: async () => null };
  const shared = [];
  const sharing = { shareText: async (text, details) => void shared.push({ text, ...details }) };
  const transfer = createTransfer({ repository, backup, sharing, picker, clock });

  function willPick(content) {
    const bytes = Buffer.from(content);
    picker.pickFile = async () => ({
      name: 'picked',
      size: bytes.length,
      bytes: async () => bytes,
    });
  }

  function choose(content, onProgress) {
    willPick(content);
    return transfer.chooseCsv(onProgress);
  }

  async function importCsv(content) {
    const { preview } = await choose(content);
    await transfer.importEntries(planImport(preview).entries);
    return preview;
  }

  return { store, clock, repository, transfer, picker, shared, willPick, choose, importCsv };
}

/** What a file gives on an empty phone, with its questions answered in turn by `replies`. */
export async function read(content, ...replies) {
  const file = await createRig().choose(content);
  const answers = {};
  let { preview } = file;
  for (const reply of replies) {
    answers[preview.question.id] = reply;
    preview = await file.previewWith(answers);
  }
  return preview.question ? preview : { ...file, ...preview, ...planImport(preview) };
}

/** Entries or sessions as `[start, end, studied ms, subject, note]`. */
export const essence = (items) =>
  items.map((item) => [
    item.from ?? item.startedAt + item.clockOffsetMs,
    item.to ?? item.endedAt + item.clockOffsetMs,
    item.studiedMs,
    item.subject,
    item.note,
  ]);
