import { MINUTE } from '../../../constants/limits';
import { finishedSession } from '../../support/studied';

/** So many minutes after 14:00 local time on 7 January 2027. */
export const at = (minutes) => new Date(2027, 0, 7, 14).getTime() + minutes * MINUTE;

/** A finished session, by default the hour from 14:00. */
export const finished = (fields) =>
  finishedSession({ startedAt: at(0), endedAt: at(60), ...fields });
