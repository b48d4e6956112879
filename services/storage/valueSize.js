/** Android cannot read back a value of about 2 MB, so none may come near that. */
const MAX_VALUE_BYTES = 500_000;

// JSON spends at most 6 bytes on a unit of text, as in "\u0001".
const MOST_BYTES_PER_UNIT = 6;
const MOST_BYTES_OF_OTHER_FIELDS = 2000;

/** The most that a stored session can take, known without encoding it. */
const mostBytesOf = ({ subject, note }) =>
  MOST_BYTES_OF_OTHER_FIELDS + MOST_BYTES_PER_UNIT * (subject.length + note.length);

/** As many of `sessions`, from the first on, as fit in one value beside `others`. */
export function takeFitting(sessions, others) {
  let room = MAX_VALUE_BYTES;
  for (const other of others) room -= mostBytesOf(other);
  return sessions.filter((session) => (room -= mostBytesOf(session)) >= 0);
}
