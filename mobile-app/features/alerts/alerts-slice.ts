import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store-types';
import { mergeRestored, restoredAction, selectNow } from '@/features/shared';
import { type Alert, isOngoingAt } from './utils/alert';
import { type AlertKind, alertKindSchema } from './utils/alert-kinds';
import { type Condition, holds } from './utils/condition';

/** Says whether a kind's condition holds now. The feature that knows the condition provides it. */
export type AlertRule = (state: RootState) => Condition;

export type AlertRules = Record<AlertKind, AlertRule>;

interface AlertsState {
  latest: Partial<Record<AlertKind, Alert>>;
  switchedOff: AlertKind[];
  /** The last alert that no notification carried. */
  unnotified: Alert | null;
}

const initialState: AlertsState = { latest: {}, switchedOff: [], unnotified: null };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertChanged(state, { payload: alert }: PayloadAction<Alert>) {
      state.latest[alert.kind] = alert;
    },
    alertSwitched(state, { payload }: PayloadAction<{ kind: AlertKind; isOn: boolean }>) {
      state.switchedOff = state.switchedOff.filter((kind) => kind !== payload.kind);
      if (!payload.isOn) state.switchedOff.push(payload.kind);
    },
    notificationFailed(state, { payload: alert }: PayloadAction<Alert>) {
      state.unnotified = alert;
    },
  },
  extraReducers: (builder) => builder.addCase(restoredAction('alerts'), mergeRestored),
});

export const savedAlerts = {
  name: alertsSlice.name,
  schema: z.object({ switchedOff: z.array(alertKindSchema) }),
};

export const { alertChanged, alertSwitched, notificationFailed } = alertsSlice.actions;

export const selectLatestAlerts = (state: RootState) => state.alerts.latest;

export const selectSwitchedOff = (state: RootState) => state.alerts.switchedOff;

export const selectUnnotified = (state: RootState) => state.alerts.unnotified;

export function selectOngoingAlert(state: RootState, kind: AlertKind): Alert | null {
  const alert = selectLatestAlerts(state)[kind];
  return alert && isOngoingAt(alert, selectNow(state)) ? alert : null;
}

/** What the strip says of a kind, or null. It asks the rule afresh, so the words are never stale. */
export function selectShownMessage(state: RootState, kind: AlertKind, rule: AlertRule) {
  const alert = selectOngoingAlert(state, kind);
  if (!alert || alert.isDismissed) return null;

  const condition = rule(state);
  return holds(condition) ? condition.message : null;
}
