import dayjs from 'dayjs';
import { HOUR } from '../constants/limits';
import { formatCount, formatFullDate, formatSpan, formatTimeOfDay } from './format';
import { sumOf } from './numbers';
import { toWallTime, wallStart } from './session';
import { limitText } from './text';

/** What sets a session apart from one that was timed here from start to end, as badges. */
export const sessionMarks = (session) =>
  [
    session.status === 'interrupted' && { label: 'Interrupted', tone: 'gap' },
    session.edited && { label: 'Edited', tone: 'accent' },
    session.origin === 'imported' && { label: 'Imported', tone: 'accent' },
  ].filter(Boolean);

/** "14:02:36" or "2:02:36 PM", for a time in a session. */
export const exactTimeOfDay = (session, time, uses24HourClock) =>
  dayjs(toWallTime(session, time)).format(uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss A');

/** "7 Jan 2027, 14:02" */
export function startWords(session, uses24HourClock) {
  const start = wallStart(session);
  return `${formatFullDate(start)}, ${formatTimeOfDay(start, uses24HourClock)}`;
}

// What some file system forbids, what means something in a URI, and what turns text around.
const UNSAFE_IN_NAME = /[\0-\x1f\x7f-\x9f/\\:*?"<>|%#\u200e\u200f\u202a-\u202e\u2066-\u2069\s]+/g;

// At three bytes each, this many leave room for the rest within a file name's 255.
const MOST_NAME_UNITS = 64;

const namePart = (text) =>
  limitText(text.replace(UNSAFE_IN_NAME, ' '), MOST_NAME_UNITS, MOST_NAME_UNITS).trim();

/** "Deskreel 2027-01-07 14.02 Organic chemistry.mp4". Such names sort by date. */
export function clipFileName(session) {
  const started = dayjs(wallStart(session)).format('YYYY-MM-DD HH.mm');
  return `${`Deskreel ${started} ${namePart(session.subject)}`.replace(/[. ]+$/, '')}.mp4`;
}

/** "128 sessions · 214 h". From ten hours on, the minutes are left out. */
export function tallyWords(sessions) {
  const ms = sumOf(sessions, (session) => session.studiedMs);
  const shown = ms < 10 * HOUR ? ms : ms - (ms % HOUR);
  return `${formatCount(sessions.length, 'session')} · ${formatSpan(shown)}`;
}
