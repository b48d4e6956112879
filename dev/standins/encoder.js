import { codedError } from '../../modules/timelapse/src/errors';
import { codedSize } from '../../modules/timelapse/src/mp4/sampleBoxes';
import { createQueue } from '../../utils/queue';
import { drawFrame } from './drawFrame';
import { toVideoFrame } from './toVideoFrame';

const BASELINE_720P = 'avc1.42001f';

const canvasOf = (width, height) =>
  new OffscreenCanvas(width, height).getContext('2d', { alpha: false, willReadFrequently: true });

/** `fetch` takes a `data:` URI too, but spends longer on it than the decoder does on the JPEG. */
async function load(uri) {
  if (!uri.startsWith('data:')) return (await fetch(uri)).blob();
  const text = atob(uri.slice(uri.indexOf(',') + 1));
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at += 1) bytes[at] = text.charCodeAt(at);
  return new Blob([bytes]);
}

function packetOf(chunk) {
  const data = new Uint8Array(chunk.byteLength);
  chunk.copyTo(data);
  return { data, annexB: true, parameterSets: [] };
}

/** The encoder on WebCodecs. It sets no timer, so it works on while a test has frozen them. */
export function createBrowserEncoder() {
  const queue = createQueue();
  let decoded = null;
  let run = null;

  /** A still is measured and then encoded, so the last one is kept decoded. */
  async function decode(uri) {
    if (decoded?.uri === uri) return decoded.bitmap;
    try {
      const bitmap = await createImageBitmap(await load(uri));
      decoded?.bitmap.close();
      decoded = { uri, bitmap };
      return bitmap;
    } catch (cause) {
      throw codedError('ERR_UNREADABLE_STILL', 'The still is not a picture.', cause);
    }
  }

  function release() {
    if (run && run.codec.state !== 'closed') run.codec.close();
    run = null;
  }

  async function measure(uri) {
    const { width, height } = await decode(uri);
    return { width, height };
  }

  async function start(settings) {
    release();
    const [width, height] = codedSize(settings);
    const config = {
      codec: BASELINE_720P,
      width,
      height,
      bitrate: settings.bitRate,
      framerate: settings.fps,
      avc: { format: 'annexb' },
    };
    if (!(await VideoEncoder.isConfigSupported(config)).supported) {
      throw codedError('ERR_UNSUPPORTED_SIZE', `No H.264 encoder takes ${width}×${height}.`);
    }
    const packets = [];
    // A failure also rejects the flush that follows each frame, which is where it is reported.
    const codec = new VideoEncoder({
      output: (chunk) => packets.push(packetOf(chunk)),
      error() {},
    });
    codec.configure(config);
    run = { codec, packets, settings, context: canvasOf(width, height) };
  }

  async function encode(uri, { frameIndex, keyFrame, picture, labels }) {
    if (!run) throw new Error('The encoder has not been started.');
    const { codec, packets, settings, context } = run;
    drawFrame(context, await decode(uri), { ...settings, picture, labels });
    const duration = 1e6 / settings.fps;
    const frame = toVideoFrame(context, { timestamp: frameIndex * duration, duration });
    try {
      codec.encode(frame, { keyFrame });
    } finally {
      frame.close();
    }
    await codec.flush();
    return packets.splice(0);
  }

  function stop() {
    release();
    return [];
  }

  async function thumbnail(uri, frame) {
    const context = canvasOf(frame.width, frame.height);
    context.imageSmoothingQuality = 'high';
    drawFrame(context, await decode(uri), frame);
    const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
    return new Uint8Array(await jpeg.arrayBuffer());
  }

  /** As on a phone, calls run one at a time and every failure has one of our codes. */
  const call =
    (action) =>
    (...args) =>
      queue
        .run(() => action(...args))
        .catch((error) => {
          throw typeof error.code === 'string'
            ? error
            : codedError('ERR_ENCODER', error.message, error);
        });

  return {
    measure: call(measure),
    start: call(start),
    encode: call(encode),
    stop: call(stop),
    thumbnail: call(thumbnail),
  };
}
