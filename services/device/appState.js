import { AppState } from 'react-native';

// iOS can also say "unknown" for a moment at launch, when the camera is not running either.
const simplify = (state) => (state === 'active' || state === 'background' ? state : 'inactive');

/** Whether the app is in front: 'active', 'inactive' (iOS only) or 'background'. */
export const appState = {
  current: () => simplify(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(simplify(state)));
    return () => subscription.remove();
  },
};
