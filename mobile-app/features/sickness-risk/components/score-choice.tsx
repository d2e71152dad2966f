import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { Body } from '@/features/shared/components/text';
import { Touchable } from '@/features/shared/components/touchable';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { SCORE_NAMES } from '../utils/symptom-wording';
import { type Score, SCORES } from '../utils/symptoms';

interface ScoreChoiceProps {
  question: string;
  chosen: Score | undefined;
  onChoose: (score: Score) => void;
}

/** The four answers keep their whole words, and wrap at a large text size. */
export function ScoreChoice({ question, chosen, onChoose }: ScoreChoiceProps) {
  const { primary, onFill, tint } = usePalette();
  return (
    <View style={styles.question}>
      <Body>{question}</Body>
      <View role="radiogroup" style={styles.answers}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            borderless
            role="radio"
            aria-label={`${question}: ${SCORE_NAMES[score]}`}
            aria-checked={score === chosen}
            onPress={() => onChoose(score)}
            style={[styles.answer, { backgroundColor: score === chosen ? primary : tint }]}
          >
            <Text
              variant="titleSmall"
              style={[styles.name, { color: score === chosen ? onFill : primary }]}
            >
              {SCORE_NAMES[score]}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACE.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  answer: {
    flexGrow: 1,
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACE.m,
    paddingHorizontal: SPACE.xs,
  },
  name: { fontWeight: '700' },
});
