import { MINUTE_MS } from '@/features/shared';
import { TREND_SPAN_MS } from './trend';
import {
  isSameSpot,
  type PlacedReading,
  type PressureReading,
  wholeChangeHpa,
} from './weather-change';

/** Weather hardly moves the pressure in less time than this. */
const STEP_MS = 10 * MINUTE_MS;

export interface ChangeHere {
  changeHpa: number;
  sinceTs: number;
}

/** The last reading of every ten minutes, so that a day of them can be searched on each sample. */
export function thinOut(readings: PlacedReading[]): PlacedReading[] {
  const byStep = new Map(readings.map((reading) => [Math.floor(reading.ts / STEP_MS), reading]));
  return [...byStep.values()];
}

/** It looks back as far as the trend does, or else as far as the stay at this spot allows. */
export function findChangeHere(earlier: PlacedReading[], now: PressureReading): ChangeHere | null {
  const here = earlier.filter((from) => now.ts - from.ts >= STEP_MS && isSameSpot(from, now));
  const start = here.findLast(({ ts }) => now.ts - ts >= TREND_SPAN_MS) ?? here[0];
  return start ? { changeHpa: wholeChangeHpa(start, now), sinceTs: start.ts } : null;
}
