import { searchSessions } from '../../../utils/search';
import { finished } from './sessions';

const SESSIONS = [
  ['Organic chemistry', 'Past paper 2'],
  ['Algèbre', 'Chapter 4\nmatrices'],
  ['한국어', ''],
  ['C++ (pointers)', '📚'],
  ['', 'past tense'],
].map(([subject, note]) => finished({ subject, note }));

test.each([
  ['part of a subject, in any case', 'CHEM', ['Organic chemistry']],
  ['a note', 'past', ['Organic chemistry', '']],
  ['words from subject and note, in any order', ' paper   organic ', ['Organic chemistry']],
  ['a word without its accents', 'algebre', ['Algèbre']],
  ['a word in another Unicode form', 'Algèbre'.normalize('NFD'), ['Algèbre']],
  ['a Korean syllable that is half typed', '한구', ['한국어']],
  ['signs, as plain text', 'c++ (', ['C++ (pointers)']],
  ['an emoji', '📚', ['C++ (pointers)']],
  ['the words shown for a blank subject', 'no subject', ['']],
  ['nothing when one word is missing', 'organic matrices', []],
])('finds %s', (_, query, subjects) => {
  expect(searchSessions(SESSIONS, query).map(({ subject }) => subject)).toEqual(subjects);
});

test('leaves the list as it is for a blank query', () => {
  expect(searchSessions(SESSIONS, '  ')).toBe(SESSIONS);
});

test('finds a session by its new note, and no longer by its old one', () => {
  const edited = [{ ...searchSessions(SESSIONS, 'paper')[0], note: 'Flashcards' }];
  expect(searchSessions(edited, 'flash')).toEqual(edited);
  expect(searchSessions(edited, 'paper')).toEqual([]);
});
