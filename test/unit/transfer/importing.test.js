import { MINUTE } from '../../../constants/limits';
import { planImport } from '../../../utils/csv/plan';
import { studyLog } from '../../support/studyLog';
import { createRig, essence, fixture, local, log } from './rig';

test('stores nothing until asked, then stores sessions marked as imported', async () => {
  const { choose, transfer, store } = createRig();
  const { preview } = await choose(fixture('goodtime'));
  expect(store.counts.writes).toBe(0);

  expect(await transfer.importEntries(planImport(preview).entries)).toBe(true);
  const sessions = await createRig(store.relaunch()).repository.list();
  expect(sessions).toHaveLength(4);
  expect(sessions[3]).toMatchObject({
    subject: 'Anatomy',
    startedAt: local('2026-10-19 08:00'),
    studiedMs: 25 * MINUTE,
    pausedMs: 8 * MINUTE,
    status: 'completed',
    origin: 'imported',
    videoEnabled: false,
  });
});

test('does nothing when the student picks no file', async () => {
  const { transfer } = createRig();
  expect([await transfer.chooseCsv(), await transfer.chooseBackup()]).toEqual([null, null]);
});

test('adds nothing the second time, also after a subject was renamed', async () => {
  const { importCsv, repository, transfer } = createRig();
  const first = await importCsv(fixture('spreadsheet'));
  await repository.save({ ...(await repository.list())[0], subject: 'Classics' });

  expect(await importCsv(fixture('spreadsheet'))).toMatchObject({ entries: [], duplicates: 3 });
  await transfer.importEntries(first.entries);
  expect(await repository.list()).toHaveLength(3);
});

test('counts a line that stands twice once', async () => {
  const { preview } = await createRig().choose(log('9:00,30,Art', '9:00,30,ART'));
  expect(preview).toMatchObject({ entries: [{ line: 2 }], duplicates: 1, skipped: [] });
});

test('is completed by running it again after a kill at any write', async () => {
  const text = studyLog(700);
  const whole = createRig();
  await whole.importCsv(fixture('spreadsheet'));
  const writesBefore = whole.store.counts.writes;
  await whole.importCsv(text);
  const expected = essence(await whole.repository.list());
  const writes = whole.store.counts.writes - writesBefore;
  expect(writes).toBeGreaterThan(1);

  for (let nth = 1; nth <= writes; nth += 1) {
    const killed = createRig();
    await killed.importCsv(fixture('spreadsheet'));
    killed.store.killAtWrite(nth);
    await killed.importCsv(text);
    const again = createRig(killed.store.relaunch());
    await again.importCsv(text);
    expect(essence(await createRig(again.store.relaunch()).repository.list())).toEqual(expected);
  }
});

test('takes the history up to 20,000 sessions and no further', async () => {
  const { importCsv, choose } = createRig();
  await importCsv(log('9:00,30,Art'));
  expect((await choose(studyLog(19_999))).preview.entries).toHaveLength(19_999);
  await expect(choose(studyLog(20_000))).rejects.toThrow('past 20,000 sessions');
});

test('reports rising progress, and breathes in step with the rows', async () => {
  const { choose, clock } = createRig();
  const breathe = jest.spyOn(clock, 'breathe');
  const shares = [];
  await choose(studyLog(2000), (share) => shares.push(share));
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect([shares[0], shares.at(-1)]).toEqual([0, 1]);
  expect(breathe.mock.calls.length).toBeGreaterThanOrEqual(18);
});
