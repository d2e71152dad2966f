import { DAY_MS, startOfMinute } from '@/features/shared';
import type { Reading } from './reading';

/** Keeps the last reading of each minute for 24 h, and the one before them, oldest first. */
export function withReading(readings: Reading[], reading: Reading): Reading[] {
  const minute = startOfMinute(reading.ts);
  const lastEarlier = readings.findLastIndex(({ ts }) => ts < minute);
  const earlier = readings.slice(0, lastEarlier + 1);
  // Readings follow this minute only after the clock was set back.
  const later = readings.slice(lastEarlier + 1).filter(({ ts }) => startOfMinute(ts) > minute);
  const all = [...earlier, reading, ...later];

  const firstInDay = all.findIndex(({ ts }) => ts >= reading.ts - DAY_MS);
  return all.slice(Math.max(0, firstInDay - 1));
}
