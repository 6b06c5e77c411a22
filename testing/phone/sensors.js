import { SECOND_MS } from '../../utils/time.js';
import { notify, permissionResponse, subscribe } from './system.js';

const ANDROID_SAMPLE_MS = 200;
const ANDROID_DEFAULT_INTERVAL_MS = 100;

/**
 * expo-sensors. `motion` is iOS's Motion & Fitness permission, and `motionAnswer` what the user
 * says when the first barometer subscription prompts for it.
 */
export function createSensors({
  system,
  clock,
  location,
  hasBarometer = true,
  motion = 'granted',
  motionAnswer = 'granted',
}) {
  const { isAndroid } = system;
  const bootMs = Date.now();
  let sensed = {};
  system.on('second', (sample) => (sensed = sample));

  function canDeliver() {
    if (system.isInFront()) return true;
    if (sensors.sleepUnderLock) return false;
    return isAndroid ? location.hasService() : location.keepsAppAwake();
  }

  async function askForMotion() {
    if (!isAndroid && motion === 'undetermined' && !system.prompts.includes('motion')) {
      await system.prompt('motion', () => (motion = motionAnswer));
    }
  }

  /** `measure` gives the event's fields, or null for silence. */
  function createSensor({ isPresent, measure, reportsOnChange = false }) {
    const listeners = new Set();
    let isObserving = false;
    let isRegistered = false;
    let intervalMs = ANDROID_DEFAULT_INTERVAL_MS;
    let dueMs = -Infinity;
    let lastText = null;

    function report() {
      const measurement = isPresent && isRegistered && canDeliver() ? measure() : null;
      if (!measurement || (reportsOnChange && JSON.stringify(measurement) === lastText)) return;
      lastText = JSON.stringify(measurement);
      if (Date.now() < dueMs) return;
      // Android drops samples until the interval has passed, so its gaps exceed the interval.
      if (isAndroid)
        dueMs = Math.max(dueMs, Date.now() - SECOND_MS) + intervalMs + ANDROID_SAMPLE_MS;
      notify(listeners, { ...measurement, timestamp: (Date.now() - bootMs) / SECOND_MS });
    }

    function register() {
      isRegistered = true;
      lastText = null;
      clock.setNativeTimeout(report, ANDROID_SAMPLE_MS);
    }

    function stopObserving() {
      isObserving = false;
      isRegistered = false;
    }

    system.on('second', report);
    system.on('screenDestroyed', stopObserving);
    system.on('appState', () => {
      if (!isAndroid) return;
      if (!system.isInFront()) isRegistered = false;
      else if (isObserving) register();
    });
    system.on('end', () => {
      listeners.clear();
      stopObserving();
    });

    return {
      isOn: () => isRegistered,
      module: {
        isAvailableAsync: async () => isPresent,
        setUpdateInterval: (ms) => void (intervalMs = ms),
        addListener(listener) {
          const subscription = subscribe(listeners, listener);
          // The hardware is only asked when the count of listeners goes from 0 to 1.
          if (listeners.size === 1) {
            isObserving = true;
            register();
            askForMotion();
          }
          return {
            remove() {
              subscription.remove();
              if (listeners.size === 0) stopObserving();
            },
          };
        },
      },
    };
  }

  const barometer = createSensor({
    isPresent: hasBarometer,
    measure: () =>
      sensed.pressureHpa != null && (isAndroid || motion === 'granted')
        ? { pressure: sensed.pressureHpa }
        : null,
  });
  const light = createSensor({
    isPresent: isAndroid,
    reportsOnChange: true,
    measure: () => ({ illuminance: sensors.illuminanceLux }),
  });

  const sensors = {
    illuminanceLux: 500,
    /** A sleeping processor can withhold every reading under lock. */
    sleepUnderLock: false,
    areOn: () => barometer.isOn() || light.isOn(),
    setMotionPermission: (status) => void (motion = status),

    modules: () => ({
      'expo-sensors': {
        Barometer: barometer.module,
        LightSensor: isAndroid ? light.module : { ...light.module, addListener: () => undefined },
        Pedometer: {
          // Android's is ACTIVITY_RECOGNITION, which the manifest blocks.
          getPermissionsAsync: async () => permissionResponse(isAndroid ? 'denied' : motion),
        },
      },
    }),
  };
  return sensors;
}
