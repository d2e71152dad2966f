import { z } from 'zod';
import { GPS_QUIET_MS } from '@/features/position';
import { type Fix, isRecent, MINUTE_MS, SECOND_MS } from '@/features/shared';
import {
  beginStride,
  continueStride,
  finishedLengthM,
  isCrawl,
  isTooFast,
  openStrideSchema,
} from './stride';

/** An unbroken stretch of fixes. */
export const trailSchema = openStrideSchema.extend({
  /** The strides of the last few minutes. */
  strides: z.array(z.object({ fromTs: z.number(), toTs: z.number(), lengthM: z.number() })),
  /** When the user last moved at more than a crawl. */
  movedTs: z.number(),
  /** The pace is known from here: the trail's start, or the end of a long stop, ride or shortcut. */
  setOffTs: z.number(),
  /** The latest run of fixes that were too fast for someone on foot. */
  fastFixes: z.object({ count: z.number(), lastTs: z.number() }).nullable(),
});

export type Trail = z.infer<typeof trailSchema>;

export const PACE_WINDOW_MS = 5 * MINUTE_MS;
export const LONG_STOP_MS = 10 * MINUTE_MS;

/** A longer gap is unknown: neither distance nor a stop. */
export const LONGEST_GAP_MS = 10 * MINUTE_MS;

const USELESS_ACCURACY_M = 50;

/** A wild fix makes two fast ones, out and back. A ride makes more, and lasts through a slow bend. */
const RIDE = { leastFastFixes: 5, lastsMs: 30 * SECOND_MS };

export const isSharpEnough = ({ accuracyM }: Fix) => (accuracyM ?? 0) <= USELESS_ACCURACY_M;

export function canExtend(trail: Trail | null, fix: Fix): boolean {
  const isNew = !trail || fix.ts > trail.lastFix.ts;
  return isNew && isSharpEnough(fix);
}

export const stoppedForMs = ({ lastFix, movedTs }: Trail) => lastFix.ts - movedTs;

export const isAdvancing = (trail: Trail | null, ts: number) =>
  isRecent(trail?.strides.at(-1)?.toTs, ts, MINUTE_MS);

const fastFixCount = ({ fastFixes }: Trail, ts: number) =>
  fastFixes && isRecent(fastFixes.lastTs, ts, RIDE.lastsMs) ? fastFixes.count : 0;

export const isRiding = (trail: Trail) =>
  fastFixCount(trail, trail.lastFix.ts) >= RIDE.leastFastFixes;

const beginTrail = (fix: Fix): Trail => ({
  ...beginStride(fix),
  strides: [],
  movedTs: fix.ts,
  setOffTs: fix.ts,
  fastFixes: null,
});

interface Extension {
  trail: Trail;
  /** What the way from the last fix to this one is taken for. */
  travel: 'onFoot' | 'ride' | 'unknown';
  addedM: number;
}

function afterStride(trail: Trail, fix: Fix, lengthM: number): Trail {
  const hasMoved = !isCrawl(lengthM, trail.anchor, fix);
  const endsLongStop = hasMoved && stoppedForMs(trail) >= LONG_STOP_MS;
  const recent = trail.strides.filter(({ toTs }) => isRecent(toTs, fix.ts, PACE_WINDOW_MS));
  return {
    ...trail,
    ...beginStride(fix),
    strides: [...recent, { fromTs: trail.anchor.ts, toTs: fix.ts, lengthM }],
    movedTs: hasMoved ? fix.ts : trail.movedTs,
    setOffTs: endsLongStop ? fix.ts : trail.setOffTs,
  };
}

/** The straight line across a walker's gap cuts the path's bends, and would pass for a slowdown. */
function mayBeShortcut(trail: Trail, fix: Fix): boolean {
  const gapMs = fix.ts - trail.lastFix.ts;
  return gapMs > MINUTE_MS && isAdvancing(trail, trail.lastFix.ts);
}

function walkTo(trail: Trail, fix: Fix): Extension {
  const setOffTs = mayBeShortcut(trail, fix) ? fix.ts : trail.setOffTs;
  const continued = { ...trail, ...continueStride(trail, fix), setOffTs };
  const lengthM = finishedLengthM(continued, fix);
  if (lengthM === null) return { trail: continued, travel: 'onFoot', addedM: 0 };
  return { trail: afterStride(continued, fix, lengthM), travel: 'onFoot', addedM: lengthM };
}

function jumpTo(trail: Trail, fix: Fix): Extension {
  const fastFixes = { count: fastFixCount(trail, fix.ts) + 1, lastTs: fix.ts };
  return { trail: { ...trail, ...beginStride(fix), fastFixes }, travel: 'unknown', addedM: 0 };
}

export function extendTrail(trail: Trail | null, fix: Fix): Extension {
  if (!trail) return { trail: beginTrail(fix), travel: 'unknown', addedM: 0 };

  const gapMs = fix.ts - trail.lastFix.ts;
  const isFast = isTooFast(trail, fix);
  // A ride through a tunnel gives only one fast fix, at its end.
  if (isFast && gapMs >= GPS_QUIET_MS) return { trail: beginTrail(fix), travel: 'ride', addedM: 0 };
  if (gapMs > LONGEST_GAP_MS) return { trail: beginTrail(fix), travel: 'unknown', addedM: 0 };

  const extension = isFast ? jumpTo(trail, fix) : walkTo(trail, fix);
  if (!isRiding(extension.trail)) return extension;

  // A ride has no pace and is no stop, so both are timed from its end.
  const riding = { ...extension.trail, strides: [], movedTs: fix.ts, setOffTs: fix.ts };
  return { trail: riding, travel: 'ride', addedM: 0 };
}
