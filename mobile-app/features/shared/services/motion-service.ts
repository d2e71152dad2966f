import type { AppThunk } from '@/app/store-types';
import type { Unsubscribe, Vector } from '../device';
import { blend, lengthOf } from '../utils/vectors';

type MotionSensor = 'accelerometer' | 'magnetometer';

/** Long enough to calm a shaking hand, and too short to feel slow. */
const STEADYING_MS = 200;

export const hasSensor =
  (sensor: MotionSensor): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, adapters) =>
    adapters[sensor].isAvailable().catch((error: unknown) => {
      adapters.log.error(`Could not find the ${sensor}`, error);
      return false;
    });

/** The samples go straight to the listener. They are too many for the store. */
export const watchSteadied =
  (sensor: MotionSensor, listener: (steadied: Vector) => void): AppThunk<Unsubscribe> =>
  (_dispatch, _getState, adapters) => {
    let steadied = { x: 0, y: 0, z: 0 };
    let lastTs = -Infinity;

    return adapters[sensor].watch((sample) => {
      if (!Number.isFinite(lengthOf(sample)) || lengthOf(sample) === 0) return;
      const ts = adapters.clock.now();
      steadied = blend(steadied, sample, 1 - Math.exp(-Math.abs(ts - lastTs) / STEADYING_MS));
      lastTs = ts;
      listener(steadied);
    });
  };
