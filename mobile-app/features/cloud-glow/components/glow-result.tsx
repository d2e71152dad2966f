import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { selectUnits } from '@/features/settings';
import { formatDateTime, formatLength } from '@/features/shared';
import { Footnote } from '@/features/shared/components/footnote';
import { Caption } from '@/features/shared/components/text';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectLastGlow } from '../glow-slice';
import { DayCard } from './day-card';

export function GlowResult() {
  const units = useAppSelector(selectUnits);
  const last = useAppSelector(selectLastGlow);
  if (!last) {
    return (
      <Footnote>
        Search for a place to see a week’s chances of standing above the clouds, and of a glowing
        sunrise or sunset.
      </Footnote>
    );
  }

  const { destination, region, country, elevationM, fetchedAt, days } = last.forecast;
  return (
    <>
      <View style={styles.heading}>
        <Text variant="headlineSmall" role="heading">
          {destination}
        </Text>
        <Caption>
          {[region, country, elevationM !== null && formatLength(elevationM, units)]
            .filter(Boolean)
            .join(' · ')}
        </Caption>
        <Caption>Forecast from {formatDateTime(fetchedAt, units)}</Caption>
      </View>
      {days.map((day) => (
        <DayCard key={day.date} day={day} />
      ))}
      <Footnote>
        The percentages are Hypso’s estimates from a forecast, and weaken after a day or two. A dash
        means that data is missing. Times are local to the place.
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
