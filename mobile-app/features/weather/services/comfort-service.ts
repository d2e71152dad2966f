import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '@/app/store-types';
import { read, saveThen, selectNow } from '@/features/shared';
import {
  allComfortEntries,
  deleteComfortEntry,
  insertComfortEntry,
} from '../repositories/comfort-repository';
import type { ComfortEntry } from '../utils/comfort';
import { comfortEntriesLoaded } from '../weather-slice';

export const restoreComfortLog = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(comfortEntriesLoaded(await dispatch(read(allComfortEntries))));
};

export const logComfort =
  (feelsC: number, rating: ComfortEntry['rating']): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const entry = { id: nanoid(), ts: selectNow(getState()), feelsC, rating };
    return dispatch(saveThen(insertComfortEntry(entry), restoreComfortLog()));
  };

export const removeComfortEntry = (id: string) =>
  saveThen(deleteComfortEntry(id), restoreComfortLog());
