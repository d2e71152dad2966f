import type { AxiosInstance } from 'axios';
import { clamp, type Coordinates, isoTime } from '@/features/shared';
import { snapshotSchema, type WeatherSnapshot } from '../utils/snapshot';

const answerSchema = snapshotSchema.extend({ fetchedAt: isoTime });

/** The position leaves the phone rounded to about a kilometre, and the altitude to 50 m. */
export async function getWeather(
  backend: AxiosInstance,
  { lat, lon }: Coordinates,
  altitudeM: number | null,
): Promise<WeatherSnapshot> {
  const altM = altitudeM === null ? undefined : clamp(Math.round(altitudeM / 50) * 50, -500, 9000);
  const params = { lat: lat.toFixed(2), lon: lon.toFixed(2), altM };
  const { data } = await backend.get<unknown>('/weather', { params });
  return answerSchema.parse(data);
}
