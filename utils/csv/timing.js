import { HOUR, MINUTE } from '../../constants/limits';
import { formatDuration } from '../format';
import { Refusal } from '../refusal';
import { repeatOf, timeOn } from './times';

/** The start and the end that a row states, as epoch ms. Either can be null, but not both. */
function readEnds(values) {
  const [start, end] = ['start', 'end'].map(values.dateTime);
  const date = start.day ? {} : values.dateTime('date');
  const endDate = end.day ? {} : values.dateTime('endDate');
  const startTime = start.time ?? date.time;
  const endTime = end.time ?? endDate.time;
  const startDay = start.day ?? date.day;
  const endDay = end.day ?? endDate.day;
  if (!startDay && (startTime || !endDay)) throw new Refusal('It has no date.');
  if (!startTime && !endTime) throw new Refusal('It has no start time.');

  const from = startTime ? timeOn(startDay, startTime) : null;
  const to = endTime ? timeOn(endDay ?? startDay, endTime) : null;
  const passesMidnight = startTime && endTime && !endDay && to < from;
  return {
    from,
    to: passesMidnight ? timeOn(startDay.add(1, 'day'), endTime) : to,
    isLocal: startTime?.offsetMs === null,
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
  const { from, to, isLocal } = readEnds(values);
  const pausedMs = values.duration('pause') ?? 0;

  if (from === null || to === null) {
    const studiedMs = readStated(values);
    if (studiedMs === null) {
      throw new Refusal(`It has no ${from === null ? 'start' : 'end'} time and no duration.`);
    }
    const span = studiedMs + pausedMs;
    return { from: from ?? to - span, to: to ?? from + span, studiedMs };
  }

  const between = (start, end) => ({ from: start, to: end, studiedMs: end - start - pausedMs });
  const asWritten = between(from, to);
  // A duration beside both ends is rounded, to the minute or to a tenth of an hour.
  const rounding = columns.duration?.unit === HOUR ? HOUR / 20 : MINUTE - 1;
  const agrees = (timing, ms) => Math.abs(timing.studiedMs - ms) <= rounding;
  const stated = readStated(values, (ms) => agrees(asWritten, ms));
  if (stated === null || agrees(asWritten, stated)) return asWritten;

  const repeats = isLocal ? [between(from, repeatOf(to)), between(repeatOf(from), to)] : [];
  const inRepeatedHour = repeats.find((timing) => agrees(timing, stated));
  if (inRepeatedHour) return inRepeatedHour;
  if (to < from || stated <= to - from) return { from, to, studiedMs: stated };
  throw new Refusal(
    `Its duration is ${formatDuration(stated)}, but it ends ${formatDuration(to - from)} after it starts.`,
  );
}
