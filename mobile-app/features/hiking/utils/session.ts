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

export const sessionSchema = z.object({
  id: z.string(),
  activity: activitySchema,
  startTs: z.number(),
  endTs: z.number().nullable(),
  state: z.enum(['running', 'paused', 'ended']),
  distanceM: z.number(),
  gainM: z.number(),
  /** Without the pauses. */
  elapsedMs: z.number(),
  /** The part of that spent in long gaps of GPS, whose distance is unknown. */
  untrackedMs: z.number(),
});

export type Session = z.infer<typeof sessionSchema>;

export const averageSpeedMps = ({ distanceM, elapsedMs, untrackedMs }: Session) =>
  elapsedMs > untrackedMs ? distanceM / ((elapsedMs - untrackedMs) / SECOND_MS) : null;

/** As "1:05:09". */
export function formatElapsed(elapsedMs: number): string {
  const twoDigits = (unitMs: number) =>
    String(Math.floor(elapsedMs / unitMs) % 60).padStart(2, '0');
  return `${Math.floor(elapsedMs / HOUR_MS)}:${twoDigits(MINUTE_MS)}:${twoDigits(SECOND_MS)}`;
}
