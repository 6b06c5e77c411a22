import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import packageLock from './package-lock.json' with { type: 'json' };

const DECLARED_PERMISSION = /<uses-permission[^>]*android:name="([^"]+)"/g;

/** The manifest, Info.plist and entitlements as a native build would get them. */
function introspect(settings = {}) {
  const unset = { APP_ID: '', GOOGLE_MAPS_API_KEY: '', FEEDBACK_EMAIL: '' };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...unset, ...settings } },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissionsWhere = (test) =>
    manifest['uses-permission']
      .filter(({ $ }) => test($['tools:node']))
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return {
    config,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    application: application.$,
    held: permissionsWhere((node) => node !== 'remove'),
    blocked: permissionsWhere((node) => node === 'remove'),
    mapsKey: application['meta-data'].find(
      ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
    )?.$['android:value'],
  };
}

describe('a build with nothing set', () => {
  let build;
  beforeAll(() => {
    build = introspect();
  });

  test('has the name, version and ids', () => {
    expect(build.infoPlist).toMatchObject({
      CFBundleDisplayName: 'Outdoor Tracker',
      CFBundleShortVersionString: packageLock.version,
    });
    expect(build.config.ios.bundleIdentifier).toBe('com.example.outdoortracker');
    expect(build.config.android.package).toBe('com.example.outdoortracker');
  });

  test('runs in the iOS background for location only, with no entitlement', () => {
    expect(build.infoPlist.UIBackgroundModes).toEqual(['location']);
    expect(build.entitlements).toEqual({});
  });

  test('explains each iOS permission in its own words, and has no others', () => {
    const usageTexts = Object.entries(build.infoPlist).filter(([key]) => /Usage/.test(key));
    expect(Object.fromEntries(usageTexts)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('altitude'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('recording'),
      NSLocationAlwaysUsageDescription: expect.stringContaining('recording'),
      NSMotionUsageDescription: expect.stringContaining('barometer'),
      // The development client's, which it strips from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('holds exactly the Android permissions that the app uses', () => {
    expect(build.held).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test("blocks whatever else the libraries' manifests merge in", () => {
    const merged = Object.keys(packageLock.packages)
      .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(DECLARED_PERMISSION)])
      .map(([, name]) => name.replace('android.permission.', ''));
    const left = merged.filter((name) => ![...build.held, ...build.blocked].includes(name));
    expect(left).toEqual(['POST_NOTIFICATIONS']);
  });

  test('keeps tracks out of the Android cloud backup', () => {
    expect(build.application['android:allowBackup']).toBe('false');
  });

  test('tells the app that there is no Maps key and no feedback address', () => {
    expect(build.mapsKey).toBeUndefined();
    expect(build.config.extra).toEqual({ hasAndroidMapsKey: false, feedbackEmail: '' });
  });
});

test('a build takes its id, Maps key and feedback address from the environment', () => {
  const { config, mapsKey } = introspect({
    APP_ID: 'org.example.hills',
    GOOGLE_MAPS_API_KEY: 'a-maps-key',
    FEEDBACK_EMAIL: 'ideas@example.org',
  });
  expect(config.ios.bundleIdentifier).toBe('org.example.hills');
  expect(config.android.package).toBe('org.example.hills');
  expect(mapsKey).toBe('a-maps-key');
  expect(config.extra).toEqual({ hasAndroidMapsKey: true, feedbackEmail: 'ideas@example.org' });
});
