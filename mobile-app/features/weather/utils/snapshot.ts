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
  /** The height that was asked for. Null if the app did not know its altitude. */
  altitudeM: measure.default(null),
  tempC: measure,
  feelsC: measure,
  humidity: measure,
  windMs: measure,
  uvi: measure,
  precipMm: measure.default(null),
  placeName: z.string().nullable(),
});

export type WeatherSnapshot = z.infer<typeof snapshotSchema>;

export interface Whereabouts extends Coordinates {
  altitudeM: number | null;
}

const STALE_AFTER_MS = 3 * HOUR_MS;
const REFRESH_AFTER_MS = 30 * MINUTE_MS;
const ELSEWHERE_M = 2000;

// Air is about 1 °C colder for each 150 m of height.
const REFRESH_AFTER_HEIGHT_M = 150;
const OTHER_HEIGHT_M = 300;

export const isStale = ({ fetchedAt }: WeatherSnapshot, now: number) =>
  !isRecent(fetchedAt, now, STALE_AFTER_MS);

/** An unknown height counts as no difference. */
const heightBetweenM = (snapshot: WeatherSnapshot, altitudeM: number | null) =>
  snapshot.altitudeM === null || altitudeM === null ? 0 : Math.abs(snapshot.altitudeM - altitudeM);

export const needsRefresh = (snapshot: WeatherSnapshot | null, here: Whereabouts, now: number) =>
  !snapshot ||
  !isRecent(snapshot.fetchedAt, now, REFRESH_AFTER_MS) ||
  distanceBetweenM(snapshot, here) > ELSEWHERE_M ||
  heightBetweenM(snapshot, here.altitudeM) > REFRESH_AFTER_HEIGHT_M;

/** The snapshot's height if it is too far from this altitude to pass for it, or else null. */
export const otherHeightM = (snapshot: WeatherSnapshot, altitudeM: number | null) =>
  heightBetweenM(snapshot, altitudeM) > OTHER_HEIGHT_M ? snapshot.altitudeM : null;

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
