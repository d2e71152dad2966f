import { PermissionStatus } from 'expo';
import { Barometer as PressureSensor, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Barometer } from '@/features/shared/device';

// Only Android heeds it. iOS keeps a pace of its own.
const UPDATE_INTERVAL_MS = 1000;

let listener: ((pressureHpa: number) => void) | null = null;

/**
 * On Android, expo-sensors stops the barometer when the app leaves the screen, and again when it
 * is swiped away. A new subscription starts it, and a hike's foreground service lets it run.
 */
export function keepBarometerRunning() {
  if (!listener) return;

  // On iOS, a new subscription would restart the altimeter for nothing.
  if (Platform.OS === 'android') PressureSensor.removeAllListeners();
  if (PressureSensor.hasListeners()) return;

  PressureSensor.setUpdateInterval(UPDATE_INTERVAL_MS);
  PressureSensor.addListener(({ pressure }) => listener?.(pressure));
}

// The iOS barometer needs Motion & Fitness, which expo-sensors only reaches through Pedometer.
// On Android it needs nothing, and Pedometer would ask for activity recognition.
export const barometer: Barometer = {
  async getAccess() {
    if (!(await PressureSensor.isAvailableAsync())) return 'missing';
    if (Platform.OS !== 'ios') return 'granted';

    const permission = await Pedometer.getPermissionsAsync();
    if (permission.status === PermissionStatus.UNDETERMINED) return 'notAsked';
    return permission.granted ? 'granted' : 'refused';
  },

  async requestAccess() {
    if (Platform.OS === 'ios' && (await PressureSensor.isAvailableAsync())) {
      await Pedometer.requestPermissionsAsync();
    }
  },

  start(onPressure) {
    listener = onPressure;
    keepBarometerRunning();
  },

  stop() {
    listener = null;
    PressureSensor.removeAllListeners();
  },
};
