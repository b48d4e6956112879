import { LONGEST_ROW, firstRow, lineAt } from './cells';

// Goodtime writes a time, two numbers, the label, the note and two flags, and quotes nothing. So a
// row is known by how it opens and closes, and all that lies between is text.
const LABEL = 3;
const NOTE = 4;
const WIDTH = 7;
const OPENING = /^.{0,40}(\d:\d\d|\d{5}[.,]\d).{0,20}?([,;\t|][ "]*\d+[ "]*){2}[,;\t|]/;
const CLOSING = /([,;\t|][ "]*(true|false)[ "]*){2}$/i;

/** False once a spreadsheet has moved the columns, since it has then quoted the text too. */
export const hasUnquotedLayout = ({ format, columns, titles }) =>
  format.unquoted &&
  columns.end.index === 0 &&
  columns.subject?.index === LABEL &&
  columns.note?.index === NOTE &&
  titles.filter((title) => title.trim()).length === WIDTH;

function linesAt(from, { body, delimiter, titles }) {
  const lines = [];
  for (let at = from; at < Math.min(body.length, from + LONGEST_ROW);) {
    let line = lineAt(body, at);
    at += line.length + 1;
    if (lines.length > 0 && OPENING.test(line)) break;
    while (titles.length > WIDTH && line.endsWith(delimiter)) line = line.slice(0, -1);
    lines.push(line);
    if (CLOSING.test(line) || !OPENING.test(lines[0])) return lines;
  }
  return null;
}

function splitAroundText(text, delimiter) {
  const pieces = text.split(delimiter);
  if (pieces.length <= WIDTH) return pieces;
  const flags = pieces.splice(NOTE + 1 - WIDTH);
  // In "Law, contracts,read ch. 2" only the student's own comma has a space after it.
  const isSpaced = (at) => pieces[at].startsWith(' ');
  let noteAt = NOTE;
  while (!isSpaced(1) && noteAt < pieces.length - 1 && isSpaced(noteAt)) noteAt += 1;
  const joined = (from, to) => pieces.slice(from, to).join(delimiter);
  return [...pieces.slice(0, LABEL), joined(LABEL, noteAt), joined(noteAt), ...flags];
}

function cellsOf(lines, delimiter) {
  const text = lines.join('\n');
  if (!text.includes('"')) return splitAroundText(text, delimiter);

  // Another program may have saved the file since. It quotes every cell, or those that need it.
  const { cells, sound } = firstRow(text, delimiter);
  const quotesAll = text.startsWith('"');
  const needsQuotes = (cell) => cell.includes(delimiter) || /["\n]/.test(cell);
  if (sound && cells.length === WIDTH && (quotesAll || cells.some(needsQuotes))) return cells;
  const bare = (line) => firstRow(line, delimiter).cells.join(delimiter);
  return splitAroundText(quotesAll ? lines.map(bare).join('\n') : text, delimiter);
}

/** The row that starts at `at` in the body of a table with that layout. */
export function unquotedRowAt(at, table) {
  const lines = linesAt(at, table);
  if (!lines) return { cells: [], lineCount: 1, fault: 'It is cut short.' };
  return { cells: cellsOf(lines, table.delimiter), lineCount: lines.length };
}
