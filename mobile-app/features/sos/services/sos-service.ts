import type { AppThunk } from '@/app/store-types';
import { selectAltitude } from '@/features/altimeter';
import { selectFix } from '@/features/position';
import { selectIsPro } from '@/features/pro';
import { selectSosNote } from '@/features/settings';
import { attempt } from '@/features/shared';
import { selectContacts } from '../contacts-slice';
import { writeSosText } from '../utils/sos-text';

/** Uses what is known now. It waits for no fix, and needs no storage. */
export const composeSos =
  (): AppThunk<Promise<string>> =>
  async (_dispatch, getState, { clock, system }) => {
    const batteryPct = await system.getBatteryPct().catch(() => null);
    const state = getState();
    return writeSosText({
      now: clock.now(),
      fix: selectFix(state),
      altitude: selectAltitude(state),
      batteryPct,
      note: selectSosNote(state),
    });
  };

/** Resolves to whether the composer opened. */
const openSmsToContacts =
  (text: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { messaging }) => {
    const phones = selectContacts(getState()).map(({ phone }) => phone);
    if (!selectIsPro(getState()) || phones.length === 0) return false;

    const canSendSms = await messaging.canSendSms().catch(() => false);
    if (!canSendSms) return false;
    return dispatch(
      attempt('open the SMS composer', () => messaging.openSmsComposer(phones, text)),
    );
  };

/** Opens the SMS composer or, failing that, the share sheet. Resolves to whether either opened. */
export const openSos =
  (text: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { messaging }) => {
    if (await dispatch(openSmsToContacts(text))) return true;
    return dispatch(attempt('open the share sheet', () => messaging.openShareSheet(text)));
  };
