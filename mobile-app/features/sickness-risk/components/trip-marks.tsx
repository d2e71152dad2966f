import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { SPACE } from '@/constants/layout';
import { Caption } from '@/features/shared/components/text';
import { usePalette } from '@/features/shared/hooks/use-palette';

const STEP_HEIGHT = 7;

interface LevelMarkProps {
  left: number;
  right: number;
  y: number;
}

interface NightMarkProps extends LevelMarkProps {
  isAssumed?: boolean;
  isTooHigh?: boolean;
}

/** An assumed night is hollow. One that was too high is red, and has an arrowhead above it. */
export function NightMark({
  left,
  right,
  y,
  isAssumed = false,
  isTooHigh = false,
}: NightMarkProps) {
  const { primary, danger, surface } = usePalette();
  const color = isTooHigh ? danger : primary;
  return (
    <>
      <Path
        d={`M${left} ${y - STEP_HEIGHT / 2} H${right} v${STEP_HEIGHT} H${left} z`}
        strokeLinejoin="round"
        fill={isAssumed ? surface : color}
        stroke={color}
        strokeWidth={1.5}
      />
      {isTooHigh && <Path d={`M${(left + right) / 2} ${y - 14} l5 7 h-10 z`} fill={danger} />}
    </>
  );
}

export function LimitMark({ left, right, y }: LevelMarkProps) {
  return (
    <Line
      x1={left}
      x2={right}
      y1={y}
      y2={y}
      stroke={usePalette().caution}
      strokeWidth={2}
      strokeDasharray="6 4"
    />
  );
}

interface SymptomMarkProps {
  x: number;
  y: number;
}

export function SymptomMark({ x, y }: SymptomMarkProps) {
  const { caution, surface } = usePalette();
  return (
    <Path
      d={`M${x} ${y - 7} l7 7 l-7 7 l-7 -7 z`}
      fill={caution}
      stroke={surface}
      strokeWidth={1.5}
    />
  );
}

/** Where a mark goes inside a `Key`. */
export const IN_KEY = { left: 1, right: 17, x: 9, y: 14 };

interface KeyProps {
  label: string;
  children: ReactNode;
}

export function Key({ label, children }: KeyProps) {
  return (
    <View style={styles.key}>
      <Svg width={18} height={28}>
        {children}
      </Svg>
      <Caption>{label}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
});
