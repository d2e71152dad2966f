import { type Fix, SECOND_MS } from '@/features/shared';

const WALKING_MPS = 1.5;

/** Stands in for an accuracy that the phone does not give. */
export const UNRATED_ACCURACY_M = 100;

/** A coarser fix replaces a sharper one only once the user could have covered the difference. */
export function betterFix(held: Fix | null, latest: Fix): Fix {
  if (!held) return latest;

  const coarserByM =
    (latest.accuracyM ?? UNRATED_ACCURACY_M) - (held.accuracyM ?? UNRATED_ACCURACY_M);
  const speedMps = Math.max(WALKING_MPS, held.speedMps ?? 0);
  // After the clock was set back, the held fix seems to be the later one.
  const secondsApart = Math.abs(latest.ts - held.ts) / SECOND_MS;
  return coarserByM <= speedMps * secondsApart ? latest : held;
}
