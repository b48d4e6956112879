import { clipSeconds } from '../../utils/estimate';
import { videoPathsOf } from '../storage/videoPaths';
import { learnFrameSize } from './sizeEstimate';
import { completed, deadlineOf } from './transitions';

const NO_CLIP = { videoPath: null, thumbnailPath: null, videoBytes: 0, videoDurationSec: 0 };

const fieldsOf = (clip) => ({
  frameCount: clip.frameCount,
  videoBytes: clip.bytes,
  videoDurationSec: clip.durationSec,
  thumbnailPath: clip.thumbnailPath,
  landscape: clip.width > clip.height,
});

const unfinishedFieldsOf = (session) => ({
  frameCount: session.frameCount,
  videoBytes: session.videoBytes,
  videoDurationSec: clipSeconds(session.frameCount),
  thumbnailPath: videoPathsOf(session).thumbnailPath,
  clipUnfinished: true,
});

/**
 * Runs `finish`, the capture module's `finalize` or `recover`, and never rejects. Resolves to the
 * finished `clip`, if there is one, and the session `fields` that describe the outcome.
 */
export async function closeClip(session, finish) {
  try {
    const clip = session.videoPath === null ? null : await finish();
    const fields = clip ? fieldsOf(clip) : { ...NO_CLIP, frameCount: session.frameCount };
    return { clip, fields: { ...fields, clipUnfinished: false } };
  } catch {
    // The disk is full or failing. The file is kept as it is, and the next launch finishes it.
    return { clip: null, fields: unfinishedFieldsOf(session) };
  }
}

/** The last step of a session that was ended, given what `closeClip` resolved to. */
export function complete({ repository, notices }, session, { clip, fields }) {
  repository.save(completed({ ...session, ...fields }));
  if (clip) learnFrameSize(repository, clip);
  if (session.endedAt === deadlineOf(session)) notices.show('auto_ended');
}
