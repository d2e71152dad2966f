import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '@/app/store-types';
import { attempt, load, save, selectNow } from '@/features/shared';
import { alertChanged, selectLatestAlert } from '../alerts-slice';
import { alertsBetween, writeAlert } from '../repositories/alert-repository';
import {
  type Alert,
  ALERT_TITLES,
  type AlertType,
  type Finding,
  isSilenced,
  isWaiting,
  LONGEST_DISMISSAL_MS,
} from '../utils/alert';

const keep =
  (alert: Alert): AppThunk =>
  (dispatch) => {
    dispatch(alertChanged(alert));
    void dispatch(save(writeAlert(alert)));
  };

/** Raises an alert once, unless its type is still waiting. Returns whether it fired. */
export const raiseAlert =
  (type: AlertType, { value, message }: Finding): AppThunk<boolean> =>
  (dispatch, getState) => {
    const ts = selectNow(getState());
    if (isWaiting(selectLatestAlert(getState(), type), ts)) return false;

    dispatch(keep({ id: nanoid(), type, ts, value, message, isDismissed: false, isOngoing: true }));
    const notice = { type, title: ALERT_TITLES[type], message };
    void dispatch(attempt('notify', ({ notifier }) => notifier.notify(notice)));
    return true;
  };

/**
 * Takes what a rule found, or null once its condition has cleared. The alert repeats while the
 * condition lasts. Once dismissed, it stays quiet until the condition has cleared.
 */
export const reportCondition =
  (type: AlertType, finding: Finding | null): AppThunk =>
  (dispatch, getState) => {
    const latest = selectLatestAlert(getState(), type);
    if (!finding) {
      if (latest?.isOngoing) dispatch(keep({ ...latest, isOngoing: false }));
      return;
    }
    if (latest && isSilenced(latest, selectNow(getState()))) return;

    const hasFired = dispatch(raiseAlert(type, finding));
    const hasReturned = !hasFired && latest && !latest.isOngoing && !latest.isDismissed;
    if (hasReturned) dispatch(keep({ ...latest, isOngoing: true }));
  };

export const canNotify =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { notifier }) =>
    notifier.isAllowed().catch(() => false);

export const dismissAlert = (alert: Alert) => keep({ ...alert, isDismissed: true });

export const restoreAlerts = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const now = selectNow(getState());
  const alerts = await dispatch(load(alertsBetween(now - LONGEST_DISMISSAL_MS, now)));
  for (const alert of alerts) dispatch(alertChanged(alert));
};
