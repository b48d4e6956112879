import { SECOND } from '../constants/limits';

/**
 * Tells the clocks on screen when a studied second turns over. They all share one timer, which
 * runs only while a session counts and the app is in front.
 */
export function createTicker({ recorder, clock, appState }) {
  const listeners = new Set();
  let studiedMs = 0;
  let cancel = null;

  function tick() {
    cancel?.();
    const { session } = recorder.state.getState();
    studiedMs = session ? recorder.studiedNow() : 0;
    const counting = session?.status === 'recording' && appState.current() !== 'background';
    cancel = counting ? clock.after(SECOND - (studiedMs % SECOND), tick) : null;
    listeners.forEach((listener) => listener());
  }

  recorder.state.subscribe((state, before) => state.session !== before.session && tick());
  appState.subscribe(tick);

  return {
    read: () => studiedMs,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
