// 2 hPa is also a climb of about 20 m, so the barometer alone cannot tell a jump from a hill.
// Something else has to show that the height stayed the same.

import { distanceBetweenM } from '@/features/position';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/shared';
import {
  isPlaced,
  isSameSpot,
  LEVEL_WITHIN_M,
  type PressureReading,
  weatherChangeHpa,
  wholeChangeHpa,
} from './weather-change';

const JUMP_HPA = 2;
const SHORTEST_SPAN_MS = 10 * MINUTE_MS;
export const LONGEST_JUMP_MS = HOUR_MS;

/** Readings further apart than this have a break in recording between them. */
const BREAK_MS = 2 * MINUTE_MS;

/** A runner's speed. In a vehicle, a window or a fan moves the pressure as much as a storm. */
const ON_FOOT_MPS = 5;

/** Weather seldom moves the pressure faster than this, and a climb or a lift usually does. */
const GRADUAL = { hpa: 1, withinMs: 5 * MINUTE_MS };

export interface PressureJump {
  changeHpa: number;
  spanMs: number;
  isHeightKnown: boolean;
}

const isJump = ({ changeHpa }: PressureJump) => Math.abs(changeHpa) >= JUMP_HPA;

/** Whether the pressure has moved far and fast enough, be it by weather or by height. */
export function mayStartJump(start: PressureReading, now: PressureReading): boolean {
  const spanMs = now.ts - start.ts;
  const isInSpan = spanMs >= SHORTEST_SPAN_MS && spanMs <= LONGEST_JUMP_MS;
  return isInSpan && Math.abs(wholeChangeHpa(start, now)) >= JUMP_HPA;
}

/** The newest readings in a row that pass a test, which is also given the reading after each. */
function latestRun(
  readings: PressureReading[],
  now: PressureReading,
  passes: (reading: PressureReading, next: PressureReading) => boolean,
): PressureReading[] {
  const lastFailed = readings.findLastIndex(
    (reading, index) => !passes(reading, readings[index + 1] ?? now),
  );
  return readings.slice(lastFailed + 1);
}

function isOnFoot(reading: PressureReading, next: PressureReading): boolean {
  const reportedMps = Math.max(reading.speedMs ?? 0, next.speedMs ?? 0);
  const coveredM = isPlaced(reading) && isPlaced(next) ? distanceBetweenM(reading, next) : 0;
  const reachM = (ON_FOOT_MPS * (next.ts - reading.ts)) / SECOND_MS + (next.accuracyM ?? 0);
  return reportedMps <= ON_FOOT_MPS && coveredM <= reachM;
}

function jumpAtSameSpot(beforeBreak: PressureReading[], now: PressureReading): PressureJump | null {
  const start = beforeBreak.find((from) => mayStartJump(from, now) && isSameSpot(from, now));
  if (!start) return null;
  return { changeHpa: wholeChangeHpa(start, now), spanMs: now.ts - start.ts, isHeightKnown: true };
}

function jumpOnTheLevel(unbroken: PressureReading[], now: PressureReading): PressureJump | null {
  const isLevel = ({ autoAltM }: PressureReading) =>
    Math.abs(now.autoAltM - autoAltM) < LEVEL_WITHIN_M;
  // A squall lifts the altitude for a while, though the fixes show that the phone has not moved.
  const hasStayedLevel = (reading: PressureReading) => isLevel(reading) || isSameSpot(reading, now);

  const level = latestRun(
    unbroken,
    now,
    (from, next) => hasStayedLevel(from) && isOnFoot(from, next),
  );
  const changes = level
    .filter((start) => start.hasGoodFix && isLevel(start) && mayStartJump(start, now))
    .map((start) => ({
      changeHpa: weatherChangeHpa(start, now, now.autoAltM - start.autoAltM),
      spanMs: now.ts - start.ts,
      isHeightKnown: true,
    }));
  return changes.find(isJump) ?? null;
}

/** The newest readings in a row that have no good fix, and no sudden change after them. */
function gradualRun(unbroken: PressureReading[], now: PressureReading): PressureReading[] {
  const run: PressureReading[] = [];
  let soonAfter = [now];
  for (const from of [...unbroken].reverse()) {
    soonAfter = soonAfter.filter(({ ts }) => ts - from.ts <= GRADUAL.withinMs);
    const isSudden = soonAfter.some(
      (to) => Math.abs(to.pressureHpa - from.pressureHpa) > GRADUAL.hpa,
    );
    if (from.hasGoodFix || isSudden) break;

    soonAfter.push(from);
    run.unshift(from);
  }
  return run;
}

function jumpWithoutGps(unbroken: PressureReading[], now: PressureReading): PressureJump | null {
  const start = gradualRun(unbroken, now).find((from) => mayStartJump(from, now));
  if (!start) return null;
  return { changeHpa: wholeChangeHpa(start, now), spanMs: now.ts - start.ts, isHeightKnown: false };
}

export function findPressureJump(
  lastHour: PressureReading[],
  now: PressureReading,
): PressureJump | null {
  const unbroken = latestRun(lastHour, now, (reading, next) => next.ts - reading.ts <= BREAK_MS);
  if (!now.hasGoodFix) return jumpWithoutGps(unbroken, now);

  const beforeBreak = lastHour.slice(0, lastHour.length - unbroken.length);
  return jumpAtSameSpot(beforeBreak, now) ?? jumpOnTheLevel(unbroken, now);
}
