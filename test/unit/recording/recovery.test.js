import { HOUR, MINUTE, SECOND } from '../../../constants/limits';
import { historyOf } from '../storage/storage';
import { anchorTimesOf, gapsOf, isClipFinished, shutterTimesOf } from './inspect';
import { startPhone } from './phone';

describe('a killed session', () => {
  test('filmed for 10 min and locked for 90 continues at 1:40:00, in the same clip', async () => {
    const phone = await startPhone();
    await phone.wait(10 * MINUTE);
    phone.leave('lock');
    await phone.killAndLaunch(90 * MINUTE);
    const [session] = phone.history();
    expect(session).toMatchObject({ status: 'interrupted', studiedMs: 10 * MINUTE });
    expect(phone.state().interrupted).toEqual({ session, canContinue: true });

    await Promise.all([phone.recorder.continueInterrupted(), phone.recorder.continueInterrupted()]);
    expect(phone.recorder.studiedNow()).toBe(100 * MINUTE);
    expect(phone.state()).toMatchObject({ interrupted: null, frameCount: 151 });
    expect(phone.history()).toEqual([]);

    await phone.wait(4 * SECOND);
    const { id, videoPath } = session;
    expect(await phone.end()).toMatchObject({ id, videoPath, status: 'completed' });
    expect(await gapsOf(phone)).toEqual([['screen_locked', 600, 6000]]);
    const times = await shutterTimesOf(phone);
    expect(times.slice(149)).toEqual([596, 600, 6000, 6004]);
    expect(await anchorTimesOf(phone)).toEqual(times);
  });

  test('that is timer-only keeps 49:30 of 50 min at the worst', async () => {
    const phone = await startPhone({ videoEnabled: false });
    await phone.wait(50 * MINUTE - 1);
    await phone.killAndLaunch(1);
    expect(phone.history()[0].studiedMs).toBe(49.5 * MINUTE);
    await phone.recorder.continueInterrupted();
    expect(phone.recorder.studiedNow()).toBe(50 * MINUTE);
    expect(await gapsOf(phone)).toEqual([]);
  });

  test('that is timer-only keeps all its time up to leaving the app', async () => {
    const phone = await startPhone({ videoEnabled: false });
    await phone.wait(47 * SECOND);
    phone.leave();
    await phone.killAndLaunch(HOUR);
    expect(phone.history()[0].studiedMs).toBe(47 * SECOND);
  });

  test('paused after 2 h and opened 3 h later reads 2:00:00, also when continued', async () => {
    const phone = await startPhone({ intervalSec: 30 });
    await phone.wait(2 * HOUR);
    phone.recorder.pause();
    await phone.wait(10 * MINUTE);
    await phone.killAndLaunch(170 * MINUTE);
    expect(phone.history()[0]).toMatchObject({ studiedMs: 2 * HOUR, pauseStartedAt: null });
    expect(await gapsOf(phone)).toEqual([['user_pause', 7200, 7800]]);

    await phone.recorder.continueInterrupted();
    await phone.wait(MINUTE);
    expect(phone.recorder.studiedNow()).toBe(2 * HOUR + MINUTE);
    expect(await gapsOf(phone)).toEqual([['user_pause', 7200, 18_000]]);
  });

  test('opened a week later ends at its last frame, and cannot be continued', async () => {
    const phone = await startPhone();
    await phone.wait(51 * SECOND);
    await phone.killAndLaunch(7 * 24 * HOUR);
    expect(phone.history()[0]).toMatchObject({ studiedMs: 48 * SECOND, frameCount: 13 });
    expect(await isClipFinished(phone)).toBe(true);
    expect(phone.state().interrupted.canContinue).toBe(false);
  });

  test('keeps the times of frames that were skipped just before', async () => {
    const phone = await startPhone({ intervalSec: 1 });
    phone.view.exposureMs = () => (phone.view.requests % 3) * 1100;
    await phone.wait(25 * SECOND);
    await phone.killAndLaunch();
    expect(phone.history()[0].frameCount).toBe(13);
    expect(await anchorTimesOf(phone)).toEqual(await shutterTimesOf(phone));
  });

  test('whose clip is lost keeps its time, and can film a new one', async () => {
    const phone = await startPhone();
    await phone.wait(30 * SECOND);
    await phone.files.remove(phone.state().session.videoPath);
    await phone.killAndLaunch();
    expect(phone.history()[0]).toMatchObject({ studiedMs: 28 * SECOND, videoPath: null });
    expect(phone.history()[0].frameCount).toBeGreaterThan(0);

    await phone.recorder.continueInterrupted();
    await phone.wait(5 * SECOND);
    await phone.end();
    expect(await shutterTimesOf(phone)).toEqual([32, 36]);
    expect(await anchorTimesOf(phone)).toEqual([32, 36]);
  });

  test('that was being finished is completed, with nothing to ask', async () => {
    const phone = await startPhone();
    await phone.wait(10 * SECOND);
    phone.encoder.hang('stop');
    phone.recorder.end();
    await phone.killAndLaunch(HOUR);
    expect(phone.history()[0]).toMatchObject({ status: 'completed', studiedMs: 10 * SECOND });
    expect(await isClipFinished(phone)).toBe(true);
    expect(phone.state().interrupted).toBeNull();
  });

  test('that was being finished at 12 h still gets its notice', async () => {
    const phone = await startPhone();
    phone.leave('lock');
    await phone.wait(15 * HOUR);
    phone.store.killAtWrite(2);
    phone.comeBack();
    await phone.killAndLaunch();
    expect(phone.history()).toMatchObject([{ status: 'completed', studiedMs: 12 * HOUR }]);
    expect(phone.shownNotices()).toEqual(['auto_ended']);
  });

  test('that was being finished and has lost its end is ended at its last frame', async () => {
    const phone = await startPhone();
    await phone.wait(10 * SECOND);
    await phone.repository.save({ ...phone.state().session, status: 'finalizing' });
    await phone.killAndLaunch();
    await phone.killAndLaunch();
    expect(phone.history()).toMatchObject([{ status: 'completed', studiedMs: 8 * SECOND }]);
  });
});

