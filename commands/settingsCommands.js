import { services } from '../services/index.js';
import { storageFailure, toastFailure } from './toast.js';

const { settings, permissions } = services;

export const changeSettings = (changes) =>
  settings.change(changes).catch(storageFailure('The setting will not outlast a restart'));

function warnIfUnnotified(isAllowed) {
  if (isAllowed) return;
  toastFailure('Notifications are off', 'Storm alerts will show only inside the app.');
}

// What switching a setting on has to ask the system for.
const REQUESTS = {
  backgroundTracking: permissions.askForTask,
  stormAlert: () => permissions.askForNotifications().then(warnIfUnnotified),
  weatherWatch: () => permissions.askForTask().then(warnIfUnnotified),
};

export async function switchSetting(name, isOn) {
  await changeSettings({ [name]: isOn });
  if (isOn) await REQUESTS[name]?.();
}
