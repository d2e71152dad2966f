import { barometerAccessRead } from '@/features/altimeter';
import { selectIsRecording, syncRecording } from '@/features/hiking';
import {
  locationAccessRead,
  selectIsLocationAllowed,
  selectLiveFix,
  selectLocationAccess,
} from '@/features/position';
import { guard, reportFault, selectIsInFront } from '@/features/shared';
import type { AppThunk } from '../store-types';
import { takeSample, takeWatchedFix } from './samples';

/** Location can be switched on or off without leaving the app, and nothing reports that. */
const GPS_RECHECK_TICKS = 10;

const syncGps =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { gps }) =>
    dispatch(
      guard('gps', async () => {
        dispatch(locationAccessRead(await gps.getAccess()));

        if (selectIsLocationAllowed(getState()) && selectIsInFront(getState())) {
          gps.start(
            (fix) => void dispatch(takeWatchedFix(fix)),
            (error) => dispatch(reportFault('gps', error)),
          );
        } else {
          gps.stop();
        }
      }),
    );

const syncBarometer =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { barometer, clock }) =>
    dispatch(
      guard('barometer', async () => {
        const access = await barometer.getAccess();
        dispatch(barometerAccessRead(access));

        const isWanted = selectIsInFront(getState()) || selectIsRecording(getState());
        if (access === 'granted' && isWanted) {
          barometer.start(
            (pressureHpa) => void dispatch(takeSample({ now: clock.now(), pressureHpa })),
          );
        } else {
          barometer.stop();
        }
      }),
    );

/** Reads what is allowed, and runs each sensor that is both allowed and wanted. It never prompts. */
export const syncSensors = (): AppThunk<Promise<void>> => async (dispatch) => {
  await Promise.all([dispatch(syncGps()), dispatch(syncBarometer())]);
  await dispatch(syncRecording());
};

const recheckSilentGps = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (selectLiveFix(getState())) return;
  const accessBefore = selectLocationAccess(getState());
  await dispatch(syncGps());
  const hasAccessChanged = selectLocationAccess(getState()) !== accessBefore;
  if (hasAccessChanged) await dispatch(syncRecording());
};

export const startTicking =
  (): AppThunk =>
  (dispatch, _getState, { clock }) => {
    let ticks = 0;
    clock.startTicking(() => {
      ticks += 1;
      void dispatch(takeSample({ now: clock.now() }));
      if (ticks % GPS_RECHECK_TICKS === 0) void dispatch(recheckSilentGps());
    });
  };

/** Does not wait for anything, because a phone may suspend the app straight after. */
export const stopSensors =
  (): AppThunk =>
  (dispatch, getState, { barometer, clock, gps }) => {
    clock.stopTicking();
    gps.stop();
    if (selectIsRecording(getState())) {
      // A hike keeps the barometer, which on Android has stopped as the app left.
      void dispatch(syncBarometer());
    } else {
      barometer.stop();
    }
  };
