import { deleteAlertsBefore, restoreAlerts, savedAlerts } from '@/features/alerts';
import {
  deleteLooseReadingsBefore,
  recordReading,
  restoreAltimeter,
  restoreRecentReadings,
  selectRecentReadings,
  selectReading,
  writeAltimeter,
} from '@/features/altimeter';
import { savedGlow } from '@/features/cloud-glow';
import {
  restoreHike,
  savedHiking,
  selectIsRecording,
  selectHike,
  writeHike,
} from '@/features/hiking';
import { restoreLastFix, writeLastFix } from '@/features/position';
import { savedEntitlement } from '@/features/pro';
import { savedProfile, savedSettings } from '@/features/settings';
import {
  DAY_MS,
  isRecent,
  keepSaved,
  MINUTE_MS,
  save,
  SECOND_MS,
  selectFrontSinceTs,
  selectLastStoredTs,
  selectNow,
  stateStored,
} from '@/features/shared';
import {
  deleteChecksBefore,
  deleteNightsBefore,
  migrateToNights,
  recordNewNights,
  restoreChecks,
  restoreNights,
  savedRisk,
} from '@/features/sickness-risk';
import { restoreContacts } from '@/features/sos';
import { restoreComfortLog, savedWeather } from '@/features/weather';
import type { AppStore, AppThunk, RootState } from '../store-types';

const SAVED_SLICES = [
  savedEntitlement,
  savedSettings,
  savedProfile,
  savedAlerts,
  savedRisk,
  savedHiking,
  savedWeather,
  savedGlow,
];

/** Long enough for a warm GPS to calibrate the first reading, and shorter than a glance. */
const FIRST_READING_MS = 5 * SECOND_MS;
const READING_INTERVAL_MS = MINUTE_MS;
const HIKE_READING_INTERVAL_MS = 5 * SECOND_MS;

const KEPT_FOR_MS = 30 * DAY_MS;

function isReadingDue(state: RootState): boolean {
  const now = selectNow(state);
  const lastTs = selectLastStoredTs(state);
  // A hike's totals grow even while there is no altitude.
  if (selectIsRecording(state)) return !isRecent(lastTs, now, HIKE_READING_INTERVAL_MS);
  if (!selectReading(state)) return false;
  if (lastTs === null) return !isRecent(selectFrontSinceTs(state), now, FIRST_READING_MS);
  return !isRecent(lastTs, now, READING_INTERVAL_MS);
}

/** One transaction holds the reading and all that is needed to carry on from it after a kill. */
export const storeReading = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const state = getState();
  const statements = [...writeHike(state), writeAltimeter(state), writeLastFix(state)];

  const reading = selectReading(state);
  const hike = selectIsRecording(state) ? selectHike(state) : null;
  if (reading) {
    statements.push(...dispatch(recordNewNights()));
    statements.push(dispatch(recordReading(reading, hike?.id ?? null)));
  }

  dispatch(stateStored());
  await dispatch(save(...statements));
};

export const storeReadingIfDue = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (isReadingDue(getState())) await dispatch(storeReading());
};

export const restoreEverything =
  (subscribe: AppStore['subscribe']): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await Promise.all([
      ...SAVED_SLICES.map((slice) => dispatch(keepSaved(slice, subscribe))),
      dispatch(restoreAltimeter()),
      dispatch(restoreRecentReadings()),
      dispatch(restoreLastFix()),
      dispatch(restoreAlerts()),
      dispatch(restoreHike()),
      dispatch(restoreContacts()),
      dispatch(restoreComfortLog()),
      dispatch(restoreNights()),
      dispatch(restoreChecks()),
    ]);
    await dispatch(migrateToNights());
  };

/** Counts back from the newest reading, so after months away the last known altitude is still there. */
export const deleteOldRecords = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const newest = selectRecentReadings(getState()).at(-1);
  if (!newest) return;
  const beforeTs = newest.ts - KEPT_FOR_MS;
  await dispatch(
    save(
      deleteLooseReadingsBefore(beforeTs),
      deleteAlertsBefore(beforeTs),
      deleteNightsBefore(beforeTs),
      deleteChecksBefore(beforeTs),
    ),
  );
};
