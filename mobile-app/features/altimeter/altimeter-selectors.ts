import type { RootState } from '@/app/store-types';
import { selectLiveFix } from '@/features/position';
import {
  createAppSelector,
  isRecent,
  MINUTE_MS,
  selectNow,
  selectThisMinute,
} from '@/features/shared';
import { readAutomaticAltitude } from './utils/altitude';
import { equivalentOxygenPct, standardPressureHpa } from './utils/atmosphere';
import { isTrackLive } from './utils/gps-track';
import { overlayKnownAltitude } from './utils/known-altitude';
import { livePressure } from './utils/pressure-gate';
import type { Reading } from './utils/reading';
import { readingsBefore } from './utils/recent-readings';

export const selectBarometerAccess = (state: RootState) => state.altimeter.barometerAccess;

export const selectAltimeter = (state: RootState) => state.altimeter.instrument;

/** The last pressure sample, however old. */
export const selectPressure = (state: RootState) => selectAltimeter(state).pressure;

export const selectLivePressure = (state: RootState) =>
  livePressure(selectPressure(state), selectNow(state));

const selectAutomaticAltitude = createAppSelector(
  [selectAltimeter, selectNow],
  readAutomaticAltitude,
);

/** The altitude that the app shows, however old. */
export const selectAltitude = createAppSelector(
  [selectAutomaticAltitude, selectAltimeter],
  (automatic, { knownAltitude, calibration }) =>
    automatic &&
    overlayKnownAltitude(automatic, knownAltitude, calibration?.air.state.stretch ?? 0),
);

/** The same, in the form that can be compared with the record. */
export const selectHeight = createAppSelector(
  [selectAutomaticAltitude, selectAltitude],
  (automatic, shown) => {
    if (!automatic || !shown) return null;
    return {
      ts: automatic.sensedTs,
      autoAltM: automatic.altitudeM,
      errorM: automatic.errorM,
      source: automatic.source,
      altOffsetM: shown.altitudeM - automatic.altitudeM,
      baroAltM: automatic.baroAltM,
      isInCabin: automatic.isInCabin,
    };
  },
);

export const selectOxygen = createAppSelector(
  [selectAltitude, selectPressure, selectLivePressure],
  (altitude, pressure, live) => {
    if (!altitude) return null;
    if (pressure && (live || altitude.baroAltM !== null)) {
      return { pct: equivalentOxygenPct(pressure.pressureHpa), isEstimate: false };
    }
    // The air outside a cabin is not what its passengers breathe.
    if (altitude.isInCabin) return null;
    return { pct: equivalentOxygenPct(standardPressureHpa(altitude.altitudeM)), isEstimate: true };
  },
);

/** This moment as a reading, or null while the altitude's sensor is quiet. */
export const selectReading = createAppSelector(
  [selectNow, selectAltitude, selectHeight, selectLiveFix, selectLivePressure, selectAltimeter],
  (now, altitude, height, fix, pressure, { calibration, gpsTrack }): Reading | null => {
    if (!height || !altitude?.isLive) return null;
    return {
      ...height,
      ts: now,
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accuracyM: fix?.accuracyM ?? null,
      gpsAltM: gpsTrack && isTrackLive(gpsTrack, now) ? gpsTrack.fix.altitudeM : null,
      speedMs: fix?.speedMps ?? null,
      pressureHpa: pressure?.pressureHpa ?? null,
      hasGoodFix: isRecent(calibration?.ts, now, MINUTE_MS),
    };
  },
);

/**
 * The newest 24 h of readings, one a minute, and the one before them. Any that a changed clock left
 * in the future are left out.
 */
export const selectRecentReadings = createAppSelector(
  [(state) => state.altimeter.recentReadings, selectThisMinute],
  (readings, minute) => readingsBefore(readings, minute + MINUTE_MS),
);

const areSame = (a: Reading[], b: Reading[]) =>
  a.length === b.length && a.every((reading, index) => reading === b[index]);

/**
 * The recent readings up to the start of this minute. Whatever goes through all of them starts here,
 * so that it runs once a minute, and not for each of a hike's readings.
 */
export const selectEarlierReadings = createAppSelector(
  [selectRecentReadings, selectThisMinute],
  (readings, minute) => readingsBefore(readings, minute),
  { memoizeOptions: { resultEqualityCheck: areSame } },
);
