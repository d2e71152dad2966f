import type { RootState } from '@/app/store-types';
import type { AlertRule, Finding } from '@/features/alerts';
import { selectUnits } from '@/features/settings';
import { isRecent, MINUTE_MS, selectNow } from '@/features/shared';
import type { WeatherSnapshot } from './utils/snapshot';
import { findHumidityShift, findStrongUv, findStrongWind } from './utils/weather-alerts';
import { selectFreshSnapshot } from './weather-slice';

/** A snapshot notifies as it arrives, and stays in the strip until it is stale. */
const weatherRule =
  (find: (snapshot: WeatherSnapshot, state: RootState) => Finding | null): AlertRule =>
  (state) => {
    const snapshot = selectFreshSnapshot(state);
    if (!snapshot) return 'unknown';

    const finding = find(snapshot, state);
    if (!finding) return 'clear';

    const hasJustArrived = isRecent(state.weather.arrivedTs, selectNow(state), MINUTE_MS);
    return hasJustArrived ? finding : { ...finding, news: 'old' };
  };

export const windRule = weatherRule((snapshot, state) =>
  findStrongWind(snapshot, selectUnits(state)),
);

export const uvRule = weatherRule(findStrongUv);

export const humidityRule = weatherRule((snapshot, state) =>
  findHumidityShift(snapshot, state.weather.snapshots),
);
