import { DAY_MS, HOUR_MS, isRecent, startOfMinute } from '@/features/shared';
import { calibratedAltitude, type Calibration, calibrationAt } from './calibration';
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

function settle(reading: Reading, calibration: Calibration): Reading {
  const { baroAltM, settledTs, source, isInCabin, ts } = reading;
  const isOpenToIt = settledTs === null && source !== 'gps' && !isInCabin && baroAltM !== null;
  if (!isOpenToIt || !isRecent(ts, calibration.ts, HOUR_MS)) return reading;

  const there = calibrationAt(calibration, { ts: calibration.ts, baroAltM });
  if (!there) return reading;
  return {
    ...reading,
    ...calibratedAltitude(there),
    source: 'calibrated',
    settledTs: calibration.settledTs,
  };
}

/** The readings that a change of calibration rewrites, so that it is not taken for a climb. */
export function revisedReadings(
  history: Reading[],
  before: Calibration | null,
  after: Calibration | null,
): Reading[] {
  if (before === after) return [];
  const settledIn = ({ runStartTs }: Calibration) =>
    history.filter(({ settledTs }) => settledTs !== null && settledTs >= runStartTs);

  // A withdrawn calibration no longer vouches for its readings.
  if (!after)
    return before ? settledIn(before).map((reading) => ({ ...reading, settledTs: null })) : [];

  // A jump shows that the calibration had been that far off all along.
  const moved =
    after.jumpM === 0
      ? []
      : settledIn(after).map((reading) => ({
          ...reading,
          altitudeM: reading.altitudeM + after.jumpM,
        }));

  const hasJustSettled = after.settledTs === after.ts;
  const settled = hasJustSettled
    ? history
        .map((reading) => settle(reading, after))
        .filter((reading, index) => reading !== history[index])
    : [];
  return [...moved, ...settled];
}
