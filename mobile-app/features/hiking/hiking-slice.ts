import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store-types';
import { selectLiveFix } from '@/features/position';
import { selectIsPro } from '@/features/pro';
import { mergeRestored, MINUTE_MS, restoredAction } from '@/features/shared';
import type { Hike } from './utils/hike';
import { type Activity, activitySchema } from './utils/session';
import { recentSpeedMps } from './utils/speed';

interface HikingState {
  activity: Activity;
  /** The hike that is running or paused. */
  hike: Hike | null;
}

const initialState: HikingState = { activity: 'hiking', hike: null };

export const hikingSlice = createSlice({
  name: 'hiking',
  initialState,
  reducers: {
    activityChosen(state, { payload }: PayloadAction<Activity>) {
      state.activity = payload;
      if (state.hike) state.hike.session.activity = payload;
    },
    hikeChanged(state, { payload }: PayloadAction<Hike | null>) {
      state.hike = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(restoredAction('hiking'), mergeRestored),
});

export const savedHiking = {
  name: hikingSlice.name,
  schema: z.object({ activity: activitySchema }),
};

export const { activityChosen, hikeChanged } = hikingSlice.actions;

export const selectOpenHike = (state: RootState) => state.hiking.hike;

export const selectHike = (state: RootState) => selectOpenHike(state)?.session ?? null;

export const selectIsRecording = (state: RootState) => selectHike(state)?.state === 'running';

export const selectActivity = (state: RootState) =>
  selectIsPro(state) ? state.hiking.activity : initialState.activity;

/** Some phones report a speed of 0 while they move. On a hike, the distance covered stands in. */
export function selectSpeedMps(state: RootState): number | null {
  const fix = selectLiveFix(state);
  const trail = selectOpenHike(state)?.progress.trail;
  if (!fix || fix.speedMps || !trail) return fix?.speedMps ?? null;
  return recentSpeedMps(trail, MINUTE_MS) ?? fix.speedMps;
}
