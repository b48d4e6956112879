import dayjs from 'dayjs';
import { HOUR, MB, MINUTE, SECOND } from '../constants/limits';

const twoDigits = (number) => String(number).padStart(2, '0');

/** "01:05:09". Seconds round down, as on a stopwatch. */
export function formatClock(ms) {
  const parts = [ms / HOUR, (ms % HOUR) / MINUTE, (ms % MINUTE) / SECOND];
  return parts.map((part) => twoDigits(Math.floor(part))).join(':');
}

/** The same without leading zeros: "1:05:09", "2:00". */
export const formatElapsed = (ms) => formatClock(ms).replace(/^(00:)?0?/, '');

/** For totals: "2 h 5 min", "3 h", "45 min", and "20 s" under a minute. Never rounds up. */
export function formatSpan(ms) {
  if (ms > 0 && ms < MINUTE) return `${Math.floor(ms / SECOND)} s`;
  const hours = Math.floor(ms / HOUR);
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

/** "1,800" */
export const formatNumber = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 session", "1,800 frames" */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

const oneDecimalUnderTen = (number) =>
  number < 10 ? Number(number.toFixed(1)) : Math.round(number);

/** "0.4 MB", "26 MB", "1.2 GB". Only nothing at all reads "0 MB". */
export function formatBytes(bytes) {
  if (bytes === 0) return '0 MB';
  const megabytes = oneDecimalUnderTen(Math.max(0.1, bytes / MB));
  return megabytes < 1000 ? `${megabytes} MB` : `${oneDecimalUnderTen(megabytes / 1000)} GB`;
}

/** "≈26 MB", and never "≈0 MB". */
export const formatEstimate = (bytes) => `≈${Math.max(1, Math.round(bytes / MB))} MB`;

/** "0.5 s", "60 s". A single frame reads "0.1 s". */
export const formatClipLength = (seconds) =>
  `${seconds === 0 ? 0 : formatNumber(oneDecimalUnderTen(Math.max(0.1, seconds)))} s`;

/** "14:02" or "2:02 PM", as the phone is set. */
export const formatTimeOfDay = (time, uses24HourClock) =>
  dayjs(time).format(uses24HourClock ? 'HH:mm' : 'h:mm A');

/** "14:02–14:09" */
export const formatTimeRange = (from, to, uses24HourClock) =>
  `${formatTimeOfDay(from, uses24HourClock)}–${formatTimeOfDay(to, uses24HourClock)}`;

/** "7 Jan 2027" */
export const formatFullDate = (time) => dayjs(time).format('D MMM YYYY');

/** "Thursday, 7 January", with the year when it is not this one. */
export const formatDay = (time, now) =>
  dayjs(time).format(
    dayjs(time).year() === dayjs(now).year() ? 'dddd, D MMMM' : 'dddd, D MMMM YYYY',
  );
