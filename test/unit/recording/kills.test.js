import { MINUTE, SECOND } from '../../../constants/limits';
import { createBackup } from '../../../services/storage/backup';
import { createSafetyCopy } from '../../../services/storage/safetyCopy';
import { historyOf } from '../storage/storage';
import { anchorTimesOf, gapsOf, isClipFinished, shutterTimesOf } from './inspect';
import { launchPhone } from './phone';

const INTERVAL_MS = 4 * SECOND;

/** Ways to die in the nth write from now. */
const KILLS = {
  'a store write': ({ store }, nth) => store.killAtWrite(nth),
  'a file write, before it lands': ({ files }, nth) => files.killAtWrite(nth),
  'a file write, torn in half': ({ files }, nth) => files.killAtWrite(nth, (length) => length >> 1),
  'a file write, a byte short': ({ files }, nth) =>
    files.killAtWrite(nth, (length) => Math.max(0, length - 1)),
  'a file write, just after it lands': ({ files }, nth) =>
    files.killAtWrite(nth, (length) => length),
};

const seconds = (count) => Array(count).fill((phone) => phone.wait(SECOND));

const SESSION = [
  (phone) => phone.start(),
  ...seconds(9),
  (phone) => phone.recorder.pause(),
  ...seconds(6),
  (phone) => phone.recorder.resume(),
  ...seconds(6),
  (phone) => phone.leave(),
  (phone) => phone.signals.send('lock'),
  ...seconds(3),
  (phone) => phone.comeBack(),
  ...seconds(33),
  (phone) => phone.end(),
];

const wasKilled = ({ store, files }) => store.wasKilled() || files.wasKilled();

/** The store and the files die together, as they do when a process does. */
function shareFate({ store, files }) {
  for (const name of ['multiSet', 'multiRemove']) {
    const write = store[name];
    store[name] = (argument) => {
      if (files.wasKilled()) store.relaunch();
      const writing = write(argument);
      if (store.wasKilled()) files.relaunch();
      return writing;
    };
  }
}

/** Runs `steps` with a kill in each of their writes in turn, and checks each next launch. */
async function killAtEveryWrite({ prepare, doom, steps, check }) {
  for (let nth = 1; ; nth += 1) {
    const phone = await prepare();
    shareFate(phone);
    doom(phone, nth);
    const shown = { studiedMs: 0, frameCount: 0 };
    phone.recorder.state.subscribe(({ frameCount }) => {
      if (!wasKilled(phone)) shown.frameCount = Math.max(shown.frameCount, frameCount);
    });
    for (const step of steps) {
      if (wasKilled(phone)) break;
      await step(phone);
      await phone.recorder.settled();
      shown.studiedMs = Math.max(shown.studiedMs, phone.recorder.studiedNow());
    }
    if (!wasKilled(phone)) return nth - 1;
    await phone.killAndLaunch(MINUTE);
    await check(phone, shown);
  }
}

/** A phone whose next finished session pushes an old one onto a page. */
async function phoneWithHistory() {
  const phone = await launchPhone();
  await phone.repository.saveMany(historyOf(20).map((session) => ({ session })));
  return phone;
}

async function describeNewest(phone) {
  const { id, videoPath, thumbnailPath, ...session } = phone.history()[0];
  const clip = Buffer.from(await phone.files.readAll(videoPath)).toString('base64');
  return { session, clip, gaps: await gapsOf(phone), times: await anchorTimesOf(phone) };
}

async function expectWhole(phone, shown) {
  const sessions = await phone.repository.list();
  expect(sessions.slice(-20)).toEqual(historyOf(20));
  expect(phone.shownNotices()).toEqual([]);
  if (sessions.length === 20) {
    expect([shown.studiedMs, await phone.files.list('videos')]).toEqual([0, []]);
    return;
  }
  const [{ status, studiedMs, frameCount }] = sessions;
  expect(['interrupted', 'completed']).toContain(status);
  expect(studiedMs).toBeLessThanOrEqual(shown.studiedMs);
  expect(studiedMs).toBeGreaterThanOrEqual(shown.studiedMs - INTERVAL_MS);
  expect(frameCount).toBeGreaterThanOrEqual(shown.frameCount);
  expect(await anchorTimesOf(phone)).toEqual(await shutterTimesOf(phone));
  expect((await gapsOf(phone)).flat()).not.toContain(null);
  if (frameCount > 0) expect(await isClipFinished(phone)).toBe(true);
}

async function killedPhone() {
  const phone = await phoneWithHistory();
  for (const step of [...SESSION.slice(0, 24), () => phone.leave('lock')]) await step(phone);
  await phone.recorder.settled();
  phone.kill();
  phone.clock.sleep(2 * SECOND);
  await phone.open();
  return phone;
}

async function recoveredPhone() {
  const phone = await killedPhone();
  await phone.recorder.launch();
  await phone.recorder.settled();
  return phone;
}

describe.each(Object.entries(KILLS))('a kill in %s', (_, doom) => {
  test('anywhere from Start to End loses no session, no written frame and one interval at most', async () => {
    const trial = { prepare: phoneWithHistory, steps: SESSION, check: expectWhole };
    expect(await killAtEveryWrite({ ...trial, doom })).toBeGreaterThan(15);
  });

  test('anywhere in recovery gives the same result when it runs again', async () => {
    const expected = await describeNewest(await recoveredPhone());
    const kills = await killAtEveryWrite({
      prepare: killedPhone,
      doom,
      steps: [(phone) => phone.recorder.launch()],
      check: async (phone) => expect(await describeNewest(phone)).toEqual(expected),
    });
    expect(kills).toBeGreaterThan(1);
  });

  test('anywhere from Continue to End loses no more', async () => {
    const steps = [(phone) => phone.recorder.continueInterrupted(), ...SESSION.slice(-8)];
    const trial = { prepare: recoveredPhone, steps, check: expectWhole };
    expect(await killAtEveryWrite({ ...trial, doom })).toBeGreaterThan(3);
  });
});

test('a store write torn anywhere in a session costs no clip and, with the safety copy, no history', async () => {
  async function startSafetyCopy(phone) {
    const safetyCopy = createSafetyCopy({ ...phone, backup: createBackup(phone) });
    await safetyCopy.start();
    await phone.wait(MINUTE);
    return safetyCopy;
  }
  async function prepare() {
    const phone = await phoneWithHistory();
    await startSafetyCopy(phone);
    return phone;
  }
  async function check(phone, shown) {
    await (await startSafetyCopy(phone)).restore();
    expect((await phone.repository.list()).slice(-20).map(({ id }) => id)).toEqual(
      historyOf(20).map(({ id }) => id),
    );
    const clip = (await phone.files.list('videos')).find(({ path }) => path.endsWith('.mp4'));
    const recovered = clip && (await phone.timelapse.recover(clip.path));
    expect(recovered?.frameCount ?? 0).toBeGreaterThanOrEqual(shown.frameCount);
  }
  const doom = ({ store }, nth) => store.killAtWrite(nth, { torn: true });
  expect(await killAtEveryWrite({ prepare, doom, steps: SESSION, check })).toBeGreaterThan(15);
});
