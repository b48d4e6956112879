import { MINUTE } from '../../../constants/limits';
import { local, read } from './rig';

const dated = (...dates) =>
  ['Date,Start,Minutes', ...dates.map((day) => `${day},9:00,30`)].join('\n');
const starts = ({ entries }) => entries.map(({ from }) => from);
const mornings = (...days) => days.map((day) => local(`${day} 09:00`));

describe('the order of day and month', () => {
  test('is asked where no row shows it, with what each answer means', async () => {
    expect((await read(dated('4/4/2026', '3/4/2026'))).question).toMatchObject({
      title: 'Does the day or the month come first?',
      evidence: 'Line 3 has “3/4/2026” under “Date”.',
      options: [
        { label: 'Day first', example: '3 Apr 2026' },
        { label: 'Month first', example: '4 Mar 2026' },
      ],
    });
  });

  test('follows the answer in every row', async () => {
    const text = dated('03.04.2026', '05.06.2026');
    expect(starts(await read(text, 'dayFirst'))).toEqual(mornings('2026-04-03', '2026-06-05'));
    expect(starts(await read(text, 'monthFirst'))).toEqual(mornings('2026-03-04', '2026-05-06'));
  });

  test('is taken from a row that shows it, however far down', async () => {
    expect(starts(await read(dated('3/4/2026', '3/25/2026')))).toEqual(
      mornings('2026-03-04', '2026-03-25'),
    );
  });

  test('is asked where rows contradict one another', async () => {
    expect(starts(await read(dated('25/3/2026', '3/26/2026', '3/4/2026'), 'dayFirst'))).toEqual(
      mornings('2026-03-25', '2026-03-26', '2026-04-03'),
    );
  });

  test('is asked where a short year could stand first', async () => {
    expect(starts(await read(dated('26.11.13'), 'yearFirst'))).toEqual(mornings('2026-11-13'));
    expect(starts(await read(dated('26.11.13'), 'dayFirst'))).toEqual(mornings('2013-11-26'));
  });

  test('is not asked where a short year in front would put each row in another year', async () => {
    expect(starts(await read(dated('13/11/26', '14/11/26', '16/11/26')))).toEqual(
      mornings('2026-11-13', '2026-11-14', '2026-11-16'),
    );
  });
});

test('asks whether small hours are in the afternoon, unless a row shows a 24-hour clock', async () => {
  const text = 'Date,Start,End\n2026-11-13,9:00,10:00\n2026-11-13,2:00,3:30';
  expect((await read(text)).question.options).toMatchObject([
    { example: '14:00' },
    { example: '02:00' },
  ]);
  expect((await read(text, 'afternoon')).entries[1]).toMatchObject({
    from: local('2026-11-13 14:00'),
    to: local('2026-11-13 15:30'),
  });
  expect(starts(await read(`${text}\n2026-11-14,13:00,14:00`))[0]).toBe(local('2026-11-13 02:00'));
});

test('asks for the year of dates without one, and follows a log over New Year', async () => {
  const text = dated('30-Dec', 'Mon 4 Jan');
  expect((await read(text)).question.title).toBe('Which year are the dates in?');
  expect(starts(await read(text, 'recent'))).toEqual(mornings('2026-12-30', '2027-01-04'));
  expect(starts(await read(text, 'earlier'))).toEqual(mornings('2025-12-30', '2026-01-04'));
});

test.each([
  ['Duration', '2', { minutes: 2, hours: 120, seconds: 2 / 60 }],
  ['Duration', '1:30', { hours: 90, minutes: 1.5 }],
  ['Minutes', '1:30', { hours: 90, minutes: 1.5 }],
  ['Seconds', '1.200', { decimal: 0.02, thousands: 20 }],
  ['Seconds', '1,200', { decimal: 0.02, thousands: 20 }],
  ['Hours;Minutes', '1;50', { added: 110, minutes: 50 }],
])('asks what %s of %s means', async (heading, cell, minutesByAnswer) => {
  const text = `Start;${heading}\n2026-11-13 09:00;${cell}`;
  const { options } = (await read(text)).question;
  expect(options.map(({ answer }) => answer)).toEqual(Object.keys(minutesByAnswer));
  for (const [answer, minutes] of Object.entries(minutesByAnswer)) {
    expect((await read(text, answer)).studiedMs).toBe(minutes * MINUTE);
  }
});

test('asks one question after another, each only once', async () => {
  const text = 'Date,Start,Duration\n3/4/2026,9:00,45\n5/4/2026,9:00,1:15\n6/4/2026,9:00,30';
  expect((await read(text, 'dayFirst', 'minutes', 'hours')).studiedMs).toBe(150 * MINUTE);
});
