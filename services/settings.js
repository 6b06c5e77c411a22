import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, createSettingsStore } from '../storage/settingsStore.js';

export function createSettings({ keyValues, settingsKey }) {
  const store = createSettingsStore(keyValues, settingsKey);
  const state = createStore(() => DEFAULT_SETTINGS);
  const turns = new Mutex();
  let loading;

  return {
    state,
    load: () => (loading ??= store.load().then((stored) => state.setState(stored))),

    /** Takes effect at once, and rejects if it could not also be stored. */
    change(changes) {
      state.setState(changes);
      return turns.runExclusive(() => store.save(state.getState()));
    },
  };
}
