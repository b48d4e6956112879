// A spreadsheet runs text that starts like a formula, and turns "3/4" or "007" into a date or a
// number. An apostrophe in front keeps it text. Text that already looks guarded gets one more, so
// taking one off again is exact.
const NEEDS_GUARD = /^'*([=+\-@\t\r＝＋－＠]|\d[\d ,.:/%eE+-]*$)/;

export const guard = (text) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

/** The text of an exported cell as the student typed it. */
export const unguard = (text) => (NEEDS_GUARD.test(text) ? text.replace(/^'/, '') : text);
