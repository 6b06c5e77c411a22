import { useStore } from 'zustand';
import { askForLocation, openLocationSwitch, openSettings } from '../commands/index.js';
import { services } from '../services/index.js';

const NEEDED = 'Location permission needed';
const PRECISE_NEEDED = 'Precise location needed';
const PROBLEMS = {
  askable: { message: NEEDED, action: 'Allow location', fix: askForLocation },
  denied: { message: NEEDED, action: 'Open Settings', fix: askForLocation },
  upgradable: { message: PRECISE_NEEDED, action: 'Allow precise location', fix: askForLocation },
  approximate: { message: PRECISE_NEEDED, action: 'Open Settings', fix: openSettings },
  off: { message: 'Location is switched off', action: 'Open Settings', fix: openLocationSwitch },
};

/** What stands between the app and GPS, and how to fix it; undefined if nothing does. */
export const useLocationProblem = () =>
  useStore(services.permissions.state, ({ location }) => PROBLEMS[location]);

export const useIsTaskUnavailable = () =>
  useStore(services.location.state, ({ task }) => task === 'unavailable');

/** 'granted', 'askable' or 'denied'; null for the first instant. */
export const useNotificationAccess = () =>
  useStore(services.permissions.state, ({ notifications }) => notifications);
