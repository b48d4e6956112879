import fc from 'fast-check';
import { HOUR, MINUTE } from '../../../constants/limits';
import { planImport } from '../../../utils/csv/plan';
import { sumOf } from '../../../utils/numbers';
import { newSession } from '../../../utils/session';
import { subjectKey } from '../../../utils/subjects';
import { inTimeZone } from '../../support/timeZone';
import { createRig, essence, log, read } from './rig';

const without = (...subjects) => new Set(subjects.map(subjectKey));
const minutesOf = (items) =>
  Object.fromEntries(items.map(({ subject, studiedMs }) => [subject, studiedMs / MINUTE]));

const NESTED = log('9:30,30,Law', '9:00,120,Music');

test('skips a line that overlaps the history, but not one that only touches it', async () => {
  const { importCsv } = createRig();
  await importCsv(log('9:00,60,Art'));
  expect(await importCsv(log('9:59,30,Law', '8:00,60,Law'))).toMatchObject({
    entries: [{ line: 3 }],
    skipped: [{ line: 2, cause: 'It overlaps a session in History (Art, 13 Nov 2026).' }],
  });
});

test('skips a line that overlaps the running session', async () => {
  const { importCsv, repository, clock } = createRig();
  await repository.load();
  await repository.save(newSession({ startedAt: clock.now() - HOUR }));
  const start = new Date(clock.now() - 30 * MINUTE).toISOString();
  expect((await importCsv(`Start,Minutes\n${start},10`)).skipped[0].cause).toMatch(/overlaps/);
});

test('adds both of two lines that overlap, and counts their shared time for the later', async () => {
  const { preview } = await createRig().choose(NESTED);
  const { entries, shared, skipped } = planImport(preview);
  expect(minutesOf(entries)).toEqual({ Music: 90, Law: 30 });
  expect(shared).toEqual([{ line: 3, cause: 'It overlaps line 2 (Law).', sharedMs: 30 * MINUTE }]);
  expect(skipped).toEqual([]);
  expect(minutesOf(planImport(preview, without('law')).entries)).toEqual({ Music: 120 });
});

test('skips a line that has no time of its own', async () => {
  expect(await read(log('9:00,30,Art', '9:00,30,Law'))).toMatchObject({
    entries: [{ subject: 'Art' }],
    skipped: [{ line: 3, cause: 'It overlaps line 2 (Art).' }],
  });
});

test.each([
  ['Europe/London', 480],
  ['America/Chicago', 435],
  ['Asia/Seoul', 480],
])('keeps every row of a file that mixes local and zoned times, in %s', async (zone, Rest) => {
  const text = [
    'activity name,time started,time ended',
    'Rest,2026-11-10 22:00:00,2026-11-11 06:00:00',
    'Algebra,2026-11-11T10:00:00Z,2026-11-11T10:45:00Z',
  ].join('\n');
  const { entries } = await inTimeZone(zone, () => read(text));
  expect(minutesOf(entries)).toEqual({ Rest, Algebra: 45 });
});

test.each([0, 1])(
  'completes an import that stored only entry %i of two that overlap',
  async (at) => {
    const { choose, importCsv, transfer, repository } = createRig();
    const { entries } = planImport((await choose(NESTED)).preview);
    await transfer.importEntries([entries[at]]);
    await importCsv(NESTED);
    expect(essence(await repository.list()).reverse()).toEqual(essence(entries));
  },
);

test('takes no time from a line that was stored whole', async () => {
  const { choose, transfer } = createRig();
  await transfer.importEntries(planImport((await choose(NESTED)).preview, without('law')).entries);
  expect(planImport((await choose(NESTED)).preview)).toMatchObject({
    entries: [],
    skipped: [{ line: 2, cause: 'It overlaps a session in History (Music, 13 Nov 2026).' }],
  });
});

test('never counts a minute twice, and accounts for every line', async () => {
  const row = fc
    .tuple(fc.integer({ min: 8, max: 12 }), fc.constantFrom(30, 60, 150), fc.constantFrom('A', 'B'))
    .map(([hour, minutes, subject]) => `${hour}:00,${minutes},${subject}`);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(row, { minLength: 1 }), { maxLength: 3 }), async (files) => {
      const { importCsv, repository } = createRig();
      for (const rows of files) {
        const preview = await importCsv(log(...rows));
        const { entries, skipped } = planImport(preview);
        expect(entries.length + skipped.length + preview.duplicates).toBe(rows.length);
        expect(planImport(await importCsv(log(...rows))).entries).toEqual([]);
      }
      const sessions = await repository.list();
      for (const { startedAt: from } of sessions) {
        for (const { endedAt: to } of sessions) {
          const within = sessions.filter((one) => one.startedAt >= from && one.endedAt <= to);
          expect(sumOf(within, (one) => one.studiedMs)).toBeLessThanOrEqual(Math.max(0, to - from));
        }
      }
    }),
  );
});
