import { type DeviceFix, SECOND_MS } from '@/features/shared';
import { airPressureHpa, changeWorld, getWorld, worldNow } from './world';

const METRES_PER_DEGREE = 111_195;
const FAST_CLOCK_TIMES = 30;
const CLIMB_MPS = 400 / 3600;
const STORM_HPA_PER_S = -4 / 3600;

/** Whoever the app has listening. A sensor that is off has no one. */
export const listeners: {
  tick?: () => void;
  fix?: (fix: DeviceFix) => void;
  pressure?: (pressureHpa: number) => void;
  frontChange?: (isInFront: boolean) => void;
} = {};

export const noise = (size: number) => size * (2 * Math.random() - 1);

function moveForOneSecond() {
  const { lat, speedMps, altitudeM, isClimbing, weatherHpa, isStormComing } = getWorld();
  changeWorld({
    lat: lat + speedMps / METRES_PER_DEGREE,
    altitudeM: altitudeM + (isClimbing ? CLIMB_MPS : 0),
    weatherHpa: weatherHpa + (isStormComing ? STORM_HPA_PER_S : 0),
  });
}

function simulateFix(): DeviceFix {
  const { lat, lon, altitudeM, speedMps, locationAccess } = getWorld();
  const fix = { ts: worldNow(), lat, lon, speedMps, datum: 'seaLevel' } as const;
  return locationAccess === 'approximate'
    ? { ...fix, accuracyM: 2000, altitudeM: null, altitudeAccuracyM: null }
    : { ...fix, accuracyM: 5, altitudeM: altitudeM + noise(0.4), altitudeAccuracyM: 4 };
}

function passSecond() {
  moveForOneSecond();
  listeners.tick?.();

  const world = getWorld();
  if (!world.isSimulated) return;
  listeners.pressure?.(airPressureHpa(world) + noise(0.01));
  if (world.hasGps) listeners.fix?.(simulateFix());
}

/** Passes a second of the world's time at once. */
export function skipSecond() {
  changeWorld({ clockAheadMs: getWorld().clockAheadMs + SECOND_MS });
  passSecond();
}

let timer: ReturnType<typeof setInterval> | undefined;

export function runWorld() {
  timer = setInterval(() => {
    passSecond();
    if (!getWorld().isClockFast) return;
    for (let second = 1; second < FAST_CLOCK_TIMES; second++) skipSecond();
  }, SECOND_MS);
}

export const stopWorld = () => clearInterval(timer);
