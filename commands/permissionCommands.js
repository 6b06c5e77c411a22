import { appState } from '../device/index.js';
import { services } from '../services/index.js';
import { toast } from './toast.js';

export const { askForLocation } = services.permissions;

const opening = (open) => () =>
  appState.canOpenSettings ? open() : toast("Allow location in your browser's site settings");

export const openSettings = opening(appState.openSettings);
export const openLocationSwitch = opening(appState.openLocationSwitch);
