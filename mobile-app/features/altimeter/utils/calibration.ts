import { DAY_MS, isRecent, MINUTE_MS, SECOND_MS } from '@/features/shared';
import { type Air, airAfter, uncalibratedErrorM, unknownAir } from './air-model';
import { blur, type Guess, replace } from './belief';
import { type AltitudeFix, marginM, typicalErrorM } from './gps-error';
import { agrees, weighFix } from './weigh-fix';

/** A time and a pressure altitude. */
interface Spot {
  ts: number;
  baroAltM: number;
}

/** What is known of the air at one spot: the last one where it was checked. */
export interface Calibration extends Spot {
  air: Air;
  setBy: 'gps' | 'user';
  trustS: number;
  /** When it became fit to measure ascent by, or null while it is not. */
  settledTs: number | null;
  /** When this run of checks began. A break that lets the ± grow wide ends a run. */
  runStartTs: number;
  /** How far the last check moved the altitude at a stroke. A weighed fix leaves this 0. */
  jumpM: number;
}

const LIFE_MS = 2 * DAY_MS;

const MOST_TRUST_S = 15 * 60;
const TRUST_MEMORY_S = 2 * 3600;

const SETTLED_TRUST_S = 3 * 60;
const SETTLED_ERROR_M = 25;
const RUN_BREAK_S = 10 * 60;

// A receiver's first fixes can be 100 m off, so a calibration with little trust forgets fast.
const UNTRUSTED_VARIANCE_PER_SECOND = 20;
const FIRMING_S = 60;

const KNOWN_ALTITUDE = {
  variance: 1,
  outweighsGpsMs: 30 * MINUTE_MS,
  outweighsGpsM: 100,
  /** Enough to ride out one GPS excursion afterwards, and too little to defend a typing error. */
  trustS: 2 * 60,
};

export const calibratedAltitude = ({ baroAltM, air }: Pick<Calibration, 'baroAltM' | 'air'>) => ({
  altitudeM: baroAltM + air.best.offsetM,
  errorM: marginM(air.covariance.offsetM.offsetM),
});

/** The calibration carried to another spot, or null once it is no better than none. */
export function calibrationAt(
  calibration: Calibration | null,
  { ts, baroAltM }: Spot,
): Calibration | null {
  if (!calibration || !isRecent(calibration.ts, ts, LIFE_MS)) return null;

  const seconds = Math.max(0, ts - calibration.ts) / SECOND_MS;
  const air = airAfter(calibration.air, seconds, baroAltM - calibration.baroAltM);
  const { errorM } = calibratedAltitude({ baroAltM, air });
  if (errorM >= uncalibratedErrorM(baroAltM)) return null;

  const trustS = calibration.trustS * Math.exp(-seconds / TRUST_MEMORY_S);
  const isSharp = errorM <= SETTLED_ERROR_M;
  return {
    ts,
    baroAltM,
    air,
    setBy: calibration.setBy,
    trustS,
    settledTs: isSharp ? calibration.settledTs : null,
    runStartTs: isSharp || seconds < RUN_BREAK_S ? calibration.runStartTs : ts,
    jumpM: 0,
  };
}

/** The pressure altitude to expect at a true altitude. */
export function baroAltitudeFor(calibration: Calibration | null, altitudeM: number, ts: number) {
  const here = calibration && calibrationAt(calibration, { ts, baroAltM: calibration.baroAltM });
  if (!here) return null;
  return altitudeM - here.air.best.offsetM;
}

const firstCalibration = (spot: Spot, offset: Guess): Calibration => ({
  ...spot,
  air: unknownAir(offset),
  setBy: 'gps',
  trustS: 0,
  settledTs: null,
  runStartTs: spot.ts,
  jumpM: 0,
});

const outweighsGps = ({ setBy, ts, baroAltM }: Calibration, spot: Spot) =>
  setBy === 'user' &&
  isRecent(ts, spot.ts, KNOWN_ALTITUDE.outweighsGpsMs) &&
  Math.abs(spot.baroAltM - baroAltM) < KNOWN_ALTITUDE.outweighsGpsM;

function loosened({ air, trustS }: Calibration, gapS: number): Air {
  const variancePerSecond = UNTRUSTED_VARIANCE_PER_SECOND * Math.exp(-trustS / FIRMING_S);
  return blur(air, 'offsetM', variancePerSecond * Math.min(gapS, FIRMING_S));
}

export function calibrateByFix(
  last: Calibration | null,
  fix: AltitudeFix,
  baroAltM: number,
): Calibration {
  const spot = { ts: fix.ts, baroAltM };
  const seen = { value: fix.altitudeM - baroAltM, variance: typicalErrorM(fix) ** 2 };
  const expected = calibrationAt(last, spot);
  if (!last || !expected) return firstCalibration(spot, seen);

  const gapS = (fix.ts - last.ts) / SECOND_MS;
  if (gapS <= 0 || outweighsGps(last, spot)) return last;

  // GPS that disagrees must win by using up the trust, in one jump that is not taken for a climb.
  const belief = agrees(expected.air, 'offsetM', seen) ? loosened(expected, gapS) : expected.air;
  const {
    belief: air,
    trustS,
    hasGpsWon,
  } = weighFix({ belief, name: 'offsetM', seen, gapS, trustS: expected.trustS });

  const checked: Calibration = {
    ...expected,
    air,
    setBy: 'gps',
    trustS: Math.min(trustS, MOST_TRUST_S),
  };
  if (hasGpsWon)
    return { ...checked, settledTs: null, jumpM: seen.value - expected.air.best.offsetM };

  const isSettled =
    trustS >= SETTLED_TRUST_S && calibratedAltitude(checked).errorM <= SETTLED_ERROR_M;
  return { ...checked, settledTs: expected.settledTs ?? (isSettled ? fix.ts : null) };
}

export function calibrateByUser(
  last: Calibration | null,
  altitudeM: number,
  spot: Spot,
): Calibration {
  const known = { value: altitudeM - spot.baroAltM, variance: KNOWN_ALTITUDE.variance };
  const expected = calibrationAt(last, spot) ?? firstCalibration(spot, known);
  return {
    ...expected,
    air: replace(expected.air, 'offsetM', known),
    setBy: 'user',
    trustS: KNOWN_ALTITUDE.trustS,
    settledTs: spot.ts,
    jumpM: known.value - expected.air.best.offsetM,
  };
}
