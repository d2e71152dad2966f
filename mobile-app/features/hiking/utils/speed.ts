import { MINUTE_MS, SECOND_MS } from '@/features/shared';
import { PACE_WINDOW_MS, type Trail } from './trail';

/** A stride that lies partly in the span counts for that part of its length. */
function speedBetweenMps({ strides }: Trail, sinceTs: number, untilTs: number): number {
  let coveredM = 0;
  for (const { fromTs, toTs, lengthM } of strides) {
    const overlapMs = Math.max(0, Math.min(toTs, untilTs) - Math.max(fromTs, sinceTs));
    coveredM += (lengthM * overlapMs) / (toTs - fromTs);
  }
  return coveredM / ((untilTs - sinceTs) / SECOND_MS);
}

/** The speed by distance covered, up to the last fix. Null until the trail is that long. */
export function recentSpeedMps(trail: Trail, windowMs: number): number | null {
  const sinceTs = trail.lastFix.ts - windowMs;
  return trail.setOffTs > sinceTs ? null : speedBetweenMps(trail, sinceTs, trail.lastFix.ts);
}

export const speedsByMinuteMps = (trail: Trail) =>
  Array.from({ length: PACE_WINDOW_MS / MINUTE_MS }, (_, minutesAgo) => {
    const untilTs = trail.lastFix.ts - minutesAgo * MINUTE_MS;
    return speedBetweenMps(trail, untilTs - MINUTE_MS, untilTs);
  });
