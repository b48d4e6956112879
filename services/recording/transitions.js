/**
 * Every change of a session's status, as pure functions. All times are session time.
 *
 *   recording <-> paused
 *   either -> finalizing -> completed    at End, or after 12 hours
 *   either -> interrupted -> either      at the launch after a kill, and on continuing
 */
import { MAX_SESSION_MS } from '../../constants/limits';
import { newSession, studiedTime } from '../../utils/session';
import { cleanSubject } from '../../utils/text';
import { videoPathsOf } from '../storage/videoPaths';

export const deadlineOf = (session) => session.startedAt + MAX_SESSION_MS;

// The path is stored before the file exists, so that recovery knows where to look.
const withClipPath = (session) =>
  session.videoEnabled && session.videoPath === null
    ? { ...session, videoPath: videoPathsOf(session).videoPath, frameCount: 0 }
    : session;

export const started = ({ subject = '', ...choices }, at) =>
  withClipPath(newSession({ ...choices, subject: cleanSubject(subject), startedAt: at }));

export const paused = (session, at) => ({ ...session, status: 'paused', pauseStartedAt: at });

export const resumed = (session, at) => ({
  ...session,
  status: 'recording',
  pausedMs: session.pausedMs + at - (session.pauseStartedAt ?? at),
  pauseStartedAt: null,
});

/** Stops the clock for good, and closes an open pause. */
export function stopped(session, at) {
  const endedAt = Math.min(at, deadlineOf(session));
  const ended = { ...resumed(session, endedAt), status: 'finalizing', endedAt };
  return { ...ended, studiedMs: studiedTime(ended) };
}

export const completed = (session) => ({ ...session, status: 'completed' });

export const interrupted = (session, at) => ({
  ...stopped(session, at),
  status: 'interrupted',
  recovery: { wasPaused: session.status === 'paused' },
});

/** An interrupted session as it was at its last sign of life. */
export function revived(session) {
  const { endedAt, recovery } = session;
  const running = withClipPath({
    ...session,
    status: 'recording',
    endedAt: null,
    lastAliveAt: endedAt,
    recovery: null,
  });
  return recovery.wasPaused ? paused(running, endedAt) : running;
}
