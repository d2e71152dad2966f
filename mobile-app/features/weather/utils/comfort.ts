import { z } from 'zod';
import type { Profile } from '@/features/settings';

export const comfortEntrySchema = z.object({
  id: z.string(),
  ts: z.number(),
  feelsC: z.number(),
  /** From −2, cold, to 2, hot. */
  rating: z.int().min(-2).max(2),
});

export type ComfortEntry = z.infer<typeof comfortEntrySchema>;

export const RATINGS = [
  { value: -2, label: 'Cold' },
  { value: -1, label: 'Cool' },
  { value: 0, label: 'Just right' },
  { value: 1, label: 'Warm' },
  { value: 2, label: 'Hot' },
];

const DEGREES_PER_STEP_C = 1.5;
const WARM_FROM_C = 15;

// The trend sets the latest entries against the ones before them.
const TREND_ENTRIES = 3;
const TREND_STEPS = 0.5;

const meanRating = (entries: ComfortEntry[]) =>
  entries.reduce((sum, { rating }) => sum + rating, 0) / entries.length;

export function personalFeelsC(
  feelsC: number,
  profile: Pick<Profile, 'coldTolerance' | 'heatTolerance'>,
  entries: ComfortEntry[],
): number {
  const byTolerance = feelsC < WARM_FROM_C ? profile.coldTolerance : -profile.heatTolerance;
  return feelsC + DEGREES_PER_STEP_C * (entries.length > 0 ? meanRating(entries) : byTolerance);
}

/** Takes the entries newest first. */
export function describeComfortTrend(entries: ComfortEntry[]): string {
  if (entries.length < 2 * TREND_ENTRIES) {
    return `A trend shows after ${2 * TREND_ENTRIES} entries.`;
  }

  const steps =
    meanRating(entries.slice(0, TREND_ENTRIES)) - meanRating(entries.slice(TREND_ENTRIES));
  if (Math.abs(steps) < TREND_STEPS) return 'Lately you feel much as you did before.';
  return `Lately you feel ${steps > 0 ? 'warmer' : 'colder'} than you did before.`;
}
