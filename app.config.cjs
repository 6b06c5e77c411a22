const { version } = require('./package.json');

const BRAND_GREEN = '#3A7032';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const LOCATION_USAGE =
  'Your location gives your altitude, speed and tracks. Weather watch uses it to follow your height, to correct the pressure.';
const MOTION_USAGE = 'The barometer gives air pressure, storm alerts and exact climbs.';

// Expo's template and the libraries' own manifests would merge these in.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-sensors' step counter
  'android.permission.ACTIVITY_RECOGNITION',
  // expo-notifications' push messages, install referrer and launcher badges
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const appId = process.env.APP_ID || 'com.example.outdoortracker';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
// This lets a storm alert through a Sleep Focus. A free Apple account cannot sign it.
const entitlements = process.env.PAID_APPLE_ACCOUNT
  ? { 'com.apple.developer.usernotifications.time-sensitive': true }
  : {};

module.exports = {
  name: 'Outdoor Tracker',
  slug: 'outdoor-sensor-gps-tracker',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: false, entitlements },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_GREEN },
    // Tracks say where someone lives: keep them out of the cloud backup.
    allowBackup: false,
    // The location task's jobs are persisted, which crashes on the first fix without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withoutUnusedCapabilities.cjs',
    // iOS 27 asserts at launch in an app without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        // Always cannot bring a killed recording back: iOS would relaunch the app with no scene,
        // and React Native starts only with one.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Both this plugin and expo-sensors' write the motion text.
        motionUsagePermission: MOTION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_GREEN }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_GREEN },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  extra: {
    // Mounting a map on Android without a key crashes, and the key cannot be read at run time.
    hasAndroidMapsKey: androidGoogleMapsApiKey !== undefined,
    feedbackEmail: process.env.FEEDBACK_EMAIL ?? '',
  },
};
