import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { hasSensor } from '@/features/shared';
import { Footnote } from '@/features/shared/components/footnote';
import { Notice } from '@/features/shared/components/notice';
import { Row } from '@/features/shared/components/row';
import { Tile } from '@/features/shared/components/tile';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useLevel } from '../hooks/use-level';

const VIAL_SIZE = 280;
const BUBBLE_SIZE = 52;
const TRAVEL = (VIAL_SIZE - BUBBLE_SIZE) / 2;

const hasAccelerometer = () => hasSensor('accelerometer');

function LiveLevel() {
  const { surface, border, mutedText, primary } = usePalette();
  const { bubble, sideways, lengthways } = useLevel();
  const floated = useAnimatedStyle(() => ({
    transform: [{ translateX: bubble.get().x * TRAVEL }, { translateY: bubble.get().y * TRAVEL }],
  }));

  return (
    <>
      <View aria-hidden style={styles.vial}>
        <Svg width={VIAL_SIZE} height={VIAL_SIZE} viewBox="-100 -100 200 200" fill="none">
          <Circle r={99} fill={surface} stroke={mutedText} />
          <Path d="M-99 0H99M0 -99V99" stroke={border} />
          <Circle r={60} stroke={border} />
          <Circle r={21} stroke={mutedText} />
        </Svg>
        <Animated.View style={[styles.bubble, { backgroundColor: primary }, floated]} />
      </View>
      <Row>
        <Tile label="Left to right" value={sideways} />
        <Tile label="Bottom to top" value={lengthways} />
      </Row>
      <Footnote>Lay the phone on its back. The bubble moves to the high side.</Footnote>
    </>
  );
}

export function Level() {
  const isAvailable = useLoaded(hasAccelerometer);
  if (isAvailable === false) {
    return (
      <Notice title="This phone has no level" message="It lacks the sensor that feels tilt." />
    );
  }
  return isAvailable && <LiveLevel />;
}

const styles = StyleSheet.create({
  vial: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  bubble: {
    position: 'absolute',
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: BUBBLE_SIZE / 2,
  },
});
