// Hypso's own reading of the Wilderness Medical Society's figures for a gradual ascent.

import { WEEK_DAYS } from './day';
import { isOver, isSure, type Night } from './night';
import { LOW_FROM_M } from './risk';

/** A first night this high is a low risk, even from sea level. */
export const ALWAYS_ALLOWED_M = 2800;

export const NIGHTLY_STEP_M = 500;

const REST_AFTER = { risingNights: 3, aboveM: 3000 };

export interface JudgedNight extends Night {
  /** How high the nights before it allowed the user to sleep. */
  allowedM: number;
}

export const wasTooHigh = ({ altitudeM, allowedM }: JudgedNight) => isOver(altitudeM, allowedM);

/** Sleeping too high earns nothing extra. */
const allowanceM = ({ altitudeM, allowedM }: JudgedNight) =>
  Math.min(altitudeM, allowedM) + NIGHTLY_STEP_M;

/** What the night after these is allowed. One low night does not undo a week's adjustment. */
export function allowedAfter(nights: JudgedNight[]): number {
  // Weeks with the app closed may have been spent anywhere, so they earn nothing.
  const lastWeek = nights.slice(-WEEK_DAYS).filter(({ basis }) => basis !== 'closed');
  const earning = [...lastWeek.filter(isSure), ...lastWeek.slice(-1)];
  return Math.max(ALWAYS_ALLOWED_M, ...earning.map(allowanceM));
}

export function isRestDue(nights: Night[]): boolean {
  let risingNights = 0;
  let previousM = 0;
  for (const { altitudeM } of nights) {
    const isRising = isOver(altitudeM, REST_AFTER.aboveM) && isOver(altitudeM, previousM);
    risingNights = isRising ? risingNights + 1 : 0;
    previousM = altitudeM;
  }
  return risingNights >= REST_AFTER.risingNights;
}

interface Evening {
  nights: JudgedNight[];
  lastNight: Night;
  hereM: number;
  lowestSinceLastNightM: number;
  hasSymptoms: boolean;
}

export function tonightsLimitM({
  nights,
  lastNight,
  hereM,
  lowestSinceLastNightM,
  hasSymptoms,
}: Evening): number {
  let limitM = allowedAfter(nights);
  if (isRestDue(nights)) limitM = Math.min(limitM, lastNight.altitudeM);

  // Someone who slept higher than that may stay, but may not climb back up to it.
  limitM = Math.max(limitM, lowestSinceLastNightM);
  if (!hasSymptoms) return limitM;

  // A night below 2,500 m is low enough for anyone.
  return Math.min(limitM, hereM, Math.max(lastNight.altitudeM, LOW_FROM_M));
}
