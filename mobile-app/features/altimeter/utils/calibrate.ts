import { isRecent, MINUTE_MS, SECOND_MS } from '@/features/shared';
import { type Air, unknownAir } from './air-model';
import { blur, type Guess, replace } from './belief';
import {
  calibratedAltitude,
  type Calibration,
  calibrationAt,
  SETTLED_ERROR_M,
  type Spot,
} from './calibration';
import { type AltitudeFix, typicalErrorM } from './gps-error';
import { agrees, weighFix } from './weigh-fix';

const MOST_TRUST_S = 15 * 60;
const SETTLED_TRUST_S = 3 * 60;

// A receiver takes minutes to home in, so a calibration with little trust forgets fast.
const UNTRUSTED_VARIANCE_PER_SECOND = 20;
const FIRMING_S = 60;

const KNOWN_ALTITUDE = {
  variance: 1,
  outweighsGpsMs: 30 * MINUTE_MS,
  outweighsGpsM: 100,
  /** Enough to ride out one GPS excursion afterwards, and too little to defend a typing error. */
  trustS: 2 * 60,
};

const firstCalibration = (spot: Spot, offset: Guess): Calibration => ({
  ...spot,
  air: unknownAir(offset),
  setBy: 'gps',
  trustS: 0,
  disputeM: 0,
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

const isFitToSettle = (calibration: Calibration) =>
  calibration.trustS >= SETTLED_TRUST_S &&
  calibratedAltitude(calibration).errorM <= SETTLED_ERROR_M;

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
  const isAgreed = agrees(expected.air, 'offsetM', seen);
  const belief = isAgreed ? loosened(expected, gapS) : expected.air;
  const weighed = weighFix({ belief, name: 'offsetM', seen, gapS, trustS: expected.trustS });

  const trustS = Math.min(weighed.trustS, MOST_TRUST_S);
  const checked: Calibration = {
    ...expected,
    air: weighed.belief,
    setBy: 'gps',
    trustS,
    disputeM: 0,
  };
  if (weighed.jumpM !== 0) return { ...checked, settledTs: null, jumpM: weighed.jumpM };
  if (!isAgreed) {
    // The less trust is left, the likelier it is that GPS is right.
    const gapM = Math.abs(seen.value - checked.air.best.offsetM);
    return { ...checked, disputeM: gapM * (1 - trustS / MOST_TRUST_S) };
  }
  return { ...checked, settledTs: expected.settledTs ?? (isFitToSettle(checked) ? fix.ts : null) };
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
    disputeM: 0,
    settledTs: spot.ts,
    jumpM: known.value - expected.air.best.offsetM,
  };
}
