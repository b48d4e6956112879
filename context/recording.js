import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { SECOND } from '../constants/limits';
import { useServices } from './services';

/** One part of the recorder's state. The component renders again only when that part changes. */
export const useRecorder = (select) => useStore(useServices().recorder.state, select);

/** The running session's studied time, in whole steps. Use it in a leaf: it renders each step. */
export function useStudiedTime(stepMs = SECOND) {
  const { ticker } = useServices();
  return useSyncExternalStore(ticker.subscribe, () => Math.floor(ticker.read() / stepMs) * stepMs);
}
