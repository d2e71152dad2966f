import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store-types';
import { selectAltitude } from '@/features/altimeter';
import { selectFix } from '@/features/position';
import { isRecent, MINUTE_MS, selectNow } from '@/features/shared';
import { getWeather, isServiceDown } from '../repositories/weather-api';
import { needsRefresh, type Whereabouts } from '../utils/snapshot';
import {
  type RequestOutcome,
  selectLastRequest,
  selectSnapshot,
  weatherAnswered,
  weatherFailed,
  weatherRequested,
} from '../weather-slice';

const WAIT_AFTER_ANSWER_MS = MINUTE_MS;

/** With no signal, each try keeps the radio busy for up to 10 s. */
const WAIT_AFTER_FAILURE_MS = 10 * MINUTE_MS;

/** An approximate position comes only a few times an hour, and is good enough for weather. */
const USABLE_FIX_MS = 30 * MINUTE_MS;

function selectWhereabouts(state: RootState): Whereabouts | null {
  const fix = selectFix(state);
  if (!fix || !isRecent(fix.ts, selectNow(state), USABLE_FIX_MS)) return null;
  return { lat: fix.lat, lon: fix.lon, altitudeM: selectAltitude(state)?.altitudeM ?? null };
}

export const refreshWeather =
  (): AppThunk<Promise<RequestOutcome | 'noPosition'>> =>
  async (dispatch, getState, { backend, log }) => {
    const here = selectWhereabouts(getState());
    if (!here) return 'noPosition';

    const id = nanoid();
    dispatch(weatherRequested({ id, ts: selectNow(getState()) }));
    try {
      const answer = await getWeather(backend, here, here.altitudeM);
      dispatch(weatherAnswered({ id, answer, now: selectNow(getState()) }));
      return 'answered';
    } catch (error) {
      log.error('Could not get the weather', error);
      const failure = isServiceDown(error) ? 'serviceDown' : 'noConnection';
      dispatch(weatherFailed({ id, failure }));
      return failure;
    }
  };

/** Asks only when the snapshot is old or from elsewhere. The wind outside an airliner is no news. */
export const refreshWeatherIfNeeded = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const here = selectWhereabouts(state);
  if (!here || selectAltitude(state)?.isInCabin) return;
  if (needsRefresh(selectSnapshot(state), here, selectNow(state))) void dispatch(refreshWeather());
};

/** Leaves a pause between requests, so that it can be called for every fix. */
export const refreshWeatherIfDue = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const request = selectLastRequest(state);
  const waitMs = request?.status === 'answered' ? WAIT_AFTER_ANSWER_MS : WAIT_AFTER_FAILURE_MS;
  if (!isRecent(request?.ts, selectNow(state), waitMs)) dispatch(refreshWeatherIfNeeded());
};
