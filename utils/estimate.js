import { CLIP_FPS, SECOND } from '../constants/limits';

export const clipSeconds = (frameCount) => frameCount / CLIP_FPS;

/** The size and length of the clip that filming for `durationMs` would give. */
export function estimateClip(durationMs, { intervalSec, bytesPerFrameEstimate }) {
  const frames = durationMs / SECOND / intervalSec;
  return { bytes: frames * bytesPerFrameEstimate, seconds: clipSeconds(frames) };
}
