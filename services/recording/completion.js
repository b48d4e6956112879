import { clipSeconds } from '../../utils/estimate';
import { learnFrameSize } from './sizeEstimate';
import { completed } from './transitions';

const NO_CLIP = { videoPath: null, thumbnailPath: null, videoBytes: 0, videoDurationSec: 0 };

const fieldsOf = (clip) => ({
  frameCount: clip.frameCount,
  videoBytes: clip.bytes,
  videoDurationSec: clip.durationSec,
  thumbnailPath: clip.thumbnailPath,
  landscape: clip.width > clip.height,
});

/**
 * Runs `finish`, the capture module's `finalize` or `recover`, and never rejects. Resolves to the
 * finished `clip`, if there is one, and the session `fields` that describe the outcome.
 */
export async function closeClip({ videoPath, frameCount, videoBytes }, finish) {
  try {
    const clip = videoPath === null ? null : await finish();
    const fields = clip ? fieldsOf(clip) : { ...NO_CLIP, frameCount };
    return { clip, fields: { ...fields, clipUnfinished: false } };
  } catch {
    // The disk is full or failing. The file plays as it is, and the next launch finishes it.
    const videoDurationSec = clipSeconds(frameCount);
    return {
      clip: null,
      fields: { frameCount, videoBytes, videoDurationSec, clipUnfinished: true },
    };
  }
}

/** The last step of a session that was ended, given what `closeClip` resolved to. */
export function complete(repository, session, { clip, fields }) {
  repository.save(completed({ ...session, ...fields }));
  if (clip) learnFrameSize(repository, clip);
}
