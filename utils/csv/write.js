import dayjs from 'dayjs';
import Papa from 'papaparse';
import { MINUTE } from '../../constants/limits';
import { toWallTime, wallSpan } from '../session';
import { guard } from './guard';

const LINE_END = '\r\n';

// Without it, Excel reads accents in the computer's old code page.
const BYTE_ORDER_MARK = '\ufeff';

// With its offset, a time means the same in any zone and in the hour that autumn repeats.
const EXACT_TIME = 'YYYY-MM-DDTHH:mm:ss.SSSZ';

const onClock = (session, time) => dayjs(toWallTime(session, time));

// Numbers are whole, because spreadsheets disagree on the decimal mark.
const COLUMNS = {
  Date: (session) => onClock(session, session.startedAt).format('YYYY-MM-DD'),
  Subject: (session) => guard(session.subject),
  Minutes: (session) => Math.round(session.studiedMs / MINUTE),
  Note: (session) => guard(session.note),
  Start: (session) => onClock(session, session.startedAt).format(EXACT_TIME),
  End: (session) => onClock(session, session.endedAt).format(EXACT_TIME),
  'Paused ms': (session) => Math.round(wallSpan(session) - session.studiedMs),
};

export const EXPORT_HEADINGS = Object.keys(COLUMNS);

export const CSV_HEAD = BYTE_ORDER_MARK + Papa.unparse([EXPORT_HEADINGS]) + LINE_END;

/** Finished sessions as lines to go under `CSV_HEAD`. */
export function csvLines(sessions) {
  const rows = sessions.map((session) => Object.values(COLUMNS).map((cell) => cell(session)));
  // Some spreadsheets split at semicolons and tabs as well as at commas.
  const quotes = (cell) => /[;\t]/.test(cell);
  return Papa.unparse(rows, { quotes, newline: LINE_END }) + LINE_END;
}
