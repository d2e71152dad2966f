import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SUNLIGHT } from '@/constants/colors';
import { CARD_RADIUS, SPACE } from '@/constants/layout';
import { createTheme } from '@/constants/themes';
import { PICTURE_SIZE } from '@/features/shared';
import { IconAction } from '@/features/shared/components/button';
import { DoubleTapArea } from '@/features/shared/components/double-tap-area';
import { CaptureButtons } from './capture-buttons';
import { SummitPicture } from './summit-picture';

const THEME = createTheme(SUNLIGHT);
const FRAME_WIDTH = 3;
const MARGIN = SPACE.m + FRAME_WIDTH;

function widestPictureIn(room: LayoutRectangle): number {
  const widthAtFullHeight = (room.height * PICTURE_SIZE.width) / PICTURE_SIZE.height;
  return Math.min(room.width, widthAtFullHeight);
}

interface CheckInProps {
  onClose: () => void;
}

export function CheckIn({ onClose }: CheckInProps) {
  const pictureRef = useRef<View>(null);
  const screenWidth = useWindowDimensions().width;
  const [pictureWidth, setPictureWidth] = useState(screenWidth - 2 * MARGIN);

  return (
    <ThemeProvider theme={THEME}>
      <StatusBar style="dark" />
      <SafeAreaView style={styles.screen}>
        <View style={styles.header}>
          <IconAction icon="close" label="Close" onPress={onClose} />
        </View>
        <DoubleTapArea testId="check-in" onDoubleTap={onClose}>
          <View
            style={styles.room}
            onLayout={({ nativeEvent }) => setPictureWidth(widestPictureIn(nativeEvent.layout))}
          >
            <View style={styles.frame}>
              <SummitPicture ref={pictureRef} width={pictureWidth} />
            </View>
          </View>
        </DoubleTapArea>
        <View style={styles.buttons}>
          <CaptureButtons pictureRef={pictureRef} />
        </View>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SUNLIGHT.background },
  header: { padding: SPACE.xs },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: MARGIN },
  frame: {
    borderWidth: FRAME_WIDTH,
    borderColor: SUNLIGHT.text,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  buttons: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.l },
});
