import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { BarometerAccess } from '@/features/shared';
import { type Altimeter, NEW_ALTIMETER } from './utils/altimeter';
import type { Reading } from './utils/reading';

interface AltimeterState {
  /** Null until the phone has been asked. */
  barometerAccess: BarometerAccess | null;
  instrument: Altimeter;
  recentReadings: Reading[];
}

const initialState: AltimeterState = {
  barometerAccess: null,
  instrument: NEW_ALTIMETER,
  recentReadings: [],
};

// Immer walks through every new value that is not frozen yet, and these come with each sample.
export const altimeterSlice = createSlice({
  name: 'altimeter',
  initialState,
  reducers: {
    barometerAccessRead(state, { payload }: PayloadAction<BarometerAccess>) {
      state.barometerAccess = payload;
    },
    altimeterChanged(state, { payload }: PayloadAction<Altimeter>) {
      state.instrument = freeze(payload);
    },
    recentReadingsChanged(state, { payload }: PayloadAction<Reading[]>) {
      state.recentReadings = freeze(payload);
    },
    offsetsZeroed(state, { payload }: PayloadAction<{ sinceTs: number }>) {
      for (const reading of state.recentReadings) {
        if (reading.ts >= payload.sinceTs) reading.altOffsetM = 0;
      }
    },
  },
});

export const { barometerAccessRead, altimeterChanged, recentReadingsChanged, offsetsZeroed } =
  altimeterSlice.actions;
