import { MINUTE } from '../../../constants/limits';
import { createRig, local, log, read } from './rig';

const dated = (...rows) => ['Date,Subject,Minutes', ...rows].join('\n');
const ROWS = ['2026-11-13,Art,60', '2026-11-13,Art,60', '2026-11-13,Law,30', '2026-11-14,Art,60'];
const starts = ({ entries }) => entries.map(({ from }) => from);

test('puts rows with only a date one after another from 08:00', async () => {
  const plan = await read(dated(...ROWS));
  expect(plan).toMatchObject({ untimed: 4, studiedMs: 210 * MINUTE, skipped: [] });
  expect(starts(plan)).toEqual(
    ['13 08:00', '13 09:00', '13 10:00', '14 08:00'].map((time) => local(`2026-11-${time}`)),
  );
});

test('steps around the sessions that their day already has', async () => {
  const { importCsv } = createRig();
  await importCsv(log('8:30,60,Music'));
  expect(starts(await importCsv(dated(ROWS[0])))).toEqual([local('2026-11-13 09:30')]);
});

test('adds only the new rows of a log that has grown and been sorted', async () => {
  const { importCsv, repository } = createRig();
  await importCsv(dated(ROWS[2], ROWS[0]));
  expect((await importCsv(dated(...ROWS))).duplicates).toBe(2);
  expect(await importCsv(dated(...ROWS))).toMatchObject({ entries: [], duplicates: 4 });
  expect(await repository.list()).toHaveLength(4);
});

test.each([
  ['2026-11-13,Daily total,600', 'It is a total.'],
  [',Art,600', 'It has no date.'],
  ['2026-11-13,Law,', 'It has no duration.'],
  ['2026-11-13,Law,10-15', '“10-15” is not a duration.'],
  ['2026-11-13,Law,400', 'It has no start time, and its day has no room left for it.'],
  ['2031-11-13,Law,30', 'It ends in the future, on 13 Nov 2031.'],
])('skips %s', async (line, cause) => {
  const { entries, skipped } = await read(dated('2026-11-13,Total synthesis,600', line));
  expect(entries).toHaveLength(1);
  expect(skipped).toEqual([{ line: 3, cause }]);
});
