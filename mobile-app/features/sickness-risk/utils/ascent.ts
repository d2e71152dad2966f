import { type Height, riseBetweenM } from '@/features/altimeter';
import type { LastDay } from './last-day';

export interface Ascent {
  /** Above the lowest point of the last 24 h. */
  ascentM: number;
  /** The same, leaving out an assumed altitude for yesterday. */
  knownAscentM: number;
  /** Below the highest known point of the last 24 h. */
  descentM: number;
  isAssumed: boolean;
}

export function measureAscent(here: Height, { extremes, yesterday }: LastDay): Ascent {
  const isAssumed = yesterday.basis === 'lastKnown' || yesterday.basis === 'seaLevel';
  const sinceYesterdayM = yesterday.height ? riseBetweenM(yesterday.height, here) : 0;

  const knownRisesM = extremes.map((record) => riseBetweenM(record, here));
  if (!isAssumed) knownRisesM.push(sinceYesterdayM);

  const knownAscentM = Math.max(0, ...knownRisesM);
  return {
    ascentM: Math.max(knownAscentM, sinceYesterdayM),
    knownAscentM,
    descentM: -Math.min(0, ...knownRisesM),
    isAssumed,
  };
}
