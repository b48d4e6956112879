import { HOUR, MB, MINUTE, SECOND } from '../../../constants/limits';
import { DEFAULT_SETTINGS } from '../../../constants/settings';
import { estimateClip } from '../../../utils/estimate';
import {
  formatBytes,
  formatClipLength,
  formatClock,
  formatSpan,
  formatElapsed,
  formatEstimate,
} from '../../../utils/format';
import { gapSentence, latestBreak } from '../../../utils/gapWords';
import { recentSubjects, subjectKey } from '../../../utils/subjects';
import { cleanSubject } from '../../../utils/text';

test.each([
  ['01:05:09', formatClock, HOUR + 5 * MINUTE + 9999],
  ['0:00', formatElapsed, 0],
  ['10:00', formatElapsed, 10 * MINUTE],
  ['1:00:00', formatElapsed, HOUR],
  ['12:00:00', formatElapsed, 12 * HOUR],
  ['0 min', formatSpan, 0],
  ['59 s', formatSpan, 59 * SECOND],
  ['59 min', formatSpan, HOUR - 1],
  ['1,200 h 5 min', formatSpan, 1200 * HOUR + 5 * MINUTE],
  ['0.1 MB', formatBytes, 1],
  ['26 MB', formatBytes, 25.92 * MB],
  ['1 GB', formatBytes, 999.6 * MB],
  ['≈1 MB', formatEstimate, 0.2 * MB],
  ['0.1 s', formatClipLength, 1 / 30],
  ['1,440 s', formatClipLength, 1440],
])('writes "%s"', (words, format, value) => {
  expect(format(value)).toBe(words);
});

test('two hours at 4 s are estimated at 25.9 MB and 60 s', () => {
  expect(estimateClip(2 * HOUR, DEFAULT_SETTINGS)).toEqual({ bytes: 25_920_000, seconds: 60 });
});

test('a gap is told in the time that the phone’s clock shows, in its format', () => {
  const startedAt = new Date(2027, 0, 7, 13, 2).getTime();
  const gap = { startedAt, endedAt: startedAt + 7 * MINUTE, reason: 'background' };
  const session = { clockOffsetMs: HOUR };
  expect(gapSentence(session, gap, true)).toBe('Video paused 14:02–14:09 (app in background)');
  expect(gapSentence(session, gap, false)).toContain('2:02 PM–2:09 PM');
});

test('the latest break holds gaps that run into each other, and no pause', () => {
  const gaps = [
    ['background', 0, 1],
    ['call', 2, 3],
    ['screen_locked', 3, 4],
    ['user_pause', 5, 6],
  ].map(([reason, startedAt, endedAt]) => ({ reason, startedAt, endedAt }));
  expect(latestBreak(gaps).map(({ reason }) => reason)).toEqual(['screen_locked', 'call']);
});

test.each(['👨‍👩‍👧‍👦', '🇰🇷', 'e\u0301', '한'.normalize('NFD')])(
  'the length limit keeps %s whole',
  (character) => {
    expect(cleanSubject(character.repeat(61))).toBe(character.repeat(60));
  },
);

test('case, spacing and Unicode form make no new subject, but an accent does', () => {
  expect(subjectKey(' FRANC\u0327AIS  b2')).toBe(subjectKey('Français B2'));
  expect(subjectKey('Maße')).toBe(subjectKey('MASSE'));
  expect(subjectKey('Francais')).not.toBe(subjectKey('Français'));
});

test('chips are the last five subjects of the last twenty sessions', () => {
  const chipsOf = (subjects) => recentSubjects(subjects.map((subject) => ({ subject })));
  expect(chipsOf(['A', '', 'a', 'B', 'C', 'D', 'E', 'F'])).toEqual(['A', 'B', 'C', 'D', 'E']);
  expect(chipsOf([...Array(20).fill('A'), 'B'])).toEqual(['A']);
});
