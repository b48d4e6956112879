import { useStore } from 'zustand';
import { useServices } from './services';

/** The settings, and a function that saves changes to some of them. */
export function useSettings() {
  const { repository } = useServices();
  return [useStore(repository.state, (s) => s.settings), repository.saveSettings];
}
