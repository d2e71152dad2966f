import { uncalibratedErrorM } from './air-model';
import type { Altimeter } from './altimeter';
import { pressureAltitudeM } from './atmosphere';
import { isInCabinAt } from './cabin';
import { calibratedErrorM, calibrationAt } from './calibration';
import { type GpsTrack, isTrackLive, trackedAltitude } from './gps-track';
import { livePressure, type PressureSample } from './pressure-gate';

export const ALTITUDE_SOURCES = ['calibrated', 'uncalibrated', 'gps'] as const;

/** An altitude, and what it rests on. */
export interface Altitude {
  altitudeM: number;
  errorM: number;
  source: (typeof ALTITUDE_SOURCES)[number];
  /** When its sensor last reported. */
  sensedTs: number;
  isLive: boolean;
  isInCabin: boolean;
  /** The uncalibrated pressure altitude, or null if the barometer is silent. */
  baroAltM: number | null;
  /** When the user typed the known altitude that it rests on, or null if it is automatic. */
  knownTs: number | null;
}

function fromBarometer(altimeter: Altimeter, pressure: PressureSample, now: number): Altitude {
  const baroAltM = pressureAltitudeM(pressure.pressureHpa);
  const uncalibrated: Altitude = {
    altitudeM: baroAltM,
    errorM: uncalibratedErrorM(baroAltM),
    source: 'uncalibrated',
    sensedTs: pressure.ts,
    isLive: livePressure(pressure, now) !== null,
    isInCabin: isInCabinAt(altimeter.cabinSeenTs, pressure.ts),
    baroAltM,
    knownTs: null,
  };

  const calibration = calibrationAt(altimeter.calibration, { ts: pressure.ts, baroAltM });
  if (!calibration || uncalibrated.isInCabin) return uncalibrated;
  return {
    ...uncalibrated,
    altitudeM: baroAltM + calibration.air.state.offsetM,
    errorM: calibratedErrorM(calibration) + calibration.disputeM,
    source: 'calibrated',
  };
}

const fromGps = (altimeter: Altimeter, track: GpsTrack, now: number): Altitude => ({
  ...trackedAltitude(track),
  source: 'gps',
  sensedTs: track.fix.ts,
  isLive: isTrackLive(track, now),
  isInCabin: isInCabinAt(altimeter.cabinSeenTs, track.fix.ts),
  baroAltM: null,
  knownTs: null,
});

/** The barometer while it reports outside a cabin, and otherwise whichever sensor reported last. */
export function readAutomaticAltitude(altimeter: Altimeter, now: number): Altitude | null {
  const barometric = altimeter.pressure && fromBarometer(altimeter, altimeter.pressure, now);
  const gps = altimeter.gpsTrack && fromGps(altimeter, altimeter.gpsTrack, now);
  if (!barometric || !gps) return barometric ?? gps;

  const hasGpsTakenOver = !barometric.isLive && (gps.isLive || gps.sensedTs > barometric.sensedTs);
  if (hasGpsTakenOver) return gps;
  return barometric.isInCabin
    ? { ...gps, isInCabin: true, baroAltM: barometric.baroAltM }
    : barometric;
}
