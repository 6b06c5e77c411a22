import appConfig from '../../app.config.cjs';

/** expo-constants, for a build made with or without a Maps key and a feedback address. */
export function createConstants({ isExpoGo = false, hasAndroidMapsKey, feedbackEmail = '' }) {
  const expoConfig = {
    version: appConfig.version,
    android: { package: appConfig.android.package },
    extra: { hasAndroidMapsKey, feedbackEmail },
  };
  return {
    modules: () => ({
      'expo-constants': { default: { expoConfig } },
      'expo/src/environment/ExpoGo': { isRunningInExpoGo: () => isExpoGo },
    }),
  };
}
