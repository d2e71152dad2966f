import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { mergeRestored, restoredAction } from '@/features/shared';
import { forecastSchema, type GlowForecast } from './utils/forecast';

interface Search {
  id: string;
  query: string;
  isPending: boolean;
  failure: 'unknownPlace' | 'noAnswer' | null;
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
      // Trying a search again leaves its message up until the outcome is known.
      const failure = state.search?.query === payload.query ? state.search.failure : null;
      state.search = { ...payload, isPending: true, failure };
    },
    // A slow answer finds a newer search in its place, and is dropped.
    searchAnswered(
      state,
      { payload: { id, forecast } }: PayloadAction<{ id: string; forecast: GlowForecast | null }>,
    ) {
      if (state.search?.id !== id) return;
      state.search.isPending = false;
      state.search.failure = forecast ? null : 'unknownPlace';
      if (forecast) state.last = { query: state.search.query, forecast };
    },
    searchFailed(state, { payload: id }: PayloadAction<string>) {
      if (state.search?.id !== id) return;
      state.search.isPending = false;
      state.search.failure = 'noAnswer';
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
