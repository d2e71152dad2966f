import type { RootState } from '@/app/store-types';
import { selectUnits } from '@/features/settings';
import { selectChangeHere, selectTrend } from './pressure-selectors';
import {
  describeChangeHere,
  describeTrend,
  explainTrend,
  explainUnknownTrend,
  TREND_NAMES,
} from './utils/wording';

/** The pressure's change at this spot, or null while that is not known. */
export function selectChangeHereText(state: RootState): string | null {
  const change = selectChangeHere(state);
  return change && describeChangeHere(change, selectUnits(state));
}

export function selectTrendTexts(state: RootState) {
  const trend = selectTrend(state);
  const units = selectUnits(state);
  const name = TREND_NAMES[trend.label];
  return trend.label === 'unknown'
    ? { name, change: null, explanation: explainUnknownTrend(trend, units) }
    : { name, change: describeTrend(trend, units), explanation: explainTrend(trend, units) };
}
