import { selectLocationAccess } from '@/features/position';
import { attempt, openAppSettings } from '@/features/shared';
import type { AppThunk } from '../store-types';
import { syncSensors } from './sensors';

export const askForLocation = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(attempt('ask for location', ({ gps }) => gps.requestAccess()));
  await dispatch(syncSensors());
};

/** Android reads an expired "Only this time" as a refusal, and only a new prompt renews it. */
export const enableLocation = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  await dispatch(askForLocation());
  if (selectLocationAccess(getState()) === 'refused') await dispatch(openAppSettings());
};

export const askForBarometer = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(attempt('ask for the barometer', ({ barometer }) => barometer.requestAccess()));
  await dispatch(syncSensors());
};
