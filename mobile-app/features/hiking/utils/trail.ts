import { z } from 'zod';
import { distanceBetweenM, GPS_QUIET_MS } from '@/features/position';
import { type Fix, isRecent, MINUTE_MS, SECOND_MS } from '@/features/shared';

const point = z.object({ ts: z.number(), lat: z.number(), lon: z.number() });

/** An unbroken stretch of fixes. Distance grows in strides too long to be GPS jitter. */
export const trailSchema = z.object({
  lastFix: point,
  /** Where the last stride ended. */
  anchor: point,
  /** How far the reported speeds say that the phone has gone since the anchor. */
  reportedM: z.number(),
  /** The strides of the last few minutes. */
  strides: z.array(z.object({ fromTs: z.number(), toTs: z.number(), lengthM: z.number() })),
  /** When the user last moved at more than a crawl. */
  movedTs: z.number(),
  /** When the trail began, or its last long stop ended. */
  setOffTs: z.number(),
});

export type Trail = z.infer<typeof trailSchema>;

export const PACE_WINDOW_MS = 5 * MINUTE_MS;
export const LONG_STOP_MS = 10 * MINUTE_MS;

/** A longer gap is unknown: neither distance nor a stop. */
export const LONGEST_GAP_MS = 10 * MINUTE_MS;

const STOPPED_SPEED_MPS = 0.3;
const IMPOSSIBLE_SPEED_MPS = 50;
const USELESS_ACCURACY_M = 50;

// A stride must be longer when the reported speed does not confirm that the phone is moving.
const CONFIRMED_STRIDE = { leastM: 8, timesAccuracy: 1.5 };
const UNCONFIRMED_STRIDE = { leastM: 15, timesAccuracy: 3 };

/** A straight line cuts the corners of switchbacks, so reported speeds are used while they fit it. */
const FITTING_SHARE = { least: 0.7, most: 4 };

/** A watch may open with a fix that the phone took long ago, somewhere else. */
export const isUsable = ({ accuracyM, ts }: Fix, now: number) =>
  (accuracyM ?? 0) <= USELESS_ACCURACY_M && isRecent(ts, now, GPS_QUIET_MS);

export const stoppedForMs = ({ lastFix, movedTs }: Trail) => lastFix.ts - movedTs;

export const isAdvancing = (trail: Trail | null, now: number) =>
  isRecent(trail?.strides.at(-1)?.toTs, now, MINUTE_MS);

const walkingSpeedMps = ({ speedMps }: Fix) =>
  speedMps !== null && speedMps >= STOPPED_SPEED_MPS ? speedMps : 0;

/** 0 until the phone is clear of the anchor. */
function strideLengthM({ anchor, reportedM }: Trail, fix: Fix): number {
  const straightM = distanceBetweenM(anchor, fix);
  const { leastM, timesAccuracy } =
    walkingSpeedMps(fix) > 0 ? CONFIRMED_STRIDE : UNCONFIRMED_STRIDE;
  if (straightM < Math.max(leastM, timesAccuracy * (fix.accuracyM ?? 0))) return 0;

  const share = reportedM / straightM;
  return share >= FITTING_SHARE.least && share <= FITTING_SHARE.most ? reportedM : straightM;
}

function withStride(trail: Trail, lengthM: number): Trail {
  const { anchor, lastFix, strides } = trail;
  const isCrawl = lengthM < STOPPED_SPEED_MPS * ((lastFix.ts - anchor.ts) / SECOND_MS);
  const endsLongStop = !isCrawl && stoppedForMs(trail) >= LONG_STOP_MS;
  const recent = strides.filter(({ toTs }) => isRecent(toTs, lastFix.ts, PACE_WINDOW_MS));
  return {
    lastFix,
    anchor: lastFix,
    reportedM: 0,
    strides: [...recent, { fromTs: anchor.ts, toTs: lastFix.ts, lengthM }],
    movedTs: isCrawl ? trail.movedTs : lastFix.ts,
    setOffTs: endsLongStop ? lastFix.ts : trail.setOffTs,
  };
}

interface Extension {
  trail: Trail;
  addedM: number;
  /** The length of a gap that was too long to bridge. */
  untrackedMs?: number;
}

export function extendTrail(trail: Trail | null, fix: Fix): Extension {
  const { ts, lat, lon } = fix;
  const here = { ts, lat, lon };
  const anchored = { lastFix: here, anchor: here, reportedM: 0 };

  const gapMs = ts - (trail?.lastFix.ts ?? ts);
  if (!trail || gapMs <= 0 || gapMs > LONGEST_GAP_MS) {
    const fresh = { ...anchored, strides: [], movedTs: ts, setOffTs: ts };
    return { trail: fresh, addedM: 0, untrackedMs: Math.max(0, gapMs) };
  }

  const gapS = gapMs / SECOND_MS;
  const straightM = distanceBetweenM(trail.lastFix, here);
  if (straightM > IMPOSSIBLE_SPEED_MPS * gapS) {
    return { trail: { ...trail, ...anchored }, addedM: 0 };
  }

  // One speed says little of a silence, so that is bridged in a straight line.
  const reportedM =
    trail.reportedM + (gapMs < GPS_QUIET_MS ? walkingSpeedMps(fix) * gapS : straightM);
  const extended = { ...trail, lastFix: here, reportedM };
  const addedM = strideLengthM(extended, fix);
  return { trail: addedM > 0 ? withStride(extended, addedM) : extended, addedM };
}
