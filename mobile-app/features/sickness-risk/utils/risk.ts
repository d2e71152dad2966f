import type { Profile } from '@/features/settings';
import { clamp } from '@/features/shared';

export const RISK_LEVELS = ['none', 'low', 'moderate', 'high'] as const;

export type RiskLevel = (typeof RISK_LEVELS)[number];

export const rankOf = (level: RiskLevel) => RISK_LEVELS.indexOf(level);

export const LOW_FROM_M = 2500;
export const MODERATE_FROM_M = 3500;
export const HIGH_ABOVE_M = 5000;

const MODERATE_ASCENT_M = 500;
const MODERATE_ASCENT_ABOVE_M = 3000;
const HIGH_ASCENT_M = 1000;

const PROFILE_FROM_M = 1500;
const ACCLIMATIZED_WITHIN_M = 500;

export interface Risk {
  level: RiskLevel;
  /** The level before the profile moved it. */
  baseLevel: RiskLevel;
  cause: 'altitude' | 'ascent';
}

type RiskProfile = Pick<Profile, 'priorAMS' | 'acclimatizedAltM'>;

/** It goes by the whole metres that are shown, as the levels do. */
export const isLowGround = (altitudeM: number) => Math.round(altitudeM) < LOW_FROM_M;

function levelByAltitude(altitudeM: number): RiskLevel {
  if (altitudeM > HIGH_ABOVE_M) return 'high';
  if (altitudeM >= MODERATE_FROM_M) return 'moderate';
  return altitudeM >= LOW_FROM_M ? 'low' : 'none';
}

function levelByAscent(altitudeM: number, ascentM: number): RiskLevel {
  if (altitudeM >= LOW_FROM_M && ascentM > HIGH_ASCENT_M) return 'high';
  return altitudeM > MODERATE_ASCENT_ABOVE_M && ascentM > MODERATE_ASCENT_M ? 'moderate' : 'none';
}

function profileSteps(altitudeM: number, { priorAMS, acclimatizedAltM }: RiskProfile): number {
  if (altitudeM < PROFILE_FROM_M) return 0;
  const isAcclimatized =
    acclimatizedAltM !== null && Math.abs(altitudeM - acclimatizedAltM) <= ACCLIMATIZED_WITHIN_M;
  return Number(priorAMS) - Number(isAcclimatized);
}

export function assessRisk(
  exactAltitudeM: number,
  exactAscentM: number,
  profile: RiskProfile | null,
): Risk {
  // Whole metres, as they are shown: a screen that reads 2,500 m must not say None.
  const altitudeM = Math.round(exactAltitudeM);
  const ascentM = Math.round(exactAscentM);

  const byAltitude = levelByAltitude(altitudeM);
  const byAscent = levelByAscent(altitudeM, ascentM);
  const cause = rankOf(byAscent) > rankOf(byAltitude) ? 'ascent' : 'altitude';
  const baseLevel = cause === 'ascent' ? byAscent : byAltitude;

  const steps = profile ? profileSteps(altitudeM, profile) : 0;
  const rank = clamp(rankOf(baseLevel) + steps, rankOf('none'), rankOf('high'));
  return { level: RISK_LEVELS[rank] ?? baseLevel, baseLevel, cause };
}
