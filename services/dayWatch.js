import { createCalendar } from '../utils/days';

/**
 * Tells when "today" may have moved on.
 *
 * - `dayStart()` is the moment at which today began. It changes with the day and the time zone.
 * - `subscribe(listener)` calls back when the day ends and whenever the app comes or goes.
 *   It sets one timer, for the day's end, and none in the background.
 */
export function createDayWatch({ clock, appState, dayEndHour }) {
  function startOfDay(daysAhead) {
    const { today, startOf } = createCalendar({ now: clock.now(), dayEndHour });
    return startOf(today + daysAhead);
  }

  function subscribe(listener) {
    let cancel;
    function wait() {
      cancel?.();
      if (appState.current() === 'background') return;
      cancel = clock.after(startOfDay(1) - clock.now(), wake);
    }
    function wake() {
      wait();
      listener();
    }
    wait();
    const unsubscribe = appState.subscribe(wake);
    return () => {
      cancel?.();
      unsubscribe();
    };
  }

  return { dayStart: () => startOfDay(0), subscribe };
}
