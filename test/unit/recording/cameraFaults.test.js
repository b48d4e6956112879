import { MINUTE, SECOND } from '../../../constants/limits';
import { gapsOf, shutterTimesOf } from './inspect';
import { launchPhone, startPhone } from './phone';

const FAULTS = {
  'stills fail': ({ view }) => (view.stills = 'fail'),
  'stills hang': ({ view }) => (view.stills = 'hang'),
  'stills lack a URI': ({ view }) => (view.stills = 'lack a URI'),
  'the view fails to mount': ({ view }) => (view.mounting = 'fails'),
  'the view never gets ready': ({ view }) => (view.mounting = 'hangs'),
  'the encoder fails': ({ encoder }) => encoder.fail('encode', Infinity),
  'the encoder hangs': ({ encoder }) => encoder.hang('encode', Infinity),
};

test.each(Object.entries(FAULTS))(
  'while %s the clock runs, and retries back off within one gap',
  async (_, breakIt) => {
    const phone = await launchPhone();
    breakIt(phone);
    await phone.start();
    await phone.wait(15 * SECOND);
    const shownGaps = new Set([phone.state().gaps]);
    phone.recorder.state.subscribe(({ gaps }) => shownGaps.add(gaps));
    await phone.wait(10 * MINUTE - 15 * SECOND);
    expect(shownGaps.size).toBe(1);
    expect(await gapsOf(phone)).toEqual([['camera_error', 0, null]]);
    expect(phone.view.mounts).toBeGreaterThan(10);
    expect(phone.view.mounts).toBeLessThan(30);

    Object.assign(phone.view, { stills: 'work', mounting: 'works' });
    phone.encoder.fail('encode', 0);
    phone.view.answerLate();
    await phone.wait(MINUTE);
    expect((await phone.end()).studiedMs).toBe(11 * MINUTE);
    const [firstFrame] = await shutterTimesOf(phone);
    expect(await gapsOf(phone)).toEqual([['camera_error', 0, firstFrame]]);
    expect(phone.files.stills.size).toBe(0);
  },
);

test('only one still is in flight, and its gap begins when it was asked for', async () => {
  const phone = await startPhone({ intervalSec: 1 });
  phone.view.stills = 'hang';
  await phone.wait(10 * SECOND);
  expect(phone.view.requests).toBe(2);
  await phone.wait(SECOND);
  expect(await gapsOf(phone)).toEqual([['camera_error', 1, null]]);
  expect(phone.state()).toMatchObject({ wantsCamera: false, capturing: false });
});

test.each(['hang', 'fail'])(
  'leaving mid-shot, which makes stills %s, is one gap, and capture resumes on return',
  async (stills) => {
    const phone = await startPhone();
    phone.view.stills = stills;
    await phone.wait(4.1 * SECOND);
    phone.leave('lock');
    await phone.recorder.settled();
    await phone.wait(57.9 * SECOND);
    phone.view.stills = 'work';
    phone.comeBack();
    await phone.wait(6 * SECOND);
    await phone.end();
    expect(await gapsOf(phone)).toEqual([['screen_locked', expect.closeTo(4, 0), 62]]);
    expect(await shutterTimesOf(phone)).toEqual([0, 64, 68]);
  },
);

test.each([
  ['camera_interrupted', 4],
  ['camera_taken', 32],
])(
  'no still is asked for under %s, and the signal dies with its view',
  async (signal, unmountedAfterSec) => {
    const phone = await startPhone();
    phone.signals.send(signal);
    await phone.wait(unmountedAfterSec * SECOND);
    expect(phone.view.requests).toBe(1);
    await phone.wait(4 * SECOND);
    expect(phone.view.mounts).toBe(2);
    expect(phone.state()).toMatchObject({ frameCount: 2, capturing: true });
  },
);

test.each([
  ['stays busy after we let go is in use', true, 'camera_in_use'],
  ['was busy only for us has failed', false, 'camera_error'],
])('on Android, a camera that %s', async (_, staysBusy, reason) => {
  const phone = await startPhone();
  phone.signals.send('camera_busy');
  await phone.wait(5 * SECOND);
  expect(await gapsOf(phone)).toEqual([]);
  phone.view.stills = 'fail';
  await phone.wait(3.5 * SECOND);
  phone.signals.send('camera_busy', staysBusy);
  await phone.wait(MINUTE);
  expect(await gapsOf(phone)).toEqual([[reason, 8, null]]);
});

test('on Android, filming resumes within an interval of the other app letting go', async () => {
  const phone = await startPhone();
  phone.signals.send('camera_busy');
  phone.view.stills = 'fail';
  await phone.wait(3 * MINUTE);
  phone.view.stills = 'work';
  phone.signals.send('camera_busy', false);
  await phone.wait(4 * SECOND);
  expect(await gapsOf(phone)).toEqual([['camera_in_use', 4, 184]]);
});

test("a retry's frame ends the gap even when Pause comes before it is written", async () => {
  const phone = await startPhone();
  phone.view.stills = 'fail';
  await phone.wait(4 * SECOND);
  phone.view.stills = 'work';
  phone.encoder.hang('encode');
  await phone.wait(5 * SECOND);
  phone.recorder.pause();
  await phone.wait(10 * SECOND);
  await phone.end();
  expect(await shutterTimesOf(phone)).toEqual([0, 8]);
  expect(await gapsOf(phone)).toEqual([
    ['camera_error', 4, 8],
    ['user_pause', 9, 19],
  ]);
});

test.each([
  ['cannot start', 'camera_error', ({ camera }) => camera.fail()],
  ['is heard to be taken', 'camera_in_use', ({ signals }) => signals.send('camera_taken')],
])(
  'when the camera %s after a return, its gap begins as the last ends',
  async (_, reason, fail) => {
    const phone = await startPhone({ intervalSec: 30 });
    await phone.wait(10 * SECOND);
    phone.leave();
    await phone.wait(25 * SECOND);
    phone.comeBack();
    await phone.wait(0.3 * SECOND);
    fail(phone);
    await phone.wait(30 * SECOND);
    expect(await gapsOf(phone)).toEqual([
      ['background', 10, 35],
      [reason, 35, null],
    ]);
  },
);

test('the first frame waits for a view that is slow to get ready', async () => {
  const phone = await launchPhone();
  phone.view.mounting = 'hangs';
  await phone.start();
  await phone.wait(5 * SECOND);
  phone.view.reportReady();
  await phone.wait(3 * SECOND);
  await phone.end();
  expect(await shutterTimesOf(phone)).toEqual([5, 8]);
  expect(await gapsOf(phone)).toEqual([]);
});

test.each([
  ['Pause', ({ recorder }) => recorder.pause()],
  ['End', ({ recorder }) => void recorder.end()],
  ['leaving', ({ leave }) => leave()],
  ['a mount error', ({ camera }) => camera.fail()],
])('after %s nothing waits for the view, and it is not shot late', async (_, act) => {
  const phone = await launchPhone();
  phone.view.mounting = 'hangs';
  await phone.start();
  act(phone);
  await phone.recorder.settled();
  phone.view.reportReady();
  await phone.wait(0);
  expect(phone.view.requests).toBe(0);
});
