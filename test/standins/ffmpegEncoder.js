import { codedError } from '../../modules/timelapse/src/errors';
import { ffmpeg } from '../support/ffmpeg';
import { drawPixels } from './drawPixels';
import { toPackets } from './packets';
import { startX264 } from './x264';

// Tests show the same few stills again and again, and starting ffmpeg is the slow part.
const decoded = new Map();

function decode(uri) {
  if (decoded.has(uri)) return decoded.get(uri);
  try {
    const jpeg = Buffer.from(uri.split(',')[1], 'base64');
    const ppm = ffmpeg(
      ['-f', 'jpeg_pipe', '-i', '-', '-c:v', 'ppm', '-f', 'image2pipe', '-'],
      jpeg,
    );
    const [header, width, height] = /^P6\n(\d+) (\d+)\n255\n/.exec(ppm.toString('latin1', 0, 32));
    decoded.set(uri, { width: +width, height: +height, rgb: ppm.subarray(header.length) });
    return decoded.get(uri);
  } catch (cause) {
    throw codedError('ERR_UNREADABLE_STILL', 'The still is not a JPEG.', cause);
  }
}

/**
 * An encoder that makes real H.264 from `data:` URIs, with the fake encoder's `lag`, `framing` and
 * `refusesPortrait`. Its key frames come at the interval given to `start`.
 */
export function createFfmpegEncoder({
  lag = 0,
  framing = 'lengthPrefixed',
  refusesPortrait = false,
  profile = 'high',
} = {}) {
  let run = null;

  async function stop() {
    const ending = run;
    run = null;
    await ending?.codec.stop();
    return ending?.inside.flat() ?? [];
  }

  return {
    async measure(uri) {
      const { width, height } = decode(uri);
      return { width, height };
    },

    async start(settings) {
      await stop();
      if (refusesPortrait && settings.height > settings.width && !settings.quarterTurn) {
        throw codedError('ERR_UNSUPPORTED_SIZE', 'No portrait sizes.');
      }
      run = { settings, codec: startX264(settings, profile), inside: [], frames: 0 };
    },

    async encode(uri, { picture, labels }) {
      if (!run) throw codedError('ERR_ENCODER', 'Not started.');
      const { settings, codec, inside } = run;
      const isFirst = run.frames++ === 0;
      const units = await codec.encode(drawPixels(decode(uri), { ...settings, picture, labels }));
      inside.push(toPackets(units, framing, isFirst));
      return inside.length > lag ? inside.shift() : [];
    },

    stop,

    async thumbnail(uri, frame) {
      const raw = ['-f', 'rawvideo', '-pix_fmt', 'rgb24', '-s', `${frame.width}x${frame.height}`];
      const rgb = drawPixels(decode(uri), frame);
      return new Uint8Array(ffmpeg([raw, '-i', '-', '-q:v', '3', '-f', 'mjpeg', '-'], rgb));
    },
  };
}
