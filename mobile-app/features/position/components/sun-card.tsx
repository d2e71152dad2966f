import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { FIGURE_SIZE } from '@/constants/typography';
import { Figure } from '@/features/shared/components/figure';
import { Panel } from '@/features/shared/components/panel';
import { Caption } from '@/features/shared/components/text';
import { usePalette } from '@/features/shared/hooks/use-palette';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectSunTexts } from '../position-texts';

export function SunCard() {
  const { primary } = usePalette();
  const { sunrise, sunset, caption } = useAppSelector(selectSunTexts);
  const events = [
    { name: 'Sunrise', icon: 'weather-sunset-up', time: sunrise },
    { name: 'Sunset', icon: 'weather-sunset-down', time: sunset },
  ];

  return (
    <Panel padding="tight" style={styles.card}>
      {events.map(({ name, icon, time }) => (
        <View key={name} accessible aria-label={`${name} ${time}`} style={styles.event}>
          <Icon source={icon} size={20} color={primary} />
          <Figure size={FIGURE_SIZE.small}>{time}</Figure>
        </View>
      ))}
      <Caption>{caption}</Caption>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.m },
  event: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 2,
  },
});
