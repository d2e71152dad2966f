import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store-types';
import { selectActiveProfile } from '@/features/settings';
import { createAppSelector, mergeRestored, restoredAction, selectNow } from '@/features/shared';
import { type ComfortEntry, personalFeelsC } from './utils/comfort';
import { isStale, snapshotSchema, type WeatherSnapshot } from './utils/snapshot';
import { inHumidityWindow } from './utils/weather-alerts';

type RequestFailure = 'noConnection' | 'serviceDown';

export type RequestOutcome = 'answered' | RequestFailure;

interface WeatherState {
  /** The latest snapshot comes last, after those that the humidity alert compares it with. */
  snapshots: WeatherSnapshot[];
  /** When the latest snapshot came, or null if it is from before this launch. */
  arrivedTs: number | null;
  /** What comes of an earlier request is ignored. */
  lastRequest: { id: string; ts: number; status: 'waiting' | RequestOutcome } | null;
  /** Newest first. */
  comfortEntries: ComfortEntry[];
}

const initialState: WeatherState = {
  snapshots: [],
  arrivedTs: null,
  lastRequest: null,
  comfortEntries: [],
};

export const weatherSlice = createSlice({
  name: 'weather',
  initialState,
  reducers: {
    weatherRequested(state, { payload }: PayloadAction<{ id: string; ts: number }>) {
      state.lastRequest = { ...payload, status: 'waiting' };
    },
    weatherAnswered(
      state,
      { payload }: PayloadAction<{ id: string; answer: WeatherSnapshot; now: number }>,
    ) {
      const { id, answer, now } = payload;
      if (state.lastRequest?.id !== id) return;

      // The server's clock may be ahead of the phone's.
      const snapshot = { ...answer, fetchedAt: Math.min(answer.fetchedAt, now) };
      state.snapshots = [...inHumidityWindow(state.snapshots, snapshot), snapshot];
      state.arrivedTs = now;
      state.lastRequest.status = 'answered';
    },
    weatherFailed(state, { payload }: PayloadAction<{ id: string; failure: RequestFailure }>) {
      if (state.lastRequest?.id === payload.id) state.lastRequest.status = payload.failure;
    },
    comfortEntriesLoaded(state, { payload }: PayloadAction<ComfortEntry[]>) {
      state.comfortEntries = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(restoredAction('weather'), mergeRestored),
});

export const savedWeather = {
  name: weatherSlice.name,
  schema: z.object({ snapshots: z.array(snapshotSchema) }),
};

export const { weatherRequested, weatherAnswered, weatherFailed, comfortEntriesLoaded } =
  weatherSlice.actions;

export const selectSnapshot = (state: RootState) => state.weather.snapshots.at(-1) ?? null;

export function selectIsStale(state: RootState): boolean {
  const snapshot = selectSnapshot(state);
  return snapshot !== null && isStale(snapshot, selectNow(state));
}

export const selectFreshSnapshot = (state: RootState) =>
  selectIsStale(state) ? null : selectSnapshot(state);

export const selectLastRequest = (state: RootState) => state.weather.lastRequest;

export const selectRequestStatus = (state: RootState) => selectLastRequest(state)?.status;

export const selectComfortEntries = (state: RootState) => state.weather.comfortEntries;

/** Null without Pro. */
export const selectPersonalFeelsC = createAppSelector(
  [(state) => selectSnapshot(state)?.feelsC ?? null, selectActiveProfile, selectComfortEntries],
  (feelsC, profile, entries) =>
    feelsC !== null && profile ? personalFeelsC(feelsC, profile, entries) : null,
);
