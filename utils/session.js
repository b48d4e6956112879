import { DEFAULT_SETTINGS } from '../constants/settings';
import { clamp } from './numbers';

/** Safe in a file name and a storage key. */
export const newId = (now) => `${now.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;

/** A session with every field present. docs/formats.md says what each one means. */
export const newSession = (fields) => ({
  id: fields.id ?? newId(fields.startedAt),
  subject: '',
  note: '',
  endedAt: null,
  pausedMs: 0,
  pauseStartedAt: null,
  studiedMs: 0,
  status: 'recording',
  videoEnabled: false,
  intervalSec: DEFAULT_SETTINGS.intervalSec,
  camera: DEFAULT_SETTINGS.defaultCamera,
  frameCount: 0,
  videoPath: null,
  videoBytes: 0,
  videoDurationSec: 0,
  thumbnailPath: null,
  landscape: false,
  clockInClip: false,
  clockOffsetMs: 0,
  origin: 'timed',
  edited: false,
  ...fields,
});

export const isFinished = ({ status }) => status === 'completed' || status === 'interrupted';

/** A session's timestamps ignore changes to the phone's clock. These two cross that offset. */
export const toSessionTime = (session, wallTime) => wallTime - session.clockOffsetMs;
export const toWallTime = (session, sessionTime) => sessionTime + session.clockOffsetMs;

/** The start, as it is shown to the student. */
export const wallStart = (session) => toWallTime(session, session.startedAt);

/** `now` is in session time, and is needed only while the session runs. */
export const wallSpan = (session, now) => Math.max(0, (session.endedAt ?? now) - session.startedAt);

/** Only the student's own pauses count against studied time: a lock or a call does not. */
export function studiedTime(session, now) {
  const span = wallSpan(session, now);
  const openPause =
    session.pauseStartedAt === null ? 0 : (session.endedAt ?? now) - session.pauseStartedAt;
  return clamp(span - session.pausedMs - openPause, 0, span);
}
