import { z } from 'zod';

export const LONGEST_QUERY = 100;

/** Null where the forecast had no data. */
const chance = z.number().min(0).max(100).nullable();

const daySchema = z.object({
  date: z.iso.date(),
  seaCloudsPct: chance,
  sunriseGlowPct: chance,
  sunsetGlowPct: chance,
  /** On the destination's clock. */
  bestTime: z.string().nullable(),
  summary: z.string(),
});

export const forecastSchema = z.object({
  destination: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  elevationM: z.number().nullable(),
  lat: z.number(),
  lon: z.number(),
  fetchedAt: z.number(),
  days: z.array(daySchema).length(7),
});

export type GlowDay = z.infer<typeof daySchema>;
export type GlowForecast = z.infer<typeof forecastSchema>;
