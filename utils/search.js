import { subjectLabel } from './subjects';

const ACCENTS = /[\u0300-\u036f]/g;

// Decomposing lets "algebre" find "Algèbre", and a half-typed Korean syllable find the whole one.
const plain = (text) => text.normalize('NFKD').toUpperCase().replace(ACCENTS, '');

// Each letter typed searches again, and a session that changes is a new object.
const plainTexts = new WeakMap();

function plainTextOf(session) {
  if (!plainTexts.has(session)) {
    plainTexts.set(session, plain(`${subjectLabel(session.subject)} ${session.note}`));
  }
  return plainTexts.get(session);
}

/** Does the slow part of a first search ahead of it. */
export const prepareSearch = (sessions) => sessions.forEach(plainTextOf);

/** The sessions whose subject and note hold every word of the query between them. */
export function searchSessions(sessions, query) {
  const words = plain(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return sessions;
  return sessions.filter((session) => words.every((word) => plainTextOf(session).includes(word)));
}
