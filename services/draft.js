import { createStore } from 'zustand/vanilla';

// Saving redoes History's totals, which is too much for every letter.
const LULL_MS = 700;

/**
 * Text that is being typed over a stored value. `state.text` is null while the stored value is the
 * one to show. `save` is called at a lull in the typing, and at once when the student moves on.
 */
export function createDraft({ clock, appState, save }) {
  const state = createStore(() => ({ text: null }));
  let cancelLull = null;
  let saving = null;

  function flush() {
    if (!cancelLull) return;
    cancelLull();
    cancelLull = null;
    saving = save(state.getState().text);
  }

  async function finish() {
    const typed = state.getState();
    flush();
    await saving;
    if (state.getState() === typed) state.setState({ text: null });
  }

  return {
    state,
    finish,
    type(text) {
      state.setState({ text });
      cancelLull?.();
      cancelLull = clock.after(LULL_MS, flush);
    },
    /** Saves whenever the app is left. The function returned stops that, and finishes. */
    guard() {
      const unsubscribe = appState.subscribe(flush);
      return () => {
        unsubscribe();
        finish();
      };
    },
  };
}
