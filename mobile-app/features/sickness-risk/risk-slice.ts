import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { mergeRestored, restoredAction } from '@/features/shared';
import { type NightEntry, nightEntrySchema, type RecordedNight, TRIP_NIGHTS } from './utils/night';
import type { SymptomCheck } from './utils/symptoms';

/** Each list is oldest first. */
interface RiskState {
  recordedNights: RecordedNight[];
  entries: NightEntry[];
  checks: SymptomCheck[];
}

const initialState: RiskState = { recordedNights: [], entries: [], checks: [] };

export const riskSlice = createSlice({
  name: 'risk',
  initialState,
  reducers: {
    nightsRecorded(state, { payload: nights }: PayloadAction<RecordedNight[]>) {
      const others = state.recordedNights.filter(
        ({ day }) => !nights.some((night) => night.day === day),
      );
      state.recordedNights = [...others, ...nights].sort((a, b) => a.day - b.day);
    },
    nightEntered(state, { payload: entry }: PayloadAction<NightEntry>) {
      const others = state.entries.filter(({ day }) => day !== entry.day);
      state.entries = [...others, entry].slice(-TRIP_NIGHTS);
    },
    checksRestored(state, { payload: stored }: PayloadAction<SymptomCheck[]>) {
      const unstored = state.checks.filter(({ id }) => !stored.some((check) => check.id === id));
      state.checks = [...stored, ...unstored];
    },
    checkMade(state, { payload: check }: PayloadAction<SymptomCheck>) {
      state.checks.push(check);
    },
    checkDeleted(state, { payload: id }: PayloadAction<string>) {
      state.checks = state.checks.filter((check) => check.id !== id);
    },
  },
  extraReducers: (builder) => builder.addCase(restoredAction('risk'), mergeRestored),
});

export const savedRisk = {
  name: riskSlice.name,
  schema: z.object({ entries: z.array(nightEntrySchema) }),
};

export const { nightsRecorded, nightEntered, checksRestored, checkMade, checkDeleted } =
  riskSlice.actions;
