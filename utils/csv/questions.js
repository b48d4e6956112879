import { HOUR, MINUTE, SECOND } from '../../constants/limits';
import { formatClock, formatFullDate, formatSpan } from '../format';
import { quote } from './cells';

function spellDuration(ms) {
  const seconds = ms > MINUTE ? Math.floor((ms % MINUTE) / SECOND) : 0;
  return seconds > 0 ? `${formatSpan(ms)} ${seconds} s` : formatSpan(ms);
}

const KINDS = {
  order: {
    title: 'Does the day or the month come first?',
    labels: { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' },
    spell: formatFullDate,
  },
  year: {
    title: 'Which year are the dates in?',
    labels: { recent: 'The last twelve months', earlier: 'The twelve months before' },
    spell: formatFullDate,
  },
  half: {
    title: 'Afternoon or early morning?',
    labels: { afternoon: 'Afternoon', morning: 'Early morning' },
    spell: ({ hours, minutes }) => formatClock(hours * HOUR + minutes * MINUTE).slice(0, 5),
  },
  unit: {
    title: 'Minutes, hours or seconds?',
    labels: { minutes: 'Minutes', hours: 'Hours', seconds: 'Seconds' },
    spell: spellDuration,
  },
  clock: {
    title: 'Hours or minutes before the colon?',
    labels: { hours: 'Hours and minutes', minutes: 'Minutes and seconds' },
    spell: spellDuration,
  },
  mark: {
    title: 'Decimals or thousands?',
    labels: { decimal: 'Decimals', thousands: 'Thousands' },
    spell: (number) => (Number.isInteger(number) ? String(number) : `About ${number.toFixed(1)}`),
  },
  parts: {
    title: 'Do the hours and the minutes add up?',
    labels: { added: 'Add them up', minutes: 'Use the minutes alone' },
    spell: spellDuration,
  },
};

/** Thrown at a cell that can be read in several ways. Reading stops until the student has chosen. */
export class Doubt extends Error {
  constructor({ id, kind, readings, line, column, cell }) {
    const { labels, spell } = KINDS[kind];
    const title = readings.yearFirst ? 'Which part of the date comes first?' : KINDS[kind].title;
    super(title);
    this.question = {
      id,
      title,
      evidence: `Line ${line} has ${quote(cell)} under ${quote(column.title)}.`,
      options: Object.entries(readings).map(([answer, reading]) => ({
        answer,
        label: labels[answer],
        example: spell(reading),
      })),
    };
  }
}
