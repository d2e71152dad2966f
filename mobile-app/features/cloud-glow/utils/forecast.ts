import { z } from 'zod';

export const LONGEST_QUERY = 100;

const percentage = z.number().min(0).max(100);

/** Null where the forecast had no data. */
const chance = percentage.nullable();

/** Written on the destination's clock, as in 2027-06-01T21:14:00+02:00. */
const localTime = z.iso.datetime({ offset: true });

/** One sight at its best time. */
const momentSchema = z.object({
  sight: z.enum(['seaOfClouds', 'sunrise', 'sunset']),
  pct: percentage,
  at: localTime,
  summary: z.string(),
});

// The optional fields are missing from a forecast that was saved in format 1.

const daySchema = z.object({
  date: z.iso.date(),
  endsAt: localTime.optional(),
  seaCloudsPct: chance,
  sunriseGlowPct: chance,
  sunsetGlowPct: chance,
  /** On the destination's clock. */
  bestTime: z.iso.time().nullable(),
  summary: z.string(),
  moments: z.array(momentSchema).optional(),
});

export const forecastSchema = z.object({
  destination: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  countryName: z.string().optional(),
  elevationM: z.number().nullable(),
  lat: z.number(),
  lon: z.number(),
  fetchedAt: z.number(),
  days: z.array(daySchema).length(7),
});

export type Moment = z.infer<typeof momentSchema>;
export type Sight = Moment['sight'];
export type GlowDay = z.infer<typeof daySchema>;
export type GlowForecast = z.infer<typeof forecastSchema>;
