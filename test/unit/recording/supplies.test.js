import { MB, MINUTE, SECOND } from '../../../constants/limits';
import { gapsOf, isClipFinished, shutterTimesOf } from './inspect';
import { launchPhone, startPhone } from './phone';

describe('storage', () => {
  test('Start warns below the estimate for 2 h plus 100 MB', async () => {
    const { recorder, files } = await launchPhone();
    const neededBytes = 125_920_000;
    files.setFreeBytes(neededBytes);
    expect(await recorder.lacksRoom()).toBeNull();
    files.setFreeBytes(neededBytes - 1);
    expect(await recorder.lacksRoom()).toEqual({ freeBytes: neededBytes - 1, neededBytes });
  });

  test('filming stops under 50 MB and resumes at 100 MB, while the clock goes on', async () => {
    const phone = await startPhone();
    for (const megabytes of [50, 49, 99, 100]) {
      phone.files.setFreeBytes(megabytes * MB);
      await phone.wait(8 * SECOND);
      expect(phone.view.isMounted).toBe(megabytes === 50 || megabytes === 100);
    }
    expect((await phone.end()).studiedMs).toBe(32 * SECOND);
    expect(await gapsOf(phone)).toEqual([['low_storage', 12, 28]]);
    expect(await shutterTimesOf(phone)).toEqual([0, 4, 8, 28, 32]);
  });

  test.each([
    ['freed during a pause opens no gap after it', 500, []],
    ['still short after a pause opens a gap at once', 70, [['low_storage', 45, null]]],
  ])('space that is %s', async (_, megabytes, gapsAfter) => {
    const phone = await startPhone({ intervalSec: 30 });
    phone.files.setFreeBytes(0);
    await phone.wait(35 * SECOND);
    phone.recorder.pause();
    phone.files.setFreeBytes(megabytes * MB);
    await phone.wait(10 * SECOND);
    phone.recorder.resume();
    await phone.wait(20 * SECOND);
    const gapsBefore = [
      ['low_storage', 30, 35],
      ['user_pause', 35, 45],
    ];
    expect(await gapsOf(phone)).toEqual([...gapsBefore, ...gapsAfter]);
  });

  test('space that is freed in another app closes the gap on return', async () => {
    const phone = await startPhone({ intervalSec: 30 });
    phone.files.setFreeBytes(0);
    await phone.wait(35 * SECOND);
    phone.leave();
    phone.files.setFreeBytes(500 * MB);
    await phone.wait(MINUTE);
    phone.comeBack();
    await phone.recorder.settled();
    expect(await gapsOf(phone)).toEqual([['low_storage', 30, 95]]);
  });

  test('after End on a full disk the clip plays, and the time is saved once it can be', async () => {
    const phone = await startPhone();
    await phone.wait(MINUTE);
    phone.files.setFreeBytes(0);
    phone.store.failWrites();
    await phone.wait(MINUTE);
    const session = await phone.end();
    expect(session).toMatchObject({ status: 'completed', studiedMs: 2 * MINUTE, frameCount: 16 });
    expect(await isClipFinished(phone)).toBe(true);
    expect(phone.shownNotices()).toEqual(['save_failed']);

    phone.store.heal();
    await phone.repository.flush();
    await phone.killAndLaunch();
    expect(phone.history()).toMatchObject([{ status: 'completed', studiedMs: 2 * MINUTE }]);
    expect(await gapsOf(phone)).toEqual([['low_storage', 64, 120]]);
  });

  test('a clip whose finishing write fails once is finished all the same', async () => {
    const phone = await startPhone();
    phone.files.failWrites(1, (length) => length >> 1);
    await phone.end();
    expect(await isClipFinished(phone)).toBe(true);
  });

  test('a clip that cannot even be finished is kept, and finished at a later launch', async () => {
    const phone = await startPhone();
    await phone.wait(8 * SECOND);
    phone.files.failWrites(Infinity);
    expect(await phone.end()).toMatchObject({ status: 'completed', frameCount: 3 });
    expect(await shutterTimesOf(phone)).toEqual([0, 4, 8]);

    phone.kill();
    phone.files.failWrites(Infinity);
    await phone.launch();
    expect(await isClipFinished(phone)).toBe(false);

    await phone.killAndLaunch();
    expect(await isClipFinished(phone)).toBe(true);
    expect(phone.repository.unfinished()).toEqual([]);
    expect(phone.state().interrupted).toBeNull();
  });
});

describe('battery and heat', () => {
  test('filming stops at 5% and resumes at 10%', async () => {
    const phone = await startPhone();
    for (const level of [0.06, 0.05, 0.09, 0.1]) {
      phone.power.level = Math.fround(level);
      await phone.wait(8 * SECOND);
    }
    expect((await phone.end()).studiedMs).toBe(32 * SECOND);
    expect(await gapsOf(phone)).toEqual([['low_battery', 12, 28]]);
    expect(await shutterTimesOf(phone)).toEqual([0, 4, 8, 28, 32]);
  });

  test('filming resumes as soon as the phone charges', async () => {
    const phone = await startPhone();
    phone.power.level = 0.02;
    await phone.wait(8 * SECOND);
    phone.power.charging = true;
    await phone.wait(8 * SECOND);
    expect(await gapsOf(phone)).toEqual([['low_battery', 4, 12]]);
  });

  test('a phone that is too hot at Start films once it has cooled', async () => {
    const phone = await launchPhone();
    phone.signals.send('heat');
    await phone.start();
    await phone.wait(30 * SECOND);
    expect(phone.view).toMatchObject({ isMounted: false, requests: 0 });
    phone.signals.send('heat', false);
    await phone.wait(2 * SECOND);
    expect(await gapsOf(phone)).toEqual([['overheated', 0, 30]]);
    expect(phone.state().frameCount).toBe(1);
  });
});

test('a level or free space that cannot be read stops nothing', async () => {
  const phone = await startPhone();
  phone.power.level = null;
  phone.files.freeBytes = () => Promise.reject(new Error('No such volume.'));
  await phone.wait(8 * SECOND);
  expect(phone.state()).toMatchObject({ frameCount: 3, gaps: [] });
});
