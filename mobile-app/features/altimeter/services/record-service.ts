import type { AppThunk } from '@/app/store-types';
import { DAY_MS, load, MINUTE_MS, read, selectNow, type Statement } from '@/features/shared';
import { recentReadingsChanged } from '../altimeter-slice';
import {
  insertReading,
  lastReadingBefore,
  readingsBetween,
} from '../repositories/reading-repository';
import type { Reading } from '../utils/reading';
import { withReading } from '../utils/recent-readings';

/** Adds the reading to the recent ones, and returns the statement that stores it. */
export const recordReading =
  (reading: Reading, hikeId: string | null): AppThunk<Statement> =>
  (dispatch, getState) => {
    dispatch(recentReadingsChanged(withReading(getState().altimeter.recentReadings, reading)));
    return insertReading(reading, hikeId);
  };

/** One stored reading for each step of the time that has just passed. */
export const loadReadings =
  (spanMs: number, stepMs: number): AppThunk<Promise<Reading[]>> =>
  (dispatch, getState) => {
    const now = selectNow(getState());
    return dispatch(load(readingsBetween(now - spanMs, now, stepMs)));
  };

/** Where the newest `count` UTC days that hold a reading begin, or null if there are fewer. */
export const findStartOfNewestDays =
  (count: number): AppThunk<Promise<number | null>> =>
  async (dispatch, getState) => {
    const lastOfEachDay = await dispatch(
      load(readingsBetween(0, selectNow(getState()), DAY_MS, count)),
    );
    const oldest = lastOfEachDay.at(-count);
    return oldest ? oldest.ts - (oldest.ts % DAY_MS) : null;
  };

/** Gives the store the readings that it held when the app last ran. */
export const restoreRecentReadings = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const [newest] = await dispatch(read(lastReadingBefore(selectNow(getState()) + MINUTE_MS)));
  if (!newest) return;

  const fromTs = newest.ts - DAY_MS;
  const before = await dispatch(read(lastReadingBefore(fromTs)));
  const lastDay = await dispatch(read(readingsBetween(fromTs, newest.ts, MINUTE_MS)));
  dispatch(recentReadingsChanged([...before, ...lastDay]));
};
