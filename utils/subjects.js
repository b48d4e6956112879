import { foldText } from './text';

export const subjectLabel = (subject) => subject || 'No subject';

// A history repeats a few subjects thousands of times, and folding is the slow part of a filter.
const keys = new Map();

/** Subjects with the same key are one subject in chips, the filter and totals. */
export function subjectKey(subject) {
  if (!keys.has(subject)) keys.set(subject, foldText(subject));
  return keys.get(subject);
}

/** Each subject once, the blank one too, in the order and spelling in which it first appears. */
export function distinctSubjects(sessions) {
  const found = new Map();
  for (const { subject } of sessions) {
    const key = subjectKey(subject);
    if (!found.has(key)) found.set(key, subject);
  }
  return [...found.values()];
}

/** Setup's chips: the last 5 subjects of the last 20 sessions, which come newest first. */
export const recentSubjects = (sessions) =>
  distinctSubjects(sessions.slice(0, 20)).filter(Boolean).slice(0, 5);
