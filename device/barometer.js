import { Barometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { SECOND_MS } from '../utils/time.js';
import { toReading, unavailable } from './sensorReading.js';

// Android drops events that come sooner than this, which leaves about one a second of its five.
const MIN_INTERVAL_MS = 900;

/** Android unregisters the sensor on every lock; only a new first listener brings it back. */
export const stopsOffScreen = Platform.OS === 'android';

/** After this much silence the subscription is renewed. iOS is slow to give its first value. */
export const silenceLimitMs = (Platform.OS === 'android' ? 3 : 10) * SECOND_MS;

// The barometer's own permission call always says granted; the pedometer's tells the truth.
const isMotionRefused = async () =>
  Platform.OS === 'ios' && (await Pedometer.getPermissionsAsync()).status === 'denied';

export async function subscribe(onReading) {
  if (!(await Barometer.isAvailableAsync())) return unavailable('pressure', onReading);
  if (await isMotionRefused()) return unavailable('pressure', onReading, { isRefused: true });
  Barometer.setUpdateInterval(MIN_INTERVAL_MS);
  const subscription = Barometer.addListener(({ pressure }) => {
    if (pressure > 0) onReading(toReading('pressure', pressure));
  });
  return () => subscription.remove();
}
