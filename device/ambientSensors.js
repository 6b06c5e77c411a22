import { unavailable } from './sensorReading.js';

/** Expo has no thermometer or hygrometer. A native module for them would report from here. */
export async function subscribe(onReading) {
  unavailable('temperature', onReading);
  return unavailable('humidity', onReading);
}
