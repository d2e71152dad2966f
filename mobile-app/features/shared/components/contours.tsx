import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { CONTOUR_PATHS, CONTOUR_SIZE } from '../utils/contours';

/** Puts the summit near the top of a phone's screen, and right of its middle. */
const VIEW_BOX = `-48 140 ${CONTOUR_SIZE} ${CONTOUR_SIZE}`;

interface ContoursProps {
  color: string;
  /** How far below the summit the lines have faded away, as a share of the height. */
  reach: number;
}

/** Fills its parent, behind the parent's other children. */
export const Contours = memo(function Contours({ color, reach }: ContoursProps) {
  const fadeId = useId();
  return (
    <View style={styles.behind} aria-hidden>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient
            id={fadeId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={0}
            y1={CONTOUR_SIZE / 2}
            y2={CONTOUR_SIZE * (0.5 + reach)}
          >
            <Stop offset={0.3} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {CONTOUR_PATHS.map((path, ring) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={`url(#${fadeId})`}
            strokeWidth={ring % 4 === 0 ? 1.1 : 0.6}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  behind: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
