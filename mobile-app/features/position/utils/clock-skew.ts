import { type DeviceFix, SECOND_MS } from '@/features/shared';

export interface Arrival {
  fixTs: number;
  arrivedTs: number;
}

/** How far the phone's clock is ahead of the time in its fixes, which may be the satellites'. */
export interface ClockSkew {
  skewMs: number;
  last: Arrival | null;
}

const MOST_JITTER_MS = 2 * SECOND_MS;

/**
 * A fix that looks old is either from a cache, or fresh on a phone whose clock is fast. Fresh ones
 * arrive as far apart as they were taken, so their seeming age is the clock's error.
 */
export function learnSkew({ skewMs, last }: ClockSkew, arrival: Arrival): ClockSkew {
  if (!last) return { skewMs, last: arrival };

  const takenApartMs = arrival.fixTs - last.fixTs;
  const jitterMs = Math.abs(arrival.arrivedTs - last.arrivedTs - takenApartMs);
  const isFresh = jitterMs < Math.min(MOST_JITTER_MS, takenApartMs / 2);

  // The skew holds still through jitter, so that a fix which is delivered twice gets the same time.
  const seemingAgeMs = arrival.arrivedTs - arrival.fixTs;
  const hasChanged = isFresh && Math.abs(seemingAgeMs - skewMs) >= MOST_JITTER_MS;
  return { skewMs: hasChanged ? seemingAgeMs : skewMs, last: arrival };
}

/** Dates fixes by the phone's clock. None is from the future, whatever the skew is thought to be. */
export function onPhoneClock(fixes: DeviceFix[], skewMs: number, now: number): DeviceFix[] {
  const newestTs = fixes.at(-1)?.ts ?? now;
  const shiftMs = Math.min(skewMs, now - newestTs);
  return fixes.map((fix) => ({ ...fix, ts: fix.ts + shiftMs }));
}
