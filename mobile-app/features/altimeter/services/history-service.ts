import type { AppThunk } from '@/app/store-types';
import { DAY_MS, load, MINUTE_MS, save, selectNow, type Statement } from '@/features/shared';
import { historyChanged } from '../altimeter-slice';
import {
  insertReading,
  lastReadingBefore,
  readingsBetween,
  reviseReading,
} from '../repositories/reading-repository';
import type { Altimeter } from '../utils/altimeter';
import { withReading } from '../utils/history';
import type { Reading } from '../utils/reading';
import { revisedReadings } from '../utils/revisions';

/** Adds the reading to the history, and returns the statement that stores it. */
export const recordReading =
  (reading: Reading, sessionId: string | null): AppThunk<Statement> =>
  (dispatch, getState) => {
    dispatch(historyChanged(withReading(getState().altimeter.history, reading)));
    return insertReading(reading, sessionId);
  };

export const reviseHistory =
  (before: Altimeter, after: Altimeter): AppThunk =>
  (dispatch, getState) => {
    const { history } = getState().altimeter;
    const revised = revisedReadings(history, before, after);
    if (revised.length === 0) return;

    const revisedByTs = new Map(revised.map((reading) => [reading.ts, reading]));
    dispatch(historyChanged(history.map((reading) => revisedByTs.get(reading.ts) ?? reading)));
    void dispatch(save(...revised.map(reviseReading)));
  };

/** One stored reading for each step of the time that has just passed. */
export const loadRecentReadings =
  (spanMs: number, stepMs: number): AppThunk<Promise<Reading[]>> =>
  (dispatch, getState) => {
    const now = selectNow(getState());
    return dispatch(load(readingsBetween(now - spanMs, now, stepMs)));
  };

export const restoreHistory = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const before = await dispatch(load(lastReadingBefore(selectNow(getState()) - DAY_MS)));
  const lastDay = await dispatch(loadRecentReadings(DAY_MS, MINUTE_MS));
  dispatch(historyChanged([...before, ...lastDay]));
};
