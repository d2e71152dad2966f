import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { type BackgroundGps, type DeviceFix, toDeviceFix } from '@/features/shared/device';
import { createSerialQueue } from '../utils/serial-queue';
import { keepBarometerRunning } from './barometer';
import { isInFront } from './lifecycle';
import { log } from './log';

// The system keeps the task under this name across restarts and updates.
const TASK_NAME = 'hike-recording';

// Android delivers each batch as a job, and rations an app's jobs.
const ANDROID_BATCH_INTERVAL_MS = 15_000;

const enqueue = createSerialQueue();
let hasRegisteredSinceLaunch = false;

async function registerTask() {
  const isAndroid = Platform.OS === 'android';
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    // Android can lose the distance and time intervals, and fall back on the accuracy's preset.
    // BestForNavigation is the only preset that still reports a hiker who stands still.
    accuracy: isAndroid ? Location.Accuracy.BestForNavigation : Location.Accuracy.Highest,
    distanceInterval: 0,
    timeInterval: 2000,
    deferredUpdatesInterval: isAndroid ? ANDROID_BATCH_INTERVAL_MS : 0,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Recording your hike',
      notificationBody: 'Hypso uses your location until you pause or stop the hike.',
    },
  });
  hasRegisteredSinceLaunch = true;
}

async function startTask() {
  // With location switched off, Android would show the notification and record nothing.
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off');

  // Registering again is harmless, and revives a service that Android has ended.
  await registerTask();
}

async function stopTask() {
  // Stopping a task that is not registered rejects.
  if (!(await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;

  // A task left by an earlier Android process has lost hold of its service, so stopping it
  // would leave the notification up. Registering it first reconnects the two.
  if (Platform.OS === 'android' && !hasRegisteredSinceLaunch) {
    await registerTask().catch((error: unknown) => {
      log.error('Could not reconnect to the leftover location service', error);
    });
  }
  await Location.stopLocationUpdatesAsync(TASK_NAME);
}

/** A batch can be out of order, and can hold a fix twice. */
function toOrderedFixes(locations: Location.LocationObject[]): DeviceFix[] {
  // Unlike its watches, iOS's tasks report heights above the ellipsoid, as Android always does.
  const fixes = locations.map((location) => toDeviceFix(location, 'ellipsoid'));
  const fixesByTime = new Map(fixes.map((fix) => [fix.ts, fix]));
  return [...fixesByTime.values()].sort((a, b) => a.ts - b.ts);
}

export const backgroundGps: BackgroundGps = {
  listen(onFixes) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) {
        log.error('Background location failed', error);
        return;
      }
      // Nothing reports a swipe-away, so a batch is the first chance to make up for one.
      if (!isInFront()) keepBarometerRunning();
      await onFixes(toOrderedFixes(data.locations));
    });
  },
  start: () => enqueue(startTask),
  stop: () => enqueue(stopTask),
};
