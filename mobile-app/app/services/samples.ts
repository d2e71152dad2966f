import { watchAlerts } from '@/features/alerts';
import { measureFix, measurePressure } from '@/features/altimeter';
import { countIntoHike, selectIsRecording } from '@/features/hiking';
import {
  fixArrived,
  positionFixed,
  type SeaLevelFix,
  selectClockSkewMs,
  selectFix,
  toSeaLevelFix,
} from '@/features/position';
import {
  clamp,
  type DeviceFix,
  isInFuture,
  selectIsInFront,
  selectNow,
  timePassed,
} from '@/features/shared';
import { refreshWeatherIfDue } from '@/features/weather';
import { ALERT_RULES } from '../alert-rules';
import type { AppThunk } from '../store-types';
import { storeReadingIfDue } from './storage';

/** A tick of the clock is a sample with neither a pressure nor a fix. */
interface Sample {
  now: number;
  pressureHpa?: number;
  fix?: SeaLevelFix;
}

/** Every sample takes this path. It resolves once whatever it led to is stored. */
export const takeSample =
  ({ now, pressureHpa, fix }: Sample): AppThunk<Promise<void>> =>
  (dispatch) => {
    dispatch(timePassed(now));

    if (pressureHpa !== undefined) dispatch(measurePressure({ ts: now, pressureHpa }));
    if (fix) {
      dispatch(positionFixed(fix));
      dispatch(measureFix(fix));
      dispatch(refreshWeatherIfDue());
    }

    dispatch(countIntoHike(fix ?? null));

    dispatch(watchAlerts(ALERT_RULES));

    return dispatch(storeReadingIfDue());
  };

const takeFix =
  (deviceFix: DeviceFix): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const clockNow = clock.now();
    const ts = Math.min(deviceFix.ts + selectClockSkewMs(getState()), clockNow);
    const fix = toSeaLevelFix({ ...deviceFix, ts });
    if (!fix) return;

    const last = selectFix(getState());
    const isOutOfDate = last && fix.ts <= last.ts && !isInFuture(last.ts, clockNow);
    if (isOutOfDate) return;

    // A late batch is replayed at its own times, but an old fix never turns the app's time back.
    await dispatch(takeSample({ now: clamp(fix.ts, selectNow(getState()), clockNow), fix }));
  };

export const takeWatchedFix =
  (fix: DeviceFix): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock }) => {
    dispatch(fixArrived({ fixTs: fix.ts, arrivedTs: clock.now() }));
    return dispatch(takeFix(fix));
  };

/** A hike has one source at a time: the watch while in front, and these batches while behind. */
export const takeBackgroundFixes =
  (fixes: DeviceFix[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectIsInFront(getState()) || !selectIsRecording(getState())) return;
    await Promise.all(fixes.map((fix) => dispatch(takeFix(fix))));
  };
