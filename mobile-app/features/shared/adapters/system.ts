import { reloadAppAsync } from 'expo';
import { getBatteryLevelAsync } from 'expo-battery';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { System } from '@/features/shared/device';
import { setScreenKeptOn } from './keep-awake';
import { getLocale } from './locale';

const VIBRATIONS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const system: System = {
  getLocale,

  async getBatteryPct() {
    const fraction = await getBatteryLevelAsync();
    const isKnown = fraction >= 0;
    return isKnown ? Math.round(fraction * 100) : null;
  },

  setScreenKeptOn,

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  vibrate: (feel) => VIBRATIONS[feel](),

  async openWebPage(url) {
    await openBrowserAsync(url);
  },

  openAppSettings: () => Linking.openSettings(),

  // iOS lets an app open no settings page but its own.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  restartApp: () => reloadAppAsync(),
};
