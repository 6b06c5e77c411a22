import { useStore } from 'zustand';
import { appState } from '../device/index.js';
import { services } from '../services/index.js';
import { toast } from './toast.js';

export const { askForLocation } = services.permissions;

const opening = (open) => () =>
  appState.canOpenSettings ? open() : toast("Allow location in your browser's site settings");

const openSettings = opening(appState.openSettings);

const NEEDED = 'Location permission needed';
const PROBLEMS = {
  unasked: { message: NEEDED, action: 'Allow location', fix: askForLocation },
  denied: { message: NEEDED, action: 'Open Settings', fix: openSettings },
  approximate: { message: 'Precise location needed', action: 'Open Settings', fix: openSettings },
  off: {
    message: 'Location is switched off',
    action: 'Open Settings',
    fix: opening(appState.openLocationSwitch),
  },
};

/** What stands between the app and GPS, and how to fix it; undefined if nothing does. */
export const useLocationProblem = () =>
  useStore(services.location.state, ({ access }) => PROBLEMS[access]);

export const useIsTaskUnavailable = () =>
  useStore(services.location.state, ({ task }) => task === 'unavailable');

// iOS puts the barometer behind this permission.
export const MOTION_PROBLEM = {
  message: 'Motion & Fitness permission needed',
  action: 'Open Settings',
  fix: openSettings,
};
