import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { DASH } from '@/features/shared';
import { Figure } from '@/features/shared/components/figure';
import { Caption } from '@/features/shared/components/text';
import { usePalette } from '@/features/shared/hooks/use-palette';
import type { ChanceText } from '../glow-texts';

const NAME_WIDTH = 100;
const FIGURE_WIDTH = 38;
const FIGURE_SIZE = 18;
const BAR_HEIGHT = 10;

export function ChanceBar({ name, pct, isOver }: ChanceText) {
  const { tint, primary, text, mutedText } = usePalette();
  const { fontScale } = useWindowDimensions();
  const chance = pct === null ? DASH : `${pct}%`;
  const isWorthSeeing = !isOver && pct !== null && pct > 0;
  const backgroundColor = isOver ? mutedText : primary;

  return (
    <View style={styles.row}>
      <View style={[styles.name, { width: NAME_WIDTH * fontScale }]}>
        <Caption>{name}</Caption>
      </View>
      <View style={[styles.track, isOver && styles.faded, { backgroundColor: tint }]}>
        <View
          testID="chance-bar"
          style={[styles.bar, { width: `${pct ?? 0}%`, backgroundColor }]}
        />
      </View>
      <Figure
        aria-label={isOver ? `${chance}, past` : undefined}
        size={FIGURE_SIZE}
        color={isWorthSeeing ? text : mutedText}
        style={[styles.figure, { minWidth: FIGURE_WIDTH * fontScale }]}
      >
        {chance}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  // With large text the name wraps, and leaves the bar some room.
  name: { maxWidth: '45%' },
  track: { flex: 1, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  faded: { opacity: 0.45 },
  figure: { textAlign: 'right' },
});
