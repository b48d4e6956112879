import dayjs from 'dayjs';
import { MINUTE } from '../constants/limits';
import { newSession } from '../utils/session';

const SUBJECTS = [
  'Biology',
  'Calculus',
  'Biology',
  'French',
  'Calculus',
  'Statistics',
  'Economics',
  '',
];
const NOTES = ['Past paper', 'Chapter 4', 'Flashcards'];
const START_HOURS = [20, 17, 14, 11, 8];

/** Gaps take a key each, so only the newest sessions have any: 10,000 must fit in localStorage. */
const WITH_PAUSES = 100;

/** `count` finished sessions that end by `before`, newest first. The same arguments give the same ones. */
export function sampleHistory(count, before) {
  let seed = 7;
  const random = (below) => (seed = (seed * 48271) % 2147483647) % below;
  const entries = [];

  for (
    let day = dayjs(before).startOf('day');
    entries.length < count;
    day = day.subtract(1, 'day')
  ) {
    const keenness = entries.length < 12 ? 3 : random(6);
    for (const hour of START_HOURS) {
      const startedAt = day.hour(hour).minute(random(40)).valueOf();
      const endedAt = startedAt + (25 + random(85)) * MINUTE + random(60) * 1000;
      if (random(6) >= keenness || endedAt > before || entries.length === count) continue;

      const id = (startedAt / MINUTE).toString(36);
      const pausedMs = entries.length < WITH_PAUSES && random(3) === 0 ? 5 * MINUTE : 0;
      const pauseAt = startedAt + 15 * MINUTE;
      const pause = {
        id: `${id}-1`,
        sessionId: id,
        reason: 'user_pause',
        startedAt: pauseAt,
        endedAt: pauseAt + pausedMs,
      };
      const session = newSession({
        id,
        subject: SUBJECTS[random(SUBJECTS.length)],
        note: NOTES[random(4 * NOTES.length)] ?? '',
        status: 'completed',
        startedAt,
        endedAt,
        pausedMs,
        studiedMs: endedAt - startedAt - pausedMs,
      });
      entries.push(pausedMs ? { session, gaps: [pause] } : { session });
    }
  }
  return entries;
}
