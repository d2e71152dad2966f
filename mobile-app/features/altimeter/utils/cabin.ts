import { type Fix, isRecent, MINUTE_MS } from '@/features/shared';

/** Only an aircraft or a fast train goes faster, and its air may be pressurised. */
const CABIN_SPEED_MPS = 70;
const CABIN_MEMORY_MS = 10 * MINUTE_MS;

/** When a cabin's speed was last seen, or null once a slower fix has come. */
export function followCabin(cabinSeenTs: number | null, { ts, speedMps }: Fix): number | null {
  if (speedMps === null) return cabinSeenTs;
  return speedMps > CABIN_SPEED_MPS ? ts : null;
}

export const isInCabinAt = (cabinSeenTs: number | null, now: number) =>
  isRecent(cabinSeenTs, now, CABIN_MEMORY_MS);
