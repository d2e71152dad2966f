// A locked phone delivers its fixes late, and they change the meaning of all that followed them:
// whether a rise was walked or driven, and whether a gap was one. So a hike keeps its latest samples,
// and counts them again in the order of their own times when a late one arrives.

import { type Fix, isInFuture, MINUTE_MS, SECOND_MS, startOfMinute } from '@/features/shared';
import { afterClockSetBack, countSample, type HikeSample, type Tally } from './tally';

export interface Ledger {
  /** Anything earlier was counted before the ledger was opened, or is no part of the hike. */
  sinceTs: number;
  /** The count of the samples that no late one is expected to precede any more. */
  settled: Tally;
  /** The samples after those. */
  unsettled: HikeSample[];
  /** The count of them all, up to now. */
  current: Tally;
}

/** The longest that a phone is expected to hold its fixes back. */
const MOST_DELAY_MS = 20 * MINUTE_MS;

/** Fixes overtake each other only briefly: on unlocking, live ones may come before the last batch. */
const MOST_OVERTAKING_MS = 2 * MINUTE_MS;

/** Even a live fix arrives after a pressure or two that were taken later. That changes no total. */
const HARMLESS_DELAY_MS = 5 * SECOND_MS;

export const openLedger = (tally: Tally): Ledger => ({
  sinceTs: tally.trail?.lastFix.ts ?? tally.countedToTs,
  settled: tally,
  unsettled: [],
  current: tally,
});

/** Leaves out the fixes that were counted already, or that come too late even for a recount. */
export function uncountedFixes({ settled, unsettled }: Ledger, fixes: Fix[]): Fix[] {
  const settledTs = settled.trail?.lastFix.ts ?? -Infinity;
  const countedTimes = new Set(unsettled.map(({ fix }) => fix?.ts));
  return fixes.filter(({ ts }) => ts > settledTs && !countedTimes.has(ts));
}

function enter(ledger: Ledger, samples: HikeSample[]): Ledger {
  const unsettled = [...ledger.unsettled, ...samples];
  const isAnyLate = samples.some(({ ts }) => ledger.current.countedToTs - ts > HARMLESS_DELAY_MS);
  if (!isAnyLate) {
    return { ...ledger, unsettled, current: samples.reduce(countSample, ledger.current) };
  }

  unsettled.sort((a, b) => a.ts - b.ts);
  return { ...ledger, unsettled, current: unsettled.reduce(countSample, ledger.settled) };
}

function settle(ledger: Ledger, now: number): Ledger {
  const lastToSettle = ledger.unsettled.findLastIndex(
    ({ ts, fix }) => now - ts > (fix ? MOST_OVERTAKING_MS : MOST_DELAY_MS),
  );
  return {
    ...ledger,
    settled: ledger.unsettled.slice(0, lastToSettle + 1).reduce(countSample, ledger.settled),
    unsettled: ledger.unsettled.slice(lastToSettle + 1),
  };
}

/** Counts the samples, which are in order among themselves, and then the time up to now. */
export function advanceLedger(ledger: Ledger, samples: HikeSample[], now: number): Ledger {
  const wasClockSetBack = isInFuture(ledger.current.countedToTs, now);
  const open = wasClockSetBack ? openLedger(afterClockSetBack(ledger.current, now)) : ledger;

  const entered = enter(open, samples);
  const upToNow = { ...entered, current: countSample(entered.current, { ts: now }) };

  // Settling searches all the unsettled samples, so it is done only once a minute.
  const isNewMinute = startOfMinute(now) > open.current.countedToTs;
  return isNewMinute ? settle(upToNow, now) : upToNow;
}
