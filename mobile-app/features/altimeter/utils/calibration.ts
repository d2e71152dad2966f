import { DAY_MS, isRecent, SECOND_MS } from '@/features/shared';
import { type Air, airAfter, uncalibratedErrorM } from './air-model';
import { marginM } from './gps-error';

/** A time and a pressure altitude. */
export interface Spot {
  ts: number;
  baroAltM: number;
}

/** What is known of the air at one spot: the last one where it was checked. */
export interface Calibration extends Spot {
  air: Air;
  setBy: 'gps' | 'user';
  /** How long GPS has agreed with it, less how long it has disagreed. */
  trustS: number;
  /** What GPS's disagreement adds to the ±. */
  disputeM: number;
  /** When it became fit to measure ascent by, or null while it is not. */
  settledTs: number | null;
  /** When this run of checks began. A break that lets the ± grow wide ends a run. */
  runStartTs: number;
  /** How far the last check moved the altitude at a stroke. A weighed fix leaves this 0. */
  jumpM: number;
}

const LIFE_MS = 2 * DAY_MS;
const TRUST_MEMORY_S = 2 * 3600;
const RUN_BREAK_S = 10 * 60;

export const SETTLED_ERROR_M = 25;

/** A receiver's first fixes can be 100 m off whatever they claim, so the ± starts that wide. */
const FIRST_FIX = { errorM: 50, fadesS: 10 };

export function calibratedAltitude({
  baroAltM,
  air,
  trustS,
}: Pick<Calibration, 'baroAltM' | 'air' | 'trustS'>) {
  const firstFixErrorM = FIRST_FIX.errorM * Math.exp(-trustS / FIRST_FIX.fadesS);
  return {
    altitudeM: baroAltM + air.best.offsetM,
    errorM: marginM(air.covariance.offsetM.offsetM + firstFixErrorM ** 2),
  };
}

/** The calibration carried to another spot, or null once it is no better than none. */
export function calibrationAt(
  calibration: Calibration | null,
  { ts, baroAltM }: Spot,
): Calibration | null {
  if (!calibration || !isRecent(calibration.ts, ts, LIFE_MS)) return null;

  const seconds = Math.max(0, ts - calibration.ts) / SECOND_MS;
  const air = airAfter(calibration.air, seconds, baroAltM - calibration.baroAltM);
  const trustS = calibration.trustS * Math.exp(-seconds / TRUST_MEMORY_S);
  const { errorM } = calibratedAltitude({ baroAltM, air, trustS });
  if (errorM >= uncalibratedErrorM(baroAltM)) return null;

  const isSharp = errorM <= SETTLED_ERROR_M;
  return {
    ts,
    baroAltM,
    air,
    trustS,
    setBy: calibration.setBy,
    disputeM: calibration.disputeM,
    settledTs: isSharp ? calibration.settledTs : null,
    runStartTs: isSharp || seconds < RUN_BREAK_S ? calibration.runStartTs : ts,
    jumpM: 0,
  };
}

/** The pressure altitude to expect at a true altitude. */
export function baroAltitudeFor(calibration: Calibration | null, altitudeM: number, ts: number) {
  const aged = calibration && calibrationAt(calibration, { ts, baroAltM: calibration.baroAltM });
  return aged && altitudeM - aged.air.best.offsetM;
}
