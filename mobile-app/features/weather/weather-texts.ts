import { format } from 'date-fns/format';
import type { RootState } from '@/app/store-types';
import { selectFix } from '@/features/position';
import { selectUnits } from '@/features/settings';
import {
  createAppSelector,
  DASH,
  formatAge,
  formatNumber,
  speedQuantity,
  temperatureQuantity,
  selectNow,
  startOfMinute,
  type TileText,
  type Units,
} from '@/features/shared';
import { describePlace, isStale } from './utils/snapshot';
import { uvCategory } from './utils/uv';
import { selectPersonalFeelsC, selectSnapshot } from './weather-slice';

export function selectPlaceText(state: RootState): string | null {
  const snapshot = selectSnapshot(state);
  return snapshot && describePlace(snapshot, selectFix(state), selectUnits(state));
}

const selectTodayText = createAppSelector([(state) => startOfMinute(selectNow(state))], (now) =>
  format(now, 'EEE d MMMM'),
);

export const selectPlaceOrDate = (state: RootState) =>
  selectPlaceText(state) ?? selectTodayText(state);

const weatherTile =
  (
    label: string,
    select: (state: RootState) => number | null | undefined,
    write: (value: number, units: Units) => Pick<TileText, 'value' | 'unit'>,
  ) =>
  (state: RootState): TileText => {
    const snapshot = selectSnapshot(state);
    if (!snapshot) return { label, value: DASH, caption: 'No data yet' };

    const value = select(state) ?? null;
    if (value === null) return { label, value: DASH, caption: 'Not in the forecast' };

    const now = selectNow(state);
    return {
      label,
      ...write(value, selectUnits(state)),
      caption: `Updated ${formatAge(snapshot.fetchedAt, now)}`,
      isStale: isStale(snapshot, now),
    };
  };

export const selectFeelsLikeTile = weatherTile(
  'Feels like',
  (state) => selectSnapshot(state)?.feelsC,
  temperatureQuantity,
);

export const selectPersonalFeelsTile = weatherTile(
  'Feels like, for you',
  selectPersonalFeelsC,
  temperatureQuantity,
);

export const selectWindTile = weatherTile(
  'Wind',
  (state) => selectSnapshot(state)?.windMs,
  speedQuantity,
);

export const selectHumidityTile = weatherTile(
  'Humidity',
  (state) => selectSnapshot(state)?.humidity,
  (humidity) => ({ value: `${formatNumber(humidity)}%` }),
);

export const selectUvTile = weatherTile(
  'UV index',
  (state) => selectSnapshot(state)?.uvi,
  (uvi) => ({ value: formatNumber(uvi), unit: uvCategory(uvi) }),
);
