/** Why the video paused, in the student's words. Of causes that overlap, the first one wins. */
export const GAP_LABELS = {
  user_pause: 'paused by you',
  low_storage: 'storage almost full',
  low_battery: 'battery almost empty',
  overheated: 'phone too hot',
  call: 'phone call',
  screen_locked: 'screen locked',
  background: 'app in background',
  camera_in_use: 'camera in use by another app',
  camera_error: 'camera error',
};

export const GAP_REASONS = Object.keys(GAP_LABELS);
