import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

// Only Android has channels. On iOS the library ignores them.
const CHANNEL = 'storm';
const CHANNEL_OPTIONS = { name: 'Alerts', importance: Notifications.AndroidImportance.HIGH };
const createChannel = () => Notifications.setNotificationChannelAsync(CHANNEL, CHANNEL_OPTIONS);

/** 'granted', 'askable' or 'denied'. */
export async function access() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Android asks only once a channel exists. */
export async function requestAccess() {
  await createChannel();
  await Notifications.requestPermissionsAsync();
}

/** Android's page for the channel, where only the user can let it override Do Not Disturb. */
export async function openChannelSettings() {
  await createChannel();
  await Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    { key: 'android.provider.extra.APP_PACKAGE', value: Constants.expoConfig.android.package },
    { key: 'android.provider.extra.CHANNEL_ID', value: CHANNEL },
  ]);
}

// Each button opens the app, since one that has been killed never hears of any other kind.
const toButton = ([identifier, buttonTitle]) => ({
  identifier,
  buttonTitle,
  options: { opensAppToForeground: true },
});

/** Replaces any earlier one with this `id`. `answers` are its buttons' labels, by key. */
export async function show({ id, title, body, answers }) {
  await createChannel();
  if (answers) {
    await Notifications.setNotificationCategoryAsync(id, Object.entries(answers).map(toButton));
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      // A Sleep Focus silences any other. A build without the entitlement gets the usual level.
      interruptionLevel: 'timeSensitive',
      ...(answers && { categoryIdentifier: id }),
    },
    trigger: { channelId: CHANNEL },
  });
}

export const dismiss = (id) => Notifications.dismissNotificationAsync(id);

/** Calls `listener(id, key)` for each button tapped, and for the one that launched the app. */
export function onAnswer(listener) {
  function report(response) {
    if (!response || response.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    const { identifier } = response.notification.request;
    Notifications.clearLastNotificationResponse();
    // Android leaves an answered notification in the tray.
    dismiss(identifier);
    listener(identifier, response.actionIdentifier);
  }
  Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
}
