import { selectIsPro } from '@/features/pro';
import { Row } from '@/features/shared/components/row';
import { LiveTile } from '@/features/shared/components/tile';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { WEATHER_TILES } from '../weather-texts';

export function WeatherTiles() {
  const isPro = useAppSelector(selectIsPro);
  return (
    <>
      <LiveTile isLarge select={WEATHER_TILES.temperature} />
      <Row>
        <LiveTile select={WEATHER_TILES.feelsLike} />
        <LiveTile select={WEATHER_TILES.wind} />
        <LiveTile select={WEATHER_TILES.humidity} />
        <LiveTile select={WEATHER_TILES.uv} />
        {isPro && <LiveTile select={WEATHER_TILES.personalFeelsLike} />}
      </Row>
    </>
  );
}
