import dayjs from 'dayjs';

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  dayjs(new Date(2000, month)).format('MMMM').toLowerCase(),
);

const WEEKDAY = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL = /(\d)(st|nd|rd|th)\b( of)?/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const SEPARATORS = /[ ,./()'’\-年月日년월일]+/;

/** Stands in for the year of a date that has none. It is a leap year in which nobody kept a log. */
export const NO_YEAR = 1904;

const ORDERS = {
  dayFirst: ([day, month, year]) => ({ year, month, day }),
  monthFirst: ([month, day, year]) => ({ year, month, day }),
  yearFirst: ([year, month, day]) => ({ year, month, day }),
};

const monthIndex = (month) =>
  /^\d\d?$/.test(month)
    ? month - 1
    : MONTHS.findIndex((name) => month.length >= 3 && name.startsWith(month));

function toDay({ year, month, day }) {
  if (!/^(19|20)?\d\d$/.test(year) || !/^\d\d?$/.test(day)) return null;
  const index = monthIndex(month);
  const date = dayjs(new Date(+year.padStart(4, '20'), index, +day));
  return date.month() === index && date.date() === +day ? date : null;
}

/**
 * Each day that a plain date can mean, by the order of its parts. "3/4/2026" has a `dayFirst` and
 * a `monthFirst` reading, "4 mar 2026" has one, and what is no date has none.
 */
export function readDays(text) {
  const words = text
    .replace(WEEKDAY, '')
    .replace(ORDINAL, '$1')
    .replace(COMPACT, '$1-$2-$3')
    .split(SEPARATORS)
    .filter(Boolean);
  // A fourth word that is no month is the weekday, as in "Fr., 13.11.2026".
  const isPart = (word) => /\d/.test(word) || monthIndex(word) >= 0;
  const parts = words.length === 4 ? words.filter(isPart) : words;
  if (parts.length === 2) parts.push(String(NO_YEAR));
  if (parts.length !== 3) return {};

  const readings = Object.entries(ORDERS)
    .map(([order, name]) => [order, toDay(name(parts))])
    .filter(([, day]) => day);
  // A month's name or a leading year speaks for this date alone, not for the others in the file.
  const isCertain = parts[0].length === 4 || parts.some((part) => /\D/.test(part));
  return isCertain && readings[0] ? { certain: readings[0][1] } : Object.fromEntries(readings);
}

/** The orders that fit every one of a file's dates, each given as its readings. */
export function fittingOrders(dates) {
  const telling = dates.filter((days) => Object.keys(ORDERS).some((order) => days[order]));
  const fitting = Object.keys(ORDERS).filter((order) => telling.every((days) => days[order]));
  // With the year first, "13/11/26" to "15/11/26" would be one day in each of three years.
  const years = fitting.map((order) => new Set(telling.map((days) => days[order].year())).size);
  return fitting.filter((_, at) => years[at] < Math.min(...years) + 2);
}

/** The last two times that a day with no year came round. */
export function readYears(day, now) {
  const inThisYear = day.year(dayjs(now).year());
  const year = inThisYear.year() - (inThisYear.isAfter(now) ? 1 : 0);
  return { recent: day.year(year), earlier: day.year(year - 1) };
}
