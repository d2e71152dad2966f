import { formatAltitude, shownAltitudeM } from '@/features/altimeter';
import { formatLength, type Units } from '@/features/shared';
import type { Assessment } from './assessment';
import type { LastDay } from './last-day';
import { HIGH_ABOVE_M, LOW_FROM_M, MODERATE_FROM_M, rankOf, type RiskLevel } from './risk';

export const LEVEL_NAMES: Record<RiskLevel, string> = {
  none: 'None',
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};

const BAND_FLOORS_M = { low: LOW_FROM_M, moderate: MODERATE_FROM_M, high: HIGH_ABOVE_M };

function describeCause(
  { cause, baseLevel, ascentM, knownAscentM, restsOnAssumption }: Assessment,
  units: Units,
) {
  const assumed = `${formatLength(ascentM, units)} up in 24 h`;
  if (cause === 'ascent') {
    return restsOnAssumption
      ? `Assumes ${assumed}`
      : `Up ${formatLength(knownAscentM, units)} in 24 h`;
  }
  if (baseLevel === 'none') return `Below ${formatLength(LOW_FROM_M, units)}`;
  const band = `Above ${formatLength(BAND_FLOORS_M[baseLevel], units)}`;
  return restsOnAssumption ? `${band}, assuming ${assumed}` : band;
}

export function describeReason(assessment: Assessment, units: Units): string {
  const cause = describeCause(assessment, units);
  const steps = rankOf(assessment.level) - rankOf(assessment.baseLevel);
  if (steps > 0) return `${cause}, raised for past altitude sickness`;
  return steps < 0 ? `${cause}, lowered as you are acclimatised` : cause;
}

export function describeAlert(assessment: Assessment, units: Units): string {
  const { level, sureLevel } = assessment;
  const risk = level === sureLevel ? LEVEL_NAMES[level] : `At least ${sureLevel}`;
  return `${risk} at ${formatAltitude(assessment, units)}. It matters most if you sleep this high. Watch for symptoms.`;
}

export function describeYesterday(
  { basis, height }: LastDay['yesterday'],
  units: Units,
): string | null {
  const altitude = height && formatLength(shownAltitudeM(height), units);
  switch (basis) {
    case 'record':
      return null;
    case 'answer':
      return `This time yesterday: ${altitude ?? 'here'}`;
    case 'lastKnown':
      return `Hypso was not open then, so it assumes the last altitude it saw, ${altitude ?? ''}.`;
    case 'seaLevel':
      return 'Hypso has no record from then, so it assumes sea level.';
  }
}
