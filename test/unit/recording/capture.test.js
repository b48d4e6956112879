import { MINUTE, SECOND } from '../../../constants/limits';
import { formatFullDate } from '../../../utils/format';
import { anchorTimesOf, gapsOf, isClipFinished, shutterTimesOf } from './inspect';
import { launchPhone, startPhone } from './phone';

describe('Start and End', () => {
  test('a double tap starts one session, and a double End ends it once', async () => {
    const phone = await launchPhone();
    phone.start({ subject: '  Organic   chemistry ' });
    expect(phone.state().session).toMatchObject({ subject: 'Organic chemistry', intervalSec: 4 });
    await phone.start({ subject: 'Second tap' });
    await phone.wait(2 * MINUTE);
    const [session] = await Promise.all([phone.end(), phone.end()]);

    expect(phone.history()).toEqual([session]);
    expect(session).toMatchObject({ subject: 'Organic chemistry', frameCount: 31 });
    expect(session.videoBytes).toBe(await phone.files.size(session.videoPath));
    expect(await isClipFinished(phone)).toBe(true);
    expect(phone.state().ended).toBe(session.id);
    phone.recorder.acknowledgeEnd();
    expect(phone.state().ended).toBeNull();
  });

  test('the first frame, End and settled() need no timer', async () => {
    const { recorder, clock, history } = await launchPhone();
    recorder.start({ videoEnabled: true });
    await recorder.settled();
    expect(recorder.state.getState()).toMatchObject({ frameCount: 1, capturing: true });
    await recorder.end();
    expect(history()[0].frameCount).toBe(1);
    expect(clock.wakeUps).toBe(0);
  });

  test('no file is made until the session is stored', async () => {
    const phone = await launchPhone();
    phone.store.multiSet = () => new Promise(() => {});
    await phone.start();
    expect(await phone.files.list('videos')).toEqual([]);
  });

  test('a new interval is for the next session', async () => {
    const phone = await startPhone();
    await phone.repository.saveSettings({ intervalSec: 1 });
    await phone.wait(8 * SECOND);
    expect((await phone.end()).frameCount).toBe(3);
    await phone.start();
    await phone.wait(8 * SECOND);
    expect((await phone.end()).frameCount).toBe(9);
  });

  test.each([
    ['keeps a still that comes back within 2 s', SECOND, 1],
    ['waits no longer than that', 5 * SECOND, 0],
  ])('End stops the clock at once and %s', async (_, exposureMs, frameCount) => {
    const phone = await launchPhone();
    phone.view.exposureMs = () => exposureMs;
    await phone.start();
    phone.recorder.end();
    await phone.wait(2 * SECOND);
    expect(phone.history()[0]).toMatchObject({ studiedMs: 0, frameCount });
    await phone.wait(5 * SECOND);
    expect(phone.files.stills.size).toBe(0);
  });

  test('a session with no frames has no video and leaves no file', async () => {
    const phone = await launchPhone();
    phone.encoder.fail('encode', Infinity);
    await phone.start();
    await phone.wait(MINUTE);
    expect(await phone.end()).toMatchObject({ studiedMs: MINUTE, frameCount: 0, videoPath: null });
    expect(await phone.files.list('videos')).toEqual([]);
  });
});

describe('the rhythm', () => {
  test('does not drift when stills are slow and timers are late', async () => {
    const phone = await startPhone();
    phone.view.exposureMs = () => 700;
    await phone.wait(3900);
    for (let frame = 1; frame < 100; frame += 1) {
      phone.clock.sleep(350);
      await phone.wait(3650);
    }
    await phone.end();
    const times = await shutterTimesOf(phone);
    expect(times).toHaveLength(100);
    expect(times[99]).toBe(396.25);
  });

  test('skips the successor of a slow still, and never bursts', async () => {
    const phone = await startPhone();
    phone.view.exposureMs = () => (phone.view.requests === 2 ? 5 * SECOND : 0);
    await phone.wait(17 * SECOND);
    phone.clock.sleep(24 * SECOND);
    await phone.wait(3 * SECOND);
    await phone.end();
    expect(await shutterTimesOf(phone)).toEqual([0, 4, 12, 16, 41, 44]);
    expect(await anchorTimesOf(phone)).toEqual([0, 4, 12, 16, 40, 44]);
    expect(await gapsOf(phone)).toEqual([]);
  });

  test('goes on from the start after a gap, but not in the first second back', async () => {
    const phone = await startPhone();
    await phone.wait(5 * SECOND);
    phone.leave();
    await phone.wait(14.5 * SECOND);
    phone.comeBack();
    await phone.wait(9 * SECOND);
    await phone.end();
    expect(await shutterTimesOf(phone)).toEqual([0, 4, 24, 28]);
    expect(await anchorTimesOf(phone)).toEqual([0, 4, 24, 28]);
  });

  test('begins without a gap under a permission dialog that is still closing', async () => {
    const phone = await launchPhone({ intervalSec: 30 });
    phone.appState.set('inactive');
    await phone.start();
    await phone.wait(500);
    phone.comeBack();
    await phone.wait(30 * SECOND);
    await phone.end();
    expect(await shutterTimesOf(phone)).toEqual([1.5, 30]);
    expect(await gapsOf(phone)).toEqual([]);
  });
});

