import { codedError } from '../../modules/timelapse/src/errors';
import { toPackets } from './packets';

const SPS = [0x67, 0x42, 0xc0, 0x1f, 0xda, 0x01, 0x40, 0x16, 0xe4];
const PPS = [0x68, 0xce, 0x0f, 0xc8];
const JPEG = { start: [0xff, 0xd8], end: [0xff, 0xd9] };
const PADDING = 0xff;

const portraitUnlessNamed = (uri) => {
  const [, width = 720, height = 1280] = /(\d+)x(\d+)/.exec(uri) ?? [];
  return { width: Number(width), height: Number(height) };
};

/** The URI of the still that the fake encoder made this slice from. */
export const stillOf = (slice) => Buffer.from(slice.subarray(1, slice.indexOf(PADDING))).toString();

/**
 * A quick encoder whose packets are laid out like H.264 but hold the still's URI for a picture.
 * Any URI is a still. It is 720x1280 unless it names another size that way, and cannot be read if
 * it contains "unreadable".
 *
 * `lag` is how many frames stay inside until `stop`. `framing` is one of `FRAMINGS` in packets.js.
 * `levelOf(start)` gives the level in the SPS of the nth start, for codecs that come back changed.
 */
export function createFakeEncoder({
  frameBytes = 64,
  lag = 0,
  framing = 'lengthPrefixed',
  refusesPortrait = false,
  levelOf = () => 31,
  sizeOf = portraitUnlessNamed,
} = {}) {
  const counts = { measure: 0, start: 0, encode: 0, stop: 0, thumbnail: 0 };
  const last = {};
  const faults = {};
  let codec = null;

  const call =
    (name, action) =>
    async (...args) => {
      counts[name] += 1;
      last[name] = args;
      if (faults[name]?.count > 0) {
        faults[name].count -= 1;
        return faults[name].strike();
      }
      return action(...args);
    };

  function measure(uri) {
    if (uri.includes('unreadable')) throw codedError('ERR_UNREADABLE_STILL', 'Not a JPEG.');
    return sizeOf(uri);
  }

  function start({ width, height, quarterTurn }) {
    codec = null;
    if (refusesPortrait && height > width && !quarterTurn) {
      throw codedError('ERR_UNSUPPORTED_SIZE', 'No portrait sizes.');
    }
    const sps = Uint8Array.from(SPS);
    sps[3] = levelOf(counts.start);
    codec = { parameterSets: [sps, Uint8Array.from(PPS)], inside: [], frames: 0 };
  }

  function encode(uri, { keyFrame }) {
    if (!codec) throw codedError('ERR_ENCODER', 'Not started.');
    measure(uri);
    const isFirst = codec.frames++ === 0;
    const name = Buffer.from(uri);
    const slice = new Uint8Array(Math.max(frameBytes, name.length + 2)).fill(PADDING);
    slice[0] = keyFrame || isFirst ? 0x65 : 0x41;
    slice.set(name, 1);
    const parameterSets = keyFrame || isFirst ? codec.parameterSets : [];
    codec.inside.push(toPackets([...parameterSets, slice], framing, isFirst));
    return codec.inside.length > lag ? codec.inside.shift() : [];
  }

  function stop() {
    const packets = codec?.inside.flat() ?? [];
    codec = null;
    return packets;
  }

  function thumbnail(uri) {
    measure(uri);
    return Uint8Array.from([...JPEG.start, ...Buffer.from(uri), ...JPEG.end]);
  }

  return {
    measure: call('measure', measure),
    start: call('start', start),
    encode: call('encode', encode),
    stop: call('stop', stop),
    thumbnail: call('thumbnail', thumbnail),

    /** How often each function was called, and the arguments of its last call. */
    counts,
    last,
    isRunning: () => codec !== null,
    /** The next `count` calls of that function reject. */
    fail(name, count = 1, code = 'ERR_ENCODER') {
      faults[name] = { count, strike: () => Promise.reject(codedError(code, `${name} failed.`)) };
    },
    /** The next `count` calls of that function never answer. */
    hang(name, count = 1) {
      faults[name] = { count, strike: () => new Promise(() => {}) };
    },
  };
}
