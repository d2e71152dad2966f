import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';
import { z } from 'zod';
// Expo compiles this file alone, so it can take only types from the rest of the app.
import type { BuildSettings } from '@/config/build-settings';

const NAVY = '#0A1A33';
const ANDROID_8_API_LEVEL = 26;

// Each variant has its own identifier, so that all three fit on one phone.
const VARIANTS = {
  development: { name: 'Hypso Dev', identifier: 'app.hypso.mobile.dev' },
  preview: { name: 'Hypso Preview', identifier: 'app.hypso.mobile.preview' },
  production: { name: 'Hypso', identifier: 'app.hypso.mobile' },
};

const LOCATION_REASON =
  'Hypso uses your location to show your altitude and coordinates, record hikes you start and ' +
  'put your position in an SOS. To get the weather, it sends a rough position to its server.';
const MOTION_REASON =
  'Hypso reads the barometer to measure altitude and air pressure. It does not track your activity.';
const PHOTOS_REASON = 'Hypso saves your Check-In pictures to your photos. It never reads them.';

// Libraries and Expo's template declare these. The app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const httpsUrl = z.url({ protocol: /^https$/, error: 'Production needs an https:// address' });
const webUrl = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// address' });

const environmentSchema = z.discriminatedUnion('APP_VARIANT', [
  z.object({
    APP_VARIANT: z.enum(['development', 'preview']),
    HYPSO_BACKEND_URL: webUrl.optional(),
    HYPSO_COMMUNITY_URL: webUrl.optional(),
    HYPSO_PRIVACY_URL: webUrl.optional(),
    HYPSO_TERMS_URL: webUrl.optional(),
  }),
  z.object({
    APP_VARIANT: z.literal('production'),
    HYPSO_BACKEND_URL: httpsUrl,
    HYPSO_COMMUNITY_URL: httpsUrl,
    HYPSO_PRIVACY_URL: httpsUrl,
    HYPSO_TERMS_URL: httpsUrl,
  }),
]);

function readEnvironment() {
  // Xcode reads this file again without the shell's variables. With a default variant, its
  // archive would be built with no addresses and no complaint.
  const isXcodeRelease = process.env.CONFIGURATION === 'Release';
  const defaults = isXcodeRelease ? {} : { APP_VARIANT: 'development' };

  const result = environmentSchema.safeParse({ ...defaults, ...process.env });
  if (!result.success) {
    const problems = z.prettifyError(result.error);
    throw new Error(`Correct mobile-app/.env, as docs/building.md describes:\n${problems}`);
  }
  return result.data;
}

/** expo-task-manager always adds the `fetch` mode, which a location task does not need. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const plist = mod.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });

export default function createAppConfig(): ExpoConfig {
  const environment = readEnvironment();
  const variant = environment.APP_VARIANT;
  const { name, identifier } = VARIANTS[variant];

  return withoutBackgroundFetch({
    name,
    slug: 'hypso',
    version: '0.2.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: identifier,
      // Lets a safety alert through Focus.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: identifier,
      // Tracks, health answers and emergency contacts stay out of cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: NAVY,
      },
      permissions: [
        'android.permission.POST_NOTIFICATIONS',
        // expo-task-manager delivers fixes as persisted jobs, and crashes without this.
        'android.permission.RECEIVE_BOOT_COMPLETED',
      ],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_REASON,
          // The app never asks for "Always", but the library's code refers to it.
          locationAlwaysAndWhenInUsePermission: LOCATION_REASON,
          locationAlwaysPermission: LOCATION_REASON,
          motionUsagePermission: MOTION_REASON,
          isIosBackgroundLocationEnabled: true,
          // A foreground service records a hike with while-in-use permission alone.
          isAndroidForegroundServiceEnabled: true,
          isAndroidBackgroundLocationEnabled: false,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      ['expo-sensors', { motionPermission: MOTION_REASON }],
      [
        'expo-media-library',
        {
          savePhotosPermission: PHOTOS_REASON,
          // The app never asks to read photos, but the library's code refers to it.
          photosPermission: PHOTOS_REASON,
          granularPermissions: [],
        },
      ],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: NAVY },
      ],
      [
        'expo-build-properties',
        {
          // An app built with Xcode 27 crashes at launch without scenes.
          ios: { enableSceneSupport: true },
          android: {
            // Below it, expo-location starts no foreground service, so a locked hike would stop.
            minSdkVersion: ANDROID_8_API_LEVEL,
            // Notifee ships its core as a Maven folder. The path starts at android/app.
            extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'],
            usesCleartextTraffic: variant !== 'production',
          },
        },
      ],
      ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
    ],
    extra: {
      backendUrl: environment.HYPSO_BACKEND_URL,
      communityUrl: environment.HYPSO_COMMUNITY_URL,
      privacyUrl: environment.HYPSO_PRIVACY_URL,
      termsUrl: environment.HYPSO_TERMS_URL,
    } satisfies Record<keyof BuildSettings, string | undefined>,
  });
}
