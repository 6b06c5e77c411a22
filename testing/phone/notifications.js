import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { permissionResponse } from './system.js';

/** expo-notifications, local ones only. With no handler set, none shows while the app is in front. */
export function createNotifications({
  system,
  notificationPermission = 'granted',
  notificationAnswer = 'granted',
}) {
  const channels = new Set();
  const shown = [];

  return {
    shown,
    modules: () => ({
      'expo-notifications': {
        AndroidImportance,

        async setNotificationChannelAsync(id) {
          if (system.isAndroid) channels.add(id);
        },

        async requestPermissionsAsync() {
          // Android shows no prompt to an app without a channel.
          if (notificationPermission === 'undetermined' && (!system.isAndroid || channels.size)) {
            await system.prompt('notifications', () => {
              notificationPermission = notificationAnswer;
            });
          }
          return permissionResponse(notificationPermission);
        },

        async scheduleNotificationAsync({ content, trigger }) {
          if (trigger === undefined) throw new TypeError('Encountered an `undefined` trigger');
          if (notificationPermission === 'granted' && !system.isInFront()) shown.push(content);
          return `notification-${shown.length}`;
        },
      },
    }),
  };
}
