import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Button } from '@/features/shared/components/button';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Caption } from '@/features/shared/components/text';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { useRiskColor } from '../hooks/use-risk-color';
import { selectDayToAskAbout, selectRiskTexts } from '../risk-texts';
import { NightDialog } from './night-dialog';
import { RiskSteps } from './risk-steps';
import { Sentence } from './sentence';

const LEVEL_SIZE = 40;

export function RiskSummary() {
  const { level, name, reason, sentence, assumption, reminder, isEmergency } =
    useAppSelector(selectRiskTexts);
  const dayToAskAbout = useAppSelector(selectDayToAskAbout);
  const [askedDay, setAskedDay] = useState<number | null>(null);
  const color = useRiskColor(level);

  return (
    <Panel style={styles.panel}>
      <View accessible aria-label={`Risk level: ${name}. ${reason}`} style={styles.scale}>
        <View style={styles.level}>
          <Figure size={LEVEL_SIZE} color={color} maxFontSizeMultiplier={1.2}>
            {name}
          </Figure>
          <Caption>{reason}</Caption>
        </View>
        <RiskSteps hasNames level={level} />
      </View>
      {sentence !== null && <Sentence isEmergency={isEmergency}>{sentence}</Sentence>}
      {reminder !== null && <Caption>{reminder}</Caption>}
      {assumption !== null && <Caption>{assumption}</Caption>}
      {dayToAskAbout !== null && (
        <Button
          kind="tonal"
          icon="bed-outline"
          label="Say where you slept"
          onPress={() => setAskedDay(dayToAskAbout)}
        />
      )}
      {askedDay !== null && <NightDialog day={askedDay} onClose={() => setAskedDay(null)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACE.s },
  scale: { gap: SPACE.xs },
  level: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
});
