import type { DeviceFix, Fix } from '@/features/shared';
import { geoidHeightM } from './geoid';

/** No phone is carried beyond these, so a value past them is a receiver's glitch. */
const LOWEST_M = -1000;
const HIGHEST_M = 30_000;
const FASTEST_MPS = 1000;
const WORST_ACCURACY_M = 100_000;

const within = (value: number | null, lowest: number, highest: number) =>
  value !== null && value >= lowest && value <= highest ? value : null;

/** The fix with its altitude above sea level and no impossible value, or null if it is nowhere. */
export function toSeaLevelFix(fix: DeviceFix): Fix | null {
  const { ts, lat, lon } = fix;
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!isOnEarth || !Number.isFinite(ts)) return null;

  const altitudeM = within(fix.altitudeM, LOWEST_M, HIGHEST_M);
  const needsGeoid = altitudeM !== null && fix.datum === 'ellipsoid';
  return {
    ts,
    lat,
    lon,
    accuracyM: within(fix.accuracyM, 0, WORST_ACCURACY_M),
    altitudeM: needsGeoid ? altitudeM - geoidHeightM(lat, lon) : altitudeM,
    altitudeAccuracyM: within(fix.altitudeAccuracyM, 0, WORST_ACCURACY_M),
    speedMps: within(fix.speedMps, 0, FASTEST_MPS),
  };
}
