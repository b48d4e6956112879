export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** Sizes are decimal, as in the phones' own storage screens. */
export const MB = 1_000_000;

export const CLIP_FPS = 30;
export const CLIP_LONG_SIDE = 1280;
export const CLIP_SHORT_SIDE = 720;

/** The limit is on the wall span, pauses included. */
export const MAX_SESSION_MS = 12 * HOUR;
export const MAX_SESSIONS = 20_000;
export const MAX_SUBJECT_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MIN_INTERVAL_SEC = 1;
export const MAX_INTERVAL_SEC = 30;

/** The session that setup's estimate and the storage warning plan for. */
export const TYPICAL_SESSION_MS = 2 * HOUR;

/** Filming stops under the first figure. It resumes at the second, which Start also keeps spare. */
export const LOW_STORAGE_BYTES = 50 * MB;
export const SPARE_STORAGE_BYTES = 100 * MB;
