import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { PhotoLibrary } from '@/features/shared/device';
import { share, takePictureOf } from './pictures';

const ANDROID_11_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  // From Android 11 on, an app adds its own pictures without any permission.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;

  const isWriteOnly = true;
  const permission = await requestPermissionsAsync(isWriteOnly);
  return permission.granted;
}

export const photoLibrary: PhotoLibrary = {
  takePictureOf,

  async save(pictureUri) {
    const isAllowed = await requestWriteAccess();
    if (!isAllowed) return 'refused';
    await Asset.create(pictureUri);
    return 'saved';
  },

  share,
};
