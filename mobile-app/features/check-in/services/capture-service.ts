import type { AppThunk } from '@/app/store-types';
import { type PhotoLibrary, vibrate } from '@/features/shared';

export type CaptureOutcome = 'saved' | 'refused' | 'failed';

export const capture =
  (view: Parameters<PhotoLibrary['savePictureOf']>[0]): AppThunk<Promise<CaptureOutcome>> =>
  async (dispatch, _getState, { log, photoLibrary }) => {
    try {
      const outcome = await photoLibrary.savePictureOf(view);
      if (outcome === 'saved') void dispatch(vibrate('success'));
      return outcome;
    } catch (error) {
      log.error('Could not save the picture', error);
      return 'failed';
    }
  };
