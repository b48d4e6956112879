import { LONGEST_ROW, firstRow, lineAt } from './cells';
import { hasUnquotedLayout, unquotedRowAt } from './unquotedRow';

// A spreadsheet can save a million empty rows, so they are passed many at a time.
const EMPTY_LINES = /(?:[\s,;|]|""){0,1000}\n/y;

const countLineBreaks = (text) => text.length - text.replace(/\n+/g, '').length;

function emptyRowsAt(at, { body }) {
  EMPTY_LINES.lastIndex = at;
  const lines = EMPTY_LINES.exec(body)?.[0];
  return lines && { cells: [], lineCount: countLineBreaks(lines) };
}

const overlongRowAt = (at, { body }) =>
  lineAt(body, at).length > LONGEST_ROW && { cells: [], lineCount: 1, fault: 'It is too long.' };

function quotedRowAt(at, { body, delimiter, titles }) {
  const runsOn = ({ open, cells }) => open && cells.length <= titles.length;
  const line = lineAt(body, at);
  let row = firstRow(line, delimiter);
  for (let reach = 2 * line.length; runsOn(row) && reach <= 2 * LONGEST_ROW; reach *= 2) {
    row = firstRow(body.slice(at, at + reach) + lineAt(body, at + reach), delimiter);
  }
  // Quotes that do not pair up are the student's own, and must not swallow the lines below.
  if (!row.sound) return { cells: line.split(delimiter), lineCount: 1 };
  return { cells: row.cells, lineCount: 1 + countLineBreaks(row.cells.join('')) };
}

/**
 * Yields each row of a table: its `cells`, the `line` of the file on which it starts, the `share`
 * of the table that lies above it, and the `fault` that left it without cells, if any.
 */
export function* rowsOf(table) {
  const { body } = table;
  const rowAt = hasUnquotedLayout(table) ? unquotedRowAt : quotedRowAt;
  let line = table.firstLine;
  let at = 0;
  while (at < body.length) {
    const { cells, lineCount, fault } =
      emptyRowsAt(at, table) || overlongRowAt(at, table) || rowAt(at, table);
    yield { line, cells: cells.map((cell) => cell.trim()), fault, share: at / body.length };
    for (let passed = 0; passed < lineCount; passed += 1) at += lineAt(body, at).length + 1;
    line += lineCount;
  }
}
