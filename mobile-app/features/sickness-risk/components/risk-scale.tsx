import { View } from 'react-native';
import { FIGURE_SIZE } from '@/constants/typography';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Body, Label } from '@/features/shared/components/text';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { useRiskColor } from '../hooks/use-risk-color';
import { selectRiskTexts } from '../risk-texts';
import { RiskSteps } from './risk-steps';

export function RiskScale() {
  const { level, name, reason } = useAppSelector(selectRiskTexts);
  return (
    <Panel accessible aria-label={`Risk level: ${name}. ${reason}`}>
      <View>
        <Label>Altitude sickness risk</Label>
        <Figure size={FIGURE_SIZE.large} color={useRiskColor(level)} maxFontSizeMultiplier={1.2}>
          {name}
        </Figure>
        <Body>{reason}</Body>
      </View>
      <RiskSteps hasNames level={level} />
    </Panel>
  );
}
