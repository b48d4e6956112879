import { useCallback, useEffect, useMemo, useState } from 'react';
import { MINUTE } from '../constants/limits';
import { dayParts } from '../utils/dayParts';
import { currentStreak } from '../utils/streak';
import { useServices } from './services';
import { useSettings } from './settings';

function countWith(count, known) {
  const unread = [];
  const result = count((session) => {
    if (!known.has(session)) unread.push(session);
    return known.get(session) ?? [];
  });
  return { result, unread };
}

/**
 * Runs `count(gapsOf)` at once, reads just the gaps that it asked for, and runs it again with
 * them. Gaps are kept by session object, so those of an edited session are read afresh.
 */
function useCount(count) {
  const { repository } = useServices();
  const [known, setKnown] = useState(() => new Map());
  const { result, unread } = useMemo(() => countWith(count, known), [count, known]);

  useEffect(() => {
    if (unread.length === 0) return;
    let wanted = true;
    repository.getGapsOf(unread.map(({ id }) => id)).then((gaps) => {
      const read = unread.map((session) => [session, gaps.get(session.id)]);
      if (wanted) setKnown((before) => new Map([...before, ...read]));
    });
    return () => {
      wanted = false;
    };
  }, [repository, unread]);

  return result;
}

/** The sessions' time within a range, day by day. */
export const useDayParts = (sessions, { first, last }, calendar) =>
  useCount(
    useCallback(
      (gapsOf) => dayParts(sessions, { first, last }, calendar, gapsOf),
      [sessions, first, last, calendar],
    ),
  );

export const useStreak = (sessions, calendar) =>
  useCount(
    useCallback((gapsOf) => currentStreak(sessions, calendar, gapsOf), [sessions, calendar]),
  );

/** The daily goal in ms, or 0 without one. */
export const useGoal = () => useSettings()[0].dailyGoalMin * MINUTE;
