import { useMemo, useSyncExternalStore } from 'react';
import { createDayWatch } from '../services/dayWatch';
import { createCalendar } from '../utils/days';
import { useServices } from './services';
import { useSettings } from './settings';

/** The student's calendar: a new one when the day ends, or its last hour or time zone changes. */
export function useCalendar() {
  const { clock, appState } = useServices();
  const [{ dayEndHour }] = useSettings();
  const watch = useMemo(
    () => createDayWatch({ clock, appState, dayEndHour }),
    [clock, appState, dayEndHour],
  );
  const dayStart = useSyncExternalStore(watch.subscribe, watch.dayStart);
  return useMemo(() => createCalendar({ now: dayStart, dayEndHour }), [dayStart, dayEndHour]);
}
