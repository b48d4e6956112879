import { monotonic } from '../../modules/timelapse/native';
import { appState } from './appState';
import { createClock } from './clock';

// Android stops timers in the background, where there is no interface to wait for anyway.
async function breathe() {
  if (appState.current() !== 'active') return;
  let unsubscribe;
  await new Promise((resolve) => {
    setTimeout(resolve, 0);
    unsubscribe = appState.subscribe(resolve);
  });
  unsubscribe();
}

export const phoneClock = createClock({ now: () => Date.now(), monotonic, breathe });
