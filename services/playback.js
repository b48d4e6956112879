import { createStore } from 'zustand/vanilla';
import { CLIP_FPS } from '../constants/limits';
import { clipSeconds } from '../utils/estimate';
import { clamp } from '../utils/numbers';

const FOLLOW_EVERY_SEC = 0.05;

// A browser shows the frame that a time falls in, and Android the first one at or after the time's
// whole millisecond. A seek to a hair past the frame's start means the same frame to both.
const HAIR_SEC = 0.0001;
const ROUNDING_SEC = 0.001;

/**
 * An expo-video player, spoken to in frames. `state` is `{ frame, playing, failed }`, and is kept
 * up from `follow()` until the function that it returns is called.
 */
export function createPlayback(player, frameCount) {
  const state = createStore(() => ({ frame: 0, playing: false, failed: false }));
  const lastFrame = Math.max(0, frameCount - 1);
  const inClip = (frame) => clamp(frame, 0, lastFrame);

  // A player goes on reporting the old time until a seek lands, so a chosen frame is held.
  let held = false;

  function showTime(seconds) {
    if (!held) state.setState({ frame: inClip(Math.floor((seconds + ROUNDING_SEC) * CLIP_FPS)) });
  }

  const listeners = {
    playingChange({ isPlaying }) {
      state.setState({ playing: isPlaying });
      // The player reports the time on a timer even while it stands still.
      player.timeUpdateEventInterval = isPlaying ? FOLLOW_EVERY_SEC : 0;
      if (isPlaying) held = false;
      else showTime(player.currentTime);
    },
    timeUpdate: ({ currentTime }) => showTime(currentTime),
    playToEnd: () => state.setState({ frame: lastFrame }),
    statusChange: ({ status }) => status === 'error' && state.setState({ failed: true }),
  };

  function seek(frame) {
    held = true;
    state.setState({ frame: inClip(frame) });
    player.currentTime = clipSeconds(inClip(frame)) + HAIR_SEC;
  }

  return {
    state,
    /** For after full screen, whose own controls can seek without an event. */
    catchUp() {
      held = false;
      showTime(player.currentTime);
    },
    follow() {
      listeners.statusChange(player);
      const subscriptions = Object.entries(listeners).map(([event, listener]) =>
        player.addListener(event, listener),
      );
      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        player.timeUpdateEventInterval = 0;
      };
    },
    play() {
      if (state.getState().frame === lastFrame) seek(0);
      player.play();
    },
    pause: () => player.pause(),
    /** Stops on a frame. Left running, a time-lapse would be minutes past it in a blink. */
    show(frame) {
      player.pause();
      seek(frame);
    },
  };
}
