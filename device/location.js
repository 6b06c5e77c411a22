import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { now } from './clock';
import { storageName } from './edition';
import { createFixStream } from './fixStream.js';
import { keyValues } from './storage.js';

const TASK = 'location';
// A runtime started for the task alone has no watch to learn the clock's offset from.
const OFFSET_KEY = `${storageName}/clockOffsetMs`;

const stream = createFixStream({
  os: Platform.OS,
  now,
  onOffset: (offsetMs) => keyValues.setItem(OFFSET_KEY, String(offsetMs)).catch(() => {}),
});
const offsetRestored = keyValues.getItem(OFFSET_KEY).then(
  (text) => stream.restoreOffset(Number(text) || 0),
  () => {},
);

const ONCE_A_SECOND = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
};

const NEVER_PAUSED = {
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const service = (notificationTitle, notificationBody) => ({
  foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: false },
});

const TASK_OPTIONS = {
  record: {
    ...ONCE_A_SECOND,
    ...NEVER_PAUSED,
    ...service('Recording your track', 'Open the app to stop.'),
  },
  watch: {
    // Android's Balanced needs a network. iOS ignores the interval, so there High would run GPS flat out.
    accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
    timeInterval: MINUTE_MS,
    distanceInterval: 0,
    ...NEVER_PAUSED,
    ...service('Watching the weather', 'Switch it off on the Barometer screen.'),
  },
};

/** 'granted', 'unasked', 'denied', 'approximate' or 'off'. */
export async function access() {
  // iOS reports a denial while location is off, so the switch comes first.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status !== 'granted') return status === 'undetermined' ? 'unasked' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const requestAccess = () => Location.requestForegroundPermissionsAsync();

/** Always lets iOS relaunch a killed recording. Android's foreground service needs no more. */
export async function requestAlways() {
  if (Platform.OS === 'ios') await Location.requestBackgroundPermissionsAsync();
}

/** Fixes while the app is on screen. Resolves to a function that stops them. */
export async function watch(onFixes, onEnded) {
  await offsetRestored;
  stream.open('watch');
  const subscription = await Location.watchPositionAsync(
    { ...ONCE_A_SECOND, mayShowUserSettingsDialog: false },
    (location) => onFixes(stream.read([location], 'watch')),
    onEnded,
  );
  return () => subscription.remove();
}

/** `onFixes` gets an empty batch when iOS reports an error in place of locations. */
export function defineTask(onFixes) {
  TaskManager.defineTask(TASK, async ({ data }) => {
    await offsetRestored;
    await onFixes(stream.read(data?.locations ?? [], 'task'));
  });
}

export const hasTask = async () => !isRunningInExpoGo() && (await TaskManager.isAvailableAsync());

/** `mode` is 'record' or 'watch'. Starting a running task changes its options. */
export async function startTask(mode) {
  if (!(await Location.hasStartedLocationUpdatesAsync(TASK))) stream.open('task');
  await Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS[mode]);
}

export async function stopTask() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}
