import { type Height, shownAltitudeM } from '@/features/altimeter';
import type { Profile } from '@/features/settings';
import { DAY_MS } from '@/features/shared';
import {
  ascentFromM,
  findLowPoints,
  lowestAssumedNight,
  type LowPoints,
  tellingReadings,
} from './ascent';
import { tonightsLimitM } from './limit';
import { isEntered, isOver, isSure, isUnrecorded, type Night, riseFromM } from './night';
import { assessRisk, rankOf, type Risk } from './risk';
import type { Trip } from './trip';

/** The past, boiled down so that no sample has to go through all of it. */
export interface Past {
  trip: Trip;
  /** The last 24 h, without the assumed nights and with them. */
  sureDay: LowPoints;
  assumedDay: LowPoints;
  sinceLastNight: LowPoints;
}

export function summarisePast(readings: Height[], trip: Trip, now: number): Past {
  const { nights, lastNight } = trip;
  const dayAgoTs = now - DAY_MS;
  const ofLastDay = tellingReadings(readings, dayAgoTs);

  // The user's word on last night takes the place of the guess that they started at sea level.
  const sureAndAssumed = isEntered(lastNight)
    ? nights.filter((night) => !isUnrecorded(night))
    : nights;
  return {
    trip,
    sureDay: findLowPoints(ofLastDay, nights.filter(isSure), dayAgoTs),
    assumedDay: findLowPoints(ofLastDay, sureAndAssumed, dayAgoTs),
    sinceLastNight: findLowPoints(
      tellingReadings(readings, lastNight.toTs),
      [lastNight],
      lastNight.toTs,
    ),
  };
}

/** While the sensors are silent, a night that the user has entered since is the later word. */
export function latestHeight(sensed: Height, lastNight: Night): Height {
  if (!isEntered(lastNight) || sensed.ts >= lastNight.fromTs) return sensed;
  return {
    ...sensed,
    ts: lastNight.toTs,
    autoAltM: lastNight.altitudeM,
    altOffsetM: 0,
    baroAltM: null,
  };
}

export interface Assessment extends Risk {
  altitudeM: number;
  /** The ascent in 24 h that the level goes by. */
  ascentM: number;
  /** The same without any assumed night. */
  sureAscentM: number;
  /** The assumed night that raises the level, if one does. */
  assumedNight: Night | null;
  aboveLastNightM: number;
  limitM: number;
}

export const isAboveLimit = ({ altitudeM, limitM }: Assessment) => isOver(altitudeM, limitM);

export function assess(
  here: Height,
  past: Past,
  profile: Profile | null,
  hasSymptoms: boolean,
): Assessment {
  const altitudeM = shownAltitudeM(here);
  const sureAscentM = ascentFromM(past.sureDay, here);
  const aboveTodaysLowM = ascentFromM(past.sinceLastNight, here);
  const lowestSinceLastNightM = altitudeM - aboveTodaysLowM;
  const sure: Assessment = {
    ...assessRisk(altitudeM, sureAscentM, profile),
    altitudeM,
    ascentM: sureAscentM,
    sureAscentM,
    assumedNight: null,
    aboveLastNightM: riseFromM(past.trip.lastNight, here),
    limitM: tonightsLimitM({ ...past.trip, hereM: altitudeM, lowestSinceLastNightM, hasSymptoms }),
  };

  const assumedAscentM = ascentFromM(past.assumedDay, here);
  const assumed = assessRisk(altitudeM, assumedAscentM, profile);
  if (rankOf(assumed.level) <= rankOf(sure.level)) return sure;
  return {
    ...sure,
    ...assumed,
    ascentM: assumedAscentM,
    assumedNight: lowestAssumedNight(past.assumedDay),
  };
}
