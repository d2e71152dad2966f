import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { type DeviceFix, type Gps, toDeviceFix } from '@/features/shared/device';
import { createSingleWatch } from './single-watch';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android would otherwise send nothing until the phone has moved 25 m.
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining Android's dialog about network location would fail a watch that only needs GPS.
  mayShowUserSettingsDialog: false,
};

let listener: { onFix(fix: DeviceFix): void; onError(error: unknown): void } | null = null;

const positionWatch = createSingleWatch(
  (onFailure) => Location.watchPositionAsync(WATCH_OPTIONS, reportFix, onFailure),
  (error) => listener?.onError(error),
);

function reportFix(location: Location.LocationObject) {
  const datum = Platform.OS === 'ios' ? 'seaLevel' : 'ellipsoid';
  listener?.onFix(toDeviceFix(location, datum));
}

/** With location switched off, Android would accept the watch and stay silent. */
async function watchIfSwitchedOn() {
  const isSwitchedOn = await Location.hasServicesEnabledAsync();
  if (isSwitchedOn && listener) positionWatch.open();
}

export const gps: Gps = {
  async getAccess() {
    const [permission, isSwitchedOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);

    if (!permission.granted && permission.canAskAgain) return 'notAsked';
    // Checked before a refusal, because iOS denies every app while location is switched off.
    if (!isSwitchedOn) return 'switchedOff';
    if (!permission.granted) return 'refused';

    const isApproximate =
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  },

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
  },

  start(onFix, onError) {
    listener = { onFix, onError };
    watchIfSwitchedOn().catch(onError);
  },

  stop() {
    listener = null;
    // On Android, expo-location pauses the watch as the app leaves and requests it afresh on
    // return, with whatever precision is allowed by then. Removing it meanwhile can crash.
    if (Platform.OS !== 'android') positionWatch.close();
  },
};
