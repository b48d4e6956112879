import { LOW_STORAGE_BYTES, SPARE_STORAGE_BYTES, TYPICAL_SESSION_MS } from '../../constants/limits';
import { estimateClip } from '../../utils/estimate';

// Filming stops at the first figure and resumes at the second, so a wavering reading is one gap.
const LOW_BATTERY_PERCENT = 5;
const SPARE_BATTERY_PERCENT = 10;

const unknown = () => null;

function isLowOnStorage(freeBytes, wasLow) {
  if (freeBytes === null) return false;
  return freeBytes < (wasLow ? SPARE_STORAGE_BYTES : LOW_STORAGE_BYTES);
}

function isLowOnBattery(power, wasLow) {
  if (power === null || power.level === null || power.charging) return false;
  // Phones report a 32-bit float, in which 5% is a little over 0.05.
  const percent = Math.round(power.level * 100);
  return wasLow ? percent < SPARE_BATTERY_PERCENT : percent <= LOW_BATTERY_PERCENT;
}

/** Whether storage or battery is too short to film on. What cannot be read stops nothing. */
export async function readSupplies({ files, battery }, before) {
  const [freeBytes, power] = await Promise.all([
    files.freeBytes().catch(unknown),
    battery.read().catch(unknown),
  ]);
  return {
    lowStorage: isLowOnStorage(freeBytes, before.lowStorage),
    lowBattery: isLowOnBattery(power, before.lowBattery),
  };
}

/** `{ freeBytes, neededBytes }` when a typical session would not fit, else null. */
export async function lackOfRoom(files, settings) {
  const freeBytes = await files.freeBytes().catch(unknown);
  const neededBytes = estimateClip(TYPICAL_SESSION_MS, settings).bytes + SPARE_STORAGE_BYTES;
  return freeBytes !== null && freeBytes < neededBytes ? { freeBytes, neededBytes } : null;
}
