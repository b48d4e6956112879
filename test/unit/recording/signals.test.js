import { GAP_REASONS } from '../../../constants/gaps';
import { SECOND } from '../../../constants/limits';
import { gapReason } from '../../../services/recording/gapReason';
import { gapsOf } from './inspect';
import { startPhone } from './phone';

/** Plays words such as "10 background +lock 60 -lock active": seconds, app states and signals. */
async function play(phone, script, deliver) {
  for (const word of script.split(' ')) {
    const isAsleep = deliver === 'on waking' && phone.appState.current() === 'background';
    if (/^\d/.test(word)) await phone.wait(Number(word) * SECOND);
    else if (/^[+-]/.test(word))
      phone.signals[isAsleep ? 'buffer' : 'send'](word.slice(1), word[0] === '+');
    else phone.appState.set(word);
  }
}

const SEQUENCES = {
  'a lock': ['10 background +lock 60 -lock active', 'screen_locked 10 70'],
  'a lock heard first': ['10 +lock background 60 -lock active', 'screen_locked 10 70'],
  'a lock heard 10 s late, and an unlock 2 s before the return': [
    '10 +camera_interrupted inactive 1 background 9 +lock 48 -lock 2 active',
    'screen_locked 10 70',
  ],
  'a lock whose unlock is never heard, then an app switch': [
    '10 background +lock 60 active 10 background 10 active',
    'screen_locked 10 70, background 80 90',
  ],
  'a call': ['5 +call 5 inactive background 58 -call 2 active', 'call 10 70'],
  'a call heard late': ['10 background 1 +call 59 -call active', 'call 10 70'],
  'a lock heard only on waking': [
    '10 background 59 +lock 0.1 -lock 0.9 active',
    'screen_locked 10 70',
  ],
  'a call heard only on waking': ['10 background 59.5 +call 0.5 active', 'call 10 70'],
  'a call that never takes the screen': ['10 +call 60 -call', ''],
  'a call while locked': [
    '10 background +lock 60 +call 30 -call 60 -lock active',
    'screen_locked 10 70, call 70 100, screen_locked 100 160',
  ],
  'an app switch': ['10 inactive background 60 active', 'background 10 70'],
  'an app switch, and a lock minutes later': [
    '10 background 300 +lock 60 -lock 60 active',
    'background 10 310, screen_locked 310 370, background 370 430',
  ],
  'Control Centre': ['10 inactive +camera_interrupted 6 active', 'background 10 16'],
  'a taken camera': [
    '10 +camera_interrupted +camera_taken 120 -camera_taken -camera_interrupted',
    'camera_in_use 10 132',
  ],
  'a camera taken briefly': ['10 +camera_taken 15 -camera_taken', 'camera_in_use 10 25'],
  'a camera taken just before a lock': [
    '10 +camera_taken 1 background +lock -camera_taken 59 -lock active',
    'camera_in_use 10 11, screen_locked 11 70',
  ],
  'a camera taken by a video call': ['10 +call +camera_taken 1 -camera_taken -call', 'call 10 11'],
  'an interruption between two frames': ['9 +camera_interrupted 1 -camera_interrupted', ''],
  'heat that outlasts a lock': [
    '10 background +lock 30 +heat 30 -lock active 30 -heat',
    'screen_locked 10 40, overheated 40 100',
  ],
};

describe.each(['at once', 'on waking'])('signals heard %s', (deliver) => {
  test.each(Object.entries(SEQUENCES))('explain %s', async (_, [script, expected]) => {
    const phone = await startPhone();
    // As on an iPhone, each new view is told of a camera that is still taken.
    phone.view.onMount = () => phone.signals.repeat('camera_taken');
    await play(phone, `${script} 8`, deliver);
    expect((await gapsOf(phone)).map((gap) => gap.join(' ')).join(', ')).toBe(expected);
    expect(phone.state().gaps).toEqual(await phone.repository.getGaps(phone.state().session.id));

    const { frameCount } = phone.state();
    await phone.wait(8 * SECOND);
    expect(phone.state()).toMatchObject({ capturing: true, frameCount: frameCount + 2 });
  });
});

test('of causes that overlap, the first in rank is the reason', () => {
  const session = { status: 'paused', videoEnabled: true };
  const signals = new Set(['heat', 'call', 'lock', 'camera_taken']);
  const facts = {
    appState: 'background',
    signals,
    lowStorage: true,
    lowBattery: true,
    cameraFault: 'failed',
  };
  const reasons = [
    () => (session.status = 'recording'),
    () => (facts.lowStorage = false),
    () => (facts.lowBattery = false),
    () => signals.delete('heat'),
    () => signals.delete('call'),
    () => signals.delete('lock'),
    () => (facts.appState = 'active'),
    () => signals.delete('camera_taken'),
    () => (facts.cameraFault = null),
  ].map((removeCause) => {
    const reason = gapReason(session, facts);
    removeCause();
    return reason;
  });
  expect([...reasons, gapReason(session, facts)]).toEqual([...GAP_REASONS, null]);
});

test('a timer-only session has no gaps but its pauses', async () => {
  const phone = await startPhone({ videoEnabled: false });
  phone.files.setFreeBytes(0);
  await play(phone, '10 +heat background +lock 60 -lock active');
  phone.recorder.pause();
  await phone.wait(5 * SECOND);
  phone.recorder.resume();
  expect(await gapsOf(phone)).toEqual([['user_pause', 70, 75]]);
});
