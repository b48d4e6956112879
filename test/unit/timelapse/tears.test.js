import fc from 'fast-check';
import { createFakeEncoder } from '../../standins/encoder';
import { FRAMINGS } from '../../standins/packets';
import { CLIP, createRig, FINISHED_BOXES, range, stills } from './rig';

const ignore = () => {};

/**
 * Makes every kind of write: header, frames, thumbnail, the cover over a torn frame, finishing,
 * recovering and reopening. It notes each still that was said to be written.
 */
async function liveThrough(rig, written) {
  async function film(uris) {
    for (const uri of uris) {
      await rig.film([uri]);
      written.push(uri);
    }
  }
  await rig.open(4);
  await film(stills(0, 2));
  rig.files.failWrites(1, () => 130);
  await rig.film(['torn']).catch(ignore);
  await film(stills(2, 3));
  await rig.timelapse.recover(CLIP);
  await rig.timelapse.reopen(CLIP);
  rig.files.failWrites(1, () => 3);
  await rig.film(['torn']).catch(ignore);
  await film(stills(3, 4));
  await rig.timelapse.finalize();
  await rig.timelapse.recover(CLIP);
}

test('a kill at any byte of any write keeps exactly the frames that were written', async () => {
  const whole = createRig();
  await liveThrough(whole, []);
  expect(await whole.shown()).toEqual(stills(0, 4));

  for (const write of range(1, whole.files.counts.writes + 1)) {
    for (let landed = 0, length = 1; landed < length; landed += 1) {
      const rig = createRig();
      const written = [];
      rig.files.killAtWrite(write, (bytes) => ((length = bytes), landed));
      await liveThrough(rig, written).catch(ignore);

      const next = rig.relaunch();
      const clip = await next.timelapse.recover(CLIP);
      const recovered = clip ? await next.shown() : [];
      await (clip ? next.timelapse.reopen(CLIP) : next.open(4));
      await next.film(['more']);
      await next.timelapse.recover(CLIP);

      const found = { write, landed, recovered, continued: await next.shown() };
      expect(found).toEqual({ write, landed, recovered: written, continued: [...written, 'more'] });
    }
  }
});

test('the remains of a long torn frame never make a shorter torn one look whole', async () => {
  const rig = createRig();
  await rig.open();
  await rig.film(stills(0, 2));
  rig.files.failWrites(1, (length) => length - 1);
  await rig.film(['long'.repeat(100)]).catch(ignore);

  const next = rig.relaunch();
  await next.timelapse.reopen(CLIP);
  next.files.failWrites(1, (length) => Math.min(length, 150));
  await next.film(['short']).catch(ignore);
  expect(await next.relaunch().timelapse.recover(CLIP)).toMatchObject({ frameCount: 2 });
});

const share = fc.constantFrom(0, 0.01, 0.03, 0.3, 0.6, 0.99);
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ kind: fc.constant('film'), count: fc.integer({ min: 1, max: 6 }) }),
  },
  fc.record({ kind: fc.constantFrom('rest', 'kill', 'finish', 'fillDisk', 'freeDisk') }),
  fc.record({ kind: fc.constant('failWrites'), count: fc.integer({ min: 1, max: 3 }), share }),
  fc.record({ kind: fc.constant('failEncoder'), count: fc.integer({ min: 1, max: 2 }) }),
  fc.record({ kind: fc.constant('killAtWrite'), count: fc.integer({ min: 1, max: 4 }), share }),
);
const encoderOptions = fc.record({
  lag: fc.nat(3),
  framing: fc.constantFrom(...FRAMINGS),
  levelOf: fc.constantFrom(
    () => 31,
    (start) => 30 + (start % 3),
  ),
});

test('through any mix of faults, each still is where appendFrame said, and no counted frame is lost', () =>
  fc.assert(
    fc.asyncProperty(
      encoderOptions,
      fc.array(step, { maxLength: 30, size: 'max' }),
      async (options, steps) => {
        let rig = createRig({ encoder: createFakeEncoder(options) });
        const placed = [];
        let counted = 0;
        let taken = 0;

        async function film() {
          const still = `still-${taken++}`;
          const { frameIndex, frameCount } = await rig.film([still]);
          placed[frameIndex] = still;
          counted = Math.max(counted, frameCount);
        }
        async function relaunch() {
          rig = rig.relaunch(createFakeEncoder(options));
          const clip = await rig.timelapse.recover(CLIP);
          await (clip ? rig.timelapse.reopen(CLIP) : rig.open(500));
        }
        const landing = (part) => (length) => Math.floor(length * part);
        const actions = {
          async film({ count }) {
            while (count-- > 0) await film().catch(ignore);
          },
          rest: () => rig.timelapse.rest(),
          kill: relaunch,
          finish: () => rig.timelapse.finalize().catch(ignore).then(relaunch),
          fillDisk: () => rig.files.setFreeBytes(0),
          freeDisk: () => rig.files.setFreeBytes(1e9),
          failWrites: (fault) => rig.files.failWrites(fault.count, landing(fault.share)),
          failEncoder: ({ count }) => rig.encoder.fail('encode', count),
          killAtWrite: (fault) => rig.files.killAtWrite(fault.count, landing(fault.share)),
        };

        await rig.open(500);
        for (const next of steps) {
          await actions[next.kind](next);
          if (rig.files.wasKilled()) await relaunch();
        }
        rig = rig.relaunch();
        const clip = await rig.timelapse.recover(CLIP);

        expect(clip?.frameCount ?? 0).toBeGreaterThanOrEqual(counted);
        if (!clip) return;
        const shown = await rig.shown();
        const { boxes, samples } = await rig.read();
        expect(boxes).toEqual(FINISHED_BOXES);
        expect(shown).toEqual(placed.slice(0, clip.frameCount));
        // A frame may only build on the still that was taken just before it.
        const numbers = shown.map((still) => Number(still.split('-')[1]));
        const orphans = numbers.filter(
          (n, index) => !samples[index].isKey && numbers[index - 1] !== n - 1,
        );
        expect(orphans).toEqual([]);
      },
    ),
    { numRuns: 300 },
  ));
