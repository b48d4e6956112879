import { isIos, phone } from './nativeSide';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AccessibilityInfo } from 'react-native';
import { GAP_LABELS } from '../../constants/gaps';
import { readWithMp4box } from '../support/mp4box';
import { openApp, press, wait } from './phoneApp';

/**
 * Plays what the phone reports. A number is seconds passing, a bare word an app state, `+kind` and
 * `-kind` a signal going on and off, and a signal in brackets one that JavaScript sleeps through.
 */
async function play(script) {
  for (const step of script.split(' ')) {
    const [, asleep, sign, word] = /(\()?([+-])?([\w.]+)/.exec(step);
    act(() => {
      if (sign) (asleep ? phone.buffer : phone.signal)(word, sign === '+');
      else if (!Number(word)) phone.setAppState(word);
    });
    await wait(Number(word) || 0);
  }
}

const SEQUENCES = {
  'a lock': {
    ios: 'inactive +camera_interrupted background +lock 59 (-lock) 1 active',
    android: '+lock background 59 -lock 1 active',
    reasons: ['screen_locked'],
  },
  'a lock that is told late': {
    ios: 'inactive +camera_interrupted background 10 (+lock) 49 (-lock) 1 active',
    android: 'background 1 (+lock) 59 active +lock 1 -lock',
    reasons: ['screen_locked'],
  },
  'a call': {
    ios: '+call inactive 3 background 56 (-call) 1 active',
    android: 'background 1 +call 58 -call 1 active',
    reasons: ['call'],
  },
  'a call while locked': {
    ios: 'inactive background 10 +lock 4 +call 30 (-call) 15 (-lock) 1 active',
    android: '+lock background 14 +call +lock 30 -call +lock 15 -lock 1 active',
    reasons: ['screen_locked', 'call', 'screen_locked'],
  },
  'a switch to another app': {
    ios: 'inactive 1 +camera_interrupted background 59 (-call) (-heat) active -lock',
    android: '-call -lock background -camera_busy 60 active -call -lock +camera_busy',
    reasons: ['background'],
  },
  // Android's shade takes the focus but leaves the app active, and the camera running.
  'Control Centre or the shade': {
    ios: 'inactive 8 active -lock',
    android: '8',
    reasons: isIos ? ['background'] : [],
  },
};

const scriptOf = ({ ios, android }) => (isIos ? ios : android);

async function end() {
  await press('End');
  await press('End session');
}

function expectGaps(reasons) {
  const rows = screen.queryAllByTestId('gap-row');
  expect(rows).toHaveLength(reasons.length);
  reasons.forEach((reason, index) =>
    expect(rows[index]).toHaveTextContent(new RegExp(GAP_LABELS[reason], 'i')),
  );
}

beforeEach(async () => {
  await openApp();
  await press('Start');
  await wait(10);
});

test('records, locks, returns, ends and shares a finished clip', async () => {
  expect(screen.getByTestId('elapsed')).toHaveTextContent('00:00:10');
  expect(phone).toMatchObject({ isCameraOn: true, isKeptAwake: true });

  await play(scriptOf(SEQUENCES['a lock']));
  expect(phone.encoder.counts.encode).toBe(3);
  await wait(9);
  expect(screen.getByTestId('elapsed')).toHaveTextContent('00:01:19');
  expect(screen.getByTestId('gap-banner')).toHaveTextContent(/Video paused .*\(screen locked\)/);

  await end();
  expect(screen.getByTestId('studied-time')).toHaveTextContent(/1:19/);
  expect(screen.getByTestId('frame-count')).toHaveTextContent('5');
  expect(phone).toMatchObject({ isCameraOn: false, isKeptAwake: false });
  expect([phone.encoder.isRunning(), phone.isWatched()]).toEqual([false, false]);
  expect(new Directory(Paths.cache, 'Camera').list()).toEqual([]);

  await press('Share');
  const [uri, { mimeType }] = phone.shareSheet.mock.lastCall;
  expect([uri, mimeType]).toEqual([expect.stringMatching(/2027.*\.mp4$/), 'video/mp4']);
  const clip = readWithMp4box(await new File(uri).bytes());
  expect(clip.isFragmented).toBe(false);
  expect(clip.samples).toHaveLength(5);
});

test.each(Object.entries(SEQUENCES))('gives the right reason for %s', async (_, sequence) => {
  await play(`${scriptOf(sequence)} 10`);
  await end();
  expectGaps(sequence.reasons);
});

test('gives the right reason when another app takes the camera', async () => {
  phone.isCameraTaken = true;
  await play(isIos ? '+camera_taken +camera_interrupted 20' : '+camera_busy 20');
  phone.isCameraTaken = false;
  await play(isIos ? '-camera_interrupted -camera_taken 20' : '-camera_busy 20');
  expect(screen.getByTestId('capturing', { includeHiddenElements: true })).toBeTruthy();
  await end();
  expectGaps(['camera_in_use']);
});

test('rests the camera while the phone is too hot, and films again once it has cooled', async () => {
  await play('+heat 20');
  expect(phone.isCameraOn).toBe(false);
  await play('-heat 10');
  expect(phone.isCameraOn).toBe(true);
  await end();
  expectGaps(['overheated']);
});

test('gives the brightness back when a dimmed session ends', async () => {
  fireEvent.press(screen.getByLabelText('Dim'));
  await wait(0);
  expect(phone.brightness()).toBeLessThan(0.1);
  await end();
  expect(phone.brightness()).toBe(0.7);
});

test('tells a screen reader of a gap, and of no tick or frame', async () => {
  const said = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await play('20');
  expect(said).not.toHaveBeenCalled();
  await play(`${scriptOf(SEQUENCES['a lock'])} 4`);
  expect(said).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Video paused .+–.+ \(screen locked\)$/),
  );
  said.mockClear();
  await play('20');
  expect(said).not.toHaveBeenCalled();
  await end();
});
