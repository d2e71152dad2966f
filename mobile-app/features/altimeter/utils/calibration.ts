import { DAY_MS, isRecent, SECOND_MS } from '@/features/shared';
import { type Air, predictAir, uncalibratedErrorM } from './air-model';
import { marginM } from './gps-error';

/** A time and a pressure altitude. */
export interface Spot {
  ts: number;
  baroAltM: number;
}

/** What GPS has taught about the air, as of the last good fix. */
export interface Calibration extends Spot {
  air: Air;
  /** How long GPS has agreed with it, less how long it has disagreed. */
  trustS: number;
  /** What GPS's disagreement adds to the ±. */
  disputeM: number;
  /** Set while the receiver is waking after a break. Its `air` owes nothing to the fixes since. */
  waking: { sinceTs: number; air: Air } | null;
}

export const CALIBRATION_LIFE_MS = 2 * DAY_MS;
const TRUST_MEMORY_S = 2 * 3600;

/** A receiver's first fixes can be far off whatever they claim, so an untried ± starts wide. */
const FIRST_FIX = { errorM: 25, fadesS: 6 };

export function calibratedErrorM({ air, trustS }: Calibration): number {
  const firstFixErrorM = FIRST_FIX.errorM * Math.exp(-trustS / FIRST_FIX.fadesS);
  return marginM(air.covariance.offsetM.offsetM + firstFixErrorM ** 2);
}

/** The calibration to expect at another spot, or null once it is no better than none. */
export function calibrationAt(calibration: Calibration | null, spot: Spot): Calibration | null {
  if (!calibration || !isRecent(calibration.ts, spot.ts, CALIBRATION_LIFE_MS)) return null;

  const seconds = Math.max(0, spot.ts - calibration.ts) / SECOND_MS;
  const air = predictAir(calibration.air, seconds, spot.baroAltM - calibration.baroAltM);
  const trustS = calibration.trustS * Math.exp(-seconds / TRUST_MEMORY_S);
  const expected = { ...calibration, ...spot, air, trustS };
  return calibratedErrorM(expected) < uncalibratedErrorM(spot.baroAltM) ? expected : null;
}
