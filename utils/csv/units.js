import { HOUR, MINUTE, SECOND } from '../../constants/limits';

const UNITS = [
  [/^(hh?|hrs?|hours?)$/, HOUR],
  [/^(mm?|mins?|minutes?)$/, MINUTE],
  [/^(ss?|secs?|seconds?)$/, SECOND],
  [/^(ms|milliseconds?)$/, 1],
];

/** The length in ms of the unit that a lower-case word names, if it names one. */
export const unitOf = (word) => UNITS.find(([spellings]) => spellings.test(word))?.[1];
