import { once } from 'node:events';
import { openSqlDriver } from '@/dev/headless/sql-driver';

const { PermissionStatus } = jest.requireActual('expo');

const never = () => new Promise(() => {});

const createReactNative = (phone) => ({
  Platform: { OS: phone.os, Version: phone.apiLevel },
  PixelRatio: { get: () => phone.pixelRatio },
  AppState: {
    get currentState() {
      return phone.isInFront ? 'active' : 'background';
    },
    addEventListener: (_change, listener) => phone.events.on('appState', listener),
  },
  Linking: {
    openSettings: async () => phone.opened.push('settings'),
    openURL: async (url) => phone.opened.push(url),
  },
  Share: {
    async share({ message }) {
      if (phone.isSharingBroken) throw new Error('Could not share');
      phone.shared.push(message);
      // As after a cancel inside the chosen app.
      if (phone.os === 'ios') await never();
    },
  },
});

const createSms = (phone) => ({
  isAvailableAsync: async () => true,
  async sendSMSAsync(phones, text) {
    if (phone.os === 'android' && !phone.hasSmsApp) throw new Error('No messaging application');
    phone.composed.push({ phones, text });

    // Android answers only once the user is back, and never says how it went.
    if (phone.os === 'android') await once(phone.events, 'resume');
    else if (!phone.hasSignal) throw new Error('The attempt to send an SMS was unsuccessful');
  },
});

function createSqlite() {
  const { exec, run, all } = openSqlDriver(':memory:');
  return { openDatabaseAsync: async () => ({ execAsync: exec, runAsync: run, getAllAsync: all }) };
}

function createAsyncStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
}

export const systemLibraries = (phone) => ({
  '@react-native-async-storage/async-storage': createAsyncStorage(),
  '@react-native-community/netinfo': { configure() {}, addEventListener() {} },
  expo: { PermissionStatus },
  'expo-battery': { getBatteryLevelAsync: async () => 0.4099999964 },
  'expo-clipboard': {},
  'expo-constants': { expoConfig: {} },
  'expo-haptics': { NotificationFeedbackType: {}, async notificationAsync() {} },
  'expo-keep-awake': { async activateKeepAwakeAsync() {}, async deactivateKeepAwake() {} },
  'expo-localization': { getLocales: () => [phone.locale], getCalendars: () => [phone.calendar] },
  'expo-sms': createSms(phone),
  'expo-sqlite': createSqlite(),
  'expo-web-browser': {},
  'react-native': createReactNative(phone),
  'react-native-logs': { logger: { createLogger: () => ({ error() {} }) } },
});
