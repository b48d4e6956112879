import { splitRange } from './times';

const NOTHING = /^([-–—]+|n\/a|none|no)$/i;
const DITTO = /^(|"|''|〃)$/;
const WORDS = ['subject', 'note'];

/** Gives a function that turns each row's cells, from the top row down, into its text by role. */
export function createFieldReader(columns) {
  const roles = Object.entries(columns);
  const { name, unit } = columns.duration ?? {};
  const holder = name === 'time' && !unit && !columns.start ? 'duration' : 'start';
  let dateAbove = '';

  return (cells) => {
    const fields = {};
    for (const [role, { index }] of roles) {
      const cell = cells[index] ?? '';
      fields[role] = NOTHING.test(cell) && !WORDS.includes(role) ? '' : cell;
    }

    // "9:00–10:30" is a start and an end under "Start" or "Time". "10-15" under "Minutes" is not.
    const range = !fields.end && fields[holder] && splitRange(fields[holder]);
    if (range) Object.assign(fields, { [holder]: '' }, range);

    // A date is often written once for a day's rows. A row of totals has no start, and gets none.
    if (columns.date && !DITTO.test(fields.date)) dateAbove = fields.date;
    else if (fields.start) fields.date = dateAbove;
    return fields;
  };
}
