import { useState } from 'react';
import { useAttempt } from '../../../context/attempt';

// Progress moves in steps of 5%, so that a long job renders twenty times and no more.
const STEPS = 20;

/**
 * `useAttempt` for long work. `run` hands its action an `onProgress`, and `share` is what that last
 * reported, or null before the first report and once the work is over.
 */
export function useJob() {
  const { attempt, ...state } = useAttempt();
  const [share, setShare] = useState(null);
  const onProgress = (done) => setShare(Math.floor(done * STEPS) / STEPS);
  const run = (action) => attempt(() => action(onProgress).finally(() => setShare(null)));
  return { run, share, ...state };
}
