import type { AppThunk, RootState } from '@/app/store-types';
import { load } from '@/features/shared';
import { positionFixed, selectFix } from '../position-slice';
import { fixCheckpoint } from '../repositories/fix-checkpoint';

export const writeLastFix = (state: RootState) => fixCheckpoint.write(selectFix(state));

export const restoreLastFix = (): AppThunk<Promise<void>> => async (dispatch) => {
  const [fix] = await dispatch(load(fixCheckpoint.query));
  if (fix) dispatch(positionFixed(fix));
};
