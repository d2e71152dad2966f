import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { Footnote } from '@/features/shared/components/footnote';
import { Body, Caption } from '@/features/shared/components/text';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectForecastText } from '../glow-texts';
import { BestMomentCard } from './best-moment-card';
import { DayCard } from './day-card';
import { PlacesToTry } from './places-to-try';

export function GlowResult() {
  const forecast = useAppSelector(selectForecastText);
  if (!forecast) return <PlacesToTry />;

  const { destination, place, fetched, bestMoment, daysAhead, pastDays } = forecast;
  return (
    <>
      <View style={styles.heading}>
        <Text variant="headlineSmall" role="heading">
          {destination}
        </Text>
        <Caption>{place}</Caption>
        <Caption>{fetched}</Caption>
        {daysAhead.length === 0 && <Body>Every day of this forecast is past.</Body>}
      </View>
      {bestMoment && <BestMomentCard {...bestMoment} />}
      {[...daysAhead, ...pastDays].map((day) => (
        <DayCard key={day.title} {...day} />
      ))}
      <Footnote>
        The percentages are Hypso’s estimates from a forecast, and weaken after a day or two. A dash
        means that data is missing. Days and times are local to the place.
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
