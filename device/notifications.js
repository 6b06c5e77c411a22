import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'storm';

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Storm alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Resolves to whether notifications are allowed. Android asks only once a channel exists. */
export async function requestPermission() {
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function show({ title, body }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}
