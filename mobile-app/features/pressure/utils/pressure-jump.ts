import { formatSpan, HOUR_MS, MINUTE_MS, type Units } from '@/features/shared';
import {
  describeChange,
  LEVEL_WITHIN_M,
  type PressureReading,
  weatherChangeHpa,
} from './weather-change';

const JUMP_HPA = 2;
const SHORTEST_SPAN_MS = 10 * MINUTE_MS;
export const LONGEST_SPAN_MS = HOUR_MS;

// Without GPS, a phone counts as still if it recorded all along and its pressure moved only slowly.
const LONGEST_GAP_MS = 2.5 * MINUTE_MS;
const STILL_HPA = 1;
const STILL_WINDOW_MS = 5 * MINUTE_MS;

interface PressureJump {
  changeHpa: number;
  spanMs: number;
  isHeightKnown: boolean;
}

const jumpBetween = (
  from: PressureReading,
  to: PressureReading,
  isHeightKnown: boolean,
): PressureJump => ({
  changeHpa: isHeightKnown ? weatherChangeHpa(from, to) : to.pressureHpa - from.pressureHpa,
  spanMs: to.ts - from.ts,
  isHeightKnown,
});

/** How far back the phone has been still with no good fix. */
function stillSinceTs(lastHour: PressureReading[], now: PressureReading): number {
  const later = [now];
  let sinceTs = now.ts;
  for (const reading of [...lastHour].reverse()) {
    const hasMoved = later.some(
      ({ ts, pressureHpa }) =>
        ts - reading.ts <= STILL_WINDOW_MS &&
        Math.abs(pressureHpa - reading.pressureHpa) > STILL_HPA,
    );
    if (hasMoved || reading.hasGoodFix || sinceTs - reading.ts > LONGEST_GAP_MS) break;
    later.push(reading);
    sinceTs = reading.ts;
  }
  return sinceTs;
}

export function findPressureJump(
  lastHour: PressureReading[],
  now: PressureReading,
): PressureJump | null {
  const starts = lastHour.filter(
    ({ ts, pressureHpa }) =>
      now.ts - ts >= SHORTEST_SPAN_MS &&
      now.ts - ts <= LONGEST_SPAN_MS &&
      Math.abs(now.pressureHpa - pressureHpa) >= JUMP_HPA,
  );
  if (starts.length === 0) return null;

  if (now.hasGoodFix) {
    const start = starts.find(
      (from) =>
        from.hasGoodFix &&
        Math.abs(now.autoAltM - from.autoAltM) < LEVEL_WITHIN_M &&
        Math.abs(weatherChangeHpa(from, now)) >= JUMP_HPA,
    );
    return start ? jumpBetween(start, now, true) : null;
  }

  const sinceTs = stillSinceTs(lastHour, now);
  const start = starts.find(({ ts }) => ts >= sinceTs);
  return start ? jumpBetween(start, now, false) : null;
}

export function describeJump(
  { changeHpa, spanMs, isHeightKnown }: PressureJump,
  units: Units,
): string {
  const change = describeChange(changeHpa, units);
  const doubt = isHeightKnown ? '' : ', unless you changed height';
  return `Pressure ${change} in ${formatSpan(spanMs)}. The weather may turn fast${doubt}.`;
}
