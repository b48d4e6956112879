import dayjs from 'dayjs';

/** A time as a form holds it. `half` is "AM" or "PM", and null on a 24-hour clock. */
export function splitMoment(time, uses24HourClock) {
  const moment = dayjs(time);
  return {
    day: time,
    hour: moment.format(uses24HourClock ? 'HH' : 'h'),
    minute: moment.format('mm'),
    half: uses24HourClock ? null : moment.format('A'),
  };
}

const within = (text, least, most) => /^\d+$/.test(text) && +text >= least && +text <= most;

/** The time that the parts spell, or null if they spell none. */
export function joinMoment({ day, hour, minute, half }) {
  if (!(half ? within(hour, 1, 12) : within(hour, 0, 23)) || !within(minute, 0, 59)) return null;
  const hours = half ? (hour % 12) + (half === 'PM' ? 12 : 0) : +hour;
  return new Date(day).setHours(hours, +minute, 0, 0);
}
