import { type Fix, SECOND_MS } from '@/features/shared';
import { pressureAltitudeM } from './atmosphere';
import { isInCabinAt, showsCabin } from './cabin';
import { calibrateByFix, calibrateByUser } from './calibrate';
import type { Calibration } from './calibration';
import { hasAltitude, isGoodFix } from './gps-error';
import { followFix, type GpsTrack } from './gps-track';
import { isBelievable, livePressure, type PressureSample } from './pressure-gate';

/** All that the altimeter remembers. Its size is fixed, however long it runs. */
export interface Altimeter {
  pressure: PressureSample | null;
  calibration: Calibration | null;
  gpsTrack: GpsTrack | null;
  /** What a known altitude added to GPS, when there was no barometer to calibrate. */
  gpsCorrection: { altOffsetM: number; ts: number } | null;
  goodFixTs: number | null;
  cabinSeenTs: number | null;
}

export const NEW_ALTIMETER: Altimeter = {
  pressure: null,
  calibration: null,
  gpsTrack: null,
  gpsCorrection: null,
  goodFixTs: null,
  cabinSeenTs: null,
};

/** A fix and a pressure sample this close in time were taken at the same height. */
const SAME_MOMENT_MS = 3 * SECOND_MS;

export const withPressure = (altimeter: Altimeter, sample: PressureSample): Altimeter =>
  isBelievable(sample, altimeter.pressure) ? { ...altimeter, pressure: sample } : altimeter;

export function withFix(altimeter: Altimeter, fix: Fix): Altimeter {
  const { pressure } = altimeter;
  const isPaired = pressure && Math.abs(fix.ts - pressure.ts) <= SAME_MOMENT_MS;
  const baroAltM = isPaired ? pressureAltitudeM(pressure.pressureHpa) : null;
  const next = { ...altimeter };

  if (hasAltitude(fix)) next.gpsTrack = followFix(altimeter.gpsTrack, fix);

  const isCabin = showsCabin(fix, baroAltM);
  if (isCabin !== null) next.cabinSeenTs = isCabin ? fix.ts : null;

  if (isGoodFix(fix) && baroAltM !== null && !isInCabinAt(next.cabinSeenTs, fix.ts)) {
    next.calibration = calibrateByFix(altimeter.calibration, fix, baroAltM);
    next.goodFixTs = fix.ts;
  }
  return next;
}

export function withKnownAltitude(altimeter: Altimeter, altitudeM: number, ts: number): Altimeter {
  const pressure = livePressure(altimeter.pressure, ts);
  if (pressure) {
    const spot = { ts, baroAltM: pressureAltitudeM(pressure.pressureHpa) };
    return { ...altimeter, calibration: calibrateByUser(altimeter.calibration, altitudeM, spot) };
  }
  if (!altimeter.gpsTrack) return altimeter;

  const altOffsetM = altitudeM - altimeter.gpsTrack.belief.best.altitudeM;
  return { ...altimeter, gpsCorrection: { altOffsetM, ts } };
}

export const withoutKnownAltitude = (altimeter: Altimeter): Altimeter => ({
  ...altimeter,
  calibration: altimeter.calibration?.setBy === 'user' ? null : altimeter.calibration,
  gpsCorrection: null,
});
