import { createStore } from 'zustand/vanilla';

/**
 * Things that the student must be told, wherever they are in the app. A notice stays until it is
 * dismissed, and each `kind` shows once. constants/notices.js holds the words.
 */
export function createNotices() {
  const state = createStore(() => ({ kinds: [] }));
  return {
    state,
    show(kind) {
      const { kinds } = state.getState();
      if (!kinds.includes(kind)) state.setState({ kinds: [...kinds, kind] });
    },
    dismiss(kind) {
      const { kinds } = state.getState();
      if (kinds.includes(kind)) state.setState({ kinds: kinds.filter((shown) => shown !== kind) });
    },
  };
}
