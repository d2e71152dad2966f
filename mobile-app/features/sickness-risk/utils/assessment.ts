import { breathedHeight, type Height, shownAltitudeM } from '@/features/altimeter';
import type { Profile } from '@/features/settings';
import { type Ascent, measureAscent } from './ascent';
import type { LastDay } from './last-day';
import { assessRisk, rankOf, type Risk, type RiskLevel } from './risk';

export interface Assessment extends Risk, Ascent {
  altitudeM: number;
  errorM: number;
  /** Whether yesterday's altitude is assumed, and the true one could change the level. */
  restsOnAssumption: boolean;
  /** The level that holds without the assumption, and at the low end of the altitude's ±. */
  sureLevel: RiskLevel;
}

export function assess(
  altitude: (Height & { isInCabin: boolean }) | null,
  lastDay: LastDay,
  profile: Profile | null,
): Assessment | null {
  const here = altitude && breathedHeight(altitude);
  if (!here) return null;

  const { errorM } = here;
  const altitudeM = shownAltitudeM(here);
  const { ascentM, knownAscentM, descentM, isAssumed } = measureAscent(here, lastDay);
  // Whole metres, as they are shown: a screen that reads 2,500 m must not say None.
  const riskAt = (atM: number, upM: number) =>
    assessRisk(Math.round(atM), Math.round(upM), profile);

  const { level, baseLevel, cause } = riskAt(altitudeM, ascentM);
  const known = riskAt(altitudeM, knownAscentM).level;
  const fromSeaLevel = riskAt(altitudeM, altitudeM).level;
  const atLowEnd = riskAt(altitudeM - errorM, knownAscentM - errorM).level;
  return {
    level,
    baseLevel,
    cause,
    altitudeM,
    errorM,
    ascentM,
    knownAscentM,
    descentM,
    isAssumed,
    restsOnAssumption: isAssumed && known !== fromSeaLevel,
    sureLevel: rankOf(atLowEnd) < rankOf(known) ? atLowEnd : known,
  };
}
