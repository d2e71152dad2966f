import { format } from 'date-fns/format';
import type { RootState } from '@/app/store-types';
import { selectAltitude } from '@/features/altimeter';
import { selectFix } from '@/features/position';
import { selectUnits } from '@/features/settings';
import {
  createAppSelector,
  DASH,
  formatAge,
  formatLength,
  formatNumber,
  selectNow,
  selectThisMinute,
  speedQuantity,
  temperatureQuantity,
  type TileText,
  type Units,
} from '@/features/shared';
import { describePlace, otherHeightM } from './utils/snapshot';
import { uvCategory } from './utils/uv';
import { selectIsStale, selectPersonalFeelsC, selectSnapshot } from './weather-slice';

export function selectPlaceText(state: RootState): string | null {
  const snapshot = selectSnapshot(state);
  return snapshot && describePlace(snapshot, selectFix(state), selectUnits(state));
}

const selectTodayText = createAppSelector([selectThisMinute], (now) => format(now, 'EEE d MMMM'));

export const selectPlaceOrDate = (state: RootState) =>
  selectPlaceText(state) ?? selectTodayText(state);

/** How old the snapshot is, and its height if the user has left that far behind. */
export function selectUpdatedText(state: RootState): string | null {
  const snapshot = selectSnapshot(state);
  if (!snapshot) return null;

  const updated = `Updated ${formatAge(snapshot.fetchedAt, selectNow(state))}`;
  const heightM = otherHeightM(snapshot, selectAltitude(state)?.altitudeM ?? null);
  if (heightM === null) return updated;
  return `${updated}, for a height of ${formatLength(heightM, selectUnits(state))}`;
}

interface Measure {
  label: string;
  select: (state: RootState) => number | null | undefined;
  write: (value: number, units: Units) => Pick<TileText, 'value' | 'unit'>;
}

const tileOf =
  ({ label, select, write }: Measure) =>
  (state: RootState): TileText => {
    if (!selectSnapshot(state)) return { label, value: DASH, caption: 'No data yet' };

    const value = select(state) ?? null;
    if (value === null) return { label, value: DASH, caption: 'Not in the forecast' };

    return { label, ...write(value, selectUnits(state)), isStale: selectIsStale(state) };
  };

/** The Weather screen's tiles. It gives their age once, above them. */
export const WEATHER_TILES = {
  temperature: tileOf({
    label: 'Air temperature',
    select: (state) => selectSnapshot(state)?.tempC,
    write: temperatureQuantity,
  }),
  feelsLike: tileOf({
    label: 'Feels like',
    select: (state) => selectSnapshot(state)?.feelsC,
    write: temperatureQuantity,
  }),
  personalFeelsLike: tileOf({
    label: 'Feels like, for you',
    select: selectPersonalFeelsC,
    write: temperatureQuantity,
  }),
  wind: tileOf({
    label: 'Wind',
    select: (state) => selectSnapshot(state)?.windMs,
    write: speedQuantity,
  }),
  humidity: tileOf({
    label: 'Humidity',
    select: (state) => selectSnapshot(state)?.humidity,
    write: (humidity) => ({ value: `${formatNumber(humidity)}%` }),
  }),
  uv: tileOf({
    label: 'UV index',
    select: (state) => selectSnapshot(state)?.uvi,
    write: (uvi) => ({ value: formatNumber(uvi), unit: uvCategory(uvi) }),
  }),
};

/** In a dashboard slot a tile stands alone, so it gives its own age. */
const withAge =
  (selectTile: (state: RootState) => TileText) =>
  (state: RootState): TileText => {
    const tile = selectTile(state);
    return { ...tile, caption: tile.caption ?? selectUpdatedText(state) ?? undefined };
  };

export const selectFeelsLikeTile = withAge(WEATHER_TILES.feelsLike);

export const selectUvTile = withAge(WEATHER_TILES.uv);
