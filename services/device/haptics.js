import * as Haptics from 'expo-haptics';

// A phone without a vibration motor refuses, and nothing depends on the buzz.
const ignore = () => {};

/** Touch feedback. It never rejects. */
export const haptics = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignore),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
