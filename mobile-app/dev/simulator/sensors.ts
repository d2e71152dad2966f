import { standardPressureHpa } from '@/features/altimeter';
import {
  type Adapters,
  type DeviceFix,
  SECOND_MS,
  toRadians,
  type Vector,
  type VectorSensor,
} from '@/features/shared';
import { coreAdapters as real } from '@/features/shared/adapters';
import { changeWorld, getWorld, IS_BROWSER } from './world';

const METRES_PER_DEGREE = 111_195;
const FAST_CLOCK_TIMES = 30;
const CLIMB_MPS = 400 / 3600;
const STORM_HPA_PER_S = -4 / 3600;
const DECLINATION_DEG = 3;

const listeners: {
  tick?: () => void;
  fix?: (fix: DeviceFix) => void;
  pressure?: (hpa: number) => void;
} = {};

const isSimulated = () => getWorld().isSimulated;
const now = () => Date.now() + getWorld().clockAheadMs;
const noise = (size: number) => size * (2 * Math.random() - 1);

function passSecond(skippedMs: number) {
  const before = getWorld();
  changeWorld({
    clockAheadMs: before.clockAheadMs + skippedMs,
    lat: before.lat + before.speedMps / METRES_PER_DEGREE,
    altitudeM: before.altitudeM + (before.isClimbing ? CLIMB_MPS : 0),
    weatherHpa: before.weatherHpa + (before.isStormComing ? STORM_HPA_PER_S : 0),
  });

  listeners.tick?.();
  if (!isSimulated()) return;

  const { lat, lon, altitudeM, speedMps, weatherHpa, hasGps, locationAccess } = getWorld();
  listeners.pressure?.(standardPressureHpa(altitudeM) + weatherHpa + noise(0.01));
  if (!hasGps) return;

  const fix = { ts: now(), lat, lon, speedMps, datum: 'seaLevel' } as const;
  listeners.fix?.(
    locationAccess === 'approximate'
      ? { ...fix, accuracyM: 2000, altitudeM: null, altitudeAccuracyM: null }
      : { ...fix, accuracyM: 5, altitudeM: altitudeM + noise(0.4), altitudeAccuracyM: 4 },
  );
}

/** Sets the world going, and returns a way to stop it. */
export function runWorld() {
  const timer = setInterval(() => {
    passSecond(0);
    for (let extra = 1; extra < FAST_CLOCK_TIMES && getWorld().isClockFast; extra++) {
      passSecond(SECOND_MS);
    }
  }, SECOND_MS);
  return () => clearInterval(timer);
}

function repeat(work: () => void) {
  const timer = setInterval(work, 200);
  return () => clearInterval(timer);
}

const vectorSensor = (sensor: VectorSensor, simulate: () => Vector): VectorSensor => ({
  isAvailable: () => (isSimulated() ? Promise.resolve(true) : sensor.isAvailable()),
  watch: (listener) =>
    isSimulated() ? repeat(() => listener(simulate())) : sensor.watch(listener),
});

/** Each call goes to the simulated sensor or the phone's own, as the panel says. */
export const switchableSensors = {
  clock: {
    now,
    startTicking: (listener) => (listeners.tick = listener),
    stopTicking: () => delete listeners.tick,
  },
  gps: {
    getAccess: () =>
      isSimulated() ? Promise.resolve(getWorld().locationAccess) : real.gps.getAccess(),
    async requestAccess() {
      if (getWorld().locationAccess === 'notAsked') changeWorld({ locationAccess: 'granted' });
      if (!isSimulated()) await real.gps.requestAccess();
    },
    start(onFix, onError) {
      listeners.fix = onFix;
      if (isSimulated()) real.gps.stop();
      else real.gps.start(onFix, onError);
    },
    stop() {
      delete listeners.fix;
      real.gps.stop();
    },
  },
  barometer: {
    getAccess: () =>
      isSimulated() ? Promise.resolve(getWorld().barometerAccess) : real.barometer.getAccess(),
    async requestAccess() {
      if (getWorld().barometerAccess === 'notAsked') changeWorld({ barometerAccess: 'granted' });
      if (!isSimulated()) await real.barometer.requestAccess();
    },
    start(onPressure) {
      this.stop();
      listeners.pressure = onPressure;
      if (!isSimulated()) real.barometer.start(onPressure);
    },
    stop() {
      delete listeners.pressure;
      if (!IS_BROWSER) real.barometer.stop();
    },
  },
  accelerometer: vectorSensor(real.accelerometer, () => ({
    x: 0.05 + noise(0.002),
    y: 0.03 + noise(0.002),
    z: 1,
  })),
  magnetometer: vectorSensor(real.magnetometer, () => {
    const heading = toRadians(getWorld().headingDeg);
    return { x: -22 * Math.sin(heading) - 2.1, y: 22 * Math.cos(heading) - 1.3, z: -42 };
  }),
  heading: {
    watch: (onHeading, onError) =>
      isSimulated()
        ? repeat(() =>
            onHeading({ magneticDeg: 0, trueDeg: getWorld().hasGps ? DECLINATION_DEG : null }),
          )
        : real.heading.watch(onHeading, onError),
  },
} satisfies Partial<Adapters>;
