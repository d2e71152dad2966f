import { marginM } from './gps-error';
import { type Estimate, predict } from './kalman-filter';

/**
 * How today's air differs from the standard atmosphere.
 * - `offsetM`: the true altitude minus the pressure altitude, here and now.
 * - `stretch`: the offset's change for each metre climbed. Air 15 °C too warm gives 0.05.
 * - `driftMps`: the offset's change each second, as the weather moves the pressure.
 */
export const AIR_QUANTITIES = ['offsetM', 'stretch', 'driftMps'] as const;

export type Air = Estimate<(typeof AIR_QUANTITIES)[number]>;

// Air is typically 12 °C off standard, and keeps its warmth for about a day.
const TYPICAL_STRETCH = 0.04;
const STRETCH_MEMORY_S = 24 * 3600;

// Weather typically moves the offset by 7 m an hour, and keeps a trend for two hours.
const TYPICAL_DRIFT_MPS = 7 / 3600;
const DRIFT_MEMORY_S = 2 * 3600;

// What neither explains: gusts and passing fronts over time, and uneven layers over height.
const VARIANCE_PER_SECOND = 0.008;
const VARIANCE_PER_METRE = 0.01;

/** Sea-level pressure is typically 10 hPa off standard. */
const TYPICAL_OFFSET_M = 85;

/** Air of which nothing is known but how uncertain its offset is. */
export const typicalAir = (offsetVariance: number): Air => ({
  state: { offsetM: 0, stretch: 0, driftMps: 0 },
  covariance: {
    offsetM: { offsetM: offsetVariance, stretch: 0, driftMps: 0 },
    stretch: { offsetM: 0, stretch: TYPICAL_STRETCH ** 2, driftMps: 0 },
    driftMps: { offsetM: 0, stretch: 0, driftMps: TYPICAL_DRIFT_MPS ** 2 },
  },
});

/** The air to expect after some time and some climbing: the filter's predict step. */
export function predictAir(air: Air, seconds: number, climbedM: number): Air {
  // The stretch and the drift each decay towards 0, as first-order Gauss-Markov processes.
  const stretchKept = Math.exp(-seconds / STRETCH_MEMORY_S);
  const driftKept = Math.exp(-seconds / DRIFT_MEMORY_S);

  // The offset integrates the drift: the present one while it lasts, and an unknown one after that.
  const knownDriftS = DRIFT_MEMORY_S * (1 - driftKept);
  const unknownDriftS = Math.max(0, seconds - (knownDriftS * (3 - driftKept)) / 2);
  const weatherVariance = 2 * TYPICAL_DRIFT_MPS ** 2 * DRIFT_MEMORY_S * unknownDriftS;
  const unexplainedVariance =
    VARIANCE_PER_SECOND * seconds + VARIANCE_PER_METRE * Math.abs(climbedM);

  const transition = {
    offsetM: { offsetM: 1, stretch: climbedM, driftMps: knownDriftS },
    stretch: { offsetM: 0, stretch: stretchKept, driftMps: 0 },
    driftMps: { offsetM: 0, stretch: 0, driftMps: driftKept },
  };
  const processNoise = {
    offsetM: weatherVariance + unexplainedVariance,
    stretch: (1 - stretchKept ** 2) * TYPICAL_STRETCH ** 2,
    driftMps: (1 - driftKept ** 2) * TYPICAL_DRIFT_MPS ** 2,
  };
  return predict(air, transition, processNoise);
}

export const uncalibratedErrorM = (baroAltM: number) =>
  marginM(TYPICAL_OFFSET_M ** 2 + (TYPICAL_STRETCH * baroAltM) ** 2);
