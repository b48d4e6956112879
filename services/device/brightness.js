import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { appState } from './appState';

// Not 0, at which some Android phones turn the backlight off.
const DIM = 0.02;

// A level that is read back can differ a little from the one that was set.
const SLACK = 0.05;

/** Android dims only the app's window, and forgets it with the window. */
const ofWindow = {
  lower: () => Brightness.setBrightnessAsync(DIM),
  restore: () => Brightness.restoreSystemBrightnessAsync(),
};

let owed = null;
let lowered = false;

const isStillDim = async () =>
  (await Brightness.getBrightnessAsync()) < Math.min(owed, DIM + SLACK);

/** iOS dims the whole phone and never undoes it, so the student's level is owed back. */
const ofPhone = {
  async lower() {
    if (lowered) return;
    await ofPhone.restore();
    owed ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(Math.min(owed, DIM));
    lowered = true;
  },

  // iOS ignores an app that has already left the screen. So the level stays owed until the app, in
  // front, finds the screen no longer dim: the level has arrived, or the student chose another.
  async restore() {
    if (owed === null) return;
    if (lowered || (await isStillDim())) await Brightness.setBrightnessAsync(owed);
    lowered = false;
    if (appState.current() === 'active' && !(await isStillDim())) owed = null;
  },
};

/** `lower()` and `restore()` may be repeated, but must not overlap. */
export const brightness = Platform.OS === 'ios' ? ofPhone : ofWindow;
