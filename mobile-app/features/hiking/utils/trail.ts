import { z } from 'zod';
import { distanceBetweenM, GPS_QUIET_MS } from '@/features/position';
import { type Fix, isRecent, MINUTE_MS, SECOND_MS } from '@/features/shared';

const point = z.object({ ts: z.number(), lat: z.number(), lon: z.number() });

/** An unbroken stretch of fixes. Distance grows in strides too long to be GPS jitter. */
export const trailSchema = z.object({
  lastFix: point,
  /** Where the last stride ended. */
  anchor: point,
  /** The strides of the last few minutes. */
  strides: z.array(z.object({ fromTs: z.number(), toTs: z.number(), lengthM: z.number() })),
  /** When the user last moved at more than a crawl. */
  movedTs: z.number(),
  /** When the trail began, or its last long stop ended. */
  setOffTs: z.number(),
});

export type Trail = z.infer<typeof trailSchema>;

export const PACE_WINDOW_MS = 5 * MINUTE_MS;
export const LONG_STOP_MS = 10 * MINUTE_MS;

/** A longer gap is unknown: neither distance nor a stop. */
export const LONGEST_GAP_MS = 10 * MINUTE_MS;

const STOPPED_MS = 0.3;
const IMPOSSIBLE_MS = 50;
const USELESS_ACCURACY_M = 50;

// A stride must be longer when the reported speed does not confirm that the phone is moving.
const CONFIRMING_SPEED_MS = 0.5;
const CONFIRMED_STRIDE = { leastM: 8, timesAccuracy: 1.5 };
const UNCONFIRMED_STRIDE = { leastM: 15, timesAccuracy: 3 };

/** A watch may open with a fix that the phone took long ago, somewhere else. */
export const isUsable = ({ accuracyM, ts }: Fix, now: number) =>
  (accuracyM ?? 0) <= USELESS_ACCURACY_M && isRecent(ts, now, GPS_QUIET_MS);

function shortestStrideM({ speedMs, accuracyM }: Fix): number {
  const isConfirmed = speedMs !== null && speedMs >= CONFIRMING_SPEED_MS;
  const { leastM, timesAccuracy } = isConfirmed ? CONFIRMED_STRIDE : UNCONFIRMED_STRIDE;
  return Math.max(leastM, timesAccuracy * (accuracyM ?? 0));
}

function continues({ lastFix }: Trail, fix: Fix): boolean {
  const gapMs = fix.ts - lastFix.ts;
  const reachM = IMPOSSIBLE_MS * (gapMs / SECOND_MS);
  return gapMs > 0 && gapMs <= LONGEST_GAP_MS && distanceBetweenM(lastFix, fix) <= reachM;
}

export const stoppedForMs = ({ lastFix, movedTs }: Trail) => lastFix.ts - movedTs;

export function extendTrail(trail: Trail | null, fix: Fix): { trail: Trail; addedM: number } {
  const { ts, lat, lon } = fix;
  const here = { ts, lat, lon };
  if (!trail || !continues(trail, fix)) {
    return {
      trail: { lastFix: here, anchor: here, strides: [], movedTs: ts, setOffTs: ts },
      addedM: 0,
    };
  }

  const next = { ...trail, lastFix: here };
  const lengthM = distanceBetweenM(trail.anchor, here);
  if (lengthM < shortestStrideM(fix)) return { trail: next, addedM: 0 };

  const stride = { fromTs: trail.anchor.ts, toTs: ts, lengthM };
  next.anchor = here;
  next.strides = [
    ...trail.strides.filter(({ toTs }) => isRecent(toTs, ts, PACE_WINDOW_MS)),
    stride,
  ];

  if (lengthM >= STOPPED_MS * ((ts - stride.fromTs) / SECOND_MS)) {
    next.movedTs = ts;
    if (stoppedForMs(trail) >= LONG_STOP_MS) next.setOffTs = ts;
  }
  return { trail: next, addedM: lengthM };
}

function speedBetweenMs({ strides }: Trail, sinceTs: number, untilTs: number): number {
  let coveredM = 0;
  for (const { fromTs, toTs, lengthM } of strides) {
    const overlapMs = Math.max(0, Math.min(toTs, untilTs) - Math.max(fromTs, sinceTs));
    coveredM += (lengthM * overlapMs) / (toTs - fromTs);
  }
  return coveredM / ((untilTs - sinceTs) / SECOND_MS);
}

/** The speed by distance covered, up to the last fix. Null until the trail is that long. */
export function recentSpeedMs(trail: Trail, windowMs: number): number | null {
  const sinceTs = trail.lastFix.ts - windowMs;
  return trail.setOffTs > sinceTs ? null : speedBetweenMs(trail, sinceTs, trail.lastFix.ts);
}

export const speedsByMinuteMs = (trail: Trail) =>
  Array.from({ length: PACE_WINDOW_MS / MINUTE_MS }, (_, minutesAgo) => {
    const untilTs = trail.lastFix.ts - minutesAgo * MINUTE_MS;
    return speedBetweenMs(trail, untilTs - MINUTE_MS, untilTs);
  });

export const isAdvancing = (trail: Trail | null, now: number) =>
  isRecent(trail?.strides.at(-1)?.toTs, now, MINUTE_MS);
