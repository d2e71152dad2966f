import type { AppThunk } from '@/app/store-types';
import { read, selectNow, type Statement } from '@/features/shared';
import { selectNewNights, selectToday } from '../night-selectors';
import { allNights, writeNight } from '../repositories/night-repository';
import { nightEntered, nightsRecorded } from '../risk-slice';
import type { NightEntry } from '../utils/night';
import { migrateToNights } from './format-1-nights';

/** Call it just before a reading is recorded. It returns the statements that store the nights since the last. */
export const recordNewNights = (): AppThunk<Statement[]> => (dispatch, getState) => {
  const nights = selectNewNights(getState());
  if (nights.length > 0) dispatch(nightsRecorded(nights));
  return nights.map(writeNight);
};

export const enterNight =
  (entry: Omit<NightEntry, 'enteredTs'>): AppThunk =>
  (dispatch, getState) => {
    dispatch(nightEntered({ ...entry, enteredTs: selectNow(getState()) }));
  };

export const enterLastNight =
  (altitudeM: number): AppThunk =>
  (dispatch, getState) =>
    dispatch(enterNight({ day: selectToday(getState()) - 1, altitudeM, isHome: false }));

export const restoreNights = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(nightsRecorded(await dispatch(read(allNights))));
  await dispatch(migrateToNights());
};
