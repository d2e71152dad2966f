import { selectLocationAccess } from '@/features/position';
import { attempt, openAppSettings } from '@/features/shared';
import type { AppThunk } from '../store-types';
import { syncSensors } from './sensors';

export const askForLocation = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(attempt('ask for location', ({ gps }) => gps.requestAccess()));
  await dispatch(syncSensors());
};

/** Prompts where the phone still allows it, and otherwise leads to the phone's settings. */
export const enableLocation = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const wasRefused = selectLocationAccess(getState()) === 'refused';
  // Tried even after a refusal, since Android's "Ask every time" setting can pass for one.
  await dispatch(askForLocation());
  const isRefused = selectLocationAccess(getState()) === 'refused';

  // A refusal given just now stands. Apple rejects an app that answers it by opening Settings.
  if (wasRefused && isRefused) await dispatch(openAppSettings());
};

export const askForBarometer = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(attempt('ask for the barometer', ({ barometer }) => barometer.requestAccess()));
  await dispatch(syncSensors());
};
