import type { AppThunk } from '@/app/store-types';
import { selectNow } from '@/features/shared';
import { yesterdayAnswered } from '../risk-slice';

/** A null altitude means "here". */
export const answerYesterday =
  (altitudeM: number | null): AppThunk =>
  (dispatch, getState) => {
    dispatch(yesterdayAnswered({ altitudeM, ts: selectNow(getState()) }));
  };
