import { SECOND_MS } from '@/features/shared';
import {
  type Estimate,
  type Measurement,
  normalizedInnovation,
  reinitialize,
  update,
} from './kalman-filter';

/** A GPS error lasts about this long, so all the fixes in that time are worth one opinion. */
export const ERROR_MEMORY_S = 40;

// In standard deviations from the estimate. Beyond the first, a fix's weight falls away fast.
const HALF_WEIGHT_INNOVATION = 1.8;
const DISAGREEING_INNOVATION = 3;

// A fix earns or spends trust for the time since the one before, up to a minute. After a long break
// it covers only its own second.
const LONGEST_COVERED_S = 60;
const LONG_BREAK_S = 10 * 60;

interface Weighing<Name extends string> {
  estimate: Estimate<Name>;
  measurement: Measurement<NoInfer<Name>>;
  /** The time since the fix before. */
  gapS: number;
  /** The share of a whole opinion that the fix is worth. */
  weight: number;
  /** How long GPS has agreed with the estimate, less how long it has disagreed. */
  trustS: number;
}

/** A waking receiver's first fixes are its worst, so each counts in full in place of those before. */
export const isWaking = (sinceTs: number, ts: number) => ts - sinceTs <= ERROR_MEMORY_S * SECOND_MS;

export const weightAfterGap = (gapS: number) => Math.min(1, gapS / ERROR_MEMORY_S);

/** The filter's update step, made robust. Once GPS has used up the trust, the estimate jumps to it. */
export function weighFix<Name extends string>({
  estimate,
  measurement,
  gapS,
  weight,
  trustS,
}: Weighing<Name>) {
  const innovation = normalizedInnovation(estimate, measurement);
  const isAgreed = innovation < DISAGREEING_INNOVATION;

  const coveredS = gapS > LONG_BREAK_S ? 1 : Math.min(gapS, LONGEST_COVERED_S);
  const trustLeftS = isAgreed ? trustS + coveredS : trustS - coveredS;
  if (trustLeftS < 0) {
    return { estimate: reinitialize(estimate, measurement), trustS: 0, isAgreed: true };
  }

  const plausibility = 1 / (1 + (innovation / HALF_WEIGHT_INNOVATION) ** 4);
  const variance = measurement.variance / (weight * plausibility);
  return { estimate: update(estimate, { ...measurement, variance }), trustS: trustLeftS, isAgreed };
}
