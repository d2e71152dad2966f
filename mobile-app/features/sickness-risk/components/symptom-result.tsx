import { StyleSheet } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { selectUnits } from '@/features/settings';
import { Button } from '@/features/shared/components/button';
import { Panel } from '@/features/shared/components/panel';
import { Bullets } from '@/features/shared/components/text';
import { useAnnouncement } from '@/features/shared/hooks/use-announcement';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { describeRedFlags, stepsFor, VERDICT_SENTENCES } from '../utils/symptom-wording';
import type { JudgedCheck } from '../utils/symptoms';

interface SymptomResultProps {
  check: JudgedCheck;
  onSos: () => void;
  onDone: () => void;
}

export function SymptomResult({ check, onSos, onDone }: SymptomResultProps) {
  const { danger, dangerTint, caution, cautionTint, mutedText, surface } = usePalette();
  const units = useAppSelector(selectUnits);
  const { verdict } = check;
  useAnnouncement(VERDICT_SENTENCES[verdict]);

  const looks = {
    goDown: { icon: 'arrow-down-bold-circle', accent: danger, ground: dangerTint },
    worseAtRest: { icon: 'arrow-down-bold-circle', accent: caution, ground: cautionTint },
    goNoHigher: { icon: 'hand-back-right', accent: caution, ground: cautionTint },
    sleepNoHigher: { icon: 'bed', accent: caution, ground: cautionTint },
    noneYet: { icon: 'eye-outline', accent: mutedText, ground: surface },
  };
  const { icon, accent, ground } = looks[verdict];
  const steps = [...stepsFor(verdict, units), describeRedFlags(check)].filter(
    (step) => step !== null,
  );

  return (
    <>
      <Panel style={{ backgroundColor: ground, borderColor: accent }}>
        <Icon source={icon} size={40} color={accent} />
        <Text variant="headlineSmall" role="heading" style={styles.verdict}>
          {VERDICT_SENTENCES[verdict]}
        </Text>
        {verdict === 'goDown' && <Button kind="danger" label="Start an SOS" onPress={onSos} />}
        <Bullets items={steps} />
      </Panel>
      <Button kind="tonal" label="Done" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { fontWeight: '700' },
});
