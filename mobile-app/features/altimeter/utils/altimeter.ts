import type { SeaLevelFix } from '@/features/position';
import { SECOND_MS } from '@/features/shared';
import { pressureAltitudeM } from './atmosphere';
import { followCabin, isInCabinAt } from './cabin';
import { calibrate } from './calibrate';
import type { Calibration } from './calibration';
import { firstOfRepeats, hasMovedOn, type ReportedHeight } from './frozen-height';
import { hasAltitude, isGoodFix } from './gps-error';
import { followFix, type GpsTrack } from './gps-track';
import { afterGoodFix, type KnownAltitude } from './known-altitude';
import { isBelievable, type PressureSample } from './pressure-gate';

/** All that the altimeter remembers. Its size is fixed, however long it runs. */
export interface Altimeter {
  pressure: PressureSample | null;
  calibration: Calibration | null;
  gpsTrack: GpsTrack | null;
  knownAltitude: KnownAltitude | null;
  /** When the user last set or withdrew a known altitude. */
  correctedTs: number | null;
  /** Where GPS first gave the height that it gives now. */
  heightFirstSeen: ReportedHeight | null;
  cabinSeenTs: number | null;
}

export const NEW_ALTIMETER: Altimeter = {
  pressure: null,
  calibration: null,
  gpsTrack: null,
  knownAltitude: null,
  correctedTs: null,
  heightFirstSeen: null,
  cabinSeenTs: null,
};

/** A fix and a pressure sample this close in time were taken at the same height. */
const SAME_MOMENT_MS = 3 * SECOND_MS;

function pressureAltitudeAt({ pressure }: Altimeter, ts: number): number | null {
  const isSameMoment = pressure && Math.abs(ts - pressure.ts) <= SAME_MOMENT_MS;
  return isSameMoment ? pressureAltitudeM(pressure.pressureHpa) : null;
}

export const withPressure = (altimeter: Altimeter, sample: PressureSample): Altimeter =>
  isBelievable(sample, altimeter.pressure) ? { ...altimeter, pressure: sample } : altimeter;

export function withFix(altimeter: Altimeter, fix: SeaLevelFix): Altimeter {
  const next = { ...altimeter, cabinSeenTs: followCabin(altimeter.cabinSeenTs, fix) };
  if (!hasAltitude(fix) || fix.reportedHeightM === null) return next;

  const baroAltM = pressureAltitudeAt(altimeter, fix.ts);
  if (baroAltM !== null) {
    const reported = { lat: fix.lat, lon: fix.lon, heightM: fix.reportedHeightM, baroAltM };
    next.heightFirstSeen = firstOfRepeats(altimeter.heightFirstSeen, reported);
    const isFrozen = hasMovedOn(next.heightFirstSeen, reported);
    if (isFrozen) return next;
  }

  next.gpsTrack = followFix(altimeter.gpsTrack, fix);
  if (baroAltM === null || isInCabinAt(next.cabinSeenTs, fix.ts) || !isGoodFix(fix)) return next;

  next.calibration = calibrate(altimeter.calibration, fix, baroAltM);
  if (next.knownAltitude) {
    next.knownAltitude = afterGoodFix(next.knownAltitude, { ts: fix.ts, baroAltM });
  }
  return next;
}
