import { standardPressureHpa } from '@/features/altimeter';

/** One row a second from flawless sensors at 1,000 m, but for what `change(t)` gives. */
export const rowsOf = (seconds, change = (_t) => ({})) =>
  Array.from({ length: seconds }, (_, t) => ({
    t,
    trueM: 1000,
    pressureHpa: standardPressureHpa(1000),
    lat: 46,
    lon: 8,
    accuracyM: 5,
    gpsAltM: 1000,
    gpsAltAccuracyM: 4,
    ...change(t),
  }));
