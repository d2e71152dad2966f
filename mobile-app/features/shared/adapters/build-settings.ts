import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { buildSettingsSchema } from '@/config/build-settings';
import type { Build } from '@/features/shared/device';

const settings = buildSettingsSchema.parse(Constants.expoConfig?.extra ?? {});

export const { backendUrl } = settings;

export const build: Build = {
  version: Constants.expoConfig?.version ?? 'unknown',
  communityUrl: settings.communityUrl,
  privacyUrl: settings.privacyUrl,
  termsUrl: settings.termsUrl,
  subscriptionsUrl:
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
};
