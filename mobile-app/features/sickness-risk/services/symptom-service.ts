import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '@/app/store-types';
import { selectAltitude } from '@/features/altimeter';
import { read, save, selectNow } from '@/features/shared';
import { allChecks, deleteCheckById, insertCheck } from '../repositories/symptom-repository';
import { checkDeleted, checkMade, checksRestored } from '../risk-slice';
import type { Answers } from '../utils/symptoms';

/** The check counts at once, whatever storage does. Resolves to whether it was stored. */
export const checkSymptoms =
  (answers: Answers): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const altitude = selectAltitude(getState());
    const altitudeM = altitude?.isLive ? altitude.altitudeM : null;
    const check = { ...answers, id: nanoid(), ts: selectNow(getState()), altitudeM };
    dispatch(checkMade(check));
    return dispatch(save(insertCheck(check)));
  };

export const deleteCheck =
  (id: string): AppThunk<Promise<boolean>> =>
  (dispatch) => {
    dispatch(checkDeleted(id));
    return dispatch(save(deleteCheckById(id)));
  };

export const restoreChecks = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(checksRestored(await dispatch(read(allChecks))));
};
