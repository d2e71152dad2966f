import { SECOND_MS } from '@/features/shared';
import { predictAir, typicalAir } from './air-model';
import { type Calibration, calibrationAt, type Spot } from './calibration';
import { type AltitudeFix, typicalErrorM } from './gps-error';
import { type Measurement, reinitialize } from './kalman-filter';
import { ERROR_MEMORY_S, isWaking, weighFix, weightAfterGap } from './weigh-fix';

const MOST_TRUST_S = 15 * 60;

/** A GPS height trails the true one by about this long. */
const GPS_LAG_S = 6;

/** So uncertain that any fix overrules it. */
const UNKNOWN_AIR = typicalAir(1e10);

function measureOffset(
  fix: AltitudeFix,
  baroAltM: number,
  climbMps: number,
): Measurement<'offsetM'> {
  const lagErrorM = GPS_LAG_S * climbMps;
  return {
    of: 'offsetM',
    value: fix.altitudeM - baroAltM,
    variance: typicalErrorM(fix) ** 2 + lagErrorM ** 2,
  };
}

const firstCalibration = (fix: AltitudeFix, spot: Spot): Calibration => ({
  ...spot,
  air: reinitialize(UNKNOWN_AIR, measureOffset(fix, spot.baroAltM, 0)),
  trustS: 0,
  disputeM: 0,
  waking: { sinceTs: spot.ts, air: UNKNOWN_AIR },
});

function wakingAt(last: Calibration, expected: Calibration): Calibration['waking'] {
  const gapS = (expected.ts - last.ts) / SECOND_MS;
  if (gapS > ERROR_MEMORY_S) return { sinceTs: expected.ts, air: expected.air };
  if (!last.waking || !isWaking(last.waking.sinceTs, expected.ts)) return null;

  const { sinceTs, air } = last.waking;
  return { sinceTs, air: predictAir(air, gapS, expected.baroAltM - last.baroAltM) };
}

/** Checks the calibration against a good fix, taken at the pressure altitude `baroAltM`. */
export function calibrate(
  last: Calibration | null,
  fix: AltitudeFix,
  baroAltM: number,
): Calibration {
  const spot = { ts: fix.ts, baroAltM };
  const expected = calibrationAt(last, spot);
  if (!last || !expected) return firstCalibration(fix, spot);

  const gapS = (fix.ts - last.ts) / SECOND_MS;
  if (gapS <= 0) return last;

  const measurement = measureOffset(fix, baroAltM, (baroAltM - last.baroAltM) / gapS);

  const waking = wakingAt(last, expected);
  const weighed = weighFix({
    estimate: waking ? waking.air : expected.air,
    weight: waking ? 1 : weightAfterGap(gapS),
    measurement,
    gapS,
    trustS: expected.trustS,
  });
  const trustS = Math.min(weighed.trustS, MOST_TRUST_S);

  // The less trust is left, the likelier it is that a disagreeing GPS is right.
  const disagreementM = Math.abs(measurement.value - weighed.estimate.state.offsetM);
  const disputeM = weighed.isAgreed ? 0 : disagreementM * (1 - trustS / MOST_TRUST_S);

  return { ...spot, air: weighed.estimate, trustS, disputeM, waking };
}
