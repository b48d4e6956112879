import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

export const battery = {
  /** Resolves to `{ level, charging }`. The level runs from 0 to 1, and is null when unknown. */
  async read() {
    const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
    return {
      // Phones give a 32-bit float, in which 5% is a little more than 0.05.
      level: level < 0 ? null : Math.round(level * 100) / 100,
      charging: state === BatteryState.CHARGING || state === BatteryState.FULL,
    };
  },
};
