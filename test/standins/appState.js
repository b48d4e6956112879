/** React Native's AppState, moved by hand. */
export function createTestAppState() {
  const listeners = new Set();
  let current = 'active';
  return {
    current: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    isWatched: () => listeners.size > 0,
    set(next) {
      current = next;
      [...listeners].forEach((listener) => listener(next));
    },
  };
}
