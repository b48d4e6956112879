import { HOUR } from '../../../constants/limits';
import { newSession } from '../../../utils/session';

/** Filmed sessions from before the test clock's first moment, newest first. */
export const oldSessions = (count) =>
  Array.from({ length: count }, (_, age) => {
    const startedAt = Date.UTC(2027, 0, 1) - age * 3 * HOUR;
    const id = `${startedAt.toString(36)}-00000000`;
    return newSession({
      id,
      startedAt,
      endedAt: startedAt + 2 * HOUR,
      lastAliveAt: startedAt + 2 * HOUR,
      studiedMs: 2 * HOUR,
      status: 'completed',
      subject: 'Organic chemistry',
      note: 'Reaction mechanisms, and the past paper from June.',
      videoEnabled: true,
      frameCount: 1800,
      videoPath: `videos/${id}.mp4`,
      thumbnailPath: `videos/${id}.jpg`,
      videoBytes: 26_000_000,
      videoDurationSec: 60,
    });
  });
