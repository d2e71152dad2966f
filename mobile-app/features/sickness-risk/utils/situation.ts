import { type Assessment, isAboveLimit } from './assessment';
import { timeOn, WEEK_DAYS } from './day';
import { isRestDue, NIGHTLY_STEP_M, wasTooHigh } from './limit';
import { isOver, isSure, isUnrecorded, SLACK_M } from './night';
import { isLowGround, LOW_FROM_M } from './risk';
import type { Trip } from './trip';

/** What matters most now, symptoms aside. It picks the leading sentence and the advice. */
export type Situation =
  | 'lowGround'
  | 'farAboveLimit'
  | 'aboveLimit'
  | 'aboveLimitLate'
  | 'lastNightUnsure'
  | 'goingDown'
  | 'cameUpFast'
  | 'mayHaveComeUpFast'
  | 'settled'
  | 'restDue'
  | 'atLimit'
  | 'withinLimit';

const WELL_BELOW_M = 500;

/** Guidelines rate a night up to here no more than a moderate risk, even straight from sea level. */
const MODERATE_NIGHT_M = 3500;

/** From then on, whoever is still high may well be staying for the night. */
const LATE_HOUR = 15;

/** Huts are where they are, and one rest day makes up for one step too many. */
function canRestMakeUp({ altitudeM, limitM }: Assessment, { lastNight }: Trip): boolean {
  if (wasTooHigh(lastNight)) return false;
  return altitudeM <= MODERATE_NIGHT_M || !isOver(altitudeM, limitM + NIGHTLY_STEP_M);
}

/** Whether the nights were too high only by the guess that the trip began at sea level. */
function isStartUnknown({ nights }: Trip): boolean {
  const withinTheirLimits = nights.filter((night) => !wasTooHigh(night));
  return withinTheirLimits.at(-1)?.basis === 'unrecorded';
}

const hasSleptHereForAWeek = (altitudeM: number, { nights }: Trip) =>
  nights
    .slice(-WEEK_DAYS)
    .every((night) => isSure(night) && Math.abs(night.altitudeM - altitudeM) <= SLACK_M);

export function situationOf(assessment: Assessment, trip: Trip, now: number): Situation {
  const { altitudeM, limitM, aboveLastNightM } = assessment;
  const { lastNight } = trip;
  const isWellBelowLastNight = aboveLastNightM < -WELL_BELOW_M;

  if (isLowGround(altitudeM)) {
    const hasSleptHigh = isSure(lastNight) && lastNight.altitudeM >= LOW_FROM_M;
    return hasSleptHigh && isWellBelowLastNight ? 'goingDown' : 'lowGround';
  }
  if (isAboveLimit(assessment) && !isUnrecorded(lastNight)) {
    if (!canRestMakeUp(assessment, trip)) return 'farAboveLimit';
    return now < timeOn(lastNight.day + 1, LATE_HOUR) ? 'aboveLimit' : 'aboveLimitLate';
  }
  if (!isSure(lastNight)) return 'lastNightUnsure';
  if (isWellBelowLastNight) return 'goingDown';
  if (hasSleptHereForAWeek(altitudeM, trip)) return 'settled';
  if (wasTooHigh(lastNight)) return isStartUnknown(trip) ? 'mayHaveComeUpFast' : 'cameUpFast';
  if (isRestDue(trip.nights)) return 'restDue';
  return altitudeM >= limitM ? 'atLimit' : 'withinLimit';
}
