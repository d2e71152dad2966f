import { type Adapters, toRadians, type Vector, type VectorSensor } from '@/features/shared';
import { coreAdapters as real } from '@/features/shared/adapters';
import { listeners, noise } from './run-world';
import { changeWorld, getWorld, IS_BROWSER, worldNow } from './world';

const DECLINATION_DEG = 3;
const VECTOR_INTERVAL_MS = 200;

const isSimulated = () => getWorld().isSimulated;

function repeat(work: () => void) {
  const timer = setInterval(work, VECTOR_INTERVAL_MS);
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
    now: worldNow,
    startTicking: (listener) => (listeners.tick = listener),
    stopTicking: () => delete listeners.tick,
  },
  lifecycle: {
    ...real.lifecycle,
    onChange(listener) {
      listeners.frontChange = listener;
      real.lifecycle.onChange(listener);
    },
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
  // Gravity in g, on a phone that lies almost flat.
  accelerometer: vectorSensor(real.accelerometer, () => ({
    x: 0.05 + noise(0.002),
    y: 0.03 + noise(0.002),
    z: 1,
  })),
  // The Alps' field in µT: 22 to the north, and 42 down, of which the tilt puts a little on x and y.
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
