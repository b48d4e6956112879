/** The phone's raw signals, buffered as the native half buffers them. */
export function createTestSignals(clock) {
  const lit = new Set();
  let buffered = [];
  let listener = null;

  function flush() {
    while (buffered.length > 0) listener(buffered.shift());
  }

  /** A signal that JavaScript sleeps through: it waits for the next flush. */
  function buffer(kind, on = true) {
    if (on) lit.add(kind);
    else lit.delete(kind);
    if (listener) buffered.push({ kind, on, at: clock.monotonic() });
  }

  /** A signal that is heard at once. */
  function send(kind, on = true) {
    buffer(kind, on);
    flush();
  }

  return {
    flush,
    watch(watcher) {
      listener = watcher;
      lit.forEach((kind) => buffer(kind));
      flush();
      return () => {
        listener = null;
        buffered = [];
      };
    },

    isWatched: () => listener !== null,
    buffer,
    send,
    /** Sends a signal again if it is still on. */
    repeat: (kind) => lit.has(kind) && send(kind),
  };
}
