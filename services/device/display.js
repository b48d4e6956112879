import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createQueue } from '../../utils/queue';
import { appState } from './appState';
import { brightness } from './brightness';

const AWAKE_TAG = 'session';

/**
 * A switch for something that the app holds only while it is in front. Taking it again on each
 * return also covers Android making a new window, which knows nothing of the old one's settings.
 */
function heldInFront(take, release) {
  const queue = createQueue();
  let wanted = false;

  // A call that fails is made again at the next change, and the session goes on meanwhile.
  const apply = () =>
    queue.run(wanted && appState.current() === 'active' ? take : release).catch(() => {});

  appState.subscribe(apply);
  return (on) => {
    wanted = on;
    return apply();
  };
}

/** `keepAwake(on)` and `dim(on)`. Both may be repeated, and neither rejects. */
export const display = {
  keepAwake: heldInFront(
    () => activateKeepAwakeAsync(AWAKE_TAG),
    () => deactivateKeepAwake(AWAKE_TAG),
  ),
  dim: heldInFront(brightness.lower, brightness.restore),
};
