import { HOUR, MINUTE, SECOND } from '../../constants/limits';
import { sumOf } from '../numbers';
import { plain } from './cells';
import { splitDateTime } from './times';
import { unitOf } from './units';

const NUMBER = /^(\d+|\d*[.,]\d+)(e[+-]?\d+)?$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const CLOCK = /^(\d+):([0-5]?\d)(?::([0-5]?\d(?:[.,]\d+)?))?( ?(?:h|hrs?|hours?))?$/;
const AMOUNT = /([\d.,]*\d) ?([a-z]*)[., ]*(?:and )?/g;

const toNumber = (text) => Number(text.replace(',', '.'));

function readNumber(text, unit, choose) {
  if (!NUMBER.test(text)) return NaN;
  if (unit === HOUR || !THOUSANDS_OR_DECIMAL.test(text)) return toNumber(text);
  return choose('mark', { decimal: toNumber(text), thousands: Number(text.replace(/\D/, '')) });
}

function readClock([, first, second, third, inHours], unit, choose) {
  const hours = first * HOUR + second * MINUTE;
  if (third) return hours + toNumber(third) * SECOND;
  return inHours || unit === HOUR ? hours : choose('clock', { hours, minutes: hours / 60 });
}

/** "90 min", "1 hour and 5 minutes", "PT1H30M", and "1h30", whose last unit goes without saying. */
function readAmounts(text, choose) {
  if (!['', 'pt'].includes(text.replace(AMOUNT, '')) || !/\d/.test(text)) return NaN;
  let unit;
  return sumOf([...text.matchAll(AMOUNT)], ([, number, word]) => {
    unit = word ? unitOf(word) : unit / 60;
    return unit ? readNumber(number, unit, choose) * unit : NaN;
  });
}

function readBareNumber(text, unit, choose) {
  const number = readNumber(text, unit, choose);
  if (unit) return number * unit;
  return choose('unit', {
    minutes: number * MINUTE,
    hours: number * HOUR,
    seconds: number * SECOND,
  });
}

/**
 * A cell as whole ms, or NaN if it is no duration. `unit` is the column's, if it has one. Where the
 * cell can be read in several ways, `choose(kind, readings)` gives the right one.
 */
export function readDuration(cell, unit, choose) {
  const text = plain(cell).replace(/^(~|≈|about) ?/, '');
  if (CLOCK.test(text)) return Math.round(readClock(CLOCK.exec(text), unit, choose));
  if (NUMBER.test(text)) return Math.round(readBareNumber(text, unit, choose));
  return Math.round(readAmounts(text, choose));
}

/**
 * Whether a cell is a spreadsheet's "end minus start" for a span of `ms`, in no duration's format:
 * a fraction of a day, a time such as "1:30 AM" or, past midnight, something negative or "####".
 */
export function isRawDifference(cell, ms) {
  const time = /m$/i.test(cell) && splitDateTime(cell).time;
  const shown = time ? time.hours * HOUR + time.minutes * MINUTE : toNumber(cell) * 24 * HOUR;
  return /^[-#]/.test(cell) || Math.abs(shown - ms) < MINUTE;
}
