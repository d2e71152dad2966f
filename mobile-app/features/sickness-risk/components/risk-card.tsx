import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Caption, Label } from '@/features/shared/components/text';
import { Touchable } from '@/features/shared/components/touchable';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { useRiskColor } from '../hooks/use-risk-color';
import { selectRiskCardTexts } from '../risk-texts';
import { RiskSteps } from './risk-steps';
import { Sentence } from './sentence';

interface RiskCardProps {
  onPress: () => void;
}

export function RiskCard({ onPress }: RiskCardProps) {
  const { mutedText, danger, dangerTint } = usePalette();
  const { level, name, sentence, note, isEmergency } = useAppSelector(selectRiskCardTexts);
  const color = useRiskColor(level);

  return (
    <Panel
      padding="none"
      style={isEmergency && { backgroundColor: dangerTint, borderColor: danger }}
    >
      <Touchable
        role="button"
        aria-label={[`Altitude sickness risk: ${name}.`, sentence, note].filter(Boolean).join(' ')}
        accessibilityHint="Opens Altitude Safety"
        onPress={onPress}
      >
        <View style={styles.card}>
          <Label>Altitude sickness risk</Label>
          <View style={styles.level}>
            <Figure color={color} style={styles.name}>
              {name}
            </Figure>
            <View style={styles.steps}>
              <RiskSteps level={level} />
            </View>
            <Icon source="chevron-right" size={24} color={mutedText} />
          </View>
          {sentence !== null && <Sentence isEmergency={isEmergency}>{sentence}</Sentence>}
          {note !== null && <Caption>{note}</Caption>}
        </View>
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s + 2 },
  level: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  name: { flexGrow: 1, flexShrink: 0 },
  steps: { width: 136, flexShrink: 1 },
});
