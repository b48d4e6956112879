import { MINUTE } from '../../../constants/limits';
import { local, read } from './rig';

const only = async (text) => {
  const { entries, skipped } = await read(text);
  expect(skipped).toEqual([]);
  return entries[0];
};

test.each([
  ...['2026-11-13', '2026/11/13', '20261113', '2026. 11. 13.', '2026年11月13日', '46339'],
  ...['13.11.2026', '13/11/2026', '11/13/2026', '13-11-2026', '１３/１１/２０２６'],
  ...['13 Nov 2026', '13-NOV-26', 'November 13, 2026', 'Friday 13th of November 2026'],
  ...['Fr., 13.11.2026', '2026.11.13 (금)', '13 Nov ’26', '2026-11-13 00:00:00'],
])('reads the date %s', async (date) => {
  const inOwnColumn = await only(`Date;Start;Minutes\n${date};14:00;30`);
  expect(inOwnColumn.from).toBe(local('2026-11-13 14:00'));
});

test.each([
  ['14:05', '14:05'],
  ['9:05:07', '09:05:07'],
  ['09:05:07.250', '09:05:07.250'],
  ['2:05\u202fPM', '14:05'],
  ['2 p.m.', '14:00'],
  ['12:30am', '00:30'],
  ['12:30 PM', '12:30'],
  ['14.30', '14:30'],
  ['14h30', '14:30'],
])('reads the time %s, alone or after a date', async (time, meant) => {
  const from = local(`2026-11-13 ${meant}`);
  expect(await only(`Date;Start;Minutes\n2026-11-13;${time};30`)).toMatchObject({ from });
  expect(await only(`Start;Minutes\nNov 13, 2026, ${time};30`)).toMatchObject({ from });
});

test.each(['T14:00Z', ' 14:00 UTC', 'T19:30:00+05:30', 'T09:00:00-0500', ' 15:00 GMT+1'])(
  'reads the zone of %s',
  async (time) => {
    const { from } = await only(`Start;Minutes\n2026-11-13${time};30`);
    expect(from).toBe(Date.UTC(2026, 10, 13, 14));
  },
);

test.each([
  ['Minutes', '90'],
  ['Minutes', '9.0E+01'],
  ['Hours', '1,5'],
  ['Hours', '1:30'],
  ['Duration (hh:mm)', '01:30'],
  ['duration_seconds', '5400'],
  ['timeSpentMins', '90'],
  ['Hours studied', '1.5'],
  ['Time (min)', '90'],
  ['Minutes', '1.5 h'],
  ['Duration', '1:30:00'],
  ['Duration', '1h30'],
  ['Duration', '1:30 h'],
  ['Duration', '~1h 30m'],
  ['Hours', '1.500'],
  ['Actual minutes', '90'],
  ['Duration', '1 hour and 30 mins'],
  ['Duration', 'PT1H30M'],
])('reads %s of %s as an hour and a half', async (heading, cell) => {
  const { studiedMs } = await only(`Start;${heading}\n2026-11-13 14:00;${cell}`);
  expect(studiedMs).toBe(90 * MINUTE);
});

test.each([
  ['Date,From,To', '2026-11-13,23:00,0:30', 90],
  ['Date,Time,Mins', '2026-11-13,23:00,90', 90],
  ['Date,Minutes', '2026-11-13 23:00,90', 90],
  ['Finished at,Minutes', '2026-11-14 00:30,90', 90],
  ['Day,Start,End', 'Friday,2026-11-13 23:00,2026-11-14 00:30', 90],
  ['Start date,Start time,End date,End time', '2026-11-13,23:00,2026-11-14,00:30', 90],
  ['Date,Start,Hours,Minutes', '2026-11-13,23:00,1.5,90', 90],
  ['Date,Start,End,Duration', '2026-11-13,23:00,0:30,1.5', 90],
  ['Date,Start,End,Duration', '2026-11-13,23:00,0:30,1:30', 90],
  ['Date,Start,End,Minutes', '2026-11-13,23:00,0:30,70', 70],
  ['Date,Start,End,Break (min)', '2026-11-13,23:00,0:30,15', 75],
  ['Date,Time in,Time out,Break', '2026-11-13,2300,0030,-', 90],
  ['Date,Clock in,Clock out,Total', '2026-11-13,11 PM,12:30,1:15:00', 75],
  ['Start Date/Time,End Date/Time', '2026-11-13 23:00,2026-11-14 00:30', 90],
  ['Date,Start,End', '2026-11-13,1/1/1900 23:00,1899-12-30 00:30:00', 90],
  ['Date,End,Minutes', '2026-11-14 00:00:00,0:30,90', 90],
  ['Date,Start,End,Hours', '2026-11-13,23:00,0:30,0.0625', 90],
  ['Date,Start,End,Hours', '2026-11-13,23:00,0:30,-22.5', 90],
  ['Date,Start,End,Hours', '2026-11-13,23:00,0:30,########', 90],
  ['Date,Start,End,Duration', '2026-11-13,23:00,0:30,1:30:00 AM', 90],
  ['Date,Start,End,Breaks', '2026-11-13,23:00,0:30,2', 90],
])('finds the session under %s in %s', async (headings, cells, minutes) => {
  expect(await only(`${headings}\n${cells}`)).toMatchObject({
    from: local('2026-11-13 23:00'),
    to: local('2026-11-14 00:30'),
    studiedMs: minutes * MINUTE,
  });
});

test.each([
  ['9:00', '10:30', '09:00', '10:30'],
  ['9', '11', '09:00', '11:00'],
  ['9:00 am', '10:30', '09:00', '10:30'],
  ['2pm', '4', '14:00', '16:00'],
  ['2', '4pm', '14:00', '16:00'],
  ['11', '1pm', '11:00', '13:00'],
  ['11:30', '1:00', '11:30', '13:00'],
  ['noon', '1:30', '12:00', '13:30'],
])('reads %s to %s, in two cells or in one', async (start, end, from, to) => {
  const range = { from: local(`2026-11-13 ${from}`), to: local(`2026-11-13 ${to}`) };
  expect(await only(`Date,Start,End\n2026-11-13,${start},${end}`)).toMatchObject(range);
  for (const dash of ['-', ' – ', ' to ']) {
    expect(await only(`Date,Time\n2026-11-13,${start}${dash}${end}`)).toMatchObject(range);
    expect(await only(`Date,Time,Hours\n2026-11-13,${start}${dash}${end},`)).toMatchObject(range);
  }
});

test('gives a row the date above it, but not a row of totals', async () => {
  const { entries, skipped } = await read(
    'Date,Start,Minutes\n2026-11-13,9:00,30\n,14:00,45\n,,75',
  );
  expect(entries.map(({ from }) => from)).toEqual(
    ['09:00', '14:00'].map((time) => local(`2026-11-13 ${time}`)),
  );
  expect(skipped).toEqual([{ line: 4, cause: 'It has no date.' }]);
});

test('takes the topic for the note where the subject has a column of its own', async () => {
  const entry = await only('Topic,Subject/Course,Start,Mins\nCells,Biology,2026-11-13 9:00,30');
  expect(entry).toMatchObject({ subject: 'Biology', note: 'Cells' });
});