describe('the offer', () => {
  async function interruptedPhone() {
    const phone = await startPhone();
    await phone.wait(MINUTE);
    await phone.killAndLaunch();
    return phone;
  }

  test('comes back at each launch until it is answered', async () => {
    const phone = await interruptedPhone();
    await phone.killAndLaunch();
    expect(phone.state().interrupted.session.studiedMs).toBe(MINUTE);
    await phone.recorder.keepInterrupted();
    expect(phone.state().interrupted).toBeNull();
    await phone.killAndLaunch();
    expect(phone.state().interrupted).toBeNull();
    expect(phone.history()).toMatchObject([{ status: 'interrupted', studiedMs: MINUTE }]);
  });

  test('to keep leaves an end that the student has changed', async () => {
    const phone = await interruptedPhone();
    const [session] = phone.history();
    const changed = { endedAt: session.startedAt + HOUR, studiedMs: HOUR, edited: true };
    await phone.repository.save({ ...session, ...changed });
    await phone.recorder.keepInterrupted();
    expect(phone.history()).toMatchObject([changed]);
  });

  test('to continue lapses at 12 h, even with the sheet open', async () => {
    const phone = await interruptedPhone();
    await phone.wait(12 * HOUR);
    await phone.recorder.continueInterrupted();
    expect(phone.state()).toMatchObject({ session: null, interrupted: { canContinue: false } });
  });

  test('to continue loses no time to a clock that was set back meanwhile', async () => {
    const phone = await interruptedPhone();
    phone.clock.shift(-HOUR);
    await phone.recorder.continueInterrupted();
    await phone.wait(MINUTE);
    expect((await phone.end()).studiedMs).toBe(2 * MINUTE);
  });

  test('to continue stands when the clock was set back in the session before', async () => {
    const phone = await startPhone({ subject: 'Before' });
    phone.clock.shift(-HOUR);
    await phone.wait(MINUTE);
    await phone.end();
    await phone.start();
    phone.leave('lock');
    await phone.killAndLaunch(90 * MINUTE);
    expect(phone.state().interrupted.canContinue).toBe(true);
    expect(phone.history()).toMatchObject([{ subject: 'Maths' }, { subject: 'Before' }]);
  });

  test('is made as soon as a session that was unreadable at launch is read', async () => {
    const phone = await startPhone();
    await phone.wait(MINUTE);
    phone.kill();
    phone.store.failReads(Infinity, 'sessions');
    await phone.launch();
    expect(phone.state().interrupted).toBeNull();
    phone.store.heal();
    await phone.repository.save(historyOf(1)[0]);
    await phone.recorder.settled();
    expect(phone.state().interrupted).toMatchObject({
      session: { status: 'interrupted', studiedMs: MINUTE, frameCount: 16 },
      canContinue: true,
    });
  });

  test('to continue keeps the clip of a session that then ends before another frame', async () => {
    const phone = await interruptedPhone();
    await phone.recorder.continueInterrupted();
    expect(await phone.end()).toMatchObject({ status: 'completed', frameCount: 16 });
    expect(await isClipFinished(phone)).toBe(true);
  });

  test('never holds up Start, and never counts the time of a later session twice', async () => {
    const phone = await startPhone();
    await phone.wait(MINUTE);
    phone.kill();
    await phone.open();
    phone.recorder.launch();
    await phone.start({ subject: 'Later' });
    expect(phone.state()).toMatchObject({ frameCount: 1, interrupted: { canContinue: false } });
    await phone.wait(MINUTE);
    await phone.end();
    await phone.killAndLaunch();
    expect(phone.state().interrupted).toMatchObject({
      session: { subject: 'Maths', frameCount: 16 },
      canContinue: false,
    });
  });
});

test('a session recorded after `sessions` was cut in half overwrites nothing', async () => {
  const phone = await startPhone();
  await phone.repository.saveMany(historyOf(50).map((session) => ({ session })));
  const { videoPath, videoBytes } = await phone.end();
  const text = phone.store.data.get('sessions');
  const half = text.slice(0, text.length / 2);
  phone.store.data.set('sessions', half);

  await phone.killAndLaunch();
  expect(phone.shownNotices()).toEqual(['history_unreadable']);
  await phone.start({ subject: 'Afterwards' });
  await phone.end();
  await phone.killAndLaunch();

  const [newest, ...older] = await phone.repository.list();
  expect(newest.subject).toBe('Afterwards');
  expect(older).toEqual(expect.arrayContaining(historyOf(50).slice(19)));
  expect([...phone.store.data.values()]).toContain(half);
  expect(await phone.files.size(videoPath)).toBe(videoBytes);
});
