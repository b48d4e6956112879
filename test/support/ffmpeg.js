// ffmpeg and ffprobe as independent readers of our clips. Each takes the path of a file.
import { spawnSync } from 'node:child_process';

/** Runs the tool and gives its output. Any error that it prints is thrown, even if it carries on. */
function run(tool, args, input) {
  const { error, status, stdout, stderr } = spawnSync(tool, ['-v', 'error', ...args.flat()], {
    input,
    maxBuffer: Infinity,
  });
  if (status !== 0 || stderr.length > 0) throw new Error(`${tool}: ${stderr ?? error.message}`);
  return stdout;
}

export const ffmpeg = (args, input) => run('ffmpeg', args, input);

/** What ffprobe makes of a clip. `width` and `height` are as shown, after any rotation. */
export function probeClip(path) {
  const report = run('ffprobe', [
    ['-count_packets', '-show_streams', '-show_format', '-of', 'json', path],
  ]);
  const { streams, format } = JSON.parse(report);
  const [video] = streams;
  const rotation = video.side_data_list?.find((data) => data.rotation)?.rotation ?? 0;
  const isTurned = rotation % 180 !== 0;
  const [ticks, ticksPerFrame] = video.avg_frame_rate.split('/');
  return {
    codec: video.codec_name,
    width: isTurned ? video.height : video.width,
    height: isTurned ? video.width : video.height,
    rotation,
    pixelFormat: video.pix_fmt,
    colourSpace: video.color_space,
    fps: ticks / ticksPerFrame,
    frames: Number(video.nb_read_packets),
    seconds: Number(format.duration),
    bytes: Number(format.size),
  };
}

/** Decodes the whole clip, throwing on any error, and gives a checksum of each picture. */
export const decodeClip = (path) =>
  ffmpeg(['-i', path, '-f', 'framecrc', '-'])
    .toString()
    .match(/0x[0-9a-f]{8}/g) ?? [];

/**
 * Frames as a player shows them, scaled to `width` × `height`: all of them, or just `frameIndex`.
 * Each is `{ width, height, rgb, at(x, y) }`, where `at` gives `[red, green, blue]`.
 */
export function readPictures(path, { width, height, frameIndex }) {
  const select = frameIndex === undefined ? '' : `select=eq(n\\,${frameIndex}),`;
  const all = ffmpeg([
    [
      '-i',
      path,
      '-vf',
      `${select}scale=${width}:${height}:flags=area+accurate_rnd+full_chroma_int`,
    ],
    ['-fps_mode', 'passthrough', '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'],
  ]);
  const length = width * height * 3;
  return Array.from({ length: all.length / length }, (_, index) => {
    const rgb = all.subarray(index * length, (index + 1) * length);
    const at = (x, y) => [0, 1, 2].map((c) => rgb[(Math.floor(y) * width + Math.floor(x)) * 3 + c]);
    return { width, height, rgb, at };
  });
}
