import { createFile, MP4BoxBuffer } from 'mp4box';

/** A clip's bytes as mp4box reads them. Each sample has its `data`, `isKey` and `entry` number. */
export function readWithMp4box(bytes) {
  const file = createFile();
  file.onError = (module, message) => {
    throw new Error(`mp4box: ${message}`);
  };
  file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(bytes).buffer, 0));
  file.flush();
  const { isFragmented, videoTracks, duration, timescale } = file.getInfo();
  const [track] = videoTracks;
  return {
    boxes: file.boxes.map(({ type }) => type),
    isFragmented,
    seconds: duration / timescale,
    samples: file.getTrackSamplesInfo(track.id).map((sample) => ({
      data: bytes.subarray(sample.offset, sample.offset + sample.size),
      end: sample.offset + sample.size,
      isKey: sample.is_sync,
      entry: sample.description_index,
    })),
  };
}
