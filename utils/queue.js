/** Runs tasks one at a time, in the order given. A task that fails stops only itself. */
export function createQueue() {
  let tail = Promise.resolve();
  return {
    run(task) {
      const result = tail.then(task);
      tail = result.then(
        () => {},
        () => {},
      );
      return result;
    },
    /** Resolves once nothing is left to run, tasks queued in the meantime included. */
    async settled() {
      for (let awaited; awaited !== tail;) await (awaited = tail);
    },
  };
}
