import fc from 'fast-check';
import Papa from 'papaparse';
import { HOUR, MAX_SESSION_MS, MINUTE } from '../../../constants/limits';
import { newSession } from '../../../utils/session';
import { cleanNote, cleanSubject } from '../../../utils/text';
import { finishedSession } from '../../support/studied';
import { inTimeZone } from '../../support/timeZone';
import { createRig, essence, read } from './rig';

const finished = (startedAt, span, fields) =>
  finishedSession({ startedAt, endedAt: startedAt + span, ...fields });

async function exported(sessions) {
  const { repository, transfer, shared } = createRig();
  await repository.loadAll();
  await repository.saveMany(sessions.map((session) => ({ session })));
  await transfer.exportCsv();
  return shared[0];
}

async function imported(text) {
  const { importCsv, repository } = createRig();
  await importCsv(text);
  return (await repository.list()).reverse();
}

test('shares the finished sessions, oldest first, in a form that Excel opens', async () => {
  const noon = Date.UTC(2026, 10, 13, 11);
  const sessions = [
    finished(noon, HOUR, { subject: 'Français', note: 'a; "b"', studiedMs: 50 * MINUTE }),
    finished(noon + 12 * HOUR, 90_500),
    newSession({ startedAt: noon + 20 * HOUR }),
  ];
  expect(await inTimeZone('Europe/Paris', () => exported(sessions))).toEqual({
    name: 'Deskreel sessions 2027-01-07.csv',
    mimeType: 'text/csv',
    text: [
      '\ufeffDate,Subject,Minutes,Note,Start,End,Paused ms',
      '2026-11-13,Français,50,"a; ""b""",2026-11-13T12:00:00.000+01:00,2026-11-13T13:00:00.000+01:00,600000',
      '2026-11-14,,2,,2026-11-14T00:00:00.000+01:00,2026-11-14T00:01:30.500+01:00,0',
      '',
    ].join('\r\n'),
  });
});

test('says so when there is nothing to export', async () => {
  await expect(createRig().transfer.exportCsv()).rejects.toThrow('no finished sessions');
});

test.each([
  ['=1+1', "'=1+1"],
  ['=A1\n+B1', "'=A1\n+B1"],
  ['+ve ions', "'+ve ions"],
  ['- revise', "'- revise"],
  ['@home', "'@home"],
  ['3/4', "'3/4"],
  ['007', "'007"],
  ["'=1+1", "''=1+1"],
  ["'Tis pity", "'Tis pity"],
  ['2 essays', '2 essays'],
])('writes %j as %j and reads it back', async (note, cell) => {
  const { text } = await exported([finished(Date.UTC(2026, 10, 13), HOUR, { note })]);
  expect(Papa.parse(text, { header: true }).data[0].Note).toBe(cell);
  expect(await imported(text)).toMatchObject([{ note }]);
});

test('leaves an apostrophe alone in a file that Deskreel did not write', async () => {
  const { entries } = await read("Start,Minutes,Note\n2026-11-13 9:00,5,'=' is not '=='");
  expect(entries[0].note).toBe("'=' is not '=='");
});

test('imports back to the same sessions in any other time zone', async () => {
  const zone = fc.constantFrom('UTC', 'Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu');
  const awkward = fc.constantFrom(...'\'"=+-@,;|\t\n 1', '\ufeff');
  const text = fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 1 })),
  });
  const step = fc.record({
    rest: fc.integer({ min: 1, max: HOUR }),
    span: fc.oneof(fc.nat(HOUR), fc.nat(MAX_SESSION_MS)),
    paused: fc.nat(HOUR),
    subject: text.map(cleanSubject),
    note: text.map(cleanNote),
  });
  const clockOffset = fc.integer({ min: -HOUR, max: HOUR });
  const steps = fc.array(step, { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(zone, zone, clockOffset, steps, async (here, there, clockOffsetMs, plan) => {
      // Two hours before Europe's clocks go back.
      let time = Date.UTC(2026, 9, 24, 23);
      const sessions = plan.map(({ rest, span, paused, ...words }) => {
        time += rest + span;
        const studiedMs = Math.max(0, span - paused);
        return finished(time - span, span, { ...words, studiedMs, clockOffsetMs });
      });
      const file = await inTimeZone(here, () => exported(sessions));
      expect(essence(await inTimeZone(there, () => imported(file.text)))).toEqual(
        essence(sessions),
      );
    }),
    { numRuns: 300 },
  );
});

test('finds only duplicates in its own export, also once a spreadsheet has respelled the dates', async () => {
  const { repository, transfer, shared, choose } = createRig();
  await repository.loadAll();
  await repository.save(finished(Date.UTC(2026, 10, 3, 12), HOUR + 1, { clockOffsetMs: -HOUR }));
  await transfer.exportCsv();
  const { preview } = await choose(shared[0].text.replace(/^2026-11-0(\d),/m, '11/$1/2026,'));
  expect(preview).toMatchObject({ entries: [], duplicates: 1, skipped: [] });
});

describe('on the night that the clocks go back', () => {
  const firstHalfPastTwo = Date.UTC(2026, 9, 25, 0, 30);
  const inBerlin = (work) => inTimeZone('Europe/Berlin', work);

  test('keeps two sessions at 02:30 apart', async () => {
    const sessions = [0, HOUR].map((later) => finished(firstHalfPastTwo + later, 20 * MINUTE));
    const { text } = await inBerlin(() => exported(sessions));
    expect(text.match(/T02:30[^,]*/g)).toEqual(['T02:30:00.000+02:00', 'T02:30:00.000+01:00']);
    expect(essence(await inBerlin(() => imported(text)))).toEqual(essence(sessions));
  });

  test('tells from the duration which 02:10 a row ends at', async () => {
    const { entries } = await inBerlin(() =>
      read('Date,Start,End,Minutes\n2026-10-25,01:30,02:10,100'),
    );
    expect(entries).toMatchObject([
      { to: firstHalfPastTwo + 40 * MINUTE, studiedMs: 100 * MINUTE },
    ]);
  });

  test('counts the extra hour of a session that runs through it', async () => {
    const { studiedMs } = await inBerlin(() => read('Date,Start,End\n2026-10-24,23:00,4:00'));
    expect(studiedMs).toBe(6 * HOUR);
  });
});
