import { unavailable } from './sensorReading.js';

/** Expo has no thermometer or hygrometer. A native module for them would report from here. */
export async function subscribe(onReading) {
  onReading(unavailable('temperature'));
  onReading(unavailable('humidity'));
  return () => {};
}
