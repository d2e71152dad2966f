import { type Coordinates, toRadians } from '@/features/shared';

const EARTH_RADIUS_M = 6_371_000;

/** The great-circle distance, by the haversine formula. */
export function distanceBetweenM(from: Coordinates, to: Coordinates): number {
  const north = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const east = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(north + narrowing * east)));
}

/** As "46.5582, -7.9811", which map apps accept when pasted. */
export function formatDecimal({ lat, lon }: Coordinates): string {
  // Rounding first keeps "-0.0000" from showing.
  return [lat, lon].map((degrees) => Number(degrees.toFixed(4)).toFixed(4)).join(', ');
}

function formatAngle(degrees: number, positive: string, negative: string): string {
  // Rounded before it is split, so that 59.96″ carries into the minutes.
  const tenthsOfSeconds = Math.round(Math.abs(degrees) * 36_000);
  const whole = Math.floor(tenthsOfSeconds / 36_000);
  const minutes = String(Math.floor(tenthsOfSeconds / 600) % 60).padStart(2, '0');
  const seconds = ((tenthsOfSeconds % 600) / 10).toFixed(1).padStart(4, '0');
  return `${whole}°${minutes}′${seconds}″${degrees < 0 ? negative : positive}`;
}

export const formatDms = ({ lat, lon }: Coordinates) =>
  `${formatAngle(lat, 'N', 'S')} ${formatAngle(lon, 'E', 'W')}`;
