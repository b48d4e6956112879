import * as v from 'valibot';
import { MAX_SESSION_MS } from '../../constants/limits';
import { Refusal } from '../../utils/refusal';
import { isFinished, wallSpan } from '../../utils/session';
import {
  Anchor,
  FORMAT_VERSION,
  Gap,
  Session,
  packSession,
  parseEach,
  parseSettings,
} from './schema';
import { videoPathsOf } from './videoPaths';

const FORMAT = 'deskreel-backup';

/** Every backup that the app writes starts with exactly this. */
export const SIGNATURE = `{"format":"${FORMAT}",`;

const Records = v.optional(v.array(v.unknown()), []);

const Backup = v.object({
  version: v.literal(FORMAT_VERSION),
  settings: v.fallback(v.record(v.string(), v.unknown()), {}),
  entries: v.custom(Array.isArray),
});

const isPossible = (session) =>
  isFinished(session) &&
  session.startedAt <= session.endedAt &&
  session.studiedMs <= wallSpan(session) &&
  wallSpan(session) <= MAX_SESSION_MS;

/** What is still to be done for a session concerns this phone and this moment alone. */
const withNothingPending = (session) =>
  session.recovery || session.clipUnfinished
    ? { ...session, recovery: null, clipUnfinished: false }
    : session;

/** An entry that can name only its own files, and add gaps only to its own session. */
function confine({ session, gaps, anchors }) {
  const own = videoPathsOf(session);
  const ifOwn = (field) => (session[field] === own[field] ? own[field] : null);
  return {
    session: {
      ...withNothingPending(session),
      videoPath: ifOwn('videoPath'),
      thumbnailPath: ifOwn('thumbnailPath'),
    },
    gaps: parseEach(Gap, gaps).value.filter(({ sessionId }) => sessionId === session.id),
    anchors: parseEach(Anchor, anchors).value,
  };
}

const Entry = v.pipe(
  v.object({ session: v.pipe(Session, v.check(isPossible)), gaps: Records, anchors: Records }),
  v.transform(confine),
);

export const encodeEntry = ({ session, gaps, anchors }) =>
  JSON.stringify({ session: packSession(withNothingPending(session)), gaps, anchors });

/** Takes the entries already encoded, so that a long history never has to be done in one go. */
export const encodeBackup = (settings, encodedEntries) =>
  `${SIGNATURE}"version":${FORMAT_VERSION},"settings":${JSON.stringify(settings)},"entries":[
${encodedEntries.join(',\n')}
]}\n`;

/** A backup that only a later release can read. */
export class NewerBackup extends Refusal {}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Parsing a long history in one go would freeze the screen. So while a file still has one entry to
 * a line, as it was written, its entries are left as text, to be parsed a slice at a time.
 */
function parseAllButEntries(text) {
  const [first, ...rest] = text.trimEnd().split('\n');
  const last = rest.pop();
  const isAsWritten = last === ']}' && rest.every((line) => line.startsWith('{"session":'));
  const opening = isAsWritten && parseJson(first + last);
  return opening?.entries?.length === 0 ? { ...opening, entries: rest } : parseJson(text);
}

const parseIfText = (record) =>
  typeof record === 'string' ? parseJson(record.replace(/,\s*$/, '')) : record;

export const parseEntries = (records) => parseEach(Entry, records.map(parseIfText));

/** Gives the settings, and `records` for `parseEntries` to check a slice at a time. */
export function decodeBackup(text) {
  const json = parseAllButEntries(text);
  if (json?.format !== FORMAT && !text.startsWith(SIGNATURE)) {
    throw new Refusal('That file is not a Deskreel backup.');
  }
  if (json?.version > FORMAT_VERSION) {
    throw new NewerBackup(
      'That backup was made by a newer Deskreel. Update the app to restore it.',
    );
  }
  const { success, output } = v.safeParse(Backup, json);
  if (!success) throw new Refusal('That backup is damaged or was cut short. Try another copy.');
  return { settings: parseSettings(output.settings).value, records: output.entries };
}
