import { pressureMovedHpa, type Reading } from '@/features/altimeter';
import { distanceBetweenM } from '@/features/position';
import { HOUR_MS } from '@/features/shared';
import {
  hasOutdoorPressure,
  heightShareHpa,
  isPlaced,
  isSamePosition,
  isSameSpot,
  LEVEL_WITHIN_M,
  type PlacedReading,
  roundToTenth,
  weatherChangeHpa,
  wholeChangeHpa,
} from './weather-change';

const TREND_HPA = 3;
export const TREND_SPAN_MS = 3 * HOUR_MS;
const LONGEST_SPAN_MS = 12 * HOUR_MS;

/** Over more height than this, the air's warmth hides the weather's share of the pressure. */
export const COMPARABLE_WITHIN_M = 100;

/** Further away the weather is another, so a drive would pass for a change in it. */
export const SAME_WEATHER_WITHIN_M = 50_000;

/** A few minutes of good GPS bring the ± below this, and a glance does not. */
const SETTLED_ERROR_M = 10;

/** A fix's height is about half as good as its position. */
const HEIGHT_ERROR_TIMES_ACCURACY = 2;

export interface KnownTrend {
  label: 'deteriorating' | 'slowlyFalling' | 'steady' | 'slowlyRising' | 'improving';
  /** Over the whole span. */
  changeHpa: number;
  spanMs: number;
  /** How much of the change could be an error in the two heights. */
  doubtHpa: number;
}

export interface UnknownTrend {
  label: 'unknown';
  lacks: 'barometer' | 'fix' | 'record' | 'sameHeight' | 'sameArea';
}

type Trend = KnownTrend | UnknownTrend;

const isFast = (sizeHpa: number, spanMs: number) =>
  roundToTenth((sizeHpa * TREND_SPAN_MS) / spanMs) >= TREND_HPA;

export const isSurelyFast = ({ changeHpa, doubtHpa, spanMs }: KnownTrend) =>
  isFast(Math.abs(changeHpa) - doubtHpa, spanMs);

function labelOf(changeHpa: number, spanMs: number): KnownTrend['label'] {
  const sizeHpa = Math.abs(changeHpa);
  if (isFast(sizeHpa, spanMs)) return changeHpa < 0 ? 'deteriorating' : 'improving';
  if (sizeHpa >= TREND_HPA) return changeHpa < 0 ? 'slowlyFalling' : 'slowlyRising';
  return 'steady';
}

const doSensorsAgree = ({ autoAltM, gpsAltM, errorM }: PlacedReading) =>
  Math.abs(autoAltM - gpsAltM) < LEVEL_WITHIN_M + errorM;

/** At a glance the altimeter still takes part of the weather for height, so the fix's own is truer. */
const heightOf = ({ autoAltM, errorM, gpsAltM, accuracyM }: PlacedReading) =>
  errorM < SETTLED_ERROR_M
    ? { altitudeM: autoAltM, doubtM: 0 }
    : { altitudeM: gpsAltM, doubtM: HEIGHT_ERROR_TIMES_ACCURACY * accuracyM };

function trendBetween(start: PlacedReading, now: PlacedReading): Trend {
  const spanMs = now.ts - start.ts;
  if (isSameSpot(start, now)) {
    const changeHpa = wholeChangeHpa(start, now);
    return { label: labelOf(changeHpa, spanMs), changeHpa, spanMs, doubtHpa: 0 };
  }
  if (distanceBetweenM(start, now) > SAME_WEATHER_WITHIN_M) {
    return { label: 'unknown', lacks: 'sameArea' };
  }

  const from = heightOf(start);
  const to = heightOf(now);
  const riseM = to.altitudeM - from.altitudeM;
  if (Math.abs(riseM) > COMPARABLE_WITHIN_M) return { label: 'unknown', lacks: 'sameHeight' };

  // A waking receiver that gives a new height at the old position is more likely wrong than right.
  const doubtM = Math.hypot(from.doubtM, to.doubtM);
  const isSuspect = doubtM > 0 && isSamePosition(start, now);
  if (isSuspect || !doSensorsAgree(start) || !doSensorsAgree(now)) {
    return { label: 'unknown', lacks: 'fix' };
  }

  const changeHpa = weatherChangeHpa(start, now, riseM);
  const doubtHpa = Math.abs(heightShareHpa(now, doubtM));
  return { label: labelOf(changeHpa, spanMs), changeHpa, spanMs, doubtHpa };
}

/** Compares now with the newest reading that is 3 to 12 h old. */
export function measureTrend(earlier: PlacedReading[], now: Reading | null): Trend {
  if (!hasOutdoorPressure(now)) return { label: 'unknown', lacks: 'barometer' };

  const start = earlier.findLast(({ ts }) => now.ts - ts >= TREND_SPAN_MS);
  if (!start || now.ts - start.ts > LONGEST_SPAN_MS) return { label: 'unknown', lacks: 'record' };

  // Without GPS the altitude follows the pressure, and any storm would read as steady.
  return isPlaced(now) ? trendBetween(start, now) : { label: 'unknown', lacks: 'fix' };
}

/** The pressures recorded near the latest height, each as it would have read at that height. */
export function levelledPressures(readings: PlacedReading[]) {
  const latest = readings.at(-1);
  if (!latest) return [];

  const hereM = heightOf(latest).altitudeM;
  return readings.flatMap((reading) => {
    const { ts, pressureHpa } = reading;
    if (isSameSpot(reading, latest)) return [{ ts, pressureHpa }];

    const thereM = heightOf(reading).altitudeM;
    const isComparable = doSensorsAgree(reading) && Math.abs(thereM - hereM) <= COMPARABLE_WITHIN_M;
    return isComparable ? [{ ts, pressureHpa: pressureMovedHpa(pressureHpa, thereM, hereM) }] : [];
  });
}
