import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { Panel } from '@/features/shared/components/panel';
import { Body, Caption, Label } from '@/features/shared/components/text';
import type { DayText } from '../glow-texts';
import { ChanceBar } from './chance-bar';

export function DayCard({ title, tag, chances, advice, reason }: DayText) {
  return (
    <Panel accessible testID="glow-day">
      <View style={styles.heading}>
        <Text variant="titleMedium" style={styles.title}>
          {title}
        </Text>
        {tag !== null && <Label>{tag}</Label>}
      </View>
      <View style={styles.chances}>
        {chances.map((chance) => (
          <ChanceBar key={chance.name} {...chance} />
        ))}
      </View>
      {advice !== undefined && (
        <View>
          <Body>{advice}</Body>
          {reason !== undefined && <Caption>{reason}</Caption>}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.s },
  title: { flex: 1, fontWeight: '700' },
  chances: { gap: SPACE.xs },
});
