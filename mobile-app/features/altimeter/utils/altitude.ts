import { HOUR_MS, isRecent } from '@/features/shared';
import { uncalibratedErrorM } from './air-model';
import type { Altimeter } from './altimeter';
import { pressureAltitudeM } from './atmosphere';
import { isInCabinAt } from './cabin';
import { baroAltitudeFor, calibratedAltitude, calibrationAt } from './calibration';
import { type GpsTrack, isTrackLive, trackedAltitude } from './gps-track';
import { livePressure, type PressureSample } from './pressure-gate';

export const ALTITUDE_SOURCES = ['calibrated', 'uncalibrated', 'gps'] as const;

const GPS_CORRECTION_LIFE_MS = 12 * HOUR_MS;

/** The altitude to show, and what it rests on. */
export interface Altitude {
  altitudeM: number;
  errorM: number;
  source: (typeof ALTITUDE_SOURCES)[number];
  /** When its sensor last reported. */
  sensedTs: number;
  isLive: boolean;
  isInCabin: boolean;
  /** The pressure altitude. While the barometer is silent, what the calibration implies of it. */
  baroAltM: number | null;
  altOffsetM: number;
  settledTs: number | null;
}

function fromBarometer(altimeter: Altimeter, pressure: PressureSample, now: number): Altitude {
  const baroAltM = pressureAltitudeM(pressure.pressureHpa);
  const calibration = calibrationAt(altimeter.calibration, { ts: pressure.ts, baroAltM });
  const uncalibrated = { altitudeM: baroAltM, errorM: uncalibratedErrorM(baroAltM) };
  const { altitudeM, errorM } = calibration ? calibratedAltitude(calibration) : uncalibrated;
  return {
    altitudeM,
    errorM: errorM + (calibration?.disputeM ?? 0),
    source: calibration ? 'calibrated' : 'uncalibrated',
    sensedTs: pressure.ts,
    isLive: livePressure(pressure, now) !== null,
    isInCabin: isInCabinAt(altimeter.cabinSeenTs, pressure.ts),
    baroAltM,
    altOffsetM: 0,
    settledTs: calibration?.settledTs ?? null,
  };
}

export const activeGpsCorrection = ({ gpsCorrection }: Altimeter, now: number) =>
  isRecent(gpsCorrection?.ts, now, GPS_CORRECTION_LIFE_MS) ? gpsCorrection : null;

function fromGps(altimeter: Altimeter, track: GpsTrack, now: number): Altitude {
  const { altitudeM, errorM } = trackedAltitude(track);
  const altOffsetM = activeGpsCorrection(altimeter, now)?.altOffsetM ?? 0;
  const isInCabin = isInCabinAt(altimeter.cabinSeenTs, track.fix.ts);
  return {
    altitudeM: altitudeM + altOffsetM,
    errorM,
    source: 'gps',
    sensedTs: track.fix.ts,
    isLive: isTrackLive(track, now),
    isInCabin,
    baroAltM: isInCabin ? null : baroAltitudeFor(altimeter.calibration, altitudeM, now),
    altOffsetM,
    settledTs: null,
  };
}

/** The cabin's air says nothing of the height, and no calibration applies to it. */
function fromCabin(altimeter: Altimeter, pressure: PressureSample, now: number): Altitude {
  const cabin = fromBarometer({ ...altimeter, calibration: null }, pressure, now);
  if (!altimeter.gpsTrack) return cabin;
  return {
    ...fromGps(altimeter, altimeter.gpsTrack, now),
    isInCabin: true,
    baroAltM: cabin.baroAltM,
  };
}

/** The barometer while it reports, and otherwise whichever sensor reported last. */
export function readAltitude(altimeter: Altimeter, now: number): Altitude | null {
  const { pressure, gpsTrack, cabinSeenTs } = altimeter;
  if (pressure && livePressure(pressure, now)) {
    const read = isInCabinAt(cabinSeenTs, now) ? fromCabin : fromBarometer;
    return read(altimeter, pressure, now);
  }
  if (gpsTrack && (!pressure || isTrackLive(gpsTrack, now) || gpsTrack.fix.ts > pressure.ts)) {
    return fromGps(altimeter, gpsTrack, now);
  }
  return pressure && fromBarometer(altimeter, pressure, now);
}
