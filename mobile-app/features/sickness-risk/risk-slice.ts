import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { selectHeight, selectRecentReadings, selectThisMinute } from '@/features/altimeter';
import { selectActiveProfile } from '@/features/settings';
import { createAppSelector, mergeRestored, restoredAction } from '@/features/shared';
import { assess } from './utils/assessment';
import { type Answer, summariseLastDay } from './utils/last-day';

interface RiskState {
  answer: Answer | null;
}

const initialState: RiskState = { answer: null };

export const riskSlice = createSlice({
  name: 'risk',
  initialState,
  reducers: {
    yesterdayAnswered(state, { payload }: PayloadAction<Answer>) {
      state.answer = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(restoredAction('risk'), mergeRestored),
});

export const savedRisk = {
  name: riskSlice.name,
  schema: z.object({
    answer: z.object({ ts: z.number(), altitudeM: z.number().nullable() }).nullable(),
  }),
};

export const { yesterdayAnswered } = riskSlice.actions;

export const selectLastDay = createAppSelector(
  [selectRecentReadings, (state) => state.risk.answer, selectThisMinute],
  summariseLastDay,
);

export const selectAssessment = createAppSelector(
  [selectHeight, selectLastDay, selectActiveProfile],
  assess,
);
