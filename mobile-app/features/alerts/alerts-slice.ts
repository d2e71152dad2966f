import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store-types';
import { selectNow } from '@/features/shared';
import { type Alert, type AlertType, isShowing } from './utils/alert';

/** The latest alert of each type. A new one replaces the one before. */
const initialState: Partial<Record<AlertType, Alert>> = {};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertChanged(state, { payload: alert }: PayloadAction<Alert>) {
      state[alert.type] = alert;
    },
  },
});

export const { alertChanged } = alertsSlice.actions;

export const selectLatestAlert = (state: RootState, type: AlertType) => state.alerts[type];

/** Newest first. The list is new each time, so compare it shallowly. */
export const selectShownAlerts = (state: RootState) =>
  Object.values(state.alerts)
    .filter((alert) => isShowing(alert, selectNow(state)))
    .sort((a, b) => b.ts - a.ts);
