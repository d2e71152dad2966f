import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { mergeRestored, restoredAction } from '@/features/shared';
import { forecastSchema, type GlowForecast } from './utils/forecast';

interface Search {
  id: string;
  query: string;
  status: 'searching' | 'found' | 'unknownPlace' | 'failed';
}

interface GlowState {
  /** The last forecast found, and the query that found it. */
  last: { query: string; forecast: GlowForecast } | null;
  search: Search | null;
}

const initialState: GlowState = { last: null, search: null };

export const glowSlice = createSlice({
  name: 'glow',
  initialState,
  reducers: {
    searchStarted(state, { payload }: PayloadAction<Pick<Search, 'id' | 'query'>>) {
      state.search = { ...payload, status: 'searching' };
    },
    // A slow answer finds a newer search in its place, and is dropped.
    searchAnswered(
      state,
      { payload: { id, forecast } }: PayloadAction<{ id: string; forecast: GlowForecast | null }>,
    ) {
      if (state.search?.id !== id) return;
      state.search.status = forecast ? 'found' : 'unknownPlace';
      if (forecast) state.last = { query: state.search.query, forecast };
    },
    searchFailed(state, { payload: id }: PayloadAction<string>) {
      if (state.search?.id === id) state.search.status = 'failed';
    },
  },
  extraReducers: (builder) => builder.addCase(restoredAction('glow'), mergeRestored),
  selectors: {
    selectLastGlow: (state) => state.last,
    selectSearch: (state) => state.search,
  },
});

export const savedGlow = {
  name: glowSlice.name,
  schema: z.object({ last: z.object({ query: z.string(), forecast: forecastSchema }).nullable() }),
};

export const { searchStarted, searchAnswered, searchFailed } = glowSlice.actions;

export const { selectLastGlow, selectSearch } = glowSlice.selectors;
