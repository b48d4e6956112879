import {
  createContext,
  startTransition,
  useContext,
  useMemo,
  useOptimistic,
  useState,
} from 'react';
import { historyRange } from '../utils/dayParts';
import { dayName } from '../utils/dayWords';
import { oneDay } from '../utils/periods';
import { subjectKey, subjectLabel } from '../utils/subjects';
import { totalOf } from '../utils/totals';
import { useCalendar } from './calendar';
import { useSessions } from './history';
import { useDayParts } from './progress';

const HistoryFilterContext = createContext(null);

function withSubject(sessions, subject) {
  if (subject === null) return sessions;
  const key = subjectKey(subject);
  return sessions.filter((session) => subjectKey(session.subject) === key);
}

function useSubjectView(subject) {
  const all = useSessions();
  return useMemo(
    () => ({
      subject,
      sessions: withSubject(all, subject),
      captioned: (words) => (subject === null ? words : `${words} · ${subjectLabel(subject)}`),
    }),
    [all, subject],
  );
}

export function HistoryFilterProvider({ children }) {
  const all = useSessions();
  const calendar = useCalendar();
  const [subject, setSubject] = useState(null);
  const [day, setDay] = useState(null);

  const history = useMemo(() => historyRange(all, calendar), [all, calendar]);
  const view = useSubjectView(subject);
  const { sessions } = view;
  const parts = useDayParts(sessions, oneDay(day ?? calendar.today), calendar);

  // Renaming or deleting can take away what was chosen, and with it the way to undo the choice.
  if (subject !== null && sessions.length === 0) setSubject(null);
  if (day !== null && all.length === 0) setDay(null);

  const filter = useMemo(
    () => ({
      calendar,
      history,
      ...view,
      setSubject,
      day,
      setDay,
      dayLabel: day === null ? null : dayName(day, calendar.today),
      daySessions: day === null ? sessions : parts.map(({ session }) => session),
      dayMs: totalOf(parts),
    }),
    [calendar, history, view, sessions, day, parts],
  );

  return <HistoryFilterContext value={filter}>{children}</HistoryFilterContext>;
}

/** For a screen that covers History: it shows a new subject at once, and the list follows after. */
export function EagerFilterProvider({ children }) {
  const shared = useHistoryFilter();
  const [subject, showSubject] = useOptimistic(shared.subject);
  const view = useSubjectView(subject);

  const filter = useMemo(() => {
    const setSubject = (next) =>
      startTransition(() => {
        showSubject(next);
        shared.setSubject(next);
      });
    return { ...shared, ...view, setSubject };
  }, [shared, view, showSubject]);

  return <HistoryFilterContext value={filter}>{children}</HistoryFilterContext>;
}

/**
 * What History and Progress are narrowed to.
 *
 * - `subject` is null for all and '' for "No subject". `sessions` are those that it leaves.
 *   `captioned(words)` adds its name to a total's caption, so that no one takes it for the whole.
 * - `day` is null for all. `daySessions` are those of `sessions` with time on it, and `dayMs` is
 *   that time, or today's when no day is chosen.
 * - `history` is the range of days that all sessions cover, whatever the filter.
 */
export const useHistoryFilter = () => useContext(HistoryFilterContext);
