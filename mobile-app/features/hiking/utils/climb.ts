// Weather moves the pressure and not the altitude. A calibration that is being corrected moves the
// altitude and not the pressure. A climb moves both, so the lesser of the two rises is the one that counts.

import { z } from 'zod';
import {
  type Height,
  heightSchema,
  isVague,
  pressureRiseM,
  riseBetweenM,
  WARM_AIR_SHARE,
} from '@/features/altimeter';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/features/shared';

export const climbSchema = z.object({
  /** Null at the start and after a pause. */
  last: heightSchema.nullable(),
  // The rise since the foot of the slope, measured in each way.
  byAltitudeM: z.number(),
  byPressureM: z.number(),
  /** The part of that rise which is already in the hike's gain. */
  countedM: z.number(),
  isRising: z.boolean(),
});

type Climb = z.infer<typeof climbSchema>;

export const NEW_CLIMB: Climb = {
  last: null,
  byAltitudeM: 0,
  byPressureM: 0,
  countedM: 0,
  isRising: false,
};

// A change of direction counts once it is larger than noise and weather could make it.
const CLEAR_TURN_M = 6;
const DOUBTFUL_TURN_M = 30;

/** Under trees, GPS alone wanders by more than that, and its ± says so. */
const GPS_TURN_TIMES_ERROR = 3;

/** Anything faster is a lift, a pressed phone or a jump of GPS. */
const FASTEST_CLIMB_MPS = 1.5;

/** Across a longer gap, too much is unknown for the rise to be called a climb. */
const LONGEST_BRIDGE_MS = 2 * HOUR_MS;

/** A long slope is counted in parts, or the allowance for warm air would leave room for a whole correction. */
const PART_M = 100;

/** A GPS height is left out for this long after a barometer's, which is far finer. */
const BAROMETER_PREFERRED_MS = 15 * SECOND_MS;

const isByGps = ({ source }: Height) => source === 'gps';

export function canFollow({ last }: Climb, height: Height): boolean {
  if (isVague(height)) return false;
  if (!last) return true;

  const leastGapMs = isByGps(height) && !isByGps(last) ? BAROMETER_PREFERRED_MS : 0;
  return height.ts - last.ts > leastGapMs;
}

function areComparable(from: Height, to: Height): boolean {
  const gapMs = to.ts - from.ts;
  if (gapMs > LONGEST_BRIDGE_MS) return false;
  if (isByGps(from) === isByGps(to)) return true;

  // The two sensors differ by more than a minute's climb, and by far more without a calibration.
  return gapMs > MINUTE_MS && from.source !== 'uncalibrated' && to.source !== 'uncalibrated';
}

function moveTo(climb: Climb, height: Height): Climb {
  const { last } = climb;
  if (!last || !areComparable(last, height)) return { ...climb, last: height };

  const byAltitudeM = riseBetweenM(last, height);
  const byPressureM = pressureRiseM(last, height) ?? byAltitudeM;
  const reachM = (FASTEST_CLIMB_MPS * (height.ts - last.ts)) / SECOND_MS;
  if (Math.abs(byPressureM) > reachM) return { ...climb, last: height };

  return {
    ...climb,
    last: height,
    byAltitudeM: climb.byAltitudeM + byAltitudeM,
    byPressureM: climb.byPressureM + byPressureM,
  };
}

function leastTurnM(height: Height, isAdvancing: boolean): number {
  if (isByGps(height)) return Math.max(DOUBTFUL_TURN_M, GPS_TURN_TIMES_ERROR * height.errorM);
  return isAdvancing ? CLEAR_TURN_M : DOUBTFUL_TURN_M;
}

const agreedRiseM = ({ byAltitudeM, byPressureM }: Climb) =>
  Math.min(byAltitudeM, byPressureM + WARM_AIR_SHARE * Math.abs(byPressureM));

export function followClimb(
  before: Climb,
  height: Height,
  isAdvancing: boolean,
): { climb: Climb; gainedM: number } {
  const climb = moveTo(before, height);
  const footHere = { ...NEW_CLIMB, last: height };
  const turnM = leastTurnM(height, isAdvancing);
  const riseM = agreedRiseM(climb);
  const uncountedM = riseM - climb.countedM;

  const isStillClimbing = climb.isRising && isAdvancing && uncountedM >= 0;
  if (isStillClimbing || uncountedM >= turnM) {
    const counted = riseM >= PART_M ? footHere : { ...climb, countedM: riseM };
    return { climb: { ...counted, isRising: true }, gainedM: uncountedM };
  }

  const isNewFoot = climb.isRising ? uncountedM <= -turnM : uncountedM <= 0;
  return { climb: isNewFoot ? footHere : climb, gainedM: 0 };
}
