import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SUNLIGHT } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { createTheme } from '@/constants/themes';
import { Button } from '@/features/shared/components/button';
import { DoubleTapArea } from '@/features/shared/components/double-tap-area';
import { Row } from '@/features/shared/components/row';
import { showToast } from '@/features/shared/components/toast';
import { useAppDispatch } from '@/features/shared/hooks/use-store';
import { capture, type CaptureOutcome } from '../services/capture-service';
import { SummitPicture } from './summit-picture';

const THEME = createTheme(SUNLIGHT);

const MESSAGES: Record<CaptureOutcome, string> = {
  saved: 'Saved to your photos',
  refused: 'Not saved. Allow Hypso to add photos in the phone’s settings.',
  failed: 'The picture could not be saved. The phone’s storage may be full.',
};

interface CheckInProps {
  onClose: () => void;
}

export function CheckIn({ onClose }: CheckInProps) {
  const dispatch = useAppDispatch();
  const picture = useRef<View>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function savePicture() {
    if (!picture.current) return;
    setIsSaving(true);
    showToast(MESSAGES[await dispatch(capture(picture.current))]);
    setIsSaving(false);
  }

  return (
    <ThemeProvider theme={THEME}>
      <StatusBar style="dark" />
      <SafeAreaView style={styles.screen}>
        <DoubleTapArea testId="check-in" onDoubleTap={onClose}>
          <SummitPicture ref={picture} />
        </DoubleTapArea>
        <View style={styles.buttons}>
          <Row>
            <Button kind="tonal" icon="close" label="Close" onPress={onClose} />
            <Button
              icon="camera"
              label="Capture"
              isDisabled={isSaving}
              onPress={() => void savePicture()}
            />
          </Row>
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SUNLIGHT.background },
  buttons: { padding: SPACE.l },
});
