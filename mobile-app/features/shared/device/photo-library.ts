import type { View } from 'react-native';

/** In pixels. It is 4:5, which photo feeds show uncropped. */
export const PICTURE_SIZE = { width: 1080, height: 1350 };

export interface PhotoLibrary {
  /** Resolves to the URI of a temporary picture of the view, scaled to `PICTURE_SIZE`. */
  takePictureOf(view: View): Promise<string>;
  /** Asks for write-only access where that is needed. */
  save(pictureUri: string): Promise<'saved' | 'refused'>;
  share(pictureUri: string): Promise<void>;
}
