import { HOUR, MINUTE } from '../../constants/limits';
import { formatSpan } from '../format';
import { Refusal } from '../refusal';
import { isRawDifference } from './durations';
import { repeatOf, timeOn } from './times';

// Where a row with only a date is put: after the latest hour at which the day before can end.
const MORNING = { hours: 8, minutes: 0, ms: 0, offsetMs: null };

// Beyond this, "10:00 to 9:00" is more likely a slip than a session that ran into the evening.
const LONGEST_WITHOUT_HALF = 6 * HOUR;

/** The time in a date column. A spreadsheet writes 0:00 after a date that has none. */
const timeIn = ({ time }) => (time && time.hours + time.minutes + time.ms > 0 ? time : null);

/** Two times on one `day`. The end can lie past midnight, or past noon as in "11:30 to 1:00". */
function rangeOn(day, start, end) {
  const later = (time, hours) => timeOn(day, { ...time, hours: time.hours + hours });
  const from = later(start, 0);
  const nextDay = later(end, 0) < from ? 24 : 0;
  const to = later(end, nextDay);
  const overHalfADay = to - from - 12 * HOUR;
  if (overHalfADay > 0 && overHalfADay <= LONGEST_WITHOUT_HALF) {
    if (start.eitherHalf && end.half) return { from: later(start, 12), to };
    if (end.eitherHalf && (start.half || start.eitherHalf))
      return { from, to: later(end, nextDay - 12) };
  }
  return { from, to };
}

/** The start and the end that a row states, as epoch ms. Either can be null, but not both. */
function readEnds(values, columns) {
  const [start, end] = ['start', 'end'].map(values.dateTime);
  const date = start.day ? {} : values.dateTime('date');
  const endDate = end.day ? {} : values.dateTime('endDate');
  const endTime = end.time ?? endDate.time;
  const startTime = start.time ?? (end.day || endDate.time ? date.time : timeIn(date));
  const startDay = start.day ?? date.day;
  const endDay = end.day ?? endDate.day;
  if (!startDay && (startTime || !endDay)) throw new Refusal('It has no date.');
  if (!startTime && !endTime) {
    // Where the other rows have times, one without is a day's total or a plan.
    if (!start.day && (columns.start || columns.end)) throw new Refusal('It has no start time.');
    return { from: timeOn(startDay ?? endDay, MORNING), to: null, untimed: true };
  }

  const isLocal = startTime?.offsetMs === null;
  if (startTime && endTime && !endDay) return { ...rangeOn(startDay, startTime, endTime), isLocal };
  return {
    from: startTime ? timeOn(startDay, startTime) : null,
    to: endTime ? timeOn(endDay ?? startDay, endTime) : null,
    isLocal,
  };
}

/** The studied time that a row states, which it may split over hours and minutes. */
function readStated(values, isExpected) {
  const minutes = values.duration('duration', isExpected);
  const hours = values.duration('hours');
  if (!hours || !minutes) return hours || minutes;
  if (hours % HOUR !== 0 || hours === minutes) return minutes;
  return values.choose('hours', 'parts', { added: hours + minutes, minutes });
}

/** When a row's session ran, `from` and `to`, and its `studiedMs`, out of any two of the three. */
export function readTiming(values, columns) {
  const { from, to, isLocal, untimed } = readEnds(values, columns);
  const pausedMs = values.duration('pause') ?? 0;

  if (from === null || to === null) {
    const studiedMs = readStated(values);
    if (studiedMs === null && untimed) throw new Refusal('It has no duration.');
    if (studiedMs === null) {
      throw new Refusal(`It has no ${from === null ? 'start' : 'end'} time and no duration.`);
    }
    const span = studiedMs + pausedMs;
    return { from: from ?? to - span, to: to ?? from + span, studiedMs, untimed };
  }

  const between = (start, end) => ({ from: start, to: end, studiedMs: end - start - pausedMs });
  const asWritten = between(from, to);
  // A duration beside both ends is rounded, to the minute or to a tenth of an hour.
  const rounding = columns.duration?.unit === HOUR ? HOUR / 20 : MINUTE - 1;
  const agrees = (timing, ms) => Math.abs(timing.studiedMs - ms) <= rounding;
  if (isRawDifference(values.text('duration'), to - from)) return asWritten;
  const stated = readStated(values, (ms) => agrees(asWritten, ms));
  if (stated === null || agrees(asWritten, stated)) return asWritten;

  const repeats = isLocal ? [between(from, repeatOf(to)), between(repeatOf(from), to)] : [];
  const inRepeatedHour = repeats.find((timing) => agrees(timing, stated));
  if (inRepeatedHour) return inRepeatedHour;
  if (to < from || stated <= to - from) return { from, to, studiedMs: stated };
  throw new Refusal(
    `Its duration is ${formatSpan(stated)}, but it ends ${formatSpan(to - from)} after it starts.`,
  );
}
