import { createTimelapse } from '../../../modules/timelapse';
import { splitLengthPrefixed } from '../../../modules/timelapse/src/h264/units';
import { createTestClock } from '../../standins/clock';
import { createFakeEncoder, stillOf } from '../../standins/encoder';
import { createMemoryFiles } from '../../standins/files';
import { readWithMp4box } from '../../support/mp4box';

export const CLIP = 'videos/clip.mp4';
export const THUMBNAIL = 'videos/clip.jpg';
export const FINISHED_BOXES = ['ftyp', 'free', 'moov', 'mdat'];

export const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

/** Stills for the fake encoder, numbered from `from` up to but not including `to`. */
export const stills = (from, to) => range(from, to).map((number) => `still-${number}`);

/** The capture module on stand-ins. */
export function createRig({ encoder = createFakeEncoder(), files = createMemoryFiles() } = {}) {
  const clock = createTestClock();
  const timelapse = createTimelapse({ encoder, files, clock });
  const rig = {
    timelapse,
    encoder,
    files,
    clock,
    open: (maxFrames = 100) => timelapse.open(CLIP, 720, 1280, 30, { maxFrames }),
    /** Appends each still, and gives the last result. */
    async film(uris) {
      let result;
      for (const uri of uris) result = await timelapse.appendFrame(uri);
      return result;
    },
    bytes: () => files.readAll(CLIP),
    read: async () => readWithMp4box(await rig.bytes()),
    /** Which stills the fake encoder's frames came from, as mp4box finds them in the clip. */
    shown: async () =>
      (await rig.read()).samples.map(({ data }) => stillOf(splitLengthPrefixed(data).pop())),
    /** The app is killed and opened again. */
    relaunch: (next) => createRig({ encoder: next, files: files.relaunch() }),
  };
  return rig;
}

/** A rig that finds these bytes at the clip's path. */
export async function rigWithFile(bytes) {
  const rig = createRig();
  await rig.files.writeAll(CLIP, bytes);
  return rig;
}
