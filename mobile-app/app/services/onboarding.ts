import { settingsChanged } from '@/features/settings';
import { attempt } from '@/features/shared';
import type { AppThunk } from '../store-types';
import { askForBarometer, askForLocation } from './permissions';

/** One prompt at a time. The app opens whatever the answers are. */
export const finishOnboarding = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(askForLocation());
  await dispatch(attempt('ask for notifications', ({ notifier }) => notifier.requestPermission()));
  await dispatch(askForBarometer());
  dispatch(settingsChanged({ isOnboarded: true }));
};
