import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import packageLock from './package-lock.json' with { type: 'json' };

const DECLARED_PERMISSION = /<uses-permission[^>]*android:name="([^"]+)"/g;

const UNSET = { APP_ID: '', GOOGLE_MAPS_API_KEY: '', FEEDBACK_EMAIL: '', PAID_APPLE_ACCOUNT: '' };

const expo = (args, settings) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...UNSET, ...settings },
    stdio: 'pipe',
  });

/** The manifest, Info.plist and entitlements as a native build would get them. */
function introspect(settings) {
  const config = JSON.parse(expo(['config', '--type', 'introspect', '--json'], settings));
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
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/altitude.*follow your height/),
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

test('a build takes its id, Maps key, feedback address and entitlement from the environment', () => {
  const { config, mapsKey, entitlements } = introspect({
    APP_ID: 'org.example.hills',
    GOOGLE_MAPS_API_KEY: 'a-maps-key',
    FEEDBACK_EMAIL: 'ideas@example.org',
    PAID_APPLE_ACCOUNT: '1',
  });
  expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  expect(config.ios.bundleIdentifier).toBe('org.example.hills');
  expect(config.android.package).toBe('org.example.hills');
  expect(mapsKey).toBe('a-maps-key');
  expect(config.extra).toEqual({ hasAndroidMapsKey: true, feedbackEmail: 'ideas@example.org' });
});

test("prebuild's iOS project starts React Native from a scene, as iOS 27 demands", () => {
  const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  try {
    // Copied, since prebuild edits the one, and the other would be read from where its link leads.
    for (const name of ['package.json', 'app.config.cjs']) copyFileSync(name, join(folder, name));
    for (const name of ['assets', 'plugins', 'node_modules']) {
      symlinkSync(resolve(name), join(folder, name));
    }
    expo(['prebuild', folder, '--platform', 'ios', '--no-install']);
    const read = (name) => readFileSync(join(folder, 'ios/OutdoorTracker', name), 'utf8');

    expect(read('Info.plist')).toMatch(/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
    expect(read('Info.plist')).not.toContain('NSLocationAlways');
    expect(read('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(read('AppDelegate.swift')).not.toContain('startReactNative');
    expect(read('OutdoorTracker.entitlements')).not.toContain('<key>');
  } finally {
    rmSync(folder, { recursive: true });
  }
});
