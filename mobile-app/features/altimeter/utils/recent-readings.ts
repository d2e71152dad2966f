import { DAY_MS, startOfMinute } from '@/features/shared';
import type { Reading } from './reading';

/** It searches from the end, where the answer nearly always lies. */
export function readingsBefore(readings: Reading[], ts: number): Reading[] {
  const lastIndex = readings.findLastIndex((reading) => reading.ts < ts);
  return readings.slice(0, lastIndex + 1);
}

/** Keeps the last reading of each minute for 24 h, and the one before them, oldest first. */
export function withReading(readings: Reading[], reading: Reading): Reading[] {
  const minute = startOfMinute(reading.ts);
  const earlier = readingsBefore(readings, minute);
  // Readings follow this minute only after the clock was set back.
  const later = readings.slice(earlier.length).filter(({ ts }) => startOfMinute(ts) > minute);
  const all = [...earlier, reading, ...later];

  const firstInDay = all.findIndex(({ ts }) => ts >= reading.ts - DAY_MS);
  return all.slice(Math.max(0, firstInDay - 1));
}
