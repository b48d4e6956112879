import { HOUR } from '../../constants/limits';

const FIRST_START = Date.UTC(2012, 0, 1);

/** A CSV file of `count` sessions of 50 minutes, three hours apart, under so many `subjects`. */
export function studyLog(count, { subjects = 6, minutes = () => 50 } = {}) {
  const rows = Array.from({ length: count }, (_, index) => {
    const start = new Date(FIRST_START + index * 3 * HOUR).toISOString().slice(0, 16);
    return `${start.replace('T', ',')},${minutes(index)},Subject ${index % subjects},"Unit ${index}, again"`;
  });
  return ['Date,Start,Minutes,Subject,Note', ...rows].join('\n');
}
