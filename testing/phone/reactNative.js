import { notify, subscribe } from './system.js';

/** React Native's own native parts: Platform, AppState, Linking, Share and Keyboard. */
export function createReactNative({ system, sharing }) {
  const appStateListeners = new Set();
  system.on('appState', (appState) => notify(appStateListeners, appState));
  system.on('end', () => appStateListeners.clear());

  const reactNative = {
    timesSettingsOpened: 0,
    keyboard: { isOpen: false, isStuck: false },

    /** Call on a fresh module registry, before anything reads `Platform`. */
    install() {
      const ReactNative = require('react-native');
      const { AppState, Keyboard, Linking, Platform, Share } = ReactNative;
      const openSettings = async () => void reactNative.timesSettingsOpened++;
      Platform.OS = system.platform;
      Platform.select = (choices) =>
        choices[[system.platform, 'native'].find((key) => key in choices) ?? 'default'];
      Object.defineProperty(AppState, 'currentState', { get: () => system.appState });
      AppState.addEventListener = (type, listener) =>
        subscribe(type === 'change' ? appStateListeners : new Set(), listener);
      Object.assign(Linking, { openSettings, sendIntent: openSettings });
      Keyboard.dismiss = () => (reactNative.keyboard.isOpen &&= reactNative.keyboard.isStuck);
      ReactNative.Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
      Share.share = sharing.shareText;
      // Each use of these is otherwise a `require`, which is slow under Jest.
      for (const name of ['View', 'Text', 'Pressable', 'Platform', 'StyleSheet']) {
        Object.defineProperty(ReactNative, name, { value: ReactNative[name] });
      }
      // No view is native here, and the bottom sheet warns about one without a handle.
      Object.defineProperty(ReactNative, 'findNodeHandle', { value: () => 1 });
    },
  };
  return reactNative;
}
