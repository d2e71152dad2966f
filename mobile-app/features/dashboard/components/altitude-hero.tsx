import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { selectTrustText } from '@/features/altimeter';
import { AltitudeFigure } from '@/features/altimeter/components/altitude-figure';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';

const LARGEST_FIGURE = 124;

interface AltitudeHeroProps {
  onCalibrate: () => void;
}

function TrustLine({ onCalibrate }: AltitudeHeroProps) {
  const { primary, tint } = usePalette();
  const trust = useAppSelector(selectTrustText);
  return (
    <TouchableRipple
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
    </TouchableRipple>
  );
}

export function AltitudeHero({ onCalibrate }: AltitudeHeroProps) {
  return (
    <View style={styles.hero}>
      <AltitudeFigure largestSize={LARGEST_FIGURE} />
      <TrustLine onCalibrate={onCalibrate} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACE.xl },
  pill: { borderRadius: TARGET_SIZE / 2, maxWidth: '100%' },
  trust: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
  },
  trustText: { flexShrink: 1, textAlign: 'center' },
});
