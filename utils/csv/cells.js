import Papa from 'papaparse';
import { limitText } from '../text';

/** In characters: three times what a spreadsheet's cell holds. No row is followed further. */
export const LONGEST_ROW = 100_000;

// The first branch finds spaces before an opening quote. The second steps over quoted text.
const SPACE_BEFORE_QUOTE = /([,;\t|]) +(?=")|"[^"]*"/g;

/**
 * The `cells` of the first row of `text`. It is not `sound` if its quotes do not pair up, and is
 * `open` if all that they lack is a closing one.
 */
export function firstRow(text, delimiter) {
  const tight = text.replace(SPACE_BEFORE_QUOTE, (quoted, separator) => separator ?? quoted);
  const { data, errors } = Papa.parse(tight, { delimiter, newline: '\n', preview: 1 });
  return {
    cells: data[0] ?? [],
    sound: errors.length === 0,
    open: errors[0]?.code === 'MissingQuotes',
  };
}

/** The line of `text` that starts at `from`. */
export function lineAt(text, from) {
  const end = text.indexOf('\n', from);
  return text.slice(from, end === -1 ? text.length : end);
}

const LONGEST_QUOTATION = 32;

/** A cell as a message shows it. */
export function quote(cell) {
  const shown = limitText(cell, LONGEST_QUOTATION);
  return `“${shown}${shown === cell ? '' : '…'}”`;
}

const LONGEST_VALUE = 64;

/** A date, time or number in one case and spacing. What is too long to be one is not searched. */
export const plain = (cell) =>
  cell.length > LONGEST_VALUE ? '?' : cell.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
