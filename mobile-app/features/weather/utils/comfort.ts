import { z } from 'zod';
import type { Profile } from '@/features/settings';

export const RATINGS = [-2, -1, 0, 1, 2] as const;

export const comfortEntrySchema = z.object({
  id: z.string(),
  ts: z.number(),
  feelsC: z.number(),
  rating: z.literal(RATINGS),
});

export type ComfortEntry = z.infer<typeof comfortEntrySchema>;

export const RATING_NAMES: Record<ComfortEntry['rating'], string> = {
  [-2]: 'Cold',
  [-1]: 'Cool',
  0: 'Just right',
  1: 'Warm',
  2: 'Hot',
};

const DEGREES_PER_STEP_C = 1.5;
const WARM_FROM_C = 15;

// The trend sets the latest entries against the ones before them.
const TREND_ENTRIES = 3;
const TREND_STEPS = 0.5;

const meanRating = (entries: ComfortEntry[]) =>
  entries.reduce((sum, { rating }) => sum + rating, 0) / entries.length;

const isWarm = (feelsC: number) => feelsC >= WARM_FROM_C;

/** How someone takes the heat says nothing of how they take the cold, so each has its own offset. */
export function personalFeelsC(
  feelsC: number,
  profile: Pick<Profile, 'coldTolerance' | 'heatTolerance'>,
  entries: ComfortEntry[],
): number {
  const likeNow = entries.filter((entry) => isWarm(entry.feelsC) === isWarm(feelsC));
  const stepsByTolerance = isWarm(feelsC) ? -profile.heatTolerance : profile.coldTolerance;
  const steps = likeNow.length > 0 ? meanRating(likeNow) : stepsByTolerance;
  return feelsC + DEGREES_PER_STEP_C * steps;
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
