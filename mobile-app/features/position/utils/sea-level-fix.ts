import type { DeviceFix, Fix } from '@/features/shared';
import { geoidHeightM } from './geoid';

export interface SeaLevelFix extends Fix {
  /** The height before the geoid's correction, which would hide that a phone keeps repeating it. */
  reportedHeightM: number | null;
}

/** No phone is carried beyond these, so a value past them is a receiver's glitch. */
const LOWEST_M = -1000;
const HIGHEST_M = 30_000;
const FASTEST_MPS = 1000;
const WORST_ACCURACY_M = 100_000;

const within = (value: number | null, lowest: number, highest: number) =>
  value !== null && value >= lowest && value <= highest ? value : null;

/** The fix with its altitude above sea level and no impossible value, or null if it is nowhere. */
export function toSeaLevelFix(fix: DeviceFix): SeaLevelFix | null {
  const { ts, lat, lon } = fix;
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!isOnEarth || !Number.isFinite(ts)) return null;

  // A receiver that has no height may give exactly 0, even with a valid accuracy.
  const heightM = fix.altitudeM === 0 ? null : within(fix.altitudeM, LOWEST_M, HIGHEST_M);
  const needsGeoid = heightM !== null && fix.datum === 'ellipsoid';
  return {
    ts,
    lat,
    lon,
    accuracyM: within(fix.accuracyM, 0, WORST_ACCURACY_M),
    altitudeM: needsGeoid ? heightM - geoidHeightM(lat, lon) : heightM,
    reportedHeightM: heightM,
    altitudeAccuracyM: within(fix.altitudeAccuracyM, 0, WORST_ACCURACY_M),
    speedMps: within(fix.speedMps, 0, FASTEST_MPS),
  };
}
