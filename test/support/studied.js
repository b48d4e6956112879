import { sumOf } from '../../utils/numbers';
import { newSession, studiedTime } from '../../utils/session';

/** A completed session, with the studied time that its fields come to. */
export function finishedSession(fields) {
  const session = newSession({ status: 'completed', ...fields });
  return { ...session, studiedMs: fields.studiedMs ?? studiedTime(session) };
}

/**
 * A finished session and its gaps, as the repository saves them. Times are what the phone's
 * clock showed, as anything that `Date` reads, and each of `pauses` is `[from, to]`.
 */
export function studied(from, to, { pauses = [], clockOffsetMs = 0, ...fields } = {}) {
  const span = (start, end) => ({
    startedAt: new Date(start) - clockOffsetMs,
    endedAt: new Date(end) - clockOffsetMs,
  });
  const paused = pauses.map((pause) => span(...pause));
  const session = finishedSession({
    ...span(from, to),
    pausedMs: sumOf(paused, (pause) => pause.endedAt - pause.startedAt),
    clockOffsetMs,
    ...fields,
  });
  return {
    session,
    gaps: paused.map((pause, index) => ({
      ...pause,
      id: `${session.id}-${index}`,
      sessionId: session.id,
      reason: 'user_pause',
    })),
  };
}
