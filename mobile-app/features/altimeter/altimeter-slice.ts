import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BarometerAccess } from '@/features/shared';
import { type Altimeter, NEW_ALTIMETER } from './utils/altimeter';
import type { Reading } from './utils/reading';

interface AltimeterState {
  /** Null until the phone has been asked. */
  barometerAccess: BarometerAccess | null;
  instrument: Altimeter;
  history: Reading[];
}

const initialState: AltimeterState = {
  barometerAccess: null,
  instrument: NEW_ALTIMETER,
  history: [],
};

export const altimeterSlice = createSlice({
  name: 'altimeter',
  initialState,
  reducers: {
    barometerAccessRead(state, { payload }: PayloadAction<BarometerAccess>) {
      state.barometerAccess = payload;
    },
    altimeterChanged(state, { payload }: PayloadAction<Altimeter>) {
      state.instrument = payload;
    },
    historyChanged(state, { payload }: PayloadAction<Reading[]>) {
      state.history = payload;
    },
  },
});

export const { barometerAccessRead, altimeterChanged, historyChanged } = altimeterSlice.actions;
