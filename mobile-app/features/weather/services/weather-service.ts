import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '@/app/store-types';
import { selectAltitude } from '@/features/altimeter';
import { selectFix } from '@/features/position';
import { attempt, isRecent, MINUTE_MS, selectNow } from '@/features/shared';
import { getWeather } from '../repositories/weather-api';
import { needsRefresh, type WeatherSnapshot } from '../utils/snapshot';
import { selectSnapshot, snapshotArrived, weatherRequested } from '../weather-slice';

/** With no signal, each try keeps the radio busy for up to 10 s. */
const RETRY_AFTER_MS = 10 * MINUTE_MS;

/** An approximate position comes only a few times an hour, and is good enough for weather. */
const USABLE_FIX_MS = 30 * MINUTE_MS;

const takeSnapshot =
  (answer: WeatherSnapshot): AppThunk =>
  (dispatch, getState) => {
    const now = selectNow(getState());
    // The server's clock may be ahead of the phone's.
    const snapshot = { ...answer, fetchedAt: Math.min(answer.fetchedAt, now) };
    dispatch(snapshotArrived({ snapshot, now }));
  };

export const refreshWeather =
  (): AppThunk<Promise<'refreshed' | 'noPosition' | 'failed'>> => async (dispatch, getState) => {
    const state = getState();
    const fix = selectFix(state);
    if (!fix || !isRecent(fix.ts, selectNow(state), USABLE_FIX_MS)) return 'noPosition';

    const id = nanoid();
    dispatch(weatherRequested({ id, ts: selectNow(state) }));
    const isAnswered = await dispatch(
      attempt('get the weather', async ({ backend }) => {
        const answer = await getWeather(backend, fix, selectAltitude(state)?.altitudeM ?? null);
        if (getState().weather.lastRequest?.id === id) dispatch(takeSnapshot(answer));
      }),
    );
    return isAnswered ? 'refreshed' : 'failed';
  };

/** Asks only when the snapshot is old or from elsewhere. The wind outside an airliner is no news. */
export const refreshWeatherIfNeeded = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const fix = selectFix(state);
  if (!fix || selectAltitude(state)?.isInCabin) return;
  if (needsRefresh(selectSnapshot(state), fix, selectNow(state))) void dispatch(refreshWeather());
};

export const refreshWeatherIfDue = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  if (!isRecent(state.weather.lastRequest?.ts, selectNow(state), RETRY_AFTER_MS)) {
    dispatch(refreshWeatherIfNeeded());
  }
};
