import type { AppThunk, RootState } from '@/app/store-types';
import type { SeaLevelFix } from '@/features/position';
import { read } from '@/features/shared';
import { selectAltimeter } from '../altimeter-selectors';
import { altimeterChanged } from '../altimeter-slice';
import { altimeterCheckpoint } from '../repositories/altimeter-checkpoint';
import { withFix, withPressure } from '../utils/altimeter';
import type { PressureSample } from '../utils/pressure-gate';

export const measurePressure =
  (sample: PressureSample): AppThunk =>
  (dispatch, getState) => {
    dispatch(altimeterChanged(withPressure(selectAltimeter(getState()), sample)));
  };

export const measureFix =
  (fix: SeaLevelFix): AppThunk =>
  (dispatch, getState) => {
    dispatch(altimeterChanged(withFix(selectAltimeter(getState()), fix)));
  };

export const writeAltimeter = (state: RootState) =>
  altimeterCheckpoint.write(selectAltimeter(state));

export const restoreAltimeter = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const [stored] = await dispatch(read(altimeterCheckpoint.query));
  if (!stored) return;

  const learnedSinceLaunch = Object.entries(selectAltimeter(getState())).filter(
    ([, value]) => value !== null,
  );
  dispatch(altimeterChanged({ ...stored, ...Object.fromEntries(learnedSinceLaunch) }));
};
