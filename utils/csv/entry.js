import dayjs from 'dayjs';
import { MAX_SESSION_MS } from '../../constants/limits';
import { formatFullDate, formatSpan } from '../format';
import { Refusal } from '../refusal';
import { cleanNote, cleanSubject } from '../text';
import { readTiming } from './timing';

const TOTAL =
  /^((sub|grand|day|daily|week|weekly|month|monthly)[ -]?)?(totals?|sum|average)( for .*| hours| minutes| time)?:?$/i;

function checkShape({ cells, fault }, { titles, delimiter }) {
  if (fault) throw new Refusal(fault);
  if (cells.slice(titles.length).some(Boolean)) {
    const mark = delimiter === '\t' ? 'a tab' : `“${delimiter}”`;
    throw new Refusal(`It has more cells than there are columns. Put text with ${mark} in quotes.`);
  }
}

function checkTiming({ from, to, studiedMs, untimed }, { keepsEmpty }, now) {
  if (to < from) throw new Refusal('It ends before it starts.');
  if (to - from > MAX_SESSION_MS) {
    throw new Refusal(
      `It lasts ${formatSpan(to - from)}, and a session is at most ${formatSpan(MAX_SESSION_MS)}.`,
    );
  }
  if (studiedMs < 0) throw new Refusal('Its pause is longer than the session.');
  if (studiedMs === 0 && !keepsEmpty) throw new Refusal('It has no studied time.');
  const earliestEnd = untimed ? dayjs(from).startOf('day') : to;
  if (earliestEnd > now) throw new Refusal(`It ends in the future, on ${formatFullDate(to)}.`);
}

/**
 * A row as an entry: `{ line, from, to, studiedMs, subject, note, shortened }`. A row that is no
 * session throws a `Refusal` with the cause.
 */
export function readEntry(row, values, table, now) {
  checkShape(row, table);
  if (/^(true|yes|1)$/i.test(values.text('isBreak'))) throw new Refusal('It is a break.');
  const label = values.text('start')
    ? [values.text('start')]
    : [row.cells.find(Boolean), values.text('subject')];
  if (!values.text('end') && label.some((text) => TOTAL.test(text)))
    throw new Refusal('It is a total.');
  const timing = readTiming(values, table.columns);
  checkTiming(timing, table.format, now);

  const [fullSubject, fullNote] = ['subject', 'note'].map(values.text).map(table.format.readText);
  const subject = cleanSubject(fullSubject);
  const note = cleanNote(fullNote);
  const shortened = note !== fullNote.trim() || subject !== fullSubject.trim().replace(/\s+/g, ' ');
  return { line: row.line, ...timing, subject, note, shortened };
}
