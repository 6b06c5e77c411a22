import { LocationAccuracy, LocationActivityType } from 'expo-location/build/Location.types';
import { MINUTE_MS } from '../../utils/time.js';
import { createLocationRequest } from './locationRequest.js';
import { nativeError, permissionResponse } from './system.js';

const APPROXIMATE_ACCURACY_M = 3000;
const IOS_PAUSES_AFTER_MS = 5 * MINUTE_MS;
const STILL_BELOW_MS = 0.5;
const IOS_DENIED = { code: 1, message: 'The operation couldn’t be completed. (kCLErrorDomain 1)' };

/**
 * expo-location. A permission is 'undetermined', 'denied', 'approximate', 'precise' or 'always'.
 * Every watch and task begins with the last fix that the phone had, however old. Fixes bear GPS
 * time, which the phone's clock is `clockFastMs` ahead of.
 */
export function createLocation({
  system,
  taskManager,
  wake,
  isExpoGo,
  permission = 'precise',
  locationAnswer = 'precise',
  isLocationOn = true,
  clockFastMs = 0,
}) {
  const { isAndroid } = system;
  const watches = new Set();
  const tasks = new Map();
  let lastKnownFix = null;
  let lastMovedMs = Date.now();

  const isGranted = () => !['undetermined', 'denied'].includes(permission);
  const canLocate = () => isGranted() && isLocationOn;

  function foregroundPermission() {
    const response = permissionResponse(isGranted() ? 'granted' : permission);
    const isApproximate = permission === 'approximate';
    if (isAndroid) {
      const accuracy = isApproximate ? 'coarse' : 'fine';
      return { ...response, android: { accuracy: isGranted() ? accuracy : 'none' } };
    }
    const scope = permission === 'always' ? 'always' : 'whenInUse';
    const accuracy = isApproximate ? 'reduced' : 'full';
    return { ...response, ios: { scope: isGranted() ? scope : 'none', accuracy } };
  }

  function backgroundPermission() {
    if (isAndroid) {
      throw nativeError('ERR_NO_PERMISSION_IN_MANIFEST', 'ACCESS_BACKGROUND_LOCATION is missing');
    }
    if (permission === 'always') return permissionResponse('granted');
    return permissionResponse(system.prompts.includes('always') ? 'denied' : 'undetermined');
  }

  /** On iOS any error ends a watch for good. Android never reports one. */
  function endIosWatches() {
    if (isAndroid) return;
    for (const watch of [...watches]) {
      watches.delete(watch);
      watch.onError?.(IOS_DENIED.message);
    }
  }

  function reportLoss() {
    if (canLocate() || isAndroid) return;
    endIosWatches();
    for (const name of tasks.keys()) execute(name, { error: IOS_DENIED });
  }

  function execute(name, body) {
    wake();
    taskManager.execute(name, body);
  }

  function startTask(name, options) {
    tasks.set(name, {
      options,
      request: createLocationRequest({ isAndroid, isTask: true, options }),
      // Started with location off, Android shows its notification and never asks for fixes.
      isDeaf: isAndroid && !isLocationOn,
      isNew: true,
    });
  }

  function refuseStart(options) {
    if (isExpoGo) return 'ERR_LOCATION_UPDATES_UNAVAILABLE';
    if (isAndroid) {
      if (!isGranted() || !options.foregroundService) return 'ERR_LOCATION_BACKGROUND_UNAUTHORIZED';
      return system.isInFront() ? null : 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED';
    }
    if (!isLocationOn) return 'ERR_LOCATION_SERVICES_DISABLED';
    return isGranted() ? null : 'ERR_DENIED_FOREGROUND_LOCATION_PERMISSION';
  }

  const isPaused = (task) =>
    !isAndroid &&
    !system.isInFront() &&
    task.options.pausesUpdatesAutomatically !== false &&
    Date.now() - lastMovedMs > IOS_PAUSES_AFTER_MS;

  function fixesFor(receiver, fix) {
    const samples = [receiver.isNew && lastKnownFix, fix].filter(Boolean);
    receiver.isNew = false;
    return samples.map(receiver.request.take).filter(Boolean);
  }

  function feedTask(name, task, fix) {
    if (task.isDeaf || isPaused(task)) return;
    const fixes = fixesFor(task, fix);
    if (fixes.length === 0) return;
    for (const locations of location.formBatches(fixes)) {
      execute(name, { data: { locations } });
    }
  }

  system.on('second', (sample) => {
    if (!canLocate()) return;
    const accuracyM = permission === 'approximate' ? APPROXIMATE_ACCURACY_M : sample.accuracyM;
    const timeMs = sample.timeMs - clockFastMs;
    const fix = sample.lat == null ? null : { ...sample, accuracyM, timeMs };
    if (fix?.speedMs > STILL_BELOW_MS) lastMovedMs = Date.now();
    if (system.isInFront()) {
      for (const watch of [...watches]) fixesFor(watch, fix).forEach(watch.onLocation);
    }
    for (const [name, task] of [...tasks]) {
      if (taskManager.registrations.has(name)) feedTask(name, task, fix);
      else tasks.delete(name);
    }
    if (location.isGpsOn()) lastKnownFix = fix ?? lastKnownFix;
  });
  system.on('appState', () => {
    if (!system.isInFront() && permission !== 'always') endIosWatches();
  });
  system.on('end', () => watches.clear());
  system.on('start', () => {
    for (const [name, options] of taskManager.registrations) {
      // Android fails to read a stored `timeInterval` back.
      if (!tasks.has(name)) startTask(name, { ...options, timeInterval: undefined });
    }
  });

  const location = {
    /** Replace to regroup, repeat or hold back the task's fixes: fixes in, batches out. */
    formBatches: (fixes) => [fixes],
    /** The options of the running task, or null. On Android it has a foreground service. */
    runningTask: () => [...tasks.values()][0]?.options ?? null,
    keepsAppAwake: () => canLocate() && [...tasks.values()].some((task) => !isPaused(task)),
    isGpsOn: () => tasks.size > 0 || (watches.size > 0 && system.isInFront()),
    cacheFix: (sample) => void (lastKnownFix = sample),
    haltTasks: () => tasks.clear(),
    setPermission(newPermission) {
      permission = newPermission;
      reportLoss();
    },
    setOn(isOn) {
      isLocationOn = isOn;
      reportLoss();
    },
    /** iOS passes even a passing loss of signal to the task, as an error with no locations. */
    reportPassingError() {
      const error = { code: 0, message: 'kCLErrorDomain error 0' };
      for (const name of tasks.keys()) execute(name, { error });
    },

    modules: () => ({
      'expo-location': {
        Accuracy: LocationAccuracy,
        ActivityType: LocationActivityType,
        hasServicesEnabledAsync: async () => isLocationOn,
        getForegroundPermissionsAsync: async () => foregroundPermission(),

        async requestForegroundPermissionsAsync() {
          // Only Android offers to turn an approximate permission into a precise one.
          if (permission === 'undetermined' || (isAndroid && permission === 'approximate')) {
            await system.prompt('location', () => (permission = locationAnswer));
          }
          return foregroundPermission();
        },

        async requestBackgroundPermissionsAsync() {
          if (backgroundPermission().canAskAgain) {
            await system.prompt('always', () => {
              if (locationAnswer === 'always') permission = 'always';
            });
          }
          return backgroundPermission();
        },

        async watchPositionAsync(options, onLocation, onError) {
          if (!isGranted()) throw nativeError('ERR_LOCATION_UNAUTHORIZED', 'Not authorized');
          if (!isLocationOn && !isAndroid) {
            throw nativeError('ERR_LOCATION_SERVICES_DISABLED', 'Location services are disabled');
          }
          if (!isLocationOn && options.mayShowUserSettingsDialog !== false) {
            throw nativeError('ERR_LOCATION_SETTINGS_UNSATISFIED', 'The user refused the dialog');
          }
          const request = createLocationRequest({ isAndroid, isTask: false, options });
          const watch = { request, onLocation: (fix) => onLocation(fix), onError, isNew: true };
          watches.add(watch);
          return { remove: () => void watches.delete(watch) };
        },

        async startLocationUpdatesAsync(name, options) {
          const refusal = refuseStart(options);
          if (refusal) throw nativeError(refusal, `Could not start location updates: ${refusal}`);
          taskManager.registrations.set(name, options);
          startTask(name, options);
        },

        async stopLocationUpdatesAsync(name) {
          if (!taskManager.registrations.delete(name)) {
            throw nativeError('ERR_TASK_NOT_FOUND', `Task '${name}' not found`);
          }
          tasks.delete(name);
        },

        hasStartedLocationUpdatesAsync: async (name) => taskManager.registrations.has(name),
      },
    }),
  };
  return location;
}
