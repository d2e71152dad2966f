import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { PhotoLibrary } from '@/features/shared/device';

const ANDROID_11_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  // From Android 11 on, an app adds its own pictures without any permission.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;

  const isWriteOnly = true;
  const permission = await requestPermissionsAsync(isWriteOnly);
  return permission.granted;
}

/** A capture is a file URI on Android, and a bare path on iOS. */
function toFileUri(capture: string): string {
  return capture.startsWith('file://') ? capture : `file://${capture}`;
}

export const photoLibrary: PhotoLibrary = {
  async savePictureOf(view) {
    // Captured before any prompt, so that the picture shows the moment of the tap.
    const capture = await captureRef({ current: view }, { format: 'png' });
    try {
      if (!(await requestWriteAccess())) return 'refused';
      await Asset.create(toFileUri(capture));
      return 'saved';
    } finally {
      releaseCapture(capture);
    }
  },
};
