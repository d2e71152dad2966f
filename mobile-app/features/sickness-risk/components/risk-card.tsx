import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Caption, Label } from '@/features/shared/components/text';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { useRiskColor } from '../hooks/use-risk-color';
import { selectRiskTexts } from '../risk-texts';
import { RiskSteps } from './risk-steps';

interface RiskCardProps {
  onPress: () => void;
}

export function RiskCard({ onPress }: RiskCardProps) {
  const { mutedText, primary } = usePalette();
  const { level, name, reason, restsOnAssumption } = useAppSelector(selectRiskTexts);

  return (
    <Panel padding="none">
      <TouchableRipple
        role="button"
        aria-label={`Altitude sickness risk: ${name}. ${reason}`}
        accessibilityHint="Opens Altitude Safety"
        onPress={onPress}
      >
        <View style={styles.card}>
          <Label>Altitude sickness risk</Label>
          <View style={styles.level}>
            <Figure color={useRiskColor(level)} style={styles.name}>
              {name}
            </Figure>
            <View style={styles.steps}>
              <RiskSteps level={level} />
            </View>
            <Icon source="chevron-right" size={24} color={mutedText} />
          </View>
          <Caption>{reason}</Caption>
          {restsOnAssumption && (
            <Text variant="titleSmall" style={{ color: primary }}>
              How high were you yesterday?
            </Text>
          )}
        </View>
      </TouchableRipple>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  level: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  name: { flexGrow: 1, flexShrink: 0 },
  steps: { width: 136, flexShrink: 1 },
});
