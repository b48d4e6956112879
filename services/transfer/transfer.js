import dayjs from 'dayjs';
import { CSV_HEAD, csvLine } from '../../utils/csv/write';

export function createTransfer({ repository, backup, sharing, clock }) {
  const today = () => dayjs(clock.now()).format('YYYY-MM-DD');
  return {
    async backUp(onProgress) {
      const text = await backup.write(onProgress);
      await sharing.shareText(text, {
        name: `Deskreel backup ${today()}.json`,
        mimeType: 'application/json',
      });
    },
    async exportCsv() {
      await repository.loadAll();
      const lines = repository.state.getState().sessions.map(csvLine);
      await sharing.shareText(CSV_HEAD + lines.reverse().join(''), {
        name: `Deskreel sessions ${today()}.csv`,
        mimeType: 'text/csv',
      });
    },
  };
}
