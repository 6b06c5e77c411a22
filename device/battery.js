import * as Battery from 'expo-battery';
import { poll, toReading, unavailable } from './sensorReading.js';

async function read() {
  const level = await Battery.getBatteryLevelAsync();
  const isCharging = (await Battery.getBatteryStateAsync()) === Battery.BatteryState.CHARGING;
  return toReading('battery', level >= 0 ? level : null, { isCharging });
}

/** Polled, because Android sends level events only at its low and okay thresholds. */
export async function subscribe(onReading) {
  if (!(await Battery.isAvailableAsync())) return unavailable('battery', onReading);
  return poll(() => read().catch(() => null), onReading);
}
