import { CLIP_FPS, MAX_SESSION_MS, SECOND } from '../../constants/limits';
import { createAnchorLog } from './anchorLog';
import { closeClip } from './completion';

/** A running session's clip and the times of its frames. All its work goes through the queue. */
export function createClip({ timelapse, repository, queue }, session, storedAnchors) {
  const { videoPath, intervalSec } = session;
  const anchors = createAnchorLog(repository, session, storedAnchors);
  let size = { frameCount: session.frameCount, videoBytes: session.videoBytes };
  // Ahead of the frame count by as many frames as a lagging encoder holds.
  let nextIndex = session.frameCount;
  let isOpen = false;

  function measure({ frameCount, bytes, pending = 0 }) {
    size = { frameCount, videoBytes: bytes };
    nextIndex = frameCount + pending;
  }

  async function open(firstStill) {
    if (size.frameCount > 0) {
      measure(await timelapse.reopen(videoPath));
    } else {
      const { width, height } = await timelapse.frameSize(firstStill);
      const maxFrames = Math.ceil(MAX_SESSION_MS / (intervalSec * SECOND)) + 1;
      await timelapse.open(videoPath, width, height, CLIP_FPS, { maxFrames });
    }
    isOpen = true;
  }

  async function rest() {
    if (isOpen) measure(await timelapse.rest());
  }

  async function add(uri, time, caption) {
    if (!isOpen) await open(uri);
    // The time is stored first, so that no kill leaves a frame without one.
    await anchors.note(nextIndex, time);
    try {
      measure(await timelapse.appendFrame(uri, { caption }));
    } catch (error) {
      await rest();
      throw error;
    }
    // An encoder that had to be replaced took its frames with it, and this one moved up.
    await anchors.note(nextIndex - 1, time);
  }

  async function close() {
    const wasOpen = isOpen;
    isOpen = false;
    await anchors.seal();
    return closeClip({ videoPath, ...size }, () =>
      wasOpen ? timelapse.finalize() : timelapse.recover(videoPath),
    );
  }

  return {
    /** The `frameCount` and `videoBytes` that are in the file. */
    size: () => size,
    add: (uri, time, caption) => queue.run(() => add(uri, time, caption)),
    /** Lets the encoder go for the length of a gap. */
    rest: () => queue.run(rest),
    /** Resolves as `closeClip` does. */
    close: () => queue.run(close),
  };
}
