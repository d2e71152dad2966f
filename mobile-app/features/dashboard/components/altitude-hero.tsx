import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { RootState } from '@/app/store-types';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { selectClimbRateText, selectTrustText } from '@/features/altimeter';
import { AltitudeFigure } from '@/features/altimeter/components/altitude-figure';
import { Touchable } from '@/features/shared/components/touchable';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';

const LARGEST_FIGURE = 120;

interface TrustLineProps {
  onCalibrate: () => void;
}

function TrustLine({ onCalibrate }: TrustLineProps) {
  const { primary, tint } = usePalette();
  const trust = useAppSelector(selectTrustText);
  return (
    <Touchable
      borderless
      role="button"
      aria-label={trust}
      accessibilityHint="Opens calibration"
      onPress={onCalibrate}
      style={[styles.pill, { backgroundColor: tint }]}
    >
      <View style={styles.trust}>
        <Text variant="titleSmall" style={[styles.trustText, { color: primary }]}>
          {trust}
        </Text>
        <Icon source="chevron-right" size={18} color={primary} />
      </View>
    </Touchable>
  );
}

interface DayLineProps {
  selectDaySoFar: (state: RootState) => string | null;
}

function DayLine({ selectDaySoFar }: DayLineProps) {
  const daySoFar = useAppSelector(selectDaySoFar);
  const climbRate = useAppSelector(selectClimbRateText);
  if (daySoFar === null && climbRate === null) return null;

  return (
    <Text variant="titleMedium" style={styles.day}>
      {[daySoFar, climbRate].filter(Boolean).join(' · ')}
    </Text>
  );
}

export function AltitudeHero({ onCalibrate, selectDaySoFar }: TrustLineProps & DayLineProps) {
  return (
    <View style={styles.hero}>
      <AltitudeFigure largestSize={LARGEST_FIGURE} />
      <TrustLine onCalibrate={onCalibrate} />
      <DayLine selectDaySoFar={selectDaySoFar} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACE.xs },
  pill: { borderRadius: TARGET_SIZE / 2, maxWidth: '100%' },
  trust: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
  },
  trustText: { flexShrink: 1, textAlign: 'center' },
  day: { marginTop: SPACE.s, textAlign: 'center' },
});
