import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { HeadingSensor, SystemHeading } from '@/features/shared/device';
import { createSingleWatch } from './single-watch';

interface Watcher {
  onHeading(heading: SystemHeading): void;
  onError(error: unknown): void;
}

// Android serves only the newest heading watch, so all watchers share one.
const watchers = new Set<Watcher>();
const headingWatch = createSingleWatch(subscribe, (error) => {
  watchers.forEach((watcher) => watcher.onError(error));
});

async function subscribe(onFailure: (error: unknown) => void) {
  // Without permission, Android would accept the watch and stay silent.
  const permission = await Location.getForegroundPermissionsAsync();
  if (!permission.granted) throw new Error('The system heading needs location permission');

  return Location.watchHeadingAsync(reportHeading, onFailure);
}

/**
 * iOS marks an unknown heading with any negative number. Android uses exactly -1: its other
 * negative true headings are real, and come from adding a westerly declination near north.
 */
function toTrueDeg(trueHeading: number): number | null {
  const isUnknown = Platform.OS === 'android' ? trueHeading === -1 : trueHeading < 0;
  return isUnknown ? null : (trueHeading + 360) % 360;
}

function reportHeading({ magHeading, trueHeading }: Location.LocationHeadingObject) {
  const hasHeading = magHeading >= 0;
  if (!hasHeading) return;
  const trueDeg = toTrueDeg(trueHeading);

  watchers.forEach((watcher) => watcher.onHeading({ magneticDeg: magHeading, trueDeg }));
}

export const heading: HeadingSensor = {
  watch(onHeading, onError) {
    const watcher = { onHeading, onError };
    watchers.add(watcher);
    headingWatch.open();

    return () => {
      watchers.delete(watcher);
      if (watchers.size === 0) headingWatch.close();
    };
  },
};
