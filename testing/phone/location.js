import { LocationAccuracy, LocationActivityType } from 'expo-location/build/Location.types';
import { MINUTE_MS } from '../../utils/time.js';
import { createLocationRequest } from './locationRequest.js';
import { nativeError } from './system.js';

const APPROXIMATE_ACCURACY_M = 3000;
const IOS_PAUSES_AFTER_MS = 5 * MINUTE_MS;
const STILL_BELOW_MPS = 0.5;
const IOS_DENIED = { code: 1, message: 'The operation couldn’t be completed. (kCLErrorDomain 1)' };

/**
 * expo-location. Every watch and task begins with the last fix that the phone had, however old.
 * Fixes bear GPS time, which the phone's clock is `clockFastMs` ahead of.
 */
export function createLocation({
  system,
  taskManager,
  locationPermission,
  notifications,
  runtime,
  wake,
  isExpoGo,
  isLocationOn = true,
  clockFastMs = 0,
}) {
  const { isAndroid } = system;
  const { isGranted } = locationPermission;
  const watches = new Set();
  const tasks = new Map();
  // Android's foreground service, without which nothing is delivered off screen.
  let service = null;
  let lastKnownFix = null;
  let lastMovedMs = Date.now();

  const canLocate = () => isGranted() && isLocationOn;
  const runningWatches = () =>
    [...watches].filter(({ isHeadless }) => system.isInFront() || (isHeadless && service));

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
    if (!isAndroid && !runtime()) return taskManager.hold(name, body);
    wake();
    taskManager.execute(name, body);
  }

  function startTask(name, options) {
    tasks.set(name, {
      deferred: [],
      // Android learns this from the screen, so a task restored with none never defers.
      isHostPaused: false,
      ...tasks.get(name),
      options,
      request: createLocationRequest({ isAndroid, isTask: true, options }),
      // Started with location off, Android shows its notification and never asks for fixes.
      isDeaf: isAndroid && !isLocationOn,
      isNew: true,
    });
  }

  function restoreTasks() {
    for (const [name, options] of taskManager.registrations) {
      // Android fails to read a stored `timeInterval` back.
      if (!tasks.has(name)) startTask(name, { ...options, timeInterval: undefined });
    }
  }

  function refuseStart(options) {
    if (isExpoGo) return 'ERR_LOCATION_UPDATES_UNAVAILABLE';
    if (isAndroid) {
      if (!isGranted() || !options.foregroundService) return 'ERR_LOCATION_BACKGROUND_UNAUTHORIZED';
      const isAllowed = system.isInFront() && !location.isStartRefused;
      return isAllowed ? null : 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED';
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

  function reportDeferred(name, task) {
    const fixes = task.deferred.splice(0);
    if (fixes.length === 0) return;
    task.reportedMs = fixes.at(-1).timestamp;
    for (const locations of location.formBatches(fixes)) execute(name, { data: { locations } });
  }

  function feedTask(name, task, fix) {
    if (task.isDeaf || isPaused(task)) return;
    const { deferred, options, isHostPaused, reportedMs } = task;
    deferred.push(...fixesFor(task, fix));
    const heldMs = deferred.at(-1)?.timestamp - (reportedMs ?? deferred[0]?.timestamp);
    const mayDefer = isAndroid ? isHostPaused : !system.isInFront();
    if (mayDefer && heldMs < (options.deferredUpdatesInterval ?? 0)) return;
    reportDeferred(name, task);
  }

  system.on('second', (sample) => {
    if (!canLocate()) return;
    const accuracyM = locationPermission.isApproximate()
      ? APPROXIMATE_ACCURACY_M
      : sample.accuracyM;
    const timeMs = sample.timeMs - clockFastMs;
    const fix = sample.lat == null ? null : { ...sample, accuracyM, timeMs };
    if (fix?.speedMs > STILL_BELOW_MPS) lastMovedMs = Date.now();
    for (const watch of runningWatches()) fixesFor(watch, fix).forEach(watch.onLocation);
    for (const [name, task] of [...tasks]) {
      if (taskManager.registrations.has(name)) feedTask(name, task, fix);
      else tasks.delete(name);
    }
    if (location.isGpsOn()) lastKnownFix = fix ?? lastKnownFix;
  });
  system.on('appState', () => {
    if (!system.isInFront()) endIosWatches();
    for (const watch of watches) watch.isHeadless = false;
    if (!isAndroid || runtime()?.isHeadless !== false) return;
    for (const [name, task] of tasks) {
      task.isHostPaused = !system.isInFront();
      if (system.isInFront()) reportDeferred(name, task);
    }
  });
  system.on('end', () => watches.clear());
  system.on('start', restoreTasks);

  const location = {
    /** Replace to regroup, repeat or hold back the task's fixes: fixes in, batches out. */
    formBatches: (fixes) => [fixes],
    /** As when Android has paused the screen, and the app has yet to hear of it. */
    isStartRefused: false,
    /** The options of the running task, or null. */
    runningTask: () => [...tasks.values()][0]?.options ?? null,
    keepsAppAwake: () => canLocate() && [...tasks.values()].some((task) => !isPaused(task)),
    hasService: () => service !== null,
    /** The title of the service's notification, or null if the user sees none. */
    serviceNotice: () => service?.notice ?? null,
    /** What GPS is being asked for, by the task and by watches: `{ accuracy, intervalMs }`. */
    requests: () => [...tasks.values(), ...runningWatches()].map(({ request }) => request.terms),
    isGpsOn: () => location.requests().length > 0,
    cacheFix: (sample) => void (lastKnownFix = sample),

    /** Deferred fixes die with the process. A service that the system restarts has no owner. */
    endProcess({ taskSurvives }) {
      tasks.clear();
      service = taskSurvives && service ? { ...service, isOwned: false } : null;
      if (taskSurvives) restoreTasks();
    },
    setPermission(newPermission) {
      locationPermission.set(newPermission);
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
        ...locationPermission.functions,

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
          // Android stops a watch when the screen pauses, which never happens to one with no screen.
          watch.isHeadless = isAndroid && !runtime().screen;
          watches.add(watch);
          return { remove: () => void watches.delete(watch) };
        },

        async startLocationUpdatesAsync(name, options) {
          const refusal = refuseStart(options);
          if (refusal) throw nativeError(refusal, `Could not start location updates: ${refusal}`);
          taskManager.registrations.set(name, options);
          startTask(name, options);
          if (!isAndroid) return;
          // A notification posted before they are allowed stays hidden.
          const { notificationTitle } = options.foregroundService;
          service = {
            isOwned: true,
            notice: notifications.areAllowed() ? notificationTitle : null,
          };
        },

        async stopLocationUpdatesAsync(name) {
          if (!taskManager.registrations.delete(name)) {
            throw nativeError('ERR_TASK_NOT_FOUND', `Task '${name}' not found`);
          }
          tasks.delete(name);
          if (service?.isOwned) service = null;
        },

        hasStartedLocationUpdatesAsync: async (name) => taskManager.registrations.has(name),
      },
    }),
  };
  return location;
}
