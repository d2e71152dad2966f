import { z } from 'zod';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/shared';

export const activitySchema = z.enum(['hiking', 'trekking', 'trailRunning', 'mountaineering']);

export type Activity = z.infer<typeof activitySchema>;

export const ACTIVITY_NAMES: Record<Activity, string> = {
  hiking: 'Hiking',
  trekking: 'Trekking',
  trailRunning: 'Trail running',
  mountaineering: 'Mountaineering',
};

const totalsSchema = z.object({
  distanceM: z.number(),
  gainM: z.number(),
  /** Without the pauses and the unrecorded time. */
  elapsedMs: z.number(),
  /** The part of that which GPS did not see spent on foot: its long gaps, and rides. */
  untrackedMs: z.number(),
  /** How long the app was dead while the hike was running. Short spells count as elapsed. */
  unrecordedMs: z.number(),
});

export type Totals = z.infer<typeof totalsSchema>;

export const NO_TOTALS: Totals = {
  distanceM: 0,
  gainM: 0,
  elapsedMs: 0,
  untrackedMs: 0,
  unrecordedMs: 0,
};

/** The totals alone, out of something that holds more. */
export function totalsOf({ distanceM, gainM, elapsedMs, untrackedMs, unrecordedMs }: Totals) {
  return { distanceM, gainM, elapsedMs, untrackedMs, unrecordedMs };
}

export const hikeSchema = totalsSchema.extend({
  id: z.string(),
  activity: activitySchema,
  startTs: z.number(),
  endTs: z.number().nullable(),
  state: z.enum(['running', 'paused', 'ended']),
});

export type Hike = z.infer<typeof hikeSchema>;

export function averageSpeedMps({ distanceM, elapsedMs, untrackedMs }: Totals): number | null {
  const onFootS = (elapsedMs - untrackedMs) / SECOND_MS;
  return onFootS > 0 ? distanceM / onFootS : null;
}

/** As "1:05:09". */
export function formatElapsed(elapsedMs: number): string {
  const twoDigits = (unitMs: number) =>
    String(Math.floor(elapsedMs / unitMs) % 60).padStart(2, '0');
  return `${Math.floor(elapsedMs / HOUR_MS)}:${twoDigits(MINUTE_MS)}:${twoDigits(SECOND_MS)}`;
}