describe('frames', () => {
  test('the first fixes the shape of the clip and is its thumbnail', async () => {
    const sizeOf = (uri) =>
      uri.includes('at0.') ? { width: 4000, height: 3000 } : { width: 3000, height: 4000 };
    const phone = await startPhone({ encoder: { sizeOf } });
    await phone.wait(8 * SECOND);
    const { landscape, thumbnailPath } = await phone.end();
    expect(landscape).toBe(true);
    expect(Buffer.from(await phone.files.readAll(thumbnailPath)).includes('at0.jpg')).toBe(true);
  });

  test('are silent JPEGs', async () => {
    const { view } = await startPhone();
    expect(view.lastOptions).toEqual({
      imageType: 'jpg',
      quality: 0.8,
      shutterSound: false,
      skipProcessing: true,
    });
  });

  test('carry the studied time, subject and date when the clock is on, also after a pause', async () => {
    const phone = await startPhone({ clockInClip: true, subject: '수학' });
    await phone.wait(5 * SECOND);
    phone.recorder.pause();
    await phone.wait(30 * SECOND);
    phone.recorder.resume();
    await phone.wait(5 * SECOND);
    const words = phone.encoder.last.encode[1].labels.map(({ text }) => text).join(' ');
    for (const part of ['00:00:10', '수학', formatFullDate(phone.clock.now())]) {
      expect(words).toContain(part);
    }
  });

  test('carry nothing when it is off', async () => {
    const { encoder } = await startPhone();
    expect(encoder.last.encode[1].labels).toEqual([]);
  });

  test.each([
    ['is replaced unnoticed', ({ encoder }) => encoder.fail('encode')],
    ['fails twice', ({ encoder }) => encoder.fail('encode', 2)],
    ['meets a failed write', ({ files }) => files.failWrites(1)],
  ])('keep their times when a lagging encoder %s and loses some', async (_, breakIt) => {
    const phone = await startPhone({ encoder: { lag: 3 } });
    await phone.wait(21 * SECOND);
    breakIt(phone);
    await phone.wait(20 * SECOND);
    await phone.end();
    const times = await shutterTimesOf(phone);
    expect(times).toEqual(expect.arrayContaining([8, 40]));
    expect(times).not.toContain(16);
    expect(await anchorTimesOf(phone)).toEqual(times);
  });
});

describe('the camera, the encoder and the screen', () => {
  const holds = ({ view, encoder, display }) => [
    view.isMounted,
    encoder.isRunning(),
    display.isAwake,
  ];

  test('are held while filming, and let go while paused and after End', async () => {
    const phone = await startPhone();
    expect(holds(phone)).toEqual([true, true, true]);
    phone.recorder.pause();
    await phone.recorder.settled();
    expect(holds(phone)).toEqual([false, false, false]);
    phone.recorder.resume();
    await phone.wait(4 * SECOND);
    expect(holds(phone)).toEqual([true, true, true]);
    await phone.end();
    expect(holds(phone)).toEqual([false, false, false]);
  });

  test('a timer-only session holds only the screen', async () => {
    const phone = await startPhone({ videoEnabled: false });
    await phone.wait(MINUTE);
    expect(holds(phone)).toEqual([false, false, true]);
    expect(await phone.end()).toMatchObject({ studiedMs: MINUTE, frameCount: 0, videoPath: null });
  });
});
