import { restoreAlerts, savedAlerts } from '@/features/alerts';
import { restoreAltimeter, restoreRecentReadings } from '@/features/altimeter';
import { savedGlow } from '@/features/cloud-glow';
import { restoreHike, savedHiking } from '@/features/hiking';
import { restoreLastFix } from '@/features/position';
import { savedEntitlement } from '@/features/pro';
import { savedProfile, savedSettings } from '@/features/settings';
import { faultCleared, keepSaved, reportFailedRead } from '@/features/shared';
import { restoreChecks, restoreNights, savedRisk } from '@/features/sickness-risk';
import { restoreContacts } from '@/features/sos';
import { restoreComfortLog, savedWeather } from '@/features/weather';
import {
  restoringBegan,
  restoringEnded,
  selectUnreadParts,
  type StoredPart,
} from '../restoring-slice';
import type { AppStore, AppThunk } from '../store-types';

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

/** Each rejects if the database does. It may run after samples have begun, and keeps what they brought. */
const RESTORERS: Record<StoredPart, () => AppThunk<Promise<void>>> = {
  altimeter: restoreAltimeter,
  lastFix: restoreLastFix,
  contacts: restoreContacts,
  recentReadings: restoreRecentReadings,
  hike: restoreHike,
  nights: restoreNights,
  symptomChecks: restoreChecks,
  alerts: restoreAlerts,
  comfortLog: restoreComfortLog,
};

/** Reads whatever SQLite has not given back yet. */
export const restoreUnread = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const parts = selectUnreadParts(getState());
  if (parts.length === 0) return;

  dispatch(restoringBegan());
  const failed: StoredPart[] = [];
  for (const part of parts) {
    try {
      await dispatch(RESTORERS[part]());
    } catch (error) {
      failed.push(part);
      dispatch(reportFailedRead(error));
    }
  }
  dispatch(restoringEnded(failed));
  if (failed.length === 0) dispatch(faultCleared('storageSilent'));
};

export const restoreEverything =
  (subscribe: AppStore['subscribe']): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await Promise.all(SAVED_SLICES.map((slice) => dispatch(keepSaved(slice, subscribe))));
    await dispatch(restoreUnread());
  };
