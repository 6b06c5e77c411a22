import { AppState, Linking, Platform } from 'react-native';

// iOS is 'inactive' behind a system prompt or Control Centre, and still on screen.
export const isOnScreen = () => AppState.currentState !== 'background';

export function onChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const whenOnScreen = () =>
  new Promise((resolve) => {
    if (isOnScreen()) return resolve();
    const stopListening = onChange(() => isOnScreen() && resolve(stopListening()));
  });

/** A page cannot open the browser's settings. */
export const canOpenSettings = Platform.OS !== 'web';

export const openSettings = () => Linking.openSettings();

/** Android keeps the location switch on a page of its own. iOS offers no link to it. */
export const openLocationSwitch = () =>
  Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings();
