import { CLIP_FPS } from '../../../constants/limits';
import { createPlayback } from '../../../services/playback';

function openPlayback({ frameCount = 90, status = 'readyToPlay' } = {}) {
  const listeners = new Map();
  const emit = (event, payload) => listeners.get(event)?.(payload);
  const player = {
    status,
    currentTime: 0,
    timeUpdateEventInterval: 0,
    play: () => emit('playingChange', { isPlaying: true }),
    pause: () => emit('playingChange', { isPlaying: false }),
    addListener(event, listener) {
      listeners.set(event, listener);
      return { remove: () => listeners.delete(event) };
    },
  };
  const playback = createPlayback(player, frameCount);
  return { player, playback, emit, stop: playback.follow(), state: playback.state.getState };
}

test('asks for the time only while the clip plays', () => {
  const { player, playback, stop } = openPlayback();
  const asking = [playback.play, playback.pause, playback.play, stop].map((step) => {
    step();
    return player.timeUpdateEventInterval > 0;
  });
  expect(asking).toEqual([true, false, true, false]);
});

test('follows the clip to its last frame, and plays it again from the first', () => {
  const { player, playback, emit, state } = openPlayback();
  emit('timeUpdate', { currentTime: 1.51 });
  expect(state().frame).toBe(45);
  player.currentTime = 3;
  emit('playToEnd');
  expect(state().frame).toBe(89);
  playback.play();
  expect(state()).toMatchObject({ frame: 0, playing: true });
});

test('seeks to the same frame in a player that keeps exact times and one that keeps milliseconds', () => {
  const { player, playback, state } = openPlayback({ frameCount: 43_200 });
  for (const frame of [0, 1, 2, 3, 29, 1799, 43_198, 43_199]) {
    playback.show(frame);
    expect(Math.floor(player.currentTime * CLIP_FPS)).toBe(frame);
    const ms = Math.floor(player.currentTime * 1000);
    expect(Math.ceil((ms * CLIP_FPS) / 1000)).toBe(frame);
    player.currentTime = Math.fround(ms / 1000);
    playback.catchUp();
    expect(state().frame).toBe(frame);
  }
});

test('stays on a chosen frame while the player still reports the time before the seek', () => {
  const { playback, emit, state } = openPlayback();
  playback.play();
  playback.show(60);
  emit('timeUpdate', { currentTime: 0.5 });
  expect(state()).toMatchObject({ frame: 60, playing: false });
  playback.play();
  emit('timeUpdate', { currentTime: 2.5 });
  expect(state().frame).toBe(75);
});

test('hears of a file that cannot be opened, however early the player gives up', () => {
  const { emit, state } = openPlayback({ status: 'loading' });
  expect(state().failed).toBe(false);
  emit('statusChange', { status: 'error' });
  expect(state().failed).toBe(true);
  expect(openPlayback({ status: 'error' }).state().failed).toBe(true);
});
