import { useStore } from 'zustand';
import { askForLocation, openLocationSwitch, openSettings } from '../commands/index.js';
import { services } from '../services/index.js';
import { LOCATION_PROBLEMS } from '../services/permissions.js';

const REMEDIES = {
  askable: { action: 'Allow location', fix: askForLocation },
  denied: { action: 'Open Settings', fix: askForLocation },
  upgradable: { action: 'Allow precise location', fix: askForLocation },
  approximate: { action: 'Open Settings', fix: openSettings },
  off: { action: 'Open Settings', fix: openLocationSwitch },
};

/** What stands between the app and GPS, and how to fix it; undefined if nothing does. */
export function useLocationProblem() {
  const access = useStore(services.permissions.state, ({ location }) => location);
  return REMEDIES[access] && { message: LOCATION_PROBLEMS[access], ...REMEDIES[access] };
}

export const useIsTaskUnavailable = () =>
  useStore(services.location.state, ({ task }) => task === 'unavailable');

/** 'granted', 'askable' or 'denied'; null for the first instant. */
export const useNotificationAccess = () =>
  useStore(services.permissions.state, ({ notifications }) => notifications);
