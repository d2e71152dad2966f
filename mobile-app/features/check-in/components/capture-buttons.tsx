import { type RefObject, useState } from 'react';
import type { View } from 'react-native';
import { Button } from '@/features/shared/components/button';
import { Row } from '@/features/shared/components/row';
import { showToast } from '@/features/shared/components/toast';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { capture, type CaptureOutcome, sharePicture } from '../services/capture-service';

const MESSAGES: Record<CaptureOutcome, string> = {
  saved: 'Saved to your photos',
  refused: 'Not saved. Allow Hypso to add photos in the phone’s settings.',
  failed: 'The picture could not be saved. The phone’s storage may be full.',
};

interface CaptureButtonsProps {
  pictureRef: RefObject<View | null>;
}

/** Capture and, once there is a picture, Share. */
export function CaptureButtons({ pictureRef }: CaptureButtonsProps) {
  const dispatch = useAppDispatch();
  const [isCapturing, setIsCapturing] = useState(false);
  const [capturedUri, setCapturedUri] = useState<string | null>(null);

  async function capturePicture() {
    if (!pictureRef.current) return;
    setIsCapturing(true);
    const { outcome, pictureUri } = await dispatch(capture(pictureRef.current));
    setIsCapturing(false);
    setCapturedUri(pictureUri);
    showToast(MESSAGES[outcome]);
  }

  async function share(pictureUri: string) {
    const hasOpened = await dispatch(sharePicture(pictureUri));
    if (!hasOpened) showToast('The picture could not be shared.');
  }

  return (
    <Row>
      <Button
        kind={capturedUri === null ? 'main' : 'tonal'}
        icon="camera"
        label="Capture"
        isDisabled={isCapturing}
        onPress={() => void capturePicture()}
      />
      {capturedUri !== null && (
        <Button icon="share-variant" label="Share" onPress={() => void share(capturedUri)} />
      )}
    </Row>
  );
}
