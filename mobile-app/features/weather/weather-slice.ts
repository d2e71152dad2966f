import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store-types';
import { selectActiveProfile } from '@/features/settings';
import { createAppSelector, mergeRestored, restoredAction } from '@/features/shared';
import { type ComfortEntry, personalFeelsC } from './utils/comfort';
import { snapshotSchema, type WeatherSnapshot } from './utils/snapshot';
import { inHumidityWindow } from './utils/weather-alerts';

interface WeatherState {
  /** The latest snapshot comes last, after those that the humidity alert compares it with. */
  snapshots: WeatherSnapshot[];
  /** When the latest snapshot came, or null if it is from before this launch. */
  arrivedTs: number | null;
  lastRequest: { id: string; ts: number } | null;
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
    weatherRequested(state, { payload }: PayloadAction<WeatherState['lastRequest']>) {
      state.lastRequest = payload;
    },
    snapshotArrived(state, { payload }: PayloadAction<{ snapshot: WeatherSnapshot; now: number }>) {
      const { snapshot, now } = payload;
      state.snapshots = [...inHumidityWindow(state.snapshots, snapshot), snapshot];
      state.arrivedTs = now;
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

export const { weatherRequested, snapshotArrived, comfortEntriesLoaded } = weatherSlice.actions;

export const selectSnapshot = (state: RootState) => state.weather.snapshots.at(-1) ?? null;

export const selectComfortEntries = (state: RootState) => state.weather.comfortEntries;

/** Null without Pro. */
export const selectPersonalFeelsC = createAppSelector(
  [(state) => selectSnapshot(state)?.feelsC ?? null, selectActiveProfile, selectComfortEntries],
  (feelsC, profile, entries) =>
    feelsC !== null && profile ? personalFeelsC(feelsC, profile, entries) : null,
);
