import type { AppThunk } from '@/app/store-types';
import { attempt } from '@/features/shared';

/** Mobile networks in most countries route it to the local emergency service. */
export const EMERGENCY_NUMBER = '112';

export const readBatteryPct =
  (): AppThunk<Promise<number | null>> =>
  (_dispatch, _getState, { system }) =>
    system.getBatteryPct().catch(() => null);

export type SosFailure = 'smsFailed' | 'shareFailed';

/**
 * Opens the SMS composer for these numbers or, failing that, the share sheet. Failures go to a
 * listener as they happen, because a sheet that did open may never answer.
 */
export const openSos =
  (
    text: string,
    phones: string[],
    onFailure: (failure: SosFailure) => void,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { messaging }) => {
    const canText = phones.length > 0 && (await messaging.canSendSms().catch(() => false));
    if (canText) {
      const hasTexted = await dispatch(
        attempt('send an SMS', () => messaging.openSmsComposer(phones, text)),
      );
      if (hasTexted) return;
      onFailure('smsFailed');
    }

    const hasShared = await dispatch(attempt('share', () => messaging.openShareSheet(text)));
    if (!hasShared) onFailure('shareFailed');
  };

export const openEmergencyCall = () =>
  attempt('open the dialler', ({ messaging }) => messaging.openDialler(EMERGENCY_NUMBER));
