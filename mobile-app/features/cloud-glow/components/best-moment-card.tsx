import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { FIGURE_SIZE } from '@/constants/typography';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Body, Caption, Label } from '@/features/shared/components/text';
import { usePalette } from '@/features/shared/hooks/use-palette';
import type { BestMomentText } from '../glow-texts';
import type { Sight } from '../utils/forecast';

const ICONS: Record<Sight, string> = {
  seaOfClouds: 'weather-fog',
  sunrise: 'weather-sunset-up',
  sunset: 'weather-sunset-down',
};

export function BestMomentCard({ sight, name, pct, when, summary }: BestMomentText) {
  const { tint, contour, primary } = usePalette();
  return (
    <Panel accessible testID="best-moment" style={{ backgroundColor: tint, borderColor: contour }}>
      <View>
        <Label>Best chance this week</Label>
        <View style={styles.chance}>
          <Figure size={FIGURE_SIZE.large}>{pct}%</Figure>
          <Icon source={ICONS[sight]} size={FIGURE_SIZE.large} color={primary} />
        </View>
        <Text variant="titleLarge" style={styles.name}>
          {name}
        </Text>
        <Body>{when}</Body>
      </View>
      <Caption>{summary}</Caption>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chance: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  name: { fontWeight: '700' },
});
