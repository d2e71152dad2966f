import { format } from 'date-fns/format';
import { formatLength, formatRoundLength, type Units } from '@/features/shared';
import type { Assessment } from './assessment';
import { EVENING_HOUR, timeOn } from './day';
import { type JudgedNight, wasTooHigh } from './limit';
import type { Night } from './night';
import { HIGH_ABOVE_M, LOW_FROM_M, MODERATE_FROM_M, rankOf, type RiskLevel } from './risk';

export const LEVEL_NAMES: Record<RiskLevel, string> = {
  none: 'None',
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};

const BAND_FLOORS_M = { low: LOW_FROM_M, moderate: MODERATE_FROM_M, high: HIGH_ABOVE_M };

function describeCause({ cause, baseLevel, ascentM }: Assessment, units: Units) {
  if (cause === 'ascent') return `Up ${formatLength(ascentM, units)} in 24 h`;
  if (baseLevel === 'none') return `Below ${formatRoundLength(LOW_FROM_M, units)}`;
  return `Above ${formatRoundLength(BAND_FLOORS_M[baseLevel], units)}`;
}

export function describeReason(assessment: Assessment, units: Units): string {
  const cause = describeCause(assessment, units);
  const { level, baseLevel } = assessment;
  if (rankOf(level) > rankOf(baseLevel)) return `${cause}, raised for past altitude sickness`;
  if (rankOf(level) < rankOf(baseLevel)) return `${cause}, lowered as you are acclimatised`;
  return cause;
}

export const describeAssumption = ({ basis, altitudeM }: Night, units: Units) =>
  `Assumes a night at ${basis === 'unrecorded' ? 'sea level' : formatRoundLength(altitudeM, units)}.`;

export const formatNight = (day: number) => format(timeOn(day, EVENING_HOUR), 'EEE d MMM');

const BASIS_NAMES: Record<Night['basis'], string> = {
  home: 'At home',
  entered: 'Entered by you',
  seen: 'Measured',
  assumed: 'Assumed',
  closed: 'Assumed: Hypso was closed that day',
  unrecorded: 'Not recorded, so taken as sea level',
};

export function describeNight(night: JudgedNight, units: Units): string {
  const basis = BASIS_NAMES[night.basis];
  if (!wasTooHigh(night)) return basis;
  return `${basis} · ${formatRoundLength(night.altitudeM - night.allowedM, units)} over its limit`;
}
