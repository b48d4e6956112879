import dayjs from 'dayjs';
import { CSV_HEAD, csvLines } from '../../utils/csv/write';
import { textOf } from '../../utils/fileText';
import { Refusal } from '../../utils/refusal';
import { inSlices, stageOf } from '../../utils/slices';
import { SIGNATURE } from '../storage/backupFile';
import { createCsvImport } from './csvImport';

/**
 * Moves the history out through the share sheet and in through the file picker.
 *
 * Each `choose…` resolves to null if the student picks nothing, and stores nothing itself. Each
 * `onProgress` is called with 0 to 1. A file that will not do is a `Refusal`.
 */
export function createTransfer({ repository, backup, sharing, picker, clock }) {
  const csvImport = createCsvImport({ repository, clock });

  const fileName = (what, extension) =>
    `Deskreel ${what} ${dayjs(clock.now()).format('YYYY-MM-DD')}.${extension}`;

  return {
    async backUp(onProgress) {
      const name = fileName('backup', 'json');
      await sharing.shareText(await backup.write(onProgress), {
        name,
        mimeType: 'application/json',
      });
    },

    /** The backup's preview, with the file's `name` and whether it `hasNewSettings`. */
    async chooseBackup(onProgress) {
      const file = await picker.pickFile();
      if (!file) return null;
      onProgress?.(0);
      const preview = await backup.previewFile(file, onProgress);
      const chosen = repository.chosenSettings();
      const hasNewSettings = Object.keys(preview.settings).some((name) => !(name in chosen));
      return { ...preview, name: file.name, hasNewSettings };
    },

    async exportCsv(onProgress) {
      await repository.loadAll();
      const oldestFirst = [...repository.state.getState().sessions].reverse();
      if (oldestFirst.length === 0) throw new Refusal('There are no finished sessions yet.');
      let text = CSV_HEAD;
      await inSlices(oldestFirst, { clock, onProgress }, (slice) => (text += csvLines(slice)));
      await sharing.shareText(text, { name: fileName('sessions', 'csv'), mimeType: 'text/csv' });
    },

    /**
     * The file's `name`, its `format`, its `unread` columns, its `preview`, and `previewWith(answers,
     * onProgress)` for once a question is answered. csvImport.js describes a preview.
     */
    async chooseCsv(onProgress) {
      const file = await picker.pickFile();
      if (!file) return null;
      onProgress?.(0);
      const text = await textOf(file);
      if (text.startsWith(SIGNATURE))
        throw new Refusal('That file is a backup. Open it with Restore.');
      const opened = await csvImport.open(text, stageOf(onProgress, 0, 0.5));
      const { format, unread } = opened.table;
      return {
        name: file.name,
        format: format.name,
        // Of an app's own file it is known that the other columns hold nothing to keep.
        unread: format.headings.length > 0 ? [] : unread,
        preview: await csvImport.preview(opened, {}, stageOf(onProgress, 0.5, 1)),
        previewWith: (answers, onReading) => csvImport.preview(opened, answers, onReading),
      };
    },

    importEntries: csvImport.add,
  };
}
