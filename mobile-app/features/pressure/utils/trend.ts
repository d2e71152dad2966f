import { pressureMovedHpa, type Reading } from '@/features/altimeter';
import { HOUR_MS } from '@/features/shared';
import {
  hasOutdoorPressure,
  LEVEL_WITHIN_M,
  type PressureReading,
  weatherChangeHpa,
} from './weather-change';

const TREND_HPA = 3;
const TREND_SPAN_MS = 3 * HOUR_MS;
const LONGEST_SPAN_MS = 12 * HOUR_MS;

/** Over more height than this, the air's warmth hides the weather's share of the pressure. */
export const COMPARABLE_WITHIN_M = 100;

const SURE_ERROR_M = 12;

export type Trend =
  | { label: 'deteriorating' | 'steady' | 'improving'; changeHpa: number }
  | { label: 'unknown'; lacks: 'barometer' | 'fix' | 'record' | 'sameHeight' };

/** A known altitude that GPS does not bear out would pass for a change of weather. */
const isVouchedFor = ({ hasGoodFix, autoAltM, gpsAltM }: Reading) =>
  hasGoodFix && Math.abs(autoAltM - (gpsAltM ?? autoAltM)) < LEVEL_WITHIN_M;

/** The newest reading that is old enough, and whose height GPS vouched for. */
export const findTrendStart = (history: Reading[], now: number) =>
  history.findLast(
    (reading): reading is PressureReading =>
      now - reading.ts >= TREND_SPAN_MS && isVouchedFor(reading) && hasOutdoorPressure(reading),
  );

export function measureTrend(start: PressureReading | undefined, now: Reading | null): Trend {
  if (!hasOutdoorPressure(now)) return { label: 'unknown', lacks: 'barometer' };
  if (!start || now.ts - start.ts > LONGEST_SPAN_MS) return { label: 'unknown', lacks: 'record' };
  // Without GPS the altitude follows the pressure, and any storm would read as steady.
  if (!isVouchedFor(now)) return { label: 'unknown', lacks: 'fix' };

  const heightChangeM = Math.abs(now.autoAltM - start.autoAltM);
  if (heightChangeM > COMPARABLE_WITHIN_M) return { label: 'unknown', lacks: 'sameHeight' };
  // First fixes that are 30 m off would pass for 3 hPa of weather.
  const isHeightSure =
    heightChangeM < LEVEL_WITHIN_M || Math.max(start.errorM, now.errorM) < SURE_ERROR_M;
  if (!isHeightSure) return { label: 'unknown', lacks: 'fix' };

  const changeHpa = (weatherChangeHpa(start, now) * TREND_SPAN_MS) / (now.ts - start.ts);
  if (changeHpa <= -TREND_HPA) return { label: 'deteriorating', changeHpa };
  return { label: changeHpa >= TREND_HPA ? 'improving' : 'steady', changeHpa };
}

/** The pressures recorded near the latest height, each as it would have read at that height. */
export function levelledPressures(history: Reading[]) {
  const readings = history.filter(hasOutdoorPressure).filter(isVouchedFor);
  const hereM = readings.at(-1)?.autoAltM ?? 0;
  return readings
    .filter(({ autoAltM }) => Math.abs(autoAltM - hereM) <= COMPARABLE_WITHIN_M)
    .map(({ ts, pressureHpa, autoAltM }) => ({
      ts,
      pressureHpa: pressureMovedHpa(pressureHpa, autoAltM, hereM),
    }));
}
