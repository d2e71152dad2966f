import { selectIsRecording } from '@/features/hiking';
import { verifyEntitlement } from '@/features/pro';
import {
  becameReady,
  cameToFront,
  faultFound,
  leftFront,
  localeRead,
  selectIsInFront,
  timePassed,
} from '@/features/shared';
import { refreshWeatherIfNeeded } from '@/features/weather';
import type { AppStore, AppThunk } from '../store-types';
import { restoreEverything } from './restore';
import { startTicking, stopSensors, syncSensors } from './sensors';
import { pruneRecord, storeReading } from './storage';

const LONGEST_WAIT_FOR_STORAGE_S = 2;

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

/** Live readings and SOS must not depend on storage. With no screen, nobody is kept waiting. */
const waitBriefly =
  (restored: Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock, lifecycle }) => {
    const timedOut = new Promise<'timedOut'>((resolve) => {
      let waitedS = 0;
      clock.startTicking(() => {
        if (lifecycle.isInFront()) waitedS += 1;
        if (waitedS >= LONGEST_WAIT_FOR_STORAGE_S) resolve('timedOut');
      });
    });
    const outcome = await Promise.race([restored, timedOut]);
    clock.stopTicking();
    if (outcome === 'timedOut') dispatch(faultFound('storageSilent'));
  };

export const launch =
  (subscribe: AppStore['subscribe']): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { build, clock, lifecycle, network, system }) => {
    dispatch(timePassed(clock.now()));
    dispatch(localeRead(system.getLocale()));

    const restored = dispatch(restoreEverything(subscribe));
    await dispatch(waitBriefly(restored));
    dispatch(becameReady(build));

    lifecycle.onChange((isInFront) => void dispatch(isInFront ? comeToFront() : leaveFront()));
    network.onReconnect(() => dispatch(catchUpOnline()));

    // A hike's fixes can launch the app with no screen.
    await dispatch(lifecycle.isInFront() ? comeToFront() : syncSensors());
    await restored;
    void dispatch(pruneRecord());
  };
