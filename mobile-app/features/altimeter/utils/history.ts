import { DAY_MS, startOfMinute } from '@/features/shared';
import type { Reading } from './reading';

/** Keeps the last reading of each minute for 24 h, and the one before them, oldest first. */
export function withReading(history: Reading[], reading: Reading): Reading[] {
  const minute = startOfMinute(reading.ts);
  const firstInDay = history.findIndex(({ ts }) => ts >= reading.ts - DAY_MS);
  const keepFrom = Math.max(0, (firstInDay === -1 ? history.length : firstInDay) - 1);
  const minuteStart = history.findLastIndex(({ ts }) => ts < minute) + 1;
  // Readings follow this minute only after the clock was set back.
  const minuteEnd = history.findLastIndex(({ ts }) => startOfMinute(ts) <= minute) + 1;

  return history.slice(keepFrom, minuteStart).concat(reading, history.slice(minuteEnd));
}
