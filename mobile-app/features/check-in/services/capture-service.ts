import type { View } from 'react-native';
import type { AppThunk } from '@/app/store-types';
import { attempt, vibrate } from '@/features/shared';

export type CaptureOutcome = 'saved' | 'refused' | 'failed';

interface Capture {
  outcome: CaptureOutcome;
  /** A picture that was taken can be shared, even if it was not saved. */
  pictureUri: string | null;
}

export const capture =
  (view: View): AppThunk<Promise<Capture>> =>
  async (dispatch, _getState, { log, photoLibrary }) => {
    let pictureUri: string | null = null;
    try {
      // Taken before any prompt, so that it shows the moment of the tap.
      pictureUri = await photoLibrary.takePictureOf(view);
      const outcome = await photoLibrary.save(pictureUri);
      if (outcome === 'saved') void dispatch(vibrate('success'));
      return { outcome, pictureUri };
    } catch (error) {
      log.error('Could not save the picture', error);
      return { outcome: 'failed', pictureUri };
    }
  };

export const sharePicture = (pictureUri: string) =>
  attempt('share the picture', ({ photoLibrary }) => photoLibrary.share(pictureUri));
