import type { AppThunk, RootState } from '@/app/store-types';
import { type Fix, load, save, selectNow } from '@/features/shared';
import { selectAltimeter } from '../altimeter-selectors';
import { altimeterChanged } from '../altimeter-slice';
import { calibrationCheckpoint } from '../repositories/calibration-checkpoint';
import {
  type Altimeter,
  withFix,
  withKnownAltitude,
  withoutKnownAltitude,
  withPressure,
} from '../utils/altimeter';
import type { PressureSample } from '../utils/pressure-gate';
import { reviseHistory } from './history-service';

const update =
  (change: (altimeter: Altimeter, now: number) => Altimeter): AppThunk =>
  (dispatch, getState) => {
    const before = selectAltimeter(getState());
    const after = change(before, selectNow(getState()));
    dispatch(altimeterChanged(after));
    dispatch(reviseHistory(before, after));
  };

export const measurePressure = (sample: PressureSample) =>
  update((altimeter) => withPressure(altimeter, sample));

export const measureFix = (fix: Fix) => update((altimeter) => withFix(altimeter, fix));

export function writeCalibration(state: RootState) {
  const { calibration, gpsCorrection, cabinSeenTs } = selectAltimeter(state);
  return calibrationCheckpoint.write({ calibration, gpsCorrection, cabinSeenTs });
}

export const setKnownAltitude =
  (altitudeM: number): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    dispatch(update((altimeter, now) => withKnownAltitude(altimeter, altitudeM, now)));
    return dispatch(save(writeCalibration(getState())));
  };

export const returnToAutomatic = (): AppThunk<Promise<boolean>> => (dispatch, getState) => {
  dispatch(update(withoutKnownAltitude));
  return dispatch(save(writeCalibration(getState())));
};

export const restoreCalibration = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const [stored] = await dispatch(load(calibrationCheckpoint.query));
  dispatch(altimeterChanged({ ...selectAltimeter(getState()), ...stored }));
};
