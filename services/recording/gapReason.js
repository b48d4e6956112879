import { GAP_REASONS } from '../../constants/gaps';

/**
 * Why the video is paused, or null when it is not.
 *
 * @param session the running session
 * @param facts.appState 'active', 'inactive' or 'background'
 * @param facts.signals the set of raw device signals that are on
 * @param facts.lowStorage, facts.lowBattery whether either is too short to film on
 * @param facts.cameraFault null, 'failed', or 'taken' when another app is known to be the cause
 */
export function gapReason(session, { appState, signals, lowStorage, lowBattery, cameraFault }) {
  if (session.status === 'paused') return 'user_pause';
  if (!session.videoEnabled) return null;

  // iOS stops the camera already at 'inactive', as under Control Centre.
  const away = appState !== 'active';
  const taken = signals.has('camera_taken') || cameraFault === 'taken';
  const failed = cameraFault === 'failed';
  const holds = {
    low_storage: lowStorage,
    low_battery: lowBattery,
    overheated: signals.has('heat'),
    // These two explain a stop and never cause one: filming goes on under a call's banner.
    call: signals.has('call') && (away || taken || failed),
    screen_locked: signals.has('lock') && away,
    background: away,
    camera_in_use: taken,
    camera_error: failed,
  };
  return GAP_REASONS.find((reason) => holds[reason]) ?? null;
}
