import { formatClock, formatFullDate } from '../../utils/format';
import { studiedTime, toWallTime } from '../../utils/session';

/** The words of the clock in the clip for a frame taken at `time`, or nothing when it is off. */
export function captionAt(session, time) {
  if (!session.clockInClip) return undefined;
  return {
    time: formatClock(studiedTime(session, time)),
    subject: session.subject,
    date: formatFullDate(toWallTime(session, time)),
  };
}
