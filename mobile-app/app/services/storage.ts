import { deleteAlertsBefore } from '@/features/alerts';
import {
  deleteLooseReadingsBefore,
  findStartOfNewestDays,
  recordReading,
  selectReading,
  selectRecentReadings,
  writeAltimeter,
} from '@/features/altimeter';
import { selectHike, selectIsRecording, writeHike } from '@/features/hiking';
import { writeLastFix } from '@/features/position';
import {
  isRecent,
  MINUTE_MS,
  readingFellDue,
  save,
  SECOND_MS,
  selectFrontSinceTs,
  selectLastDueTs,
  selectNow,
} from '@/features/shared';
import { deleteChecksBefore, deleteNightsBefore, recordNewNights } from '@/features/sickness-risk';
import { selectIsRestoring, selectUnreadParts } from '../restoring-slice';
import type { AppThunk, RootState } from '../store-types';
import { restoreUnread } from './restore';

/** Long enough for a warm GPS to calibrate the first reading, and shorter than a glance. */
const FIRST_READING_MS = 5 * SECOND_MS;
const READING_INTERVAL_MS = MINUTE_MS;
const HIKE_READING_INTERVAL_MS = 5 * SECOND_MS;

const KEPT_DAYS = 30;

function isReadingDue(state: RootState): boolean {
  const now = selectNow(state);
  const lastTs = selectLastDueTs(state);
  // A hike's totals grow even while there is no altitude.
  if (selectIsRecording(state)) return !isRecent(lastTs, now, HIKE_READING_INTERVAL_MS);

  const reading = selectReading(state);
  if (!reading) return false;
  if (lastTs === null) return !isRecent(selectFrontSinceTs(state), now, FIRST_READING_MS);

  // Pressures can be compared only at a known spot, and a glance may be over before the minute is.
  const isFirstGoodFix =
    reading.hasGoodFix && selectRecentReadings(state).at(-1)?.hasGoodFix === false;
  return isFirstGoodFix || !isRecent(lastTs, now, READING_INTERVAL_MS);
}

/** One transaction holds the reading and all that is needed to carry on from it after a kill. */
const writeReading = (): AppThunk<Promise<boolean>> => (dispatch, getState) => {
  const state = getState();
  const statements = [...writeHike(state), writeAltimeter(state), writeLastFix(state)];

  const reading = selectReading(state);
  if (reading) {
    const hike = selectIsRecording(state) ? selectHike(state) : null;
    statements.push(...dispatch(recordNewNights()));
    statements.push(dispatch(recordReading(reading, hike?.id ?? null)));
  }
  return dispatch(save(...statements));
};

/** What SQLite still holds is read first, so that this does not write over it. */
export const storeReading = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (selectIsRestoring(getState())) return;

  dispatch(readingFellDue());
  // It must not wait otherwise: in a batch, the next fix would have replaced this moment.
  if (selectUnreadParts(getState()).length > 0) await dispatch(restoreUnread());
  await dispatch(writeReading());
};

export const storeReadingIfDue = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (isReadingDue(getState())) await dispatch(storeReading());
};

/** Counts only days that hold a reading, so neither months away nor a wrong clock empties the record. */
export const pruneRecord = (): AppThunk<Promise<void>> => async (dispatch) => {
  const keepFromTs = await dispatch(findStartOfNewestDays(KEPT_DAYS));
  if (keepFromTs === null) return;

  await dispatch(
    save(
      deleteLooseReadingsBefore(keepFromTs),
      deleteAlertsBefore(keepFromTs),
      deleteNightsBefore(keepFromTs),
      deleteChecksBefore(keepFromTs),
    ),
  );
};
