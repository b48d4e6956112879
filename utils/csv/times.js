import dayjs from 'dayjs';
import { HOUR, MINUTE, SECOND } from '../../constants/limits';
import { plain } from './cells';

// "14:00", "2:00:05 pm", "2pm", "14.30" or "14h30", perhaps with a zone, at the end of a cell.
const CLOCK = /(\d\d?)(?::(\d\d?)(?::(\d\d?(?:[.,]\d+)?))?|[.h](\d\d)|h|(?= ?[ap]\.?m))/;
const HALF = /(?: ?([ap])\.?m\.?)?/;
const ZONE = /(?: ?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?)/;
const TIME = new RegExp(`(?:^|t|,? (?:at )?)${CLOCK.source}${HALF.source}${ZONE.source}$`);

// "9:00-10:30" is from and to. An offset follows a "T" time, a date with seconds, "GMT" or a space.
const RANGE = /^(.+?) ?(?:[-–—~]|to) ?([^-–—~]+)$/;
const OFFSET = /(\dt[\d:.,]+| \d+:\d+:[\d.,]+( ?[ap]m)?|utc|gmt|\d{4}.* )-\d[\d:]*$/;

// A time that stands alone can be "9", "0930" or a word, or carry a spreadsheet's day zero.
const SHORTHANDS = [
  [/^(\d\d??)(\d\d)?$/, (_, hour, minute = '00') => `${hour}:${minute}`],
  [/^(12 ?)?(noon|midday)$/, '12pm'],
  [/^(12 ?)?midnight$/, '12am'],
  [/^(\d+\D\d+\D(1899|1900)|(1899|1900)\D\d+\D\d+)[ t]/, ''],
];

// A spreadsheet holds a date as the days since the end of 1899, and saves an unformatted one so.
const SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);

function spellSerial(text) {
  const seconds = Math.round((text.replace(',', '.') * 24 * HOUR) / SECOND);
  const [date, time] = new Date(SERIAL_ZERO + seconds * SECOND).toISOString().split(/[TZ]/);
  return /[.,]/.test(text) ? `${date} ${time}` : date;
}

function toTime([, hour, colonMinute, second = '0', otherMinute, half, utc, sign, ...offset]) {
  const minutes = +(colonMinute ?? otherMinute ?? 0);
  const ms = Math.round(second.replace(',', '.') * SECOND);
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : +hour;
  if ((half && hour > 12) || hours * 60 + minutes > 24 * 60 || minutes > 59 || ms > MINUTE) {
    return null;
  }
  const [offsetHours = 0, offsetMinutes = 0] = offset;
  const offsetMs = (sign === '-' ? -1 : 1) * (offsetHours * HOUR + offsetMinutes * MINUTE);
  // "2:00" can be in the afternoon, which "02:00" and "14:00" leave no room for.
  const eitherHalf = !half && /^([1-9]|1[0-2])$/.test(hour);
  return { hours, minutes, ms, half, eitherHalf, offsetMs: utc || sign ? offsetMs : null };
}

function findTime(cell) {
  const spelled = SHORTHANDS.reduce((text, rule) => text.replace(...rule), cell);
  const text = spelled.replace(SERIAL, spellSerial);
  const match = TIME.exec(text);
  const time = match && toTime(match);
  return { date: time ? text.slice(0, match.index) : text, time };
}

/** The `start` and `end` texts of a cell such as "9:00–10:30" or "2-4pm", or null. */
export function splitRange(cell) {
  const text = plain(cell);
  const [, start, end] = (!OFFSET.test(text) && RANGE.exec(text)) || [];
  return start && findTime(start).time && findTime(end).date === '' ? { start, end } : null;
}

/** Splits a cell into the `time` of day that it ends with, or null, and the `date` text before it. */
export function splitDateTime(cell) {
  const found = findTime(plain(cell));
  const isRange = found.time?.offsetMs < 0 && splitRange(cell);
  return isRange ? { date: plain(cell), time: null } : found;
}

/** A time of day on a dayjs `day`, as epoch ms. Without an offset it is in the phone's zone. */
export function timeOn(day, { hours, minutes, ms, offsetMs }) {
  const parts = [day.year(), day.month(), day.date(), hours, minutes];
  return ms + (offsetMs === null ? new Date(...parts).getTime() : Date.UTC(...parts) - offsetMs);
}

/** When the clocks go back, an hour's times come twice. This is the later one, or `time` itself. */
export const repeatOf = (time) =>
  dayjs(time + HOUR).hour() === dayjs(time).hour() ? time + HOUR : time;
