import { HOUR_MS } from '@/features/shared';
import { type Height, VAGUE_ERROR_M } from './reading';

// The most that a rise by altitude and the same rise by pressure can honestly differ.
export const WARM_AIR_SHARE = 0.08;
const NOISE_M = 20;
const WEATHER = { metresPerHour: 40, mostM: 150 };

/** The rise that the barometer alone saw, or null without a pressure at both ends. */
export const pressureRiseM = (from: Height, to: Height) =>
  from.baroAltM === null || to.baroAltM === null ? null : to.baroAltM - from.baroAltM;

/**
 * How far the user went up. It goes by altitude, which leaves the weather out. Where the calibration
 * must have changed in between, it goes by pressure. A known altitude is never part of it.
 */
export function riseBetweenM(from: Height, to: Height): number {
  const byAltitudeM = to.autoAltM - from.autoAltM;
  const byPressureM = pressureRiseM(from, to);
  if (byPressureM === null) return byAltitudeM;
  if (from.source === 'uncalibrated' || to.source === 'uncalibrated') return byPressureM;

  const hours = Math.abs(to.ts - from.ts) / HOUR_MS;
  const weatherM = Math.min(WEATHER.metresPerHour * hours, WEATHER.mostM);
  const explainedM = WARM_AIR_SHARE * Math.abs(byPressureM) + NOISE_M + weatherM;
  return Math.abs(byAltitudeM - byPressureM) <= explainedM ? byAltitudeM : byPressureM;
}

/** Without a pressure at both ends, a rise from a rough altitude would be mostly its error. */
export const isComparable = (from: Height, to: Height) =>
  from.errorM <= VAGUE_ERROR_M || pressureRiseM(from, to) !== null;
