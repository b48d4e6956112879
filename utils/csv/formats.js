import { MINUTE } from '../../constants/limits';
import { unguard } from './guard';
import { EXPORT_HEADINGS } from './write';

const SPREADSHEET = {
  name: 'Spreadsheet',
  /** A file is in a format if it has all of its headings, in any order or letter case. */
  headings: [],
  /** Column names with a meaning of their own here. columns.js has the ordinary ones. */
  columns: {},
  /** What a bare number counts, where its heading does not say. */
  unit: undefined,
  /** Whether text is written without quotes, whatever it holds. */
  unquoted: false,
  /** Whether a session with no studied time is a session all the same. */
  keepsEmpty: false,
  readText: (cell) => cell.normalize('NFC').replace(/[\0-\x08\x0e-\x1f]/g, ''),
};

/** What sets each app's file apart from a student's own spreadsheet. The first that fits wins. */
export const FORMATS = [
  { name: 'Deskreel', headings: EXPORT_HEADINGS, keepsEmpty: true, readText: unguard },
  {
    name: 'Goodtime',
    headings: ['end', 'duration', 'interruptions', 'is_break'],
    columns: { pause: ['interruptions'], isBreak: ['is break'] },
    unit: MINUTE,
    unquoted: true,
  },
  {
    name: 'Simple Time Tracker',
    headings: ['activity name', 'time started', 'time ended'],
    columns: { duration: ['duration #'] },
  },
  {},
].map((differences) => ({ ...SPREADSHEET, ...differences }));
