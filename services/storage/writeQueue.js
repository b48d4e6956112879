import { createQueue } from '../../utils/queue';

/**
 * The one queue that all writes go through. A step writes a bounded part of what memory holds and
 * the store lacks, and resolves to true while there is more. It then rejoins the queue at the back,
 * so Start never waits for a whole import. A step that fails is kept, and run after the next write.
 */
export function createWriteQueue({ notices, clock }) {
  const queue = createQueue();
  const failedSteps = new Set();
  const inFlight = new Set();

  async function finish(step, afterEach) {
    try {
      while (await queue.run(() => step().catch(() => step()))) {
        afterEach?.();
        await clock.breathe();
      }
      if (failedSteps.delete(step) && failedSteps.size === 0) notices.dismiss('save_failed');
    } catch {
      failedSteps.add(step);
      notices.show('save_failed');
    }
  }

  async function finishAll(steps, afterEach) {
    const tried = new Set();
    for (const step of [...steps, ...failedSteps]) {
      const hasJustFailed = tried.has(step) && failedSteps.has(step);
      if (!hasJustFailed) await finish(step, afterEach);
      tried.add(step);
    }
    return failedSteps.size === 0;
  }

  function track(job) {
    const tracked = job.finally(() => inFlight.delete(tracked));
    inFlight.add(tracked);
    return tracked;
  }

  return {
    /** Runs the steps in order. Never rejects: resolves to whether nothing is left unsaved. */
    write: (steps, afterEach) => track(finishAll(steps, afterEach)),
    /** Makes `settled` wait for a job of several writes. */
    track,
    /** For a read that writes depend on, and so must not overlap. */
    inTurn: queue.run,
    async settled() {
      while (inFlight.size > 0) await Promise.all([...inFlight]);
    },
  };
}
