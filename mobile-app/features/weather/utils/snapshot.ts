import { z } from 'zod';
import { distanceBetweenM } from '@/features/position';
import {
  type Coordinates,
  formatDistance,
  HOUR_MS,
  isRecent,
  MINUTE_MS,
  type Units,
} from '@/features/shared';

const measure = z.number().nullable();

/** Null is a value that the forecast did not have. */
export const snapshotSchema = z.object({
  fetchedAt: z.number(),
  lat: z.number(),
  lon: z.number(),
  tempC: measure,
  feelsC: measure,
  humidity: measure,
  windMs: measure,
  uvi: measure,
  precipMm: measure.default(null),
  placeName: z.string().nullable(),
});

export type WeatherSnapshot = z.infer<typeof snapshotSchema>;

const STALE_AFTER_MS = 3 * HOUR_MS;
const REFRESH_AFTER_MS = 30 * MINUTE_MS;
const ELSEWHERE_M = 2000;

export const isStale = ({ fetchedAt }: WeatherSnapshot, now: number) =>
  !isRecent(fetchedAt, now, STALE_AFTER_MS);

export const needsRefresh = (snapshot: WeatherSnapshot | null, here: Coordinates, now: number) =>
  !snapshot ||
  !isRecent(snapshot.fetchedAt, now, REFRESH_AFTER_MS) ||
  distanceBetweenM(snapshot, here) > ELSEWHERE_M;

/** Where the user is, as "Grindelwald" or "5 km from Grindelwald". Null with no place nearby. */
export function describePlace(
  snapshot: WeatherSnapshot,
  here: Coordinates | null,
  units: Units,
): string | null {
  if (snapshot.placeName === null) return null;

  const distanceM = here ? distanceBetweenM(snapshot, here) : 0;
  return distanceM > ELSEWHERE_M
    ? `${formatDistance(distanceM, units, 0)} from ${snapshot.placeName}`
    : snapshot.placeName;
}
