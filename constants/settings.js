export const DEFAULT_SETTINGS = {
  intervalSec: 4,
  defaultCamera: 'back',
  bytesPerFrameEstimate: 14_400,
  /** How many frames that estimate has been learned from. */
  estimateFrames: 0,
  clockInClip: false,
  timerOnly: false,
  autoDim: true,
  /** Zero means no goal. */
  dailyGoalMin: 0,
  /** 0 is Sunday, as in `Date.getDay`. */
  weekStart: 1,
  /** The hour after midnight at which a study day ends. */
  dayEndHour: 0,
};
