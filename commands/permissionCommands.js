import { appState } from '../device/index.js';
import { services } from '../services/index.js';
import { toast } from './toast.js';

const { permissions } = services;

export const { askForLocation, askForNotificationsOnce } = permissions;

const opening = (open) => () =>
  appState.canOpenSettings ? open() : toast("Allow location in your browser's site settings");

export const openSettings = opening(appState.openSettings);
export const openLocationSwitch = opening(appState.openLocationSwitch);

/** The system's prompt, or its Settings once it will not ask again. */
export const askForNotifications = () =>
  permissions.state.getState().notifications === 'denied'
    ? openSettings()
    : permissions.askForNotifications();
