import type { Finding } from '@/features/alerts';
import { distanceBetweenM } from '@/features/position';
import { formatNumber, formatSpeed, HOUR_MS, type Units } from '@/features/shared';
import type { WeatherSnapshot } from './snapshot';

const STRONG_WIND_MPS = 14;
const STRONG_UV_INDEX = 8;
const HUMIDITY_SHIFT_POINTS = 25;
const HUMIDITY_WINDOW_MS = 3 * HOUR_MS;
const SAME_AREA_M = 10_000;

// Each alert goes by the figure that the screen shows, so a UV index of 7.6 counts as 8.

export function findStrongWind({ windMs }: WeatherSnapshot, units: Units): Finding | null {
  if (windMs === null) return null;

  const shown = formatSpeed(windMs, units);
  const isStrong = windMs >= STRONG_WIND_MPS || shown === formatSpeed(STRONG_WIND_MPS, units);
  if (!isStrong) return null;
  return { value: windMs, message: `Wind is ${shown}. Take care on ridges and open ground.` };
}

export function findStrongUv({ uvi }: WeatherSnapshot): Finding | null {
  if (uvi === null || Math.round(uvi) < STRONG_UV_INDEX) return null;
  return { value: uvi, message: `The UV index is ${formatNumber(uvi)}. Cover your skin and eyes.` };
}

function humidityRise(from: WeatherSnapshot, to: WeatherSnapshot): number {
  if (from.humidity === null || to.humidity === null) return 0;
  return Math.round(to.humidity) - Math.round(from.humidity);
}

export const inHumidityWindow = (earlier: WeatherSnapshot[], { fetchedAt }: WeatherSnapshot) =>
  earlier.filter(
    (other) => other.fetchedAt <= fetchedAt && fetchedAt - other.fetchedAt <= HUMIDITY_WINDOW_MS,
  );

export function findHumidityShift(
  latest: WeatherSnapshot,
  earlier: WeatherSnapshot[],
): Finding | null {
  const before = inHumidityWindow(earlier, latest).find(
    (other) =>
      Math.abs(humidityRise(other, latest)) >= HUMIDITY_SHIFT_POINTS &&
      distanceBetweenM(other, latest) <= SAME_AREA_M,
  );
  if (!before) return null;

  const shift = humidityRise(before, latest);
  const change = `${shift > 0 ? 'rose' : 'fell'} ${formatNumber(Math.abs(shift))} points`;
  return { value: shift, message: `Humidity ${change} within 3 h. The weather may be changing.` };
}
