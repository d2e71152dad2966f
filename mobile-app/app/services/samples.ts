import { watchAlerts } from '@/features/alerts';
import { measureFix, measurePressure } from '@/features/altimeter';
import { countLateFixes, countMeasured, countTime, selectIsRecording } from '@/features/hiking';
import {
  fixArrived,
  positionFixed,
  type SeaLevelFix,
  selectClockSkewMs,
  selectFix,
  toSeaLevelFix,
} from '@/features/position';
import { onPhoneClock } from '@/features/position/utils/clock-skew';
import { clamp, type DeviceFix, isInFuture, selectNow, timePassed } from '@/features/shared';
import { refreshWeatherIfDue } from '@/features/weather';
import { ALERT_RULES } from '../alert-rules';
import type { AppThunk, RootState } from '../store-types';
import { storeReadingIfDue } from './storage';

/** A pressure, a fix, or a tick of the clock, which has neither. */
interface Sample {
  now: number;
  pressureHpa?: number;
  fix?: SeaLevelFix;
  /** More of its batch follows, so what it shows may no longer be true. */
  isOutdated?: boolean;
}

/** Every sample that is not late takes this path. It resolves once whatever it led to is stored. */
export const takeSample =
  ({ now, pressureHpa, fix, isOutdated = false }: Sample): AppThunk<Promise<void>> =>
  (dispatch) => {
    dispatch(timePassed(now));

    if (fix) {
      dispatch(positionFixed(fix));
      dispatch(measureFix(fix));
      dispatch(countMeasured({ ts: fix.ts, fix }));
    } else if (pressureHpa !== undefined) {
      dispatch(measurePressure({ ts: now, pressureHpa }));
      dispatch(countMeasured({ ts: now }));
    } else {
      dispatch(countTime());
    }

    if (!isOutdated) {
      if (fix) dispatch(refreshWeatherIfDue());
      dispatch(watchAlerts(ALERT_RULES));
    }

    return dispatch(storeReadingIfDue());
  };

/** Whether taking this fix as a sample would turn the position or the app's time back. */
function isLate(state: RootState, fix: SeaLevelFix, isNewest: boolean, clockNow: number): boolean {
  const shown = selectFix(state);
  if (shown && fix.ts <= shown.ts && !isInFuture(shown.ts, clockNow)) return true;
  // A batch's newest fix is still the best position that there is.
  return !isNewest && fix.ts < selectNow(state);
}

/** Takes fixes in the order of their times. Only a hike has any use for a late one. */
const takeFixes =
  (deviceFixes: DeviceFix[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock }) => {
    const state = getState();
    const clockNow = clock.now();
    const fixes = onPhoneClock(deviceFixes, selectClockSkewMs(state), clockNow)
      .map(toSeaLevelFix)
      .filter((fix) => fix !== null);
    const newest = fixes.at(-1);

    const late = fixes.filter((fix) => isLate(state, fix, fix === newest, clockNow));
    const timely = fixes.slice(late.length);

    const writes = late.length > 0 ? [dispatch(countLateFixes(late))] : [];
    for (const fix of timely) {
      const now = clamp(fix.ts, selectNow(getState()), clockNow);
      writes.push(dispatch(takeSample({ now, fix, isOutdated: fix !== newest })));
    }
    await Promise.all(writes);
  };

export const takeWatchedFix =
  (fix: DeviceFix): AppThunk<Promise<void>> =>
  (dispatch, _getState, { clock }) => {
    dispatch(fixArrived({ fixTs: fix.ts, arrivedTs: clock.now() }));
    return dispatch(takeFixes([fix]));
  };

/** They come in front too, where the watch has given some of them already. None counts twice. */
export const takeBackgroundFixes =
  (fixes: DeviceFix[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectIsRecording(getState())) await dispatch(takeFixes(fixes));
  };
