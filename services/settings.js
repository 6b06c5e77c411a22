import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, createSettingsStore } from '../storage/settingsStore.js';

export function createSettings({ keyValues, settingsKey }) {
  const store = createSettingsStore(keyValues, settingsKey);
  const state = createStore(() => DEFAULT_SETTINGS);
  let loading;

  return {
    state,
    load: () => (loading ??= store.load().then(state.setState)),

    /** Takes effect at once, and rejects if it could not also be stored. */
    change(changes) {
      state.setState(changes);
      return store.save(state.getState());
    },
  };
}
