import fc from 'fast-check';
import Papa from 'papaparse';
import { MINUTE, SECOND } from '../../../constants/limits';
import { essence, fixture, local, read } from './rig';

const row = (from, to, minutes, subject, note = '') => [
  local(from),
  local(to),
  minutes * MINUTE,
  subject,
  note,
];

const GOODTIME_HEAD = 'end,duration,interruptions,label,notes,is_break,is_archived';
const goodtime = (...lines) => read([GOODTIME_HEAD, ...lines].join('\n'));

describe('Goodtime', () => {
  test('starts a session at its end less studied and paused time, and keeps raw text whole', async () => {
    const { format, entries, skipped } = await read(fixture('goodtime'));
    expect(format).toBe('Goodtime');
    expect(essence(entries)).toEqual([
      row('2026-10-19 08:00', '2026-10-19 08:33', 25, 'Anatomy'),
      row(
        '2026-10-19 14:00',
        '2026-10-19 15:00',
        60,
        'Statistics',
        'mean, median, "mode" and range',
      ),
      row('2026-10-19 23:40', '2026-10-20 00:10', 30, '', '"Ulysses" again\n\nlost the thread'),
      row('2026-10-21 10:00', '2026-10-21 10:20', 20, 'Law, contracts', 'offer and acceptance'),
    ]);
    expect(entries.map(({ line }) => line)).toEqual([2, 4, 5, 8]);
    expect(skipped).toEqual([{ line: 3, cause: 'It is a break.' }]);
  });

  test('gives back any notes of commas, quotes and line breaks', async () => {
    const piece = fc.constantFrom(',', '"', '\n', ' ', ';', 'ch', '12', '9:30');
    const note = fc.string({ unit: piece }).map((text) => `a${text}z`);
    await fc.assert(
      fc.asyncProperty(fc.array(note, { minLength: 1, maxLength: 4 }), async (notes) => {
        const lines = notes.map(
          (text, day) => `2026-10-1${day}T09:00,25,0,Art,${text},false,false`,
        );
        expect((await goodtime(...lines)).entries.map((entry) => entry.note)).toEqual(notes);
      }),
    );
  });

  test('does not let a quote in one note pair up with one in another', async () => {
    const { entries } = await goodtime(
      '2026-10-19T09:00,25,0,Art,"open,false,false',
      '2026-10-19T10:00,25,0,Art,"both",false,false',
      '2026-10-19T11:00,25,0,Art,closed",false,false',
    );
    expect(entries.map(({ note }) => note)).toEqual(['"open', '"both"', 'closed"']);
  });

  test('reports a row that is cut short, and reads the next', async () => {
    const { entries, skipped } = await goodtime(
      '2026-10-19T09:00,25,0,Art,half a no',
      '2026-10-19T10:00,25,0,Art,,false,false',
    );
    expect(entries).toMatchObject([{ line: 3, note: '' }]);
    expect(skipped).toEqual([{ line: 2, cause: 'It is cut short.' }]);
  });

  test.each([
    ['where needed', (cells) => Papa.unparse(cells)],
    ['everywhere', (cells) => Papa.unparse(cells, { quotes: true, delimiter: ';' })],
    ['and moved columns', (cells) => Papa.unparse(cells.map((line) => [...line].reverse()))],
  ])('reads a file that a spreadsheet saved again with quotes %s', async (_, save) => {
    const cells = ['46314.375', 25, 0, 'Law,tort', 'a "b",\nc', 'FALSE', 'FALSE'];
    const { entries } = await read(save([GOODTIME_HEAD.split(','), cells]));
    expect(essence(entries)).toEqual([
      row('2026-10-19 08:35', '2026-10-19 09:00', 25, 'Law,tort', 'a "b",\nc'),
    ]);
  });
});

test('reads Simple Time Tracker to the second, in local times or with a zone', async () => {
  const { format, entries, unread } = await read(fixture('simple-time-tracker'));
  expect({ format, unread }).toEqual({ format: 'Simple Time Tracker', unread: [] });
  expect(essence(entries)).toEqual([
    row('2026-10-22 17:00', '2026-10-22 17:42:09', 42.15, 'Español', 'verbs: "ser", "estar"'),
    row('2026-10-22 23:30', '2026-10-23 00:30', 60, 'Gym'),
    [Date.UTC(2026, 9, 24, 0), Date.UTC(2026, 9, 24, 2), 7200 * SECOND, '화학', ''],
  ]);
});

test('reads a European spreadsheet under its title, and names what it left out', async () => {
  const { entries, subjects, skipped, unread } = await read(fixture('spreadsheet'));
  expect(essence(entries)).toEqual([
    row('2026-10-26 08:15', '2026-10-26 09:00', 45, 'Geology'),
    row('2026-10-27 19:00', '2026-10-27 19:22:30', 22.5, 'geology'),
    row('2026-11-03 16:00', '2026-11-03 17:00', 60, 'Latin'),
  ]);
  expect(subjects).toMatchObject([
    { subject: 'Geology', count: 2, studiedMs: 67.5 * MINUTE },
    { subject: 'Latin', count: 1 },
  ]);
  expect(skipped).toEqual([{ line: 7, cause: '“ages” is not a duration.' }]);
  expect(unread).toEqual(['Mood']);
});

describe.each(['goodtime', 'simple-time-tracker', 'spreadsheet'])('the %s file', (name) => {
  const text = fixture(name).replace('\ufeff', '').replace(/\r/g, '');
  test.each([
    ['Windows line ends', text.replace(/\n/g, '\r\n')],
    ['old Mac line ends', text.replace(/\n/g, '\r')],
    ['no last line end', text.trimEnd()],
    ['headings in capitals', text.replace(/^.*duration.*$/im, (line) => line.toUpperCase())],
    ['details above it', `sep=,\nMy "log\nFrom,1 Oct,To,3 Nov\n\n${text}`],
    ['empty rows below it', `${text}\n  \n,,,\n;;;\n`],
  ])('gives the same with %s', async (_, saved) => {
    expect(essence((await read(saved)).entries)).toEqual(essence((await read(text)).entries));
  });
});

test('gives the same in any separator, quoting, spacing and column order', async () => {
  const table = Papa.parse(fixture('simple-time-tracker'), { skipEmptyLines: true }).data;
  const expected = essence((await read(fixture('simple-time-tracker'))).entries);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(',', ';', '\t', '|', ', ', '; '),
      fc.boolean(),
      fc.shuffledSubarray([...table[0].keys()], { minLength: table[0].length }),
      async (delimiter, quotes, order) => {
        const moved = table.map((cells) => order.map((index) => cells[index]));
        const { entries } = await read(Papa.unparse(moved, { delimiter, quotes }));
        expect(essence(entries)).toEqual(expected);
      },
    ),
  );
});
