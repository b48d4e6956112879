import { CLIP_FPS, MAX_SESSION_MS, SECOND } from '../../constants/limits';
import { createAnchorLog } from './anchorLog';
import { closeClip } from './completion';

/** A running session's clip and the times of its frames. All its work goes through the queue. */
export function createClip({ timelapse, repository }, queue, { session, anchors: storedAnchors }) {
  const { videoPath, intervalSec } = session;
  const anchors = createAnchorLog(repository, session, storedAnchors);
  let size = { frameCount: session.frameCount, videoBytes: session.videoBytes };
  // Ahead of the frame count by as many frames as a lagging encoder holds.
  let nextIndex = session.frameCount;
  let isOpen = false;

  function measure({ frameCount, bytes, frameIndex = frameCount - 1 }) {
    size = { frameCount, videoBytes: bytes };
    nextIndex = frameIndex + 1;
  }

  async function create(firstStill) {
    const { width, height } = await timelapse.frameSize(firstStill);
    const maxFrames = Math.ceil(MAX_SESSION_MS / (intervalSec * SECOND));
    await timelapse.open(videoPath, width, height, CLIP_FPS, { maxFrames });
    return { frameCount: 0, bytes: 0 };
  }

  // The file knows best whether there is a clip to continue: the stored count can be a kill behind.
  const open = (still) =>
    timelapse
      .reopen(videoPath)
      .catch((error) => (error.code === 'ERR_NO_CLIP' ? create(still) : Promise.reject(error)));

  async function rest() {
    if (isOpen) measure(await timelapse.rest());
  }

  async function add(uri, time, caption) {
    if (!isOpen) measure(await open(uri));
    isOpen = true;
    // The time is stored first, so that no kill leaves a frame without one.
    await anchors.note(nextIndex, time);
    try {
      measure(await timelapse.appendFrame(uri, { caption }));
    } catch (error) {
      await rest();
      throw error;
    }
    // If the encoder had to be replaced, it took its frames with it and this one moved up.
    await anchors.note(nextIndex - 1, time);
  }

  async function close() {
    await anchors.seal();
    const recover = () => timelapse.recover(videoPath);
    const finalize = () => timelapse.finalize().catch(recover);
    return closeClip({ ...session, ...size }, isOpen ? finalize : recover);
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
