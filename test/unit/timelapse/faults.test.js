import { MINUTE } from '../../../constants/limits';
import { createWriter } from '../../../modules/timelapse/src/mp4/writer';
import { createFakeEncoder } from '../../standins/encoder';
import { CLIP, createRig, stills, THUMBNAIL } from './rig';

async function recordingOf(count, encoderOptions) {
  const rig = createRig({ encoder: createFakeEncoder(encoderOptions) });
  await rig.open();
  await rig.film(stills(0, count));
  return rig;
}

async function finished(rig) {
  await rig.timelapse.finalize();
  return rig.shown();
}

const thumbnailText = async ({ files }) => Buffer.from(await files.readAll(THUMBNAIL)).toString();

describe('an encoder', () => {
  test('that fails once is replaced, and the same still goes in as a key frame', async () => {
    const rig = await recordingOf(2);
    rig.encoder.fail('encode');
    await rig.film(stills(2, 4));
    expect(await finished(rig)).toEqual(stills(0, 4));
    expect((await rig.read()).samples.map(({ isKey }) => isKey)).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  test.each(['start', 'encode'])('whose %s fails twice costs that still only', async (call) => {
    const rig = await recordingOf(2);
    await rig.timelapse.rest();
    rig.encoder.fail(call, 2);
    await expect(rig.film(['lost'])).rejects.toMatchObject({ code: 'ERR_ENCODER' });
    expect(rig.encoder.isRunning()).toBe(false);
    await rig.film(stills(2, 4));
    expect(await finished(rig)).toEqual(stills(0, 4));
  });

  test('that dies with frames inside shows the loss in the next still’s index', async () => {
    const rig = await recordingOf(5, { lag: 2 });
    rig.encoder.fail('encode');
    expect(await rig.film(['next'])).toMatchObject({ frameIndex: 3 });
    expect(await finished(rig)).toEqual([...stills(0, 3), 'next']);
  });

  test.each(['measure', 'start', 'encode'])('that hangs in %s is given up on', async (call) => {
    const rig = await recordingOf(0);
    rig.encoder.hang(call, Infinity);
    const outcome = rig.film(['lost']).catch((error) => error.code);
    await rig.clock.advance(MINUTE);
    expect(await outcome).toBe('ERR_ENCODER');

    rig.encoder.hang(call, 0);
    await rig.film(stills(0, 2));
    expect(await finished(rig)).toEqual(stills(0, 2));
  });

  test('that hangs in stop does not keep the clip from being finished', async () => {
    const rig = await recordingOf(3);
    rig.encoder.hang('stop');
    const clip = rig.timelapse.finalize();
    await rig.clock.advance(MINUTE);
    expect(await clip).toMatchObject({ frameCount: 3 });
  });

  test('that answers leaves no timer to wake the phone', async () => {
    const rig = await recordingOf(3);
    expect(rig.clock.pending()).toBe(0);
  });

  test.each([
    ['cut short', [0, 0, 0, 9, 0x65, 1]],
    ['that start with no key frame', [0, 0, 0, 2, 0x41, 1]],
    ['with no SPS or PPS', [0, 0, 0, 2, 0x65, 1]],
  ])('that gives packets %s gets none of them into the file', async (name, data) => {
    const packet = { data: Uint8Array.from(data), annexB: false, parameterSets: [] };
    const rig = createRig({ encoder: { ...createFakeEncoder(), encode: async () => [packet] } });
    await rig.open();
    await expect(rig.film(['still'])).rejects.toMatchObject({ code: 'ERR_ENCODER' });
    expect(await rig.files.list('videos')).toEqual([]);
  });

  test('that once needed a quarter turn keeps getting it for that clip', async () => {
    const rig = await recordingOf(2, { refusesPortrait: true });
    const continued = rig.relaunch();
    expect(await continued.timelapse.reopen(CLIP)).toMatchObject({ width: 720, height: 1280 });
    await continued.film(['next']);
    expect(continued.encoder.last.start[0].quarterTurn).toBe(true);
  });

  test('that refuses portrait halfway through does not put sideways frames in the clip', async () => {
    const continued = (await recordingOf(2)).relaunch(createFakeEncoder({ refusesPortrait: true }));
    await continued.timelapse.reopen(CLIP);
    await expect(continued.film(['next'])).rejects.toMatchObject({ code: 'ERR_UNSUPPORTED_SIZE' });
    expect(await finished(continued)).toEqual(stills(0, 2));
  });
});

test('an unreadable still costs no other frame, even in a lagging encoder', async () => {
  const rig = await recordingOf(3, { lag: 2 });
  await expect(rig.film(['unreadable'])).rejects.toMatchObject({ code: 'ERR_UNREADABLE_STILL' });
  expect(await finished(rig)).toEqual(stills(0, 3));
});

describe('the thumbnail', () => {
  test('is the first frame, and is there from the first still on', async () => {
    const rig = await recordingOf(2, { lag: 2 });
    expect(await thumbnailText(rig)).toContain('still-0');
    expect(rig.encoder.counts.thumbnail).toBe(1);
  });

  test('follows when the first frame is lost in the encoder', async () => {
    const rig = await recordingOf(1, { lag: 2 });
    rig.encoder.fail('encode');
    await rig.film(['new-first']);
    expect(await thumbnailText(rig)).toContain('new-first');
  });

  test('comes from the next still when it could not be made', async () => {
    const rig = await recordingOf(0);
    rig.encoder.fail('thumbnail');
    await rig.film(stills(0, 3));
    expect(await thumbnailText(rig)).toContain('still-1');
  });

  test('goes when no frame ever reached the file', async () => {
    const rig = await recordingOf(1, { lag: 2 });
    rig.encoder.fail('stop');
    expect(await rig.timelapse.finalize()).toBeNull();
    expect(await rig.files.list('videos')).toEqual([]);
  });
});

test('a full disk costs the frames offered meanwhile, and filming resumes on a key frame', async () => {
  const rig = await recordingOf(2);
  rig.files.setFreeBytes(0);
  await expect(rig.film(['lost'])).rejects.toMatchObject({ code: 'ERR_WRITE' });
  rig.files.setFreeBytes(1e9);
  await rig.film(stills(2, 3));
  expect(await finished(rig)).toEqual(stills(0, 3));
  expect((await rig.read()).samples[2].isKey).toBe(true);
});

test('a clip that could not be finished is kept, and recovered later', async () => {
  const rig = await recordingOf(3);
  rig.files.failWrites(1);
  await expect(rig.timelapse.finalize()).rejects.toMatchObject({ code: 'ERR_WRITE' });
  expect(rig.files.counts.openHandles).toBe(0);
  expect(await rig.timelapse.recover(CLIP)).toMatchObject({ frameCount: 3 });
});

test('a frame that would end beyond 4 GiB is refused', async () => {
  let size = 0;
  const file = {
    size: async () => size,
    write: async (at, bytes) => (size = Math.max(size, at + bytes.length)),
  };
  const format = { width: 720, height: 1280, fps: 30 };
  const writer = createWriter(file, { format, reserveBytes: 2048 });
  const frame = { units: [new Uint8Array(900).fill(0x65)], config: new Uint8Array(8) };
  size = 2 ** 32 - 1500;
  await writer.append(frame);
  await expect(writer.append(frame)).rejects.toMatchObject({ code: 'ERR_CLIP_FULL' });
  expect(await writer.finish()).toMatchObject({ frameCount: 1 });
});
