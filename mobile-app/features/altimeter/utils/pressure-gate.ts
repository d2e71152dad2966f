import { isRecent, SECOND_MS } from '@/features/shared';

export interface PressureSample {
  ts: number;
  pressureHpa: number;
}

const LOWEST_HPA = 250;
const HIGHEST_HPA = 1100;

// Squeezing a sealed phone moves its barometer for a moment.
const STEP_HPA = 1.2;
const STEP_DOUBT_MS = 3 * SECOND_MS;

/** A barometer reports about once a second. After this long it has gone quiet. */
const BAROMETER_QUIET_MS = 10 * SECOND_MS;

/** Samples are dropped or kept whole. Smoothing them would make the altitude lag. */
export function isBelievable(sample: PressureSample, lastBelieved: PressureSample | null): boolean {
  const isPossible = sample.pressureHpa >= LOWEST_HPA && sample.pressureHpa <= HIGHEST_HPA;
  if (!isPossible || !lastBelieved) return isPossible;

  const isStep = Math.abs(sample.pressureHpa - lastBelieved.pressureHpa) > STEP_HPA;
  return !isStep || Math.abs(sample.ts - lastBelieved.ts) > STEP_DOUBT_MS;
}

export const livePressure = (sample: PressureSample | null, now: number) =>
  isRecent(sample?.ts, now, BAROMETER_QUIET_MS) ? sample : null;
