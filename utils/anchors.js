/**
 * Anchors say when each frame of a clip was taken. One is `[frameIndex, time, intervalMs, strides]`:
 * a frame, its session time, and a base-36 digit for each frame after it, which counts the
 * intervals since the frame before. The last digit repeats, so an unbroken rhythm is "1", one
 * skipped still is "1121", and every other still skipped is "2". Skips at random cost about one
 * character a frame.
 */
import { lastIndexWhere } from './bisect';

const RADIX = 36;

// Keeps a look-up short, and the last anchor cheap to store again as it grows.
const MOST_STRIDES = 300;

const lastOrFirst = (count, passes) => Math.max(0, lastIndexWhere(count, passes));

/** The session time at which a frame was taken. There must be at least one anchor. */
export function frameTime(anchors, frameIndex) {
  const nearest = lastOrFirst(anchors.length, (index) => anchors[index][0] <= frameIndex);
  const [firstFrame, time, intervalMs, strides] = anchors[nearest];
  const framesOn = frameIndex - firstFrame;
  const spelled = strides.slice(0, framesOn);
  let intervals = (framesOn - spelled.length) * parseInt(strides.slice(-1), RADIX);
  for (const digit of spelled) intervals += parseInt(digit, RADIX);
  return time + intervals * intervalMs;
}

/** The last frame taken at or before a session time, or 0 if there is none. */
export const frameAt = (anchors, time, frameCount) =>
  lastOrFirst(frameCount, (frameIndex) => frameTime(anchors, frameIndex) <= time);

/**
 * The anchors of a clip whose last frame is `frameIndex`, taken at `time`. Whatever was noted of
 * that frame or later ones is replaced. Gives back the same array when it already says so.
 */
export function withFrame(anchors, frameIndex, time, intervalMs) {
  if (anchors.length === 0) return [[frameIndex, time, intervalMs, '1']];
  const [firstFrame, firstTime, , strides] = anchors[anchors.length - 1];
  if (firstFrame <= frameIndex && frameTime(anchors, frameIndex) === time) return anchors;

  const earlier = anchors.slice(0, -1);
  if (firstFrame >= frameIndex) return withFrame(earlier, frameIndex, time, intervalMs);

  const position = frameIndex - firstFrame - 1;
  const stride = (time - frameTime(anchors, frameIndex - 1)) / intervalMs;
  const fitsDigit = Number.isInteger(stride) && stride > 0 && stride < RADIX;
  if (!fitsDigit || position >= MOST_STRIDES) {
    return [...anchors, [frameIndex, time, intervalMs, '1']];
  }
  const spelled = strides.padEnd(position, strides.slice(-1)).slice(0, position);
  return [...earlier, [firstFrame, firstTime, intervalMs, spelled + stride.toString(RADIX)]];
}
