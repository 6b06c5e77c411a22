import { appState } from '../device/index.js';
import { services } from '../services/index.js';
import { toast } from './toast.js';

const { permissions, notificationAccess } = services;

export const { askForLocation, askForNotificationsOnce } = permissions;

const opening = (open) => () =>
  appState.canOpenSettings ? open() : toast("Allow location in your browser's site settings");

export const openSettings = opening(appState.openSettings);
export const openLocationSwitch = opening(appState.openLocationSwitch);

/** The system's prompt, or its Settings once it will not ask again. */
export const askForNotifications = () =>
  notificationAccess.state.getState().access === 'denied'
    ? openSettings()
    : permissions.askForNotifications();
