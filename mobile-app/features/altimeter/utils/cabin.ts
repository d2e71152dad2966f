import { type Fix, isRecent, MINUTE_MS } from '@/features/shared';
import { typicalErrorM } from './gps-error';

const CABIN_SPEED_MPS = 70;
const CABIN_GAP_M = 1000;
const CABIN_MEMORY_MS = 10 * MINUTE_MS;

/** A fix this vague can be far from the barometer on its own account. */
const VAGUE_FIX_M = 200;

/** Whether a fix shows a pressurised cabin, or null if it cannot tell. */
export function showsCabin(fix: Fix, baroAltM: number | null): boolean | null {
  const { speedMps, altitudeM } = fix;
  if (speedMps !== null && speedMps > CABIN_SPEED_MPS) return true;
  if (typicalErrorM(fix) > VAGUE_FIX_M) return null;
  if (altitudeM !== null && baroAltM !== null) return Math.abs(altitudeM - baroAltM) > CABIN_GAP_M;
  return speedMps === null ? null : false;
}

export const isInCabinAt = (cabinSeenTs: number | null, now: number) =>
  isRecent(cabinSeenTs, now, CABIN_MEMORY_MS);
