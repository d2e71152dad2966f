import { type AxiosInstance, isAxiosError } from 'axios';
import { clamp, type Coordinates, isoTime } from '@/features/shared';
import { snapshotSchema, type WeatherSnapshot } from '../utils/snapshot';

const ALTITUDE_STEP_M = 50;

// The backend refuses an altitude outside these.
const LOWEST_M = -500;
const HIGHEST_M = 9000;

const answerSchema = snapshotSchema.extend({ fetchedAt: isoTime });

const roughAltitudeM = (altitudeM: number) =>
  clamp(Math.round(altitudeM / ALTITUDE_STEP_M) * ALTITUDE_STEP_M, LOWEST_M, HIGHEST_M);

/** The position leaves the phone rounded to about a kilometre, and the altitude to 50 m. */
export async function getWeather(
  backend: AxiosInstance,
  { lat, lon }: Coordinates,
  altitudeM: number | null,
): Promise<WeatherSnapshot> {
  const altM = altitudeM === null ? undefined : roughAltitudeM(altitudeM);
  const params = { lat: lat.toFixed(2), lon: lon.toFixed(2), altM };
  const { data } = await backend.get<unknown>('/weather', { params });
  return { ...answerSchema.parse(data), altitudeM: altM ?? null };
}

/** Whether the backend was reached, and answered with an error. */
export const isServiceDown = (error: unknown) =>
  isAxiosError(error) && error.response !== undefined;
