import { useSyncExternalStore } from 'react';
import { useServices } from './services';

/** False while the app is in the background. */
export function useForeground() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, () => appState.current() !== 'background');
}
