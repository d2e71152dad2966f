import type { Finding } from '@/features/alerts';
import { distanceBetweenM } from '@/features/position';
import { formatNumber, formatSpeed, HOUR_MS, type Units } from '@/features/shared';
import type { WeatherSnapshot } from './snapshot';

const STRONG_WIND_MPS = 14;
const STRONG_UV_INDEX = 8;
const HUMIDITY_SHIFT_POINTS = 25;
const HUMIDITY_WINDOW_MS = 3 * HOUR_MS;
const SAME_AREA_M = 10_000;

export function findStrongWind({ windMs }: WeatherSnapshot, units: Units): Finding | null {
  if (windMs === null || windMs < STRONG_WIND_MPS) return null;
  return {
    value: windMs,
    message: `Wind is ${formatSpeed(windMs, units)}. Take care on ridges and open ground.`,
  };
}

export function findStrongUv({ uvi }: WeatherSnapshot): Finding | null {
  if (uvi === null || uvi < STRONG_UV_INDEX) return null;
  return { value: uvi, message: `The UV index is ${formatNumber(uvi)}. Cover your skin and eyes.` };
}

export const inHumidityWindow = (earlier: WeatherSnapshot[], { fetchedAt }: WeatherSnapshot) =>
  earlier.filter(
    (other) => other.fetchedAt <= fetchedAt && fetchedAt - other.fetchedAt <= HUMIDITY_WINDOW_MS,
  );

export function findHumidityShift(
  latest: WeatherSnapshot,
  earlier: WeatherSnapshot[],
): Finding | null {
  const shift = inHumidityWindow(earlier, latest)
    .filter((other) => distanceBetweenM(other, latest) <= SAME_AREA_M)
    .map(({ humidity }) =>
      humidity === null || latest.humidity === null ? 0 : latest.humidity - humidity,
    )
    .find((points) => Math.abs(points) >= HUMIDITY_SHIFT_POINTS);
  if (shift === undefined) return null;

  const change = `${shift > 0 ? 'rose' : 'fell'} ${formatNumber(Math.abs(shift))} points`;
  return { value: shift, message: `Humidity ${change} within 3 h. The weather may be changing.` };
}
