import { Footnote } from '@/features/shared/components/footnote';
import { ListRow } from '@/features/shared/components/list-row';
import { Notice } from '@/features/shared/components/notice';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectRequestStatus } from '../weather-slice';
import { selectPlaceText, selectUpdatedText } from '../weather-texts';

/** Where and when the weather is from, or why there is none. */
export function WeatherStatus() {
  const place = useAppSelector(selectPlaceText);
  const updated = useAppSelector(selectUpdatedText);
  const isServiceDown = useAppSelector(selectRequestStatus) === 'serviceDown';
  const hasWeather = updated !== null;

  return (
    <>
      {isServiceDown && (
        <Notice
          title="The weather service is down"
          message="Nothing is wrong with your phone. Hypso will try again later."
        />
      )}
      {hasWeather && (
        <ListRow
          icon="map-marker-outline"
          title={place ?? 'No named place'}
          description={updated}
        />
      )}
      {!hasWeather && !isServiceDown && (
        <Footnote>Weather comes once Hypso has a position and a connection.</Footnote>
      )}
    </>
  );
}
