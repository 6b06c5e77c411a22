import { createStore } from 'zustand/vanilla';
import { MEASURES } from '../utils/units.js';

const ON = [true, false];
const OFF = [false, true];

// The values that each setting may take. The first is its default.
const CHOICES = {
  ...Object.fromEntries(
    Object.values(MEASURES)
      .filter(({ setting }) => setting)
      .map(({ setting, units }) => [setting, Object.keys(units)]),
  ),
  keepAwake: OFF,
  backgroundTracking: ON,
  locationPromptSeen: OFF,
  notificationPromptSeen: OFF,
  stormAlert: ON,
  stormSensitivity: ['normal', 'low', 'high'],
  weatherWatch: OFF,
};

const withDefaults = (stored) =>
  Object.fromEntries(
    Object.entries(CHOICES).map(([name, choices]) => [
      name,
      choices.includes(stored?.[name]) ? stored[name] : choices[0],
    ]),
  );

export const DEFAULT_SETTINGS = withDefaults({});

/** Settings as one JSON value in async-storage. What is damaged takes its default. */
export function createSettings({ keyValues, settingsKey }) {
  const state = createStore(() => DEFAULT_SETTINGS);
  const read = async () => withDefaults(JSON.parse(await keyValues.getItem(settingsKey)));
  let loading;
  return {
    state,
    load: () => (loading ??= read().then(state.setState, () => {})),
    /** Takes effect at once, and rejects if it could not also be stored. */
    change(changes) {
      state.setState(changes);
      return keyValues.setItem(settingsKey, JSON.stringify(state.getState()));
    },
  };
}
