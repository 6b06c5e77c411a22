import { appState } from '../device/index.js';
import { services } from '../services/index.js';
import { changeSettings } from './settingsCommands.js';
import { toast } from './toast.js';

const { permissions } = services;

export const { askForNotificationsOnce } = permissions;

/** Takes `{ screen }` or `{ sheet }`: 'position', 'height', or nothing for no GPS. */
export const { needGps } = services;

const opening = (open) => () =>
  appState.canOpenSettings ? open() : toast("Allow location in your browser's site settings");

export const openSettings = opening(appState.openSettings);
export const openLocationSwitch = opening(appState.openLocationSwitch);

/** The system's prompt, or its Settings once it will not ask. On Android only asking tells which. */
const askingFor = (name) => async () => {
  const isDenied = () => permissions.state.getState()[name] === 'denied';
  const wasDenied = isDenied();
  await permissions.askFor(name);
  if (wasDenied && isDenied()) await openSettings();
};

export const askForLocation = askingFor('location');
export const askForNotifications = askingFor('notifications');

export async function leaveWelcome() {
  await permissions.askFor('location');
  await changeSettings({ locationPromptSeen: true });
}
