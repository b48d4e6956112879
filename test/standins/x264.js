import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { splitLengthPrefixed } from '../../modules/timelapse/src/h264/units';

// FLV is the simplest stream that says where a frame ends without waiting for the next one.
const FLV = { headerBytes: 13, tagHeaderBytes: 11, tagFooterBytes: 4, video: 9, units: 1 };

async function* framesIn(stream) {
  let bytes = Buffer.alloc(0);
  let at = FLV.headerBytes;
  for await (const chunk of stream) {
    bytes = Buffer.concat([bytes, chunk]);
    while (at + FLV.tagHeaderBytes <= bytes.length) {
      const end = at + FLV.tagHeaderBytes + bytes.readUIntBE(at + 1, 3);
      if (end > bytes.length) break;
      const body = bytes.subarray(at + FLV.tagHeaderBytes, end);
      const isFrame = bytes[at] === FLV.video && body[1] === FLV.units;
      at = end + FLV.tagFooterBytes;
      if (isFrame) yield splitLengthPrefixed(body.subarray(5));
    }
  }
}

/** A running libx264: an upright RGB frame in, its NAL units out, with SPS and PPS on key frames. */
export function startX264({ width, height, quarterTurn, fps, bitRate, keyFrameInterval }, profile) {
  const turn = quarterTurn ? 'transpose=cclock,' : '';
  const options = [
    ['-v', 'error', '-probesize', '32', '-f', 'rawvideo', '-pix_fmt', 'rgb24'],
    ['-s', `${width}x${height}`, '-r', fps, '-i', '-'],
    ['-vf', `${turn}scale=out_color_matrix=bt709,format=yuv420p`, '-colorspace', 'bt709'],
    [
      '-c:v',
      'libx264',
      '-preset',
      'superfast',
      '-tune',
      'zerolatency',
      '-threads',
      1,
      '-profile:v',
      profile,
    ],
    [
      '-b:v',
      bitRate,
      '-g',
      keyFrameInterval,
      '-x264-params',
      'repeat-headers=1:scenecut=0:slices=2',
    ],
    ['-flush_packets', 1, '-f', 'flv', '-'],
  ];
  const child = spawn('ffmpeg', options.flat(), { stdio: ['pipe', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const frames = framesIn(child.stdout);

  return {
    async encode(rgb) {
      child.stdin.write(rgb);
      return (await frames.next()).value;
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
