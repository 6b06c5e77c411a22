import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { createAndroidRefusals, notify, permissionResponse, subscribe } from './system.js';

/**
 * expo-notifications, local ones only. With no handler set, none shows while the app is in front.
 * An iPhone's Focus lets only time-sensitive ones through, from a build that is entitled to them.
 * `notificationAnswer` is 'granted', 'denied', or 'dismissed' for Android's Back.
 */
export function createNotifications({
  system,
  notificationPermission = 'granted',
  notificationAnswer = 'granted',
  hasTimeSensitiveEntitlement = false,
}) {
  const channels = new Set();
  const categories = new Map();
  const tray = new Map();
  const responseListeners = new Set();
  let lastResponse = null;
  system.on('end', () => {
    responseListeners.clear();
    lastResponse = null;
  });

  const refusals = createAndroidRefusals(notificationPermission === 'denied');
  // Android shows no prompt to an app without a channel.
  const canPrompt = () =>
    system.isAndroid
      ? !notifications.areAllowed() && !refusals.areFinal() && channels.size > 0
      : notificationPermission === 'undetermined';
  const response = () => ({
    ...permissionResponse(notificationPermission),
    ...(system.isAndroid && { canAskAgain: notifications.areAllowed() || !refusals.seemFinal }),
  });

  function applyAnswer() {
    notificationPermission = notificationAnswer === 'granted' ? 'granted' : 'denied';
    if (notificationAnswer === 'denied') refusals.add();
  }

  const isSilenced = ({ interruptionLevel }) =>
    notifications.isFocusOn &&
    !(interruptionLevel === 'timeSensitive' && hasTimeSensitiveEntitlement);

  const notifications = {
    /** The content of each one that the user was shown. */
    shown: [],
    isFocusOn: false,
    /** Those that have been neither replaced nor dismissed. */
    showing: () => [...tray.values()],
    areAllowed: () => notificationPermission === 'granted',
    setAnswer: (answer) => void (notificationAnswer = answer),
    setPermission: (status) => void (notificationPermission = status),

    /** Taps a button of the newest one, which opens the app. A killed app then needs `launch`. */
    answer(label) {
      const [identifier, content] = [...tray].at(-1);
      const button = categories
        .get(content.categoryIdentifier)
        .find(({ buttonTitle }) => buttonTitle === label);
      // Android leaves it in the tray.
      if (!system.isAndroid) tray.delete(identifier);
      lastResponse = {
        actionIdentifier: button.identifier,
        notification: { request: { identifier, content } },
      };
      notify(responseListeners, lastResponse);
      if (button.options?.opensAppToForeground ?? system.isAndroid) system.setAppState('active');
    },

    modules: () => ({
      'expo-notifications': {
        AndroidImportance,
        DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
        getPermissionsAsync: async () => response(),
        setNotificationCategoryAsync: async (id, buttons) => void categories.set(id, buttons),
        dismissNotificationAsync: async (identifier) => void tray.delete(identifier),
        addNotificationResponseReceivedListener: (listener) =>
          subscribe(responseListeners, listener),
        getLastNotificationResponse: () => lastResponse,
        clearLastNotificationResponse: () => void (lastResponse = null),

        async setNotificationChannelAsync(id) {
          if (system.isAndroid) channels.add(id);
        },

        async requestPermissionsAsync() {
          if (canPrompt()) await system.prompt('notifications', applyAnswer);
          refusals.noteRequest(notifications.areAllowed());
          return response();
        },

        async scheduleNotificationAsync({ identifier = Symbol(), content, trigger }) {
          if (trigger === undefined) throw new TypeError('Encountered an `undefined` trigger');
          if (!notifications.areAllowed() || system.isInFront() || isSilenced(content)) return;
          notifications.shown.push(content);
          tray.delete(identifier);
          tray.set(identifier, content);
        },
      },
    }),
  };
  return notifications;
}
