import type { RootState } from '@/app/store-types';
import { selectLiveFix } from '@/features/position';
import {
  createAppSelector,
  isRecent,
  MINUTE_MS,
  selectNow,
  startOfMinute,
} from '@/features/shared';
import { readAltitude } from './utils/altitude';
import { equivalentOxygenPct, standardPressureHpa } from './utils/atmosphere';
import { livePressure } from './utils/pressure-gate';
import type { Reading } from './utils/reading';

export const selectBarometerAccess = (state: RootState) => state.altimeter.barometerAccess;

export const selectAltimeter = (state: RootState) => state.altimeter.instrument;

/** The last pressure sample, however old. */
export const selectPressure = (state: RootState) => selectAltimeter(state).pressure;

export const selectLivePressure = (state: RootState) =>
  livePressure(selectPressure(state), selectNow(state));

export const selectAltitude = createAppSelector([selectAltimeter, selectNow], readAltitude);

export const selectOxygen = createAppSelector(
  [selectAltitude, selectPressure, selectLivePressure],
  (altitude, pressure, live) => {
    if (!altitude) return null;
    if (pressure && (live || altitude.source !== 'gps')) {
      return { pct: equivalentOxygenPct(pressure.pressureHpa), isEstimate: false };
    }
    // The air outside a cabin is not what its passengers breathe.
    if (altitude.isInCabin) return null;
    return { pct: equivalentOxygenPct(standardPressureHpa(altitude.altitudeM)), isEstimate: true };
  },
);

/** This moment as a reading, or null while the altitude's sensor is quiet. */
export const selectReading = createAppSelector(
  [selectNow, selectAltitude, selectLiveFix, selectLivePressure, selectAltimeter],
  (now, altitude, fix, pressure, { goodFixTs }): Reading | null => {
    if (!altitude?.isLive) return null;
    return {
      ts: now,
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accuracyM: fix?.accuracyM ?? null,
      gpsAltM: fix?.altitudeM ?? null,
      speedMs: fix?.speedMps ?? null,
      pressureHpa: pressure?.pressureHpa ?? null,
      baroAltM: altitude.baroAltM,
      altitudeM: altitude.altitudeM,
      errorM: altitude.errorM,
      source: altitude.source,
      altOffsetM: altitude.altOffsetM,
      settledTs: altitude.settledTs,
      hasGoodFix: isRecent(goodFixTs, now, MINUTE_MS),
      isInCabin: altitude.isInCabin,
    };
  },
);

export const selectThisMinute = (state: RootState) => startOfMinute(selectNow(state));

/** The last 24 h of readings and the one before them, without any that are dated in the future. */
export const selectHistory = createAppSelector(
  [(state) => state.altimeter.history, selectThisMinute],
  (history, minute) =>
    history.slice(0, history.findLastIndex(({ ts }) => ts < minute + MINUTE_MS) + 1),
);
