import { HOUR, MINUTE } from '../../constants/limits';
import { FORMATS } from './formats';
import { unitOf } from './units';

// Each role takes the first of its names that the file has and no earlier role took.
// "#" marks a name that counts only with a unit: "Breaks (min)" is a time, "Breaks" may be a count.
const ORDINARY_NAMES = {
  date: [
    ...['date', 'start date', 'study date', 'date studied', 'dates'],
    ...['date time', 'datetime', 'when', 'timestamp', 'day'],
  ],
  endDate: ['end date'],
  start: [
    ...['start', 'start time', 'start date time', 'start datetime', 'started', 'time started'],
    ...['time start', 'starting time', 'begin', 'begin time', 'began', 'clock', 'from', 'time'],
  ],
  end: [
    ...['end', 'end time', 'ended', 'time ended', 'finish', 'finish time', 'finished'],
    ...['stop', 'stop time', 'stopped', 'end date time', 'end datetime', 'time end'],
    ...['ending time', 'time finished', 'time out', 'clock out', 'until', 'till', 'to'],
  ],
  duration: [
    ...['studied', 'time studied', 'study time', 'study #', 'duration', '#', 'length'],
    ...['time spent', 'spent', 'elapsed', 'actual #', 'actual time', 'study duration'],
    ...['total time', 'total #', 'time', 'total'],
  ],
  pause: ['paused', 'pause', 'pauses #', 'break', 'break time', 'breaks #'],
  subject: [
    ...['subject', 'subjects', 'subject name', 'course', 'course name', 'class', 'module', 'label'],
    ...['activity name', 'activity', 'project', 'topic', 'task', 'category'],
  ],
  note: [
    'note',
    'notes',
    'comment',
    'comments',
    'description',
    'details',
    'remarks',
    'what i did',
    'topic',
    'task',
  ],
};

const FILLER = /^(in|at|of|and|&|session|local|dd|yy|yyyy)$/;

/** "Time_Spent (in mins)" has the name "time spent" and the unit of a minute. */
function readHeading(title, index) {
  const words = title
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s_\-.,:/()[\]*]+/)
    .filter((word) => word && !FILLER.test(word));
  return {
    index,
    title: title.trim(),
    name: words.filter((word) => !unitOf(word)).join(' '),
    unit: words.map(unitOf).find(Boolean),
  };
}

const SIGNATURES = new Map(FORMATS.map((format) => [format, format.headings.map(readHeading)]));

const isAlike = (one, other) => one.name === other.name && one.unit === other.unit;

const firstOf = (title) => title.split(/[/&]/)[0].trim().toLowerCase();

function answersTo({ title, name, unit }, wanted, role) {
  // "Time (min)" is how long, not when.
  if (role === 'start' && name === 'time' && unit) return false;
  // "Subject/Topic" and "Notes & links" are known by their first word.
  if (role === 'subject' || role === 'note') return [name, firstOf(title)].includes(wanted);
  return name === wanted || (unit !== undefined && `${name} #`.trim() === wanted);
}

/**
 * Takes a row of titles for a heading row. Gives its `format`, its `columns` by role, the titles
 * that are `unread`, and a title that stands `twice`, if one does.
 */
export function readHeadings(titles) {
  const headings = titles.map(readHeading).filter(({ title }) => title);
  const format = FORMATS.find((candidate) =>
    SIGNATURES.get(candidate).every((needed) => headings.some((own) => isAlike(own, needed))),
  );

  const columns = {};
  // Of "Hours" and "Minutes", the minutes are the duration and the hours may add to it.
  const inMinutes = ({ unit }) => unit === MINUTE;
  let free = [...headings.filter(inMinutes), ...headings.filter((own) => !inMinutes(own))];
  function take(role, heading) {
    if (heading) columns[role] = { ...heading, unit: heading.unit ?? format.unit };
    free = free.filter((other) => other !== heading);
  }
  for (const [role, names] of Object.entries({ ...ORDINARY_NAMES, ...format.columns })) {
    take(role, names.flatMap((name) => free.filter((own) => answersTo(own, name, role)))[0]);
  }
  // With no other way to tell how long, "Time" beside a date is that.
  if (columns.date && columns.start?.name === 'time' && !columns.end && !columns.duration) {
    columns.duration = columns.start;
    delete columns.start;
  }
  if (columns.duration?.unit === MINUTE) {
    const inHours = { name: columns.duration.name, unit: HOUR };
    take('hours', free.filter((own) => isAlike(own, inHours))[0]);
  }

  const taken = headings.filter((heading) => !free.includes(heading));
  return {
    format,
    columns,
    unread: free.map(({ title }) => title),
    twice: free.find((own) => taken.some((other) => isAlike(own, other)))?.title,
  };
}
