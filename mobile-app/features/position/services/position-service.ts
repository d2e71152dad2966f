import type { AppThunk, RootState } from '@/app/store-types';
import { read } from '@/features/shared';
import { positionFixed, selectFix } from '../position-slice';
import { fixCheckpoint } from '../repositories/fix-checkpoint';

export const writeLastFix = (state: RootState) => fixCheckpoint.write(selectFix(state));

export const restoreLastFix = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const [fix] = await dispatch(read(fixCheckpoint.query));
  if (fix && !selectFix(getState())) dispatch(positionFixed(fix));
};
