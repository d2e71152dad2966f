import { z } from 'zod';
import { isVague, type Reading } from '@/features/altimeter';
import type { Fix } from '@/features/shared';
import { climbSchema, followClimb } from './climb';
import type { Session } from './session';
import { extendTrail, isAdvancing, isUsable, trailSchema } from './trail';

/** The working state behind a session's totals. A pause starts it afresh. */
export const progressSchema = z.object({
  countedToTs: z.number(),
  trail: trailSchema.nullable(),
  climb: climbSchema.nullable(),
});

export interface Hike {
  session: Session;
  progress: z.infer<typeof progressSchema>;
}

export const freshProgress = (now: number): Hike['progress'] => ({
  countedToTs: now,
  trail: null,
  climb: null,
});

/** Counts one sample into a running hike. `fix` is null unless the sample is a fix. */
export function advanceHike(
  hike: Hike,
  now: number,
  reading: Reading | null,
  fix: Fix | null,
): Hike {
  const session = { ...hike.session };
  const progress = { ...hike.progress, countedToTs: now };
  session.elapsedMs += Math.max(0, now - hike.progress.countedToTs);

  if (fix && isUsable(fix, now)) {
    const { trail, addedM, untrackedMs = 0 } = extendTrail(progress.trail, fix);
    progress.trail = trail;
    session.distanceM += addedM;
    session.untrackedMs += untrackedMs;
  }
  if (reading && !isVague(reading)) {
    const { climb, gainedM } = followClimb(
      progress.climb,
      reading,
      isAdvancing(progress.trail, now),
    );
    progress.climb = climb;
    session.gainM += gainedM;
  }
  return { session, progress };
}
