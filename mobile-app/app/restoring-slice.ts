import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the store takes from SQLite at launch, the most urgent first. */
const STORED_PARTS = [
  'altimeter',
  'lastFix',
  'contacts',
  'recentReadings',
  'hike',
  'nights',
  'symptomChecks',
  'alerts',
  'comfortLog',
] as const;

export type StoredPart = (typeof STORED_PARTS)[number];

interface RestoringState {
  isUnderWay: boolean;
  unread: StoredPart[];
}

const initialState: RestoringState = { isUnderWay: false, unread: [...STORED_PARTS] };

export const restoringSlice = createSlice({
  name: 'restoring',
  initialState,
  reducers: {
    restoringBegan(state) {
      state.isUnderWay = true;
    },
    restoringEnded: (_state, { payload: unread }: PayloadAction<StoredPart[]>) => ({
      isUnderWay: false,
      unread,
    }),
  },
  selectors: {
    selectIsRestoring: (state) => state.isUnderWay,
    selectUnreadParts: (state) => state.unread,
  },
});

export const { restoringBegan, restoringEnded } = restoringSlice.actions;

export const { selectIsRestoring, selectUnreadParts } = restoringSlice.selectors;
