import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useRiskColor } from '../hooks/use-risk-color';
import { rankOf, RISK_LEVELS, type RiskLevel } from '../utils/risk';
import { LEVEL_NAMES } from '../utils/wording';

interface RiskStepsProps {
  level: RiskLevel | null;
  hasNames?: boolean;
}

export function RiskSteps({ level, hasNames = false }: RiskStepsProps) {
  const { border, mutedText } = usePalette();
  const color = useRiskColor(level);

  return (
    <View style={styles.steps}>
      {RISK_LEVELS.map((step, rank) => (
        <View key={step} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: level && rank <= rankOf(level) ? color : border },
            ]}
          />
          {hasNames && (
            <Text
              variant="labelMedium"
              allowFontScaling={false}
              style={step === level ? [styles.current, { color }] : { color: mutedText }}
            >
              {LEVEL_NAMES[step]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACE.xs },
  step: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  bar: { alignSelf: 'stretch', height: 8, borderRadius: 4 },
  current: { fontWeight: '700' },
});
