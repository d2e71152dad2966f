import { useState } from 'react';
import { selectIsPro } from '@/features/pro';
import { Button } from '@/features/shared/components/button';
import { Footnote } from '@/features/shared/components/footnote';
import { Row } from '@/features/shared/components/row';
import { LiveTile } from '@/features/shared/components/tile';
import { showToast } from '@/features/shared/components/toast';
import { useAppDispatch, useAppSelector } from '@/features/shared/hooks/use-store';
import { refreshWeather } from '../services/weather-service';
import { selectSnapshot } from '../weather-slice';
import {
  selectFeelsLikeTile,
  selectHumidityTile,
  selectPersonalFeelsTile,
  selectPlaceText,
  selectUvTile,
  selectWindTile,
} from '../weather-texts';

const MESSAGES = {
  refreshed: 'Weather is up to date',
  noPosition: 'Weather needs your position.',
  failed: 'Weather needs a connection.',
};

export function WeatherTiles() {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const place = useAppSelector((state) => selectSnapshot(state) && selectPlaceText(state));
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    showToast(MESSAGES[await dispatch(refreshWeather())]);
    setIsRefreshing(false);
  }

  return (
    <>
      <Footnote>
        {place === null
          ? 'Weather comes once Hypso has a position and a connection.'
          : `${place}. A forecast, not a measurement.`}
      </Footnote>
      <Row>
        <LiveTile select={selectFeelsLikeTile} />
        <LiveTile select={selectWindTile} />
        <LiveTile select={selectHumidityTile} />
        <LiveTile select={selectUvTile} />
        {isPro && <LiveTile select={selectPersonalFeelsTile} />}
      </Row>
      <Button
        kind="tonal"
        icon="refresh"
        label="Refresh"
        isDisabled={isRefreshing}
        onPress={() => void refresh()}
      />
    </>
  );
}
