import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Line, Text } from 'react-native-svg';
import { FIGURE_FONT } from '@/constants/typography';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { DEG_PER_POINT, POINTS } from '../utils/heading';

const SIZE = 288;

const everyDeg = (step: number) => Array.from({ length: 360 / step }, (_, index) => index * step);

const TICKS_DEG = everyDeg(5);
const NUMERALS_DEG = everyDeg(30);

interface DialProps {
  angleDeg: SharedValue<number>;
}

export const Dial = memo(function Dial({ angleDeg }: DialProps) {
  const { surface, border, text, mutedText, danger, primary } = usePalette();
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${angleDeg.get()}deg` }] }));

  return (
    <View aria-hidden style={styles.dial}>
      <Icon source="triangle-down" size={20} color={primary} />
      <Animated.View style={turned}>
        <Svg width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
          <Circle r={99} fill={surface} stroke={border} />
          {TICKS_DEG.map((degrees) => (
            <Line
              key={degrees}
              y1={-95}
              y2={NUMERALS_DEG.includes(degrees) ? -85 : -90}
              stroke={mutedText}
              transform={`rotate(${degrees})`}
            />
          ))}
          {NUMERALS_DEG.map((degrees) => (
            <Text
              key={degrees}
              dy={-73}
              textAnchor="middle"
              fontFamily={FIGURE_FONT}
              fontSize={11}
              fill={mutedText}
              transform={`rotate(${degrees})`}
            >
              {String(degrees)}
            </Text>
          ))}
          {POINTS.map((point, index) => (
            <Text
              key={point}
              dy={-48}
              textAnchor="middle"
              fontFamily={FIGURE_FONT}
              fontSize={point.length === 1 ? 20 : 10}
              fill={point === 'N' ? danger : text}
              transform={`rotate(${index * DEG_PER_POINT})`}
            >
              {point}
            </Text>
          ))}
          <Circle r={3} fill={primary} />
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { alignItems: 'center', overflow: 'hidden' },
});
