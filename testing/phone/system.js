import { EventEmitter } from 'node:events';

/** An error as Expo's native modules reject with. */
export const nativeError = (code, message) => Object.assign(new Error(message), { code });

/** Expo's permission answer, for 'undetermined', 'granted' or 'denied'. */
export const permissionResponse = (status) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status === 'undetermined',
  expires: 'never',
});

/**
 * Android prompts until it has been refused twice. Expo only guesses at that, after each request,
 * from whether there has been exactly one refusal. So it takes a dismissed first prompt for the last.
 */
export function createAndroidRefusals(isRefusedForGood) {
  let count = isRefusedForGood ? 2 : 0;
  const refusals = {
    seemFinal: isRefusedForGood,
    areFinal: () => count >= 2,
    add: () => void count++,
    clear: () => void (count = 0),
    noteRequest: (isGranted) => void (refusals.seemFinal = !isGranted && count !== 1),
  };
  return refusals;
}

/** Adds a listener to a set, and returns Expo's kind of subscription. */
export function subscribe(listeners, listener) {
  const entry = (event) => listener(event);
  listeners.add(entry);
  return { remove: () => void listeners.delete(entry) };
}

export const notify = (listeners, event) => [...listeners].forEach((listener) => listener(event));

/**
 * What every stand-in shares. Events: 'start' and 'end' of a JavaScript runtime, 'appState',
 * 'screenDestroyed', and 'second' with what the phone's hardware senses.
 */
export function createSystem(platform) {
  const system = Object.assign(new EventEmitter().setMaxListeners(0), {
    platform,
    isAndroid: platform === 'android',
    appState: 'background',
    isDiskFull: false,
    /** Every permission prompt shown so far, by name. */
    prompts: [],
    openPrompts: 0,

    isInFront: () => system.appState !== 'background',

    setAppState(appState) {
      if (appState === system.appState) return;
      system.appState = appState;
      system.emit('appState', appState);
    },

    /** Covers the app, which on Android pauses it, until the user answers a second later. */
    async prompt(name, applyAnswer) {
      if (!system.isInFront() && system.openPrompts === 0) {
        throw new Error(`Asked for ${name} permission while the user was not looking`);
      }
      system.prompts.push(name);
      system.openPrompts++;
      system.setAppState(system.isAndroid ? 'background' : 'inactive');
      await new Promise((resolve) => system.once('second', resolve));
      applyAnswer();
      if (--system.openPrompts === 0) system.setAppState('active');
    },
  });
  return system;
}
