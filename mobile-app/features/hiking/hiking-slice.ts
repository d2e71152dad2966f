import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store-types';
import { selectLiveFix, selectLocationAccess } from '@/features/position';
import { selectIsPro } from '@/features/pro';
import { mergeRestored, MINUTE_MS, restoredAction } from '@/features/shared';
import { type Activity, activitySchema, type Hike } from './utils/hike';
import type { Ledger } from './utils/ledger';
import { recentSpeedMps } from './utils/speed';

/** A hike that is running or paused, and the ledger that its totals come from. */
export interface OpenHike {
  hike: Hike;
  ledger: Ledger;
}

interface HikingState {
  activity: Activity;
  open: OpenHike | null;
  /** False until storage has said whether a hike is open, or the user has started one. */
  isKnown: boolean;
}

const initialState: HikingState = { activity: 'hiking', open: null, isKnown: false };

export const hikingSlice = createSlice({
  name: 'hiking',
  initialState,
  reducers: {
    activityChosen(state, { payload }: PayloadAction<Activity>) {
      state.activity = payload;
      if (state.open) state.open.hike.activity = payload;
    },
    openHikeChanged(state, { payload }: PayloadAction<OpenHike | null>) {
      // Frozen here, or Immer would search all of the ledger's samples for drafts on every sample.
      state.open = freeze(payload);
      state.isKnown = true;
    },
  },
  extraReducers: (builder) => builder.addCase(restoredAction('hiking'), mergeRestored),
});

export const savedHiking = {
  name: hikingSlice.name,
  schema: z.object({ activity: activitySchema }),
};

export const { activityChosen, openHikeChanged } = hikingSlice.actions;

export const selectIsHikeKnown = (state: RootState) => state.hiking.isKnown;

export const selectOpenHike = (state: RootState) => state.hiking.open;

export const selectHike = (state: RootState) => selectOpenHike(state)?.hike ?? null;

export const selectIsRecording = (state: RootState) => selectHike(state)?.state === 'running';

export const selectRunningHike = (state: RootState) =>
  selectIsRecording(state) ? selectOpenHike(state) : null;

export const selectTrail = (state: RootState) =>
  selectOpenHike(state)?.ledger.current.trail ?? null;

export const selectCanRecord = (state: RootState) => selectLocationAccess(state) === 'granted';

export const selectActivity = (state: RootState) =>
  selectIsPro(state) ? state.hiking.activity : initialState.activity;

/** Some phones report a speed of 0 while they move. On a hike, the distance covered stands in. */
export function selectSpeedMps(state: RootState): number | null {
  const fix = selectLiveFix(state);
  if (!fix) return null;
  if (fix.speedMps !== null && fix.speedMps > 0) return fix.speedMps;

  const trail = selectTrail(state);
  const coveredMps = trail && recentSpeedMps(trail, MINUTE_MS);
  return coveredMps ?? fix.speedMps;
}
