import * as Battery from 'expo-battery';
import { poll, toReading, unavailable } from './sensorReading.js';

async function read() {
  const [level, state] = await Promise.all([
    Battery.getBatteryLevelAsync(),
    Battery.getBatteryStateAsync(),
  ]);
  const isCharging = state === Battery.BatteryState.CHARGING;
  return toReading('battery', level >= 0 ? level : null, { isCharging });
}

/** Polled, because Android sends level events only at its low and okay thresholds. */
export async function subscribe(onReading) {
  if (await Battery.isAvailableAsync()) return poll(() => read().catch(() => null), onReading);
  onReading(unavailable('battery'));
  return () => {};
}
