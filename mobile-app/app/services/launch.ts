import { selectIsRecording } from '@/features/hiking';
import { verifyEntitlement } from '@/features/pro';
import {
  becameReady,
  cameToFront,
  leftFront,
  localeRead,
  selectIsInFront,
  timePassed,
} from '@/features/shared';
import { refreshWeatherIfNeeded } from '@/features/weather';
import type { AppStore, AppThunk } from '../store-types';
import { startTicking, stopSensors, syncSensors } from './sensors';
import { deleteOldRecords, restoreEverything, storeReading } from './storage';

const comeToFront =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock, system }) => {
    dispatch(cameToFront(clock.now()));
    dispatch(localeRead(system.getLocale()));
    dispatch(startTicking());
    void dispatch(verifyEntitlement());
    return dispatch(syncSensors());
  };

const leaveFront = (): AppThunk<Promise<void>> => (dispatch) => {
  dispatch(leftFront());
  dispatch(stopSensors());
  return dispatch(storeReading());
};

const catchUpOnline = (): AppThunk => (dispatch, getState) => {
  if (!selectIsInFront(getState()) && !selectIsRecording(getState())) return;
  dispatch(refreshWeatherIfNeeded());
  void dispatch(verifyEntitlement());
};

export const launch =
  (subscribe: AppStore['subscribe']): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { build, clock, lifecycle, network, system }) => {
    dispatch(timePassed(clock.now()));
    dispatch(localeRead(system.getLocale()));
    await dispatch(restoreEverything(subscribe));
    dispatch(becameReady(build));

    lifecycle.onChange((isInFront) => void dispatch(isInFront ? comeToFront() : leaveFront()));
    network.onReconnect(() => dispatch(catchUpOnline()));

    // A hike's fixes can launch the app with no screen.
    await dispatch(lifecycle.isInFront() ? comeToFront() : syncSensors());
    void dispatch(deleteOldRecords());
  };
