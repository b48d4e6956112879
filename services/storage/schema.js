import * as v from 'valibot';
import { GAP_REASONS } from '../../constants/gaps';
import {
  MAX_INTERVAL_SEC,
  MAX_NOTE_LENGTH,
  MAX_SUBJECT_LENGTH,
  MIN_INTERVAL_SEC,
} from '../../constants/limits';
import { isFinished } from '../../utils/session';
import { limitText } from '../../utils/text';

/** Of the store and of a backup alike. docs/formats.md says what a change to it involves. */
export const FORMAT_VERSION = 1;

const FURTHEST_TIME = Date.UTC(10_000, 0);

const between = (least, most) => v.pipe(v.number(), v.minValue(least), v.maxValue(most));
const wholeBetween = (least, most, name) => {
  const message = `${name} must be a whole number from ${least} to ${most}.`;
  const isAllowed = (number) => Number.isInteger(number) && number >= least && number <= most;
  return v.custom(isAllowed, message);
};
const textUpTo = (most) =>
  v.pipe(
    v.string(),
    v.transform((text) => limitText(text, most)),
  );

// An id names files and keys, so it has no dot, slash or colon, and no case for a disk to ignore.
const Id = v.pipe(v.string(), v.regex(/^[a-z0-9_-]{1,64}$/));
const Time = between(-FURTHEST_TIME, FURTHEST_TIME);
const Amount = between(0, Number.MAX_SAFE_INTEGER);
const Path = v.pipe(v.string(), v.maxLength(100));
const Camera = v.picklist(['front', 'back']);
const Interval = wholeBetween(MIN_INTERVAL_SEC, MAX_INTERVAL_SEC, 'The interval');

const SessionFields = v.object({
  id: Id,
  subject: v.optional(textUpTo(MAX_SUBJECT_LENGTH), ''),
  note: v.optional(textUpTo(MAX_NOTE_LENGTH), ''),
  startedAt: Time,
  endedAt: v.nullish(Time, null),
  pausedMs: v.optional(Amount, 0),
  pauseStartedAt: v.nullish(Time, null),
  studiedMs: Amount,
  status: v.picklist(['recording', 'paused', 'finalizing', 'completed', 'interrupted']),
  videoEnabled: v.boolean(),
  intervalSec: Interval,
  camera: Camera,
  frameCount: v.optional(Amount, 0),
  videoPath: v.nullish(Path, null),
  videoBytes: v.optional(Amount, 0),
  videoDurationSec: v.optional(Amount, 0),
  thumbnailPath: v.nullish(Path, null),
  landscape: v.optional(v.boolean(), false),
  clockInClip: v.optional(v.boolean(), false),
  clockOffsetMs: v.optional(Time, 0),
  origin: v.optional(v.picklist(['timed', 'manual', 'imported']), 'timed'),
  edited: v.optional(v.boolean(), false),
  lastAliveAt: v.optional(Time),
  recovery: v.nullish(v.object({ wasPaused: v.boolean() })),
  clipUnfinished: v.optional(v.boolean()),
});

export const Session = v.pipe(
  SessionFields,
  v.check((session) => !isFinished(session) || session.endedAt !== null),
);

export const Gap = v.object({
  id: v.pipe(v.string(), v.maxLength(100)),
  sessionId: Id,
  startedAt: Time,
  endedAt: v.nullable(Time),
  reason: v.picklist(GAP_REASONS),
});

/** utils/anchors.js says what the four parts mean. */
export const Anchor = v.strictTuple([
  Amount,
  Time,
  Amount,
  v.pipe(v.string(), v.regex(/^[0-9a-z]{1,400}$/)),
]);

export const Settings = v.partial(
  v.object({
    intervalSec: Interval,
    defaultCamera: Camera,
    bytesPerFrameEstimate: Amount,
    estimateFrames: Amount,
    clockInClip: v.boolean(),
    timerOnly: v.boolean(),
    autoDim: v.boolean(),
    dailyGoalMin: wholeBetween(0, 24 * 60, 'The goal in minutes'),
    weekStart: wholeBetween(0, 6, 'The first day of the week'),
    dayEndHour: wholeBetween(0, 23, 'The hour at which a day ends'),
  }),
);

const IMPLIED = v.getDefaults(SessionFields);

/** A session without the fields that reading fills in again. Each checkpoint writes 21 of these. */
export function packSession(session) {
  const packed = {};
  for (const field in session) {
    if (session[field] !== IMPLIED[field]) packed[field] = session[field];
  }
  return packed;
}

/** Keeps the records that have the given shape, and counts the others as `skipped`. */
export function parseEach(shape, records) {
  const value = records
    .map((record) => v.safeParse(shape, record, { abortEarly: true }))
    .filter(({ success }) => success)
    .map(({ output }) => output);
  return { value, skipped: records.length - value.length };
}

/** The same for settings, where each one counts as a record. */
export function parseSettings(settings) {
  const singles = Object.entries(settings).map(([name, value]) => ({ [name]: value }));
  const { value, skipped } = parseEach(Settings, singles);
  return { value: value.reduce((all, single) => ({ ...all, ...single }), {}), skipped };
}
