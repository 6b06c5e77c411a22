import { LightSensor } from 'expo-sensors';
import { poll, toReading, unavailable } from './sensorReading.js';

export async function subscribe(onReading) {
  if (!(await LightSensor.isAvailableAsync())) return unavailable('light', onReading);
  let lux = null;
  // Any interval would drop the last event of a quick change, and leave a wrong value standing.
  LightSensor.setUpdateInterval(0);
  const subscription = LightSensor.addListener(({ illuminance }) => (lux = illuminance));
  const stopPolling = poll(() => lux !== null && toReading('light', lux), onReading);
  return () => {
    stopPolling();
    subscription.remove();
  };
}
