import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../utils/time.js';
import { whenOnScreen } from './appState.js';
import { now } from './clock';
import { storageName } from './edition';
import { createFixStream } from './fixStream.js';
import { keyValues } from './storage.js';

const IS_ANDROID = Platform.OS === 'android';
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

const { BestForNavigation, High, Balanced } = Location.Accuracy;
// iOS ignores the interval.
const every = (timeInterval, accuracy) => ({ timeInterval, accuracy, distanceInterval: 0 });
const WATCH_OPTIONS = {
  position: every(SECOND_MS, BestForNavigation),
  height: every(MINUTE_MS, High),
};

/**
 * How far apart a recording's fixes are delivered off screen, and so what a kill there can lose.
 * On Android each delivery is a system job, and one a second can use up the day's quota.
 */
export const BATCH_MS = IS_ANDROID ? 5 * SECOND_MS : 0;

const inBackground = (notificationTitle, notificationBody) => ({
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: { notificationTitle, notificationBody, killServiceOnDestroy: false },
});

const TASK_OPTIONS = {
  record: {
    ...WATCH_OPTIONS.position,
    // At 0, iOS would hold fixes back until a clock that was set back had caught up.
    deferredUpdatesInterval: BATCH_MS || Number.MIN_SAFE_INTEGER,
    ...inBackground('Recording your track', 'Open the app to stop.'),
  },
  weather: {
    // With no interval, High would run an iPhone's GPS all night. Android's Balanced needs a network.
    ...every(MINUTE_MS, IS_ANDROID ? High : Balanced),
    ...inBackground('Watching the weather', 'Following your height, to correct the pressure.'),
  },
};

// Android offers to make approximate location precise, but never says that it has stopped offering.
let canOfferPrecise = IS_ANDROID;
// It always prompts a second time, though Expo denies that once the first has been dismissed.
let hasPromptLeft = false;

/**
 * 'granted', 'off', 'denied' or 'approximate'. While the system would still ask, the last two are
 * 'askable' and 'upgradable'.
 */
export async function access() {
  // iOS reports a denial while location is off, so the switch comes first.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain || hasPromptLeft ? 'askable' : 'denied';
  if (ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse') return 'granted';
  return canOfferPrecise ? 'upgradable' : 'approximate';
}

export async function requestAccess() {
  if ((await access()) === 'upgradable') canOfferPrecise = false;
  const { status } = await Location.getForegroundPermissionsAsync();
  hasPromptLeft = IS_ANDROID && status === 'undetermined';
  await Location.requestForegroundPermissionsAsync();
}

/** Fixes with no task, for a 'position' or a 'height'. Resolves to a function that stops them. */
export async function watch(onFixes, { mode, onEnded }) {
  await offsetRestored;
  stream.open('watch');
  const subscription = await Location.watchPositionAsync(
    { ...WATCH_OPTIONS[mode], mayShowUserSettingsDialog: false },
    (location) => onFixes(stream.read([location], 'watch')),
    onEnded,
  );
  return () => subscription.remove();
}

let hasBeenOnScreen = false;
const firstOnScreen = whenOnScreen().then(() => (hasBeenOnScreen = true));

/** Whether Android started this runtime for the task, after a kill, and has shown no screen yet. */
export const isHeadless = () => IS_ANDROID && !hasBeenOnScreen;

/** `onFixes` gets an empty batch when iOS reports an error in place of locations. */
export function defineTask(onFixes) {
  // iOS replays the fixes of the time when it had no scene, and the recording was not running.
  if (!IS_ANDROID) stream.open('task');
  let eventCount = 0;
  TaskManager.defineTask(TASK, async ({ data }) => {
    const isFirst = eventCount++ === 0;
    await offsetRestored;
    await onFixes(stream.read(data?.locations ?? [], 'task'));
    // Android destroys a headless runtime whenever no event is pending. It releases the job anyway.
    if (isFirst && isHeadless()) await firstOnScreen;
  });
}

export const hasTask = async () => !isRunningInExpoGo() && (await TaskManager.isAvailableAsync());

/** `mode` is 'record' or 'weather'. Starting a running task changes its options. */
export async function startTask(mode) {
  if (!(await Location.hasStartedLocationUpdatesAsync(TASK))) stream.open('task');
  await Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS[mode]);
}

export async function stopTask() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
}
