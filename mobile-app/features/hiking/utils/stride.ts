// Distance grows in strides, each too long to be GPS jitter.

import { z } from 'zod';
import { distanceBetweenM, GPS_QUIET_MS } from '@/features/position';
import { type Fix, SECOND_MS } from '@/features/shared';

const pointSchema = z.object({ ts: z.number(), lat: z.number(), lon: z.number() });

type Point = z.infer<typeof pointSchema>;

/** The stride that is under way. */
export const openStrideSchema = z.object({
  /** Where it began. */
  anchor: pointSchema,
  lastFix: pointSchema,
  /** Its length so far by the speeds that the phone reports. */
  reportedM: z.number(),
  /** Its length so far by short hops from position to position, up to `hopEnd`. */
  hoppedM: z.number(),
  hopEnd: pointSchema,
});

type OpenStride = z.infer<typeof openStrideSchema>;

const STOPPED_MPS = 0.3;
const FASTEST_ON_FOOT_MPS = 8;

// How far a position must move to count. A stride must be longer when no reported speed confirms it.
const CONFIRMED_STRIDE = { leastM: 8, timesAccuracy: 1.5 };
const UNCONFIRMED_STRIDE = { leastM: 15, timesAccuracy: 3 };
const HOP = { leastM: 3, timesAccuracy: 0.5 };

// A straight line cuts the corners of switchbacks, so the path's length is used while it is within
// these shares of that line. Jitter lengthens the hops, so they count only on a clearly winding path.
const REPORTED_SHARE = { least: 0.7, most: 6 };
const HOPPED_SHARE = { least: 1.5, most: 6 };

const clearanceM = ({ leastM, timesAccuracy }: typeof HOP, { accuracyM }: Fix) =>
  Math.max(leastM, timesAccuracy * (accuracyM ?? 0));

const secondsBetween = (from: Point, to: Point) => (to.ts - from.ts) / SECOND_MS;

export const isCrawl = (lengthM: number, from: Point, to: Point) =>
  lengthM < STOPPED_MPS * secondsBetween(from, to);

const walkingSpeedMps = ({ speedMps }: Fix) =>
  speedMps !== null && speedMps >= STOPPED_MPS ? speedMps : 0;

const pointOf = ({ ts, lat, lon }: Fix): Point => ({ ts, lat, lon });

export function beginStride(fix: Fix): OpenStride {
  const here = pointOf(fix);
  return { anchor: here, lastFix: here, reportedM: 0, hoppedM: 0, hopEnd: here };
}

function reportedStepM(lastFix: Point, fix: Fix): number {
  // One speed says little of a silence, so that is bridged in a straight line.
  if (fix.ts - lastFix.ts >= GPS_QUIET_MS) return distanceBetweenM(lastFix, fix);
  return walkingSpeedMps(fix) * secondsBetween(lastFix, fix);
}

export function continueStride(stride: OpenStride, fix: Fix): OpenStride {
  const here = pointOf(fix);
  const hopM = distanceBetweenM(stride.hopEnd, here);
  const isHop = hopM >= clearanceM(HOP, fix);
  const isWalkedHop = isHop && !isCrawl(hopM, stride.hopEnd, here);
  return {
    anchor: stride.anchor,
    lastFix: here,
    reportedM: stride.reportedM + reportedStepM(stride.lastFix, fix),
    hoppedM: stride.hoppedM + (isWalkedHop ? hopM : 0),
    hopEnd: isHop ? here : stride.hopEnd,
  };
}

/** The length of a stride that has just reached this fix, or null until it is clear of its anchor. */
export function finishedLengthM(stride: OpenStride, fix: Fix): number | null {
  const straightM = distanceBetweenM(stride.anchor, fix);
  const clearance = walkingSpeedMps(fix) > 0 ? CONFIRMED_STRIDE : UNCONFIRMED_STRIDE;
  if (straightM < clearanceM(clearance, fix)) return null;

  const fits = (pathM: number, { least, most }: typeof REPORTED_SHARE) =>
    pathM >= least * straightM && pathM <= most * straightM;
  if (fits(stride.reportedM, REPORTED_SHARE)) return stride.reportedM;

  // Android reports a speed of 0 when it does not know.
  const hasNoSpeed = fix.speedMps === null || fix.speedMps === 0;
  return hasNoSpeed && fits(stride.hoppedM, HOPPED_SHARE) ? stride.hoppedM : straightM;
}

/** Whether no one on foot could have given this fix. It is then a ride, or a fix gone wild. */
export function isTooFast({ anchor, lastFix }: OpenStride, fix: Fix): boolean {
  const isOutOfReach = (from: Point) => {
    const reachM = FASTEST_ON_FOOT_MPS * secondsBetween(from, fix);
    return distanceBetweenM(from, fix) > Math.max(reachM, clearanceM(UNCONFIRMED_STRIDE, fix));
  };
  return (fix.speedMps ?? 0) > FASTEST_ON_FOOT_MPS || isOutOfReach(lastFix) || isOutOfReach(anchor);
}
