import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Vector, VectorSensor } from '@/features/shared/device';
import { isInFront, watchIsInFront } from './lifecycle';

// Android 12 and later give about 5 samples a second whatever is asked.
const UPDATE_INTERVAL_MS = 50;

function createVectorSensor(
  sensor: typeof Accelerometer | typeof Magnetometer,
  toVector: (sample: Vector) => Vector,
): VectorSensor {
  return {
    isAvailable: () => sensor.isAvailableAsync(),

    watch(onSample) {
      sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscribe = () => sensor.addListener((sample) => onSample(toVector(sample)));

      // A hike keeps the app alive in the background. A subscription left there would drain the
      // battery on iOS, and on Android it would not resume once the activity is destroyed.
      let subscription = isInFront() ? subscribe() : null;
      const stopWatchingApp = watchIsInFront((isNowInFront) => {
        subscription?.remove();
        subscription = isNowInFront ? subscribe() : null;
      });

      return () => {
        stopWatchingApp();
        subscription?.remove();
      };
    },
  };
}

const unchanged = ({ x, y, z }: Vector) => ({ x, y, z });
const reversed = ({ x, y, z }: Vector) => ({ x: -x, y: -y, z: -z });

// iOS reports the pull of gravity, and Android the push against it.
export const accelerometer = createVectorSensor(Accelerometer, (sample) =>
  Platform.OS === 'ios' ? reversed(sample) : unchanged(sample),
);

export const magnetometer = createVectorSensor(Magnetometer, unchanged);
