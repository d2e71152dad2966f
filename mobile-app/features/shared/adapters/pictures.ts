import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { PICTURE_SIZE } from '@/features/shared/device';

// Apart from photo-library.ts, so that Expo Go and the browser can use these too.

/** The file is in a temporary folder, which the library clears between runs of the app. */
export async function takePictureOf(view: View): Promise<string> {
  // iOS takes its size in points and gives a bare path. Android takes pixels and gives a URI.
  const isIos = Platform.OS === 'ios';
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;

  const picture = await captureRef(
    { current: view },
    {
      format: 'png',
      width: PICTURE_SIZE.width / pixelsPerUnit,
      height: PICTURE_SIZE.height / pixelsPerUnit,
    },
  );
  return isIos ? `file://${picture}` : picture;
}

export const share = (pictureUri: string) => shareAsync(pictureUri, { mimeType: 'image/png' });
