import { z } from 'zod';
import type { Height } from '@/features/altimeter';
import { type Fix, HOUR_MS, MINUTE_MS } from '@/features/shared';
import { canFollow, climbSchema, followClimb, NEW_CLIMB } from './climb';
import type { Totals } from './hike';
import { canExtend, extendTrail, isAdvancing, LONGEST_GAP_MS, trailSchema } from './trail';

/** The working state behind a hike's totals. */
export const progressSchema = z.object({
  countedToTs: z.number(),
  /** The last long step of the clock that was counted as time. */
  leapMs: z.number(),
  /** It is taken back if the next fix shows a ride. */
  gainSinceFixM: z.number(),
  trail: trailSchema.nullable(),
  climb: climbSchema,
});

/** All that has been counted of a hike. */
export type Tally = Totals & z.infer<typeof progressSchema>;

/** What a hike counts of one moment. */
export interface HikeSample {
  ts: number;
  fix?: Fix;
  height?: Height;
  /** The app was dead for long before this moment. A late batch may yet fill that time. */
  endsOutage?: boolean;
}

/** No hike goes on through a longer silence. The phone was off, or its clock was changed. */
export const LONGEST_SILENCE_MS = 12 * HOUR_MS;

export const newProgress = (now: number): z.infer<typeof progressSchema> => ({
  countedToTs: now,
  leapMs: 0,
  gainSinceFixM: 0,
  trail: null,
  climb: NEW_CLIMB,
});

/** Counts nothing of the way to `now`. A rise that is still too small to count is kept. */
export const skipTo = (tally: Tally, now: number): Tally => ({
  ...tally,
  ...newProgress(now),
  climb: { ...tally.climb, last: null },
});

/** All time is untracked until a fix shows that it was spent on foot. */
const addTime = (tally: Tally, addedMs: number): Tally => ({
  ...tally,
  elapsedMs: tally.elapsedMs + addedMs,
  untrackedMs: tally.untrackedMs + addedMs,
});

/** A clock that goes back as far as it leapt was wrong in between, so that leap was no time. */
export function afterClockSetBack(tally: Tally, now: number): Tally {
  const undoesLeap = Math.abs(tally.countedToTs - now - tally.leapMs) < MINUTE_MS;
  return skipTo(undoesLeap ? addTime(tally, -tally.leapMs) : tally, now);
}

function countTime(tally: Tally, { ts, endsOutage }: HikeSample): Tally {
  const stepMs = ts - tally.countedToTs;
  if (stepMs <= 0) return tally;

  if (endsOutage && stepMs > LONGEST_GAP_MS) {
    return { ...tally, countedToTs: ts, unrecordedMs: tally.unrecordedMs + stepMs };
  }
  if (stepMs > LONGEST_SILENCE_MS) return skipTo(tally, ts);

  const leapMs = stepMs > MINUTE_MS ? stepMs : tally.leapMs;
  return { ...addTime(tally, stepMs), countedToTs: ts, leapMs };
}

function countFix(tally: Tally, { fix }: HikeSample): Tally {
  if (!fix || !canExtend(tally.trail, fix)) return tally;

  const { trail, travel, addedM } = extendTrail(tally.trail, fix);
  const counted = { ...tally, trail, distanceM: tally.distanceM + addedM, gainSinceFixM: 0 };
  if (travel === 'onFoot' && tally.trail) counted.untrackedMs -= fix.ts - tally.trail.lastFix.ts;
  if (travel === 'ride') {
    counted.gainM -= tally.gainSinceFixM;
    counted.climb = NEW_CLIMB;
  }
  return counted;
}

function countHeight(tally: Tally, { height }: HikeSample): Tally {
  if (!height || !canFollow(tally.climb, height)) return tally;

  const { climb, gainedM } = followClimb(tally.climb, height, isAdvancing(tally.trail, height.ts));
  return {
    ...tally,
    climb,
    gainM: tally.gainM + gainedM,
    gainSinceFixM: tally.gainSinceFixM + gainedM,
  };
}

/** Whatever in the sample is no newer than what has been counted is left out. */
export function countSample(tally: Tally, sample: HikeSample): Tally {
  const timed = countTime(tally, sample);
  const placed = countFix(timed, sample);
  return countHeight(placed, sample);
}
