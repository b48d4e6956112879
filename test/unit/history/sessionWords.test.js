import fc from 'fast-check';
import { HOUR } from '../../../constants/limits';
import {
  clipFileName,
  exactTimeOfDay,
  sessionMarks,
  startWords,
  tallyWords,
} from '../../../utils/sessionWords';
import { cleanSubject } from '../../../utils/text';
import { at, finished } from './sessions';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  ['Organic chemistry', ' Organic chemistry'],
  ['', ''],
  ['유기화학 📚', ' 유기화학 📚'],
  ['I/O: "what?" 100% #1', ' I O what 100 1'],
  ['../..', ''],
  ['essay\u202egpj.', ' essay gpj'],
  [FAMILY.repeat(60), ` ${FAMILY.repeat(5)}`],
])('names the clip of subject %# readably', (subject, part) => {
  expect(clipFileName(finished({ subject }))).toBe(`Deskreel 2027-01-07 14.00${part}.mp4`);
});

test('gives any subject a name that every file system takes', () => {
  const subjects = fc
    .constantFrom('binary', 'binary-ascii')
    .chain((unit) => fc.string({ unit, size: 'large' }));
  fc.assert(
    fc.property(subjects, (subject) => {
      const name = clipFileName(finished({ subject: cleanSubject(subject) }));
      expect(name).toMatch(/^Deskreel [^\0-\x1f/\\:*?"<>|]+\.mp4$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name.isWellFormed()).toBe(true);
    }),
  );
});

test('shows times as the phone’s clock read after it was changed', () => {
  const session = finished({ clockOffsetMs: HOUR });
  expect(startWords(session, true)).toBe('7 Jan 2027, 15:00');
  expect(exactTimeOfDay(session, at(2.5), false)).toBe('3:02:30 PM');
  expect(clipFileName(session)).toBe('Deskreel 2027-01-07 15.00.mp4');
});

test('marks only what was interrupted, edited or imported', () => {
  const marked = finished({ status: 'interrupted', edited: true, origin: 'imported' });
  expect(sessionMarks(marked).map(({ label }) => label)).toEqual([
    'Interrupted',
    'Edited',
    'Imported',
  ]);
  expect(sessionMarks(finished())).toEqual([]);
});

test('tallies a short history to the minute, and a long one in whole hours', () => {
  const session = finished({ endedAt: at(95) });
  expect(tallyWords([session])).toBe('1 session · 1 h 35 min');
  expect(tallyWords(Array(1001).fill(session))).toBe('1,001 sessions · 1,584 h');
});
