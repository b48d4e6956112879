import { HOUR, MINUTE, SECOND } from '../../../constants/limits';
import { toWallTime } from '../../../utils/session';
import { gapsOf, shutterTimesOf } from './inspect';
import { startPhone } from './phone';

describe('studied time', () => {
  test('leaves out a pause and counts a lock', async () => {
    const phone = await startPhone();
    await phone.wait(MINUTE);
    phone.recorder.pause();
    await phone.wait(30 * SECOND);
    expect(phone.recorder.studiedNow()).toBe(MINUTE);
    phone.recorder.resume();
    phone.leave('lock');
    await phone.wait(5 * MINUTE);
    phone.comeBack();
    expect(phone.recorder.studiedNow()).toBe(6 * MINUTE);
    expect(await phone.end()).toMatchObject({
      status: 'completed',
      studiedMs: 6 * MINUTE,
      pausedMs: 30 * SECOND,
    });
  });

  test('ending while paused closes the pause and its gap', async () => {
    const phone = await startPhone();
    await phone.wait(10 * SECOND);
    phone.recorder.pause();
    await phone.wait(MINUTE);
    expect(await phone.end()).toMatchObject({
      studiedMs: 10 * SECOND,
      pausedMs: MINUTE,
      pauseStartedAt: null,
    });
    expect(await gapsOf(phone)).toEqual([['user_pause', 10, 70]]);
  });

  test('is unmoved by a second Pause or Resume', async () => {
    const phone = await startPhone();
    for (const verb of ['resume', 'pause', 'pause', 'resume', 'resume']) {
      phone.recorder[verb]();
      await phone.wait(SECOND);
    }
    expect(await phone.end()).toMatchObject({ studiedMs: 3 * SECOND, pausedMs: 2 * SECOND });
  });
});

describe("a change of the phone's clock", () => {
  test.each([-HOUR, HOUR])('by %d ms changes neither the time nor the rhythm', async (shift) => {
    const phone = await startPhone();
    const { startedAt } = phone.state().session;
    await phone.wait(10 * SECOND);
    phone.clock.shift(shift);
    expect(phone.recorder.studiedNow()).toBe(10 * SECOND);
    await phone.wait(10 * SECOND);
    expect(phone.state().session.clockOffsetMs).toBe(shift);

    const session = await phone.end();
    expect(session).toMatchObject({ startedAt, studiedMs: 20 * SECOND, clockOffsetMs: shift });
    expect(toWallTime(session, session.endedAt)).toBe(phone.clock.now());
    expect(await shutterTimesOf(phone)).toEqual([0, 4, 8, 12, 16, 20]);
  });

  test('by a day, made in the background, does not end the session', async () => {
    const phone = await startPhone();
    await phone.wait(10 * SECOND);
    phone.leave();
    phone.clock.shift(24 * HOUR);
    await phone.wait(MINUTE);
    phone.comeBack();
    expect(phone.state().session.status).toBe('recording');
    expect(await gapsOf(phone)).toEqual([['background', 10, 70]]);
  });

  test('outlives a kill', async () => {
    const phone = await startPhone();
    phone.clock.shift(-HOUR);
    await phone.wait(8 * SECOND);
    await phone.killAndLaunch(MINUTE);
    await phone.recorder.continueInterrupted();
    expect(phone.recorder.studiedNow()).toBe(68 * SECOND);
  });

  test('of 5 s is no jump, and still never turns the studied time back', async () => {
    const phone = await startPhone();
    await phone.wait(12 * SECOND);
    phone.recorder.pause();
    phone.clock.shift(-5 * SECOND);
    phone.recorder.resume();
    expect(await phone.end()).toMatchObject({
      clockOffsetMs: 0,
      pausedMs: 0,
      studiedMs: 12 * SECOND,
    });
  });
});

describe('the 12 hour limit', () => {
  test('is on the wall span, and ends a session that is in front', async () => {
    const phone = await startPhone({ intervalSec: 29 });
    phone.recorder.pause();
    await phone.wait(11.5 * HOUR);
    phone.recorder.resume();
    await phone.wait(0.5 * HOUR - 1);
    expect(phone.state().session.status).toBe('recording');
    await phone.wait(1);
    expect(phone.history()[0]).toMatchObject({ status: 'completed', studiedMs: 0.5 * HOUR });
    expect(phone.state()).toMatchObject({ session: null, ended: phone.history()[0].id });
  });

  test('ends a session locked for 15 h at exactly 12 h, with the notice', async () => {
    const phone = await startPhone();
    await phone.wait(MINUTE);
    phone.leave();
    phone.signals.buffer('camera_busy', false);
    phone.signals.buffer('lock');
    await phone.wait(15 * HOUR);
    expect(phone.recorder.studiedNow()).toBe(12 * HOUR);
    phone.comeBack();
    await phone.recorder.settled();

    const [session] = phone.history();
    expect(session).toMatchObject({ endedAt: session.startedAt + 12 * HOUR, frameCount: 16 });
    expect(await gapsOf(phone)).toEqual([['screen_locked', 60, 12 * 3600]]);
    expect(phone.shownNotices()).toEqual(['auto_ended']);
  });

  test.each(['pause', 'end'])('holds when a late %s is the first thing heard', async (verb) => {
    const phone = await startPhone();
    phone.clock.sleep(13 * HOUR);
    phone.recorder[verb]();
    await phone.recorder.settled();
    expect(phone.history()[0]).toMatchObject({ studiedMs: 12 * HOUR, pausedMs: 0 });
  });
});
