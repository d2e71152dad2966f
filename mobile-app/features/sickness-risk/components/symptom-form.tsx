import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { Button } from '@/features/shared/components/button';
import { Panel } from '@/features/shared/components/panel';
import { Caption } from '@/features/shared/components/text';
import { Touchable } from '@/features/shared/components/touchable';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { RED_FLAG_TEXTS, SYMPTOM_TEXTS } from '../utils/symptom-wording';
import { type Answers, NO_SYMPTOMS, RED_FLAGS, SYMPTOMS } from '../utils/symptoms';
import { ScoreChoice } from './score-choice';

interface RedFlagRowProps {
  label: string;
  isTicked: boolean;
  onPress: () => void;
}

function RedFlagRow({ label, isTicked, onPress }: RedFlagRowProps) {
  const { danger, mutedText } = usePalette();
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isTicked} onPress={onPress}>
      <View style={styles.flag}>
        <Icon
          source={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color={isTicked ? danger : mutedText}
        />
        <Text variant="bodyLarge" style={styles.flagLabel}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface SymptomFormProps {
  onSubmit: (answers: Answers) => void;
}

export function SymptomForm({ onSubmit }: SymptomFormProps) {
  const [given, setGiven] = useState<Partial<Answers>>({});
  const hasRedFlag = RED_FLAGS.some((flag) => given[flag]);
  const isComplete = SYMPTOMS.every((symptom) => given[symptom] !== undefined);
  const submit = () => onSubmit({ ...NO_SYMPTOMS, ...given });

  return (
    <>
      <Panel title="Any danger signs (HACE, HAPE)?">
        <View>
          {RED_FLAGS.map((flag) => (
            <RedFlagRow
              key={flag}
              label={RED_FLAG_TEXTS[flag]}
              isTicked={given[flag] ?? false}
              onPress={() => setGiven({ ...given, [flag]: !given[flag] })}
            />
          ))}
        </View>
        {/* A red flag settles the result, so nobody has to answer the rest first. */}
        {hasRedFlag && <Button kind="danger" label="What to do now" onPress={submit} />}
      </Panel>
      <Panel title="How do you feel?">
        {SYMPTOMS.map((symptom) => (
          <ScoreChoice
            key={symptom}
            question={SYMPTOM_TEXTS[symptom]}
            chosen={given[symptom]}
            onChoose={(score) => setGiven({ ...given, [symptom]: score })}
          />
        ))}
        <Caption>Severe means that it stops you from doing things.</Caption>
      </Panel>
      <Button label="See what to do" isDisabled={!isComplete && !hasRedFlag} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  flag: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  flagLabel: { flex: 1 },
});
