import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';

let manifest;
let gradleProperties;
let infoPlist;
let entitlements;

// Runs every config plugin as a production build would, without writing a file.
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: dirname(require.resolve('../../package.json')),
      encoding: 'utf8',
      env: {
        ...process.env,
        APP_VARIANT: 'production',
        HYPSO_BACKEND_URL: 'https://api.example.com',
        HYPSO_COMMUNITY_URL: 'https://example.com/group',
        HYPSO_PRIVACY_URL: 'https://example.com/privacy',
        HYPSO_TERMS_URL: 'https://example.com/terms',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  manifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
  infoPlist = ios.infoPlist;
  entitlements = ios.entitlements;
});

it('requires Android 8, the first that can record a locked hike', () => {
  expect(gradleProperties.find(({ key }) => key === 'android.minSdkVersion').value).toBe('26');
});

it('entitles iOS alerts to pass Focus', () => {
  expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
});

describe('the Android manifest', () => {
  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('declares only permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries would merge in', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'ACTIVITY_RECOGNITION',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('turns cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('forbids plain HTTP', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });
});

describe('Info.plist', () => {
  it('declares a scene, which a build with Xcode 27 needs to launch', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  it('has location as its only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it.each([
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])("gives our own reason for %s, not a library's default", (key) => {
    expect(infoPlist[key]).toMatch(/^Hypso /);
  });
});
