import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store-types';
import { type Fix, isRecent, type LocationAccess, SECOND_MS, selectNow } from '@/features/shared';
import { betterFix } from './utils/better-fix';
import { type Arrival, type ClockSkew, learnSkew } from './utils/clock-skew';

/** GPS gives a fix a second. After this long without one it has gone quiet. */
export const GPS_QUIET_MS = 30 * SECOND_MS;

interface PositionState {
  /** Null until the phone has been asked. */
  access: LocationAccess | null;
  fix: Fix | null;
  clockSkew: ClockSkew;
}

const initialState: PositionState = {
  access: null,
  fix: null,
  clockSkew: { skewMs: 0, last: null },
};

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    locationAccessRead(state, { payload }: PayloadAction<LocationAccess>) {
      state.access = payload;
    },
    fixArrived(state, { payload }: PayloadAction<Arrival>) {
      state.clockSkew = learnSkew(state.clockSkew, payload);
    },
    positionFixed(state, { payload }: PayloadAction<Fix>) {
      state.fix = betterFix(state.fix, payload);
    },
  },
});

export const { locationAccessRead, fixArrived, positionFixed } = positionSlice.actions;

export const selectClockSkewMs = (state: RootState) => state.position.clockSkew.skewMs;

export const selectLocationAccess = (state: RootState) => state.position.access;

export const selectIsLocationAllowed = ({ position }: RootState) =>
  position.access === 'granted' || position.access === 'approximate';

/** The last fix, however old. Withdrawing the permission hides it. */
export function selectFix(state: RootState): Fix | null {
  const { access, fix } = state.position;
  return access === 'refused' || access === 'notAsked' ? null : fix;
}

export function selectLiveFix(state: RootState): Fix | null {
  const fix = selectFix(state);
  return isRecent(fix?.ts, selectNow(state), GPS_QUIET_MS) ? fix : null;
}
