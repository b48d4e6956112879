import { Refusal } from '../refusal';
import { firstRow, quote } from './cells';
import { readHeadings } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];

// How far down titles and export details may push the headings, and how long those may be.
const TOP_LINES = 50;
const LONGEST_HEADINGS = 4000;

const tellsTime = ({ date, start, end, endDate, duration }) =>
  [date ?? start, end ?? endDate, duration].filter(Boolean).length >= 2;

const roleCount = ({ columns }) => Object.keys(columns).length;

/**
 * Finds the headings: of the top lines, split at each delimiter, the one that names most columns.
 * Adds to what `readHeadings` gives the `delimiter`, the `titles`, and the `body` below them, which
 * starts on `firstLine` of the file.
 */
export function findTable(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  if (!/\S/.test(text)) throw new Refusal('That file is empty.');

  let best = null;
  let bodyAt = 0;
  text.split('\n', TOP_LINES).forEach((line, above) => {
    bodyAt += line.length + 1;
    if (line.length > LONGEST_HEADINGS) return;
    for (const delimiter of DELIMITERS.filter((mark) => line.includes(mark))) {
      const titles = firstRow(line, delimiter).cells;
      const table = { ...readHeadings(titles), delimiter, titles, bodyAt, firstLine: above + 2 };
      if (tellsTime(table.columns) && (!best || roleCount(table) > roleCount(best))) best = table;
    }
  });

  if (!best) {
    throw new Refusal(
      'That file has no column names that Deskreel knows. It needs a start, and an end or a duration, as in “Date, Start, Minutes”.',
    );
  }
  if (best.twice) {
    throw new Refusal(
      `Two columns are named ${quote(best.twice)}. Rename the one that Deskreel should leave out.`,
    );
  }
  return { ...best, body: text.slice(best.bodyAt) };
}
