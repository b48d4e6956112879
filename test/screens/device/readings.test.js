import { isIos, phone } from '../nativeSide';

import { BatteryState } from 'expo-battery';
import { encoder, signals } from '../../../modules/timelapse/native';
import { battery } from '../../../services/device/battery';
import { cameraKit } from '../../../services/device/cameraKit';
import { phoneClock } from '../../../services/device/phoneClock';

jest.useFakeTimers();

test.each([
  [0.05, 'UNPLUGGED', { level: 0.05, charging: false }],
  [0.04, 'CHARGING', { level: 0.04, charging: true }],
  [0.04, 'NOT_CHARGING', { level: 0.04, charging: false }],
  [-1, 'UNKNOWN', { level: null, charging: false }],
])('reads a battery at %d and %s', async (level, state, reading) => {
  phone.battery = { level, state: BatteryState[state] };
  expect(await battery.read()).toEqual(reading);
});

test('asks once more for the camera where Android would show its dialog again', async () => {
  phone.permission = { status: 'denied', canAskAgain: false };
  expect(await cameraKit.getPermission()).toBe('denied');
  phone.permission = { status: 'denied', canAskAgain: true };
  expect(await cameraKit.getPermission()).toBe(isIos ? 'denied' : 'undetermined');
  expect(await cameraKit.requestPermission()).toBe('denied');
  expect(await cameraKit.getPermission()).toBe('denied');
});

test('lets a long job go on in the background, where timers stand still', async () => {
  const goOn = jest.fn();
  const job = phoneClock.breathe().then(phoneClock.breathe).then(goOn);
  await Promise.resolve();
  expect(goOn).not.toHaveBeenCalled();
  phone.setAppState('background');
  await job;
  expect(goOn).toHaveBeenCalled();
});

test('hands over the signals that JavaScript slept through, once and with their times', () => {
  const heard = [];
  const stop = signals.watch((signal) => heard.push(signal));
  const at = phoneClock.monotonic();
  phone.buffer('lock', true);
  jest.advanceTimersByTime(5000);
  signals.flush();
  phone.signal('lock', false);
  stop();
  phone.signal('call', true);
  expect(heard).toEqual([
    { kind: 'lock', on: true, at },
    { kind: 'lock', on: false, at: at + 5000 },
  ]);
});

test.each([
  ['ERR_UNSUPPORTED_SIZE', 'ERR_UNSUPPORTED_SIZE'],
  ['ERR_UNEXPECTED', 'ERR_ENCODER'],
])('passes on a native %s as %s', async (thrown, code) => {
  phone.encoder.fail('start', 1, thrown);
  await expect(encoder.start({})).rejects.toMatchObject({ code });
});
