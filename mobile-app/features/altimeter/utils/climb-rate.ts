import { MINUTE_MS, SECOND_MS } from '@/features/shared';
import type { Height } from './reading';
import { pressureRiseM, riseBetweenM } from './rise';

const SPAN = { shortestMs: 3 * MINUTE_MS, longestMs: 20 * MINUTE_MS };

/** 100 m an hour. The weather can move the altitude by half of that. */
const SLOWEST_CLIMB_MPS = 100 / 3600;

/** How fast the user has gone up in the last few minutes, or null unless that is surely a climb. */
export function climbRateMps(readings: Height[], here: Height): number | null {
  const start = readings.findLast(({ ts }) => here.ts - ts >= SPAN.shortestMs);
  if (!start || here.ts - start.ts > SPAN.longestMs) return null;

  const seconds = (here.ts - start.ts) / SECOND_MS;
  const riseM = riseBetweenM(start, here);
  // A barometer vouches for a rise. GPS alone has to clear its own ±.
  const sureRiseM = pressureRiseM(start, here) ?? riseM - here.errorM;
  return Math.min(riseM, sureRiseM) / seconds >= SLOWEST_CLIMB_MPS ? riseM / seconds : null;
}
