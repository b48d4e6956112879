import { HOUR } from '../constants/limits';

// A "day" is a date on the calendar, numbered from 1 January 1970, so the next one is `day + 1`
// however long it lasts. A "range" is `{ first, last }`, both days included.

// UTC has no daylight saving, which makes it the place to count dates.
const UTC_DAY = 24 * HOUR;

/** `month` counts from 0. Months and dates past either end carry over, as in `Date`. */
export const dayAt = (year, month, date) => Date.UTC(year, month, date) / UTC_DAY;

export function dateOf(day) {
  const utc = new Date(day * UTC_DAY);
  return {
    year: utc.getUTCFullYear(),
    month: utc.getUTCMonth(),
    date: utc.getUTCDate(),
    weekday: utc.getUTCDay(),
  };
}

/** The moment at which the phone's clock first reaches `hour` on that day. */
export const timeOn = (day, hour) => new Date(1970, 0, 1 + day, hour).getTime();

export const dayCount = ({ first, last }) => Math.max(0, last - first + 1);

export const daysIn = (range) =>
  Array.from({ length: dayCount(range) }, (_, index) => range.first + index);

export const isWithin = (day, { first, last }) => day >= first && day <= last;

/**
 * The student's days in the phone's present time zone. Each runs from `dayEndHour` on its own
 * date to that hour on the next. Make a new calendar when the day or the zone changes.
 */
export function createCalendar({ now, dayEndHour }) {
  // Asking for local time is slow, and neighbouring sessions ask about the same few days.
  const starts = new Map();

  function startOf(day) {
    if (!starts.has(day)) starts.set(day, timeOn(day, dayEndHour));
    return starts.get(day);
  }

  function dayOf(time) {
    let day = Math.floor(time / UTC_DAY);
    while (time < startOf(day)) day -= 1;
    while (time >= startOf(day + 1)) day += 1;
    return day;
  }

  return { today: dayOf(now), startOf, dayOf };
}
