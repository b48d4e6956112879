import fc from 'fast-check';
import { MAX_SESSION_MS, MB } from '../../../constants/limits';
import { Refusal } from '../../../utils/refusal';
import { createRig, fixture, read } from './rig';

describe('a line that is no session', () => {
  test.each([
    ['31.02.2026,9:00,,30', '“31.02.2026” is not a date with a day, month and year.'],
    ['Nov 2026,9:00,,30', '“Nov 2026” is not a date with a day, month and year.'],
    ['2026-11-13,25:00,,30', '“25:00” is not a time of day.'],
    ['2026-11-13,9:00-10:00,11:00,', '“9:00-10:00” is not a time of day.'],
    ['2026-11-13,9.3,,30', '“9.3” is not a time of day.'],
    ['Weekly total,,,300', 'It is a total.'],
    ['2026-11-13,Total:,,300', 'It is a total.'],
    ['2026-11-13,9:00 EST,,30', '“9:00 EST” is not a time of day.'],
    [',9:00,,30', 'It has no date.'],
    ['2026-11-13,,,30', 'It has no start time.'],
    ['2026-11-13,9:00,,', 'It has no end time and no duration.'],
    ['2026-11-13,9:00,,-30', '“-30” is not a duration.'],
    ['2026-11-13,9:00,,30 pages', '“30 pages” is not a duration.'],
    ['2026-11-13,9:00,,1 30', '“1 30” is not a duration.'],
    ['2026-11-13,9:00,,0', 'It has no studied time.'],
    ['2026-11-13,9:00,,721', 'It lasts 12 h 1 min, and a session is at most 12 h.'],
    ['2026-11-13,9:00,2026-11-13 8:00,', 'It ends before it starts.'],
    ['2026-11-13,9:00,9:30,45', 'Its duration is 45 min, but it ends 30 min after it starts.'],
    ['2031-11-13,9:00,,30', 'It ends in the future, on 13 Nov 2031.'],
    ['2026-11-13,9:00,,37,5', expect.stringContaining('more cells than there are columns')],
  ])('is skipped with its cause: %s', async (line, cause) => {
    const { entries, skipped } = await read(`Date,Start,End,Minutes\n${line}\n2026-11-20,9:00,,5`);
    expect(skipped).toEqual([{ line: 2, cause }]);
    expect(entries).toHaveLength(1);
  });

  test('has the number that a text editor gives it', async () => {
    const lines = [
      'Log',
      '',
      'Start,Minutes,Note',
      '2026-11-13 9:00,5,"a',
      '',
      'b"',
      ',,',
      '',
      '?,5',
    ];
    expect((await read(lines.join('\r\n'))).skipped).toMatchObject([{ line: 9 }]);
  });
});

test('takes a quote that never closes as text, and loses no line below it', async () => {
  const notes = ['"open', 'plain', '"half" quoted', '"whole, quoted"'];
  const lines = notes.map((note, day) => `2026-11-1${day} 9:00,5,${note}`);
  const { entries } = await read(['Start,Minutes,Note', ...lines].join('\n'));
  expect(entries.map(({ note }) => note)).toEqual([...notes.slice(0, 3), 'whole, quoted']);
});

test('says when it cuts text to fit, and cuts no character in half', async () => {
  const { entries, shortened } = await read(
    `Start,Minutes,Subject\n2026-11-13 9:00,5,${'👩‍🔬'.repeat(61)}\n2026-11-14 9:00,5,Fine  art`,
  );
  expect(entries.map(({ subject }) => subject)).toEqual(['👩‍🔬'.repeat(60), 'Fine art']);
  expect(shortened).toBe(1);
});

test.each([
  ['nothing', ' \n', /empty/],
  ['headings alone', 'Start,End\n,\n', /no rows/],
  ['other columns', 'Name,Price\nTea,3', /no column names/],
  ['a column twice', 'Start,End,start\n1,2,3', /Two columns are named “start”/],
  ['Latin-1 text', Buffer.from('Start,End,Subject\n,,Français', 'latin1'), /not UTF-8/],
  ['UTF-16 text', Buffer.from('\ufeffStart,End', 'utf16le'), /not UTF-8/],
  ['too many rows', `Start,End\n${'a,b\n'.repeat(60_001)}`, /over 60,000 rows/],
])('refuses a file of %s', async (_, content, message) => {
  const refusal = await read(content).catch((thrown) => thrown);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.message).toMatch(message);
});

test('refuses a file over 20 MB without reading it', async () => {
  const { picker, transfer } = createRig();
  const bytes = jest.fn();
  picker.pickFile = async () => ({ name: 'large.csv', size: 20 * MB + 1, bytes });
  await expect(transfer.chooseCsv()).rejects.toThrow('over 20 MB');
  expect(bytes).not.toHaveBeenCalled();
});

test('points a backup to Restore', async () => {
  const { transfer, shared, choose } = createRig();
  await transfer.backUp();
  await expect(choose(shared[0].text)).rejects.toThrow('Open it with Restore');
});

test('gives possible sessions, a question or a refusal for any damage to a file', async () => {
  const texts = ['goodtime', 'simple-time-tracker', 'spreadsheet'].map(fixture);
  const edit = fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom('', ...'",;\n:.-09e '));
  const damage = (text, [at, cut, put]) =>
    text.slice(0, at % text.length) + put + text.slice((at % text.length) + cut);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...texts), fc.array(edit), async (text, edits) => {
      const result = await read(edits.reduce(damage, text)).catch((thrown) => thrown);
      if (result instanceof Error) expect(result).toBeInstanceOf(Refusal);
      for (const { from, to, studiedMs } of result.entries ?? []) {
        expect([from, to, studiedMs].every(Number.isSafeInteger)).toBe(true);
        expect(0 < studiedMs && studiedMs <= to - from && to - from <= MAX_SESSION_MS).toBe(true);
      }
    }),
    { numRuns: 500 },
  );
});
