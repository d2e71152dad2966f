import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE, TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '../hooks/use-palette';
import type { ChoiceListProps } from './choice-list';
import { Touchable } from './touchable';

/** A few choices side by side. Paper's segmented buttons are too low for a glove. */
export function Segments<Value extends string>({
  choices,
  chosen,
  onChoose,
}: ChoiceListProps<Value>) {
  const { primary, onFill, tint } = usePalette();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: tint }]}>
      {choices.map(({ value, label }) => (
        <Touchable
          key={value}
          borderless
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.segment, value === chosen && { backgroundColor: primary }]}
        >
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={1.5}
            style={{ color: value === chosen ? onFill : primary }}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: TARGET_SIZE / 2 },
  segment: {
    flex: 1,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET_SIZE / 2,
    paddingHorizontal: SPACE.xs,
  },
});
