import { type AxiosInstance, HttpStatusCode } from 'axios';
import { z } from 'zod';
import { isoTime } from '@/features/shared';
import { forecastSchema, type GlowForecast } from '../utils/forecast';

const ANSWERING_STATUSES: number[] = [HttpStatusCode.Ok, HttpStatusCode.NotFound];

const answerSchema = z.union([
  forecastSchema.extend({ fetchedAt: isoTime }),
  z.object({ error: z.literal('unknown_place') }).transform(() => null),
]);

/** Resolves to null when the backend knows no such place. */
export async function getGlowForecast(
  backend: AxiosInstance,
  query: string,
): Promise<GlowForecast | null> {
  const { data } = await backend.get<unknown>('/glow', {
    params: { q: query },
    validateStatus: (status) => ANSWERING_STATUSES.includes(status),
  });
  return answerSchema.parse(data);
}
