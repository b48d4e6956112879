import { useRef, useState } from 'react';
import { Refusal } from '../utils/refusal';

/**
 * Runs what a button does, one press at a time. If it throws, `error` holds words for the
 * student: a refusal's own, or `fallback`. `attempt` resolves to whether it worked.
 */
export function useAttempt(fallback = 'That did not work. Please try again.') {
  const running = useRef(false);
  const [{ busy, error }, setState] = useState({ busy: false, error: null });

  async function attempt(action) {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true, error: null });
    let problem = null;
    try {
      await action();
    } catch (thrown) {
      problem = thrown instanceof Refusal ? thrown.message : fallback;
    }
    running.current = false;
    setState({ busy: false, error: problem });
    return problem === null;
  }

  return { attempt, busy, error, clearError: () => setState((s) => ({ ...s, error: null })) };
}
