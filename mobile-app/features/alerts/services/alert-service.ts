import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store-types';
import { attempt, read, save, selectNow } from '@/features/shared';
import {
  alertChanged,
  type AlertRules,
  notificationFailed,
  selectLatestAlerts,
  selectOngoingAlert,
  selectSwitchedOff,
} from '../alerts-slice';
import { alertsBetween, writeAlert } from '../repositories/alert-repository';
import { type Alert, callsForNotification, isWaiting, LONGEST_SPELL_MS } from '../utils/alert';
import { ALERT_KINDS, ALERT_TITLES, type AlertKind, typeOfKind } from '../utils/alert-kinds';
import { type Finding, holds } from '../utils/condition';

const keep =
  (alert: Alert): AppThunk =>
  (dispatch) => {
    dispatch(alertChanged(alert));
    void dispatch(save(writeAlert(alert)));
  };

export const canNotify =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { notifier }) =>
    notifier.isAllowed().catch(() => false);

const notify =
  (alert: Alert): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { kind, message } = alert;
    const notice = { type: typeOfKind(kind), title: ALERT_TITLES[kind], message };
    const isHandedOver = await dispatch(
      attempt('notify', ({ notifier }) => notifier.notify(notice)),
    );
    const isShown = isHandedOver && (await dispatch(canNotify()));
    if (!isShown) dispatch(notificationFailed(alert));
  };

function newSpell(state: RootState, kind: AlertKind, finding: Finding): Alert {
  const { value, message, firedTs } = selectLatestAlerts(state)[kind] ?? {
    ...finding,
    firedTs: null,
  };
  return {
    id: nanoid(),
    kind,
    ts: selectNow(state),
    value,
    message,
    firedTs,
    timesFired: 0,
    isDismissed: false,
    isOngoing: true,
  };
}

const followFinding =
  (kind: AlertKind, finding: Finding): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const now = selectNow(state);
    const ongoing = selectOngoingAlert(state, kind);
    const alert = ongoing ?? newSpell(state, kind, finding);

    const latestAlerts = Object.values(selectLatestAlerts(state));
    if (callsForNotification(alert, finding) && !isWaiting(kind, latestAlerts, now)) {
      const fired: Alert = {
        ...alert,
        ts: now,
        value: finding.value,
        message: finding.message,
        firedTs: now,
        timesFired: alert.timesFired + 1,
        isDismissed: false,
      };
      dispatch(keep(fired));
      void dispatch(notify(fired));
    } else if (!ongoing) {
      dispatch(keep(alert));
    }
  };

const changeOngoing =
  (kind: AlertKind, change: Partial<Alert>): AppThunk =>
  (dispatch, getState) => {
    const alert = selectOngoingAlert(getState(), kind);
    if (alert) dispatch(keep({ ...alert, ...change }));
  };

export const dismissAlert = (kind: AlertKind) => changeOngoing(kind, { isDismissed: true });

/** Asks every rule, and begins, repeats or ends its alert. */
export const watchAlerts =
  (rules: AlertRules): AppThunk =>
  (dispatch, getState) => {
    for (const kind of ALERT_KINDS) {
      const state = getState();
      const condition = selectSwitchedOff(state).includes(kind) ? 'clear' : rules[kind](state);
      if (holds(condition)) dispatch(followFinding(kind, condition));
      if (condition === 'clear') dispatch(changeOngoing(kind, { isOngoing: false }));
    }
  };

export const restoreAlerts = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const now = selectNow(getState());
  const alerts = await dispatch(read(alertsBetween(now - LONGEST_SPELL_MS, now)));
  for (const alert of alerts) dispatch(alertChanged(alert));
};
