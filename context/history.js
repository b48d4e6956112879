import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from './services';

/** Finished sessions, newest first. Older ones join the list shortly after launch. */
export const useSessions = () => useStore(useServices().repository.state, (s) => s.sessions);

export function useSession(id) {
  const sessions = useSessions();
  return useMemo(() => sessions.find((session) => session.id === id), [sessions, id]);
}
