// A shorter clip is mostly its one key frame, which says little about a long one.
const FEWEST_FRAMES = 30;

/** Folds a finished clip into the running average of bytes a frame, weighted by frames. */
export function learnFrameSize(repository, { frameCount, frameBytes }) {
  if (frameCount < FEWEST_FRAMES) return;
  const { bytesPerFrameEstimate, estimateFrames } = repository.state.getState().settings;
  const frames = estimateFrames + frameCount;
  const bytes = bytesPerFrameEstimate * estimateFrames + frameBytes;
  repository.saveSettings({ bytesPerFrameEstimate: bytes / frames, estimateFrames: frames });
}
