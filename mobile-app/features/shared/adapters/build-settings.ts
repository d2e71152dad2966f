import Constants from 'expo-constants';
import { buildSettingsSchema } from '@/config/build-settings';

export const buildSettings = buildSettingsSchema.parse(Constants.expoConfig?.extra ?? {});
