import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { version, extra } = Constants.expoConfig;

export { version };
export const { feedbackEmail } = extra;

/** Mounting a map crashes an Android build that has no key. */
export const hasMap =
  Platform.OS === 'ios' || (Platform.OS === 'android' && extra.hasAndroidMapsKey);
