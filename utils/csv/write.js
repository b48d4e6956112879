import dayjs from 'dayjs';
import Papa from 'papaparse';
import { MINUTE } from '../../constants/limits';
import { toWallTime } from '../session';

const LINE_END = '\r\n';

// Without it, Excel reads accents in the computer's old code page.
const BYTE_ORDER_MARK = '\ufeff';

// A spreadsheet would run text that starts like a formula, so it gets an apostrophe in front.
// Text that already looks guarded gets one more, which makes taking one off again exact.
const NEEDS_GUARD = /^'*[=+\-@\t\r＝＋－＠]/;

/** Text from an exported cell, as the student typed it. */
export const unguard = (text) => (NEEDS_GUARD.test(text) ? text.replace(/^'/, '') : text);

// The first columns are for people, in forms that a spreadsheet can sort and add up. The exact
// ones are what an import reads: a spreadsheet takes them for text and saves them unchanged.
const EXACT_TIME = 'YYYY-MM-DDTHH:mm:ss.SSSZ';
const COLUMNS = {
  Date: ({ start }) => start.format('YYYY-MM-DD'),
  Start: ({ start }) => start.format('HH:mm:ss'),
  End: ({ end }) => end.format('HH:mm:ss'),
  Minutes: ({ session }) => Math.round(session.studiedMs / MINUTE),
  Subject: ({ session }) => session.subject,
  Note: ({ session }) => session.note,
  'Exact start': ({ start }) => start.format(EXACT_TIME),
  'Exact end': ({ end }) => end.format(EXACT_TIME),
  'Studied ms': ({ session }) => session.studiedMs,
};

export const CSV_HEAD = BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS)]) + LINE_END;

/** One finished session as a line under `CSV_HEAD`. */
export function csvLine(session) {
  const start = dayjs(toWallTime(session, session.startedAt));
  const end = dayjs(toWallTime(session, session.endedAt));
  const cells = Object.values(COLUMNS).map((cell) => cell({ session, start, end }));
  return Papa.unparse([cells], { escapeFormulae: NEEDS_GUARD }) + LINE_END;
}
