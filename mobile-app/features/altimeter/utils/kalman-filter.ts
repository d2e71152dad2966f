// A linear Kalman filter that measures one element of its state at a time.
// The comments give each step in the textbook's letters.

import { dot, mapCells, mapValues, type Matrix, timesTransposed, type Vector } from './matrix';

export interface Estimate<Name extends string> {
  state: Vector<Name>;
  covariance: Matrix<Name>;
}

export interface Measurement<Name extends string> {
  /** The element of the state that was measured. */
  of: Name;
  value: number;
  variance: number;
}

/** `processNoise` is the variance that each element gains by itself: the diagonal of Q. */
export function predict<Name extends string>(
  estimate: Estimate<Name>,
  transition: Matrix<NoInfer<Name>>,
  processNoise: Vector<NoInfer<Name>>,
): Estimate<Name> {
  // x = F x
  const state = mapValues(transition, (row) => dot(row, estimate.state));
  // P = F P Fᵀ + Q, where P is its own transpose
  const propagated = timesTransposed(timesTransposed(transition, estimate.covariance), transition);
  const covariance = mapCells(propagated, (value, row, column) =>
    row === column ? value + processNoise[row] : value,
  );
  return { state, covariance };
}

function innovationOf<Name extends string>(
  { state, covariance }: Estimate<Name>,
  { of, value, variance }: Measurement<Name>,
) {
  return {
    // y = z − H x
    value: value - state[of],
    // S = H P Hᵀ + R
    variance: covariance[of][of] + variance,
  };
}

/** How many standard deviations a measurement lies from the estimate. Over 3 is rare by chance. */
export function normalizedInnovation<Name extends string>(
  estimate: Estimate<Name>,
  measurement: Measurement<NoInfer<Name>>,
): number {
  const innovation = innovationOf(estimate, measurement);
  return Math.abs(innovation.value) / Math.sqrt(innovation.variance);
}

export function update<Name extends string>(
  estimate: Estimate<Name>,
  measurement: Measurement<NoInfer<Name>>,
): Estimate<Name> {
  const innovation = innovationOf(estimate, measurement);
  // K = P Hᵀ / S
  const gain = mapValues(
    estimate.covariance[measurement.of],
    (value) => value / innovation.variance,
  );
  // x = x + K y
  const state = mapValues(estimate.state, (value, name) => value + gain[name] * innovation.value);
  // P = P − K S Kᵀ
  const covariance = mapCells(
    estimate.covariance,
    (value, row, column) => value - gain[row] * innovation.variance * gain[column],
  );
  return { state, covariance };
}

/** Starts one element afresh from a measurement, and keeps what is known of the others. */
export function reinitialize<Name extends string>(
  estimate: Estimate<Name>,
  { of, value, variance }: Measurement<NoInfer<Name>>,
): Estimate<Name> {
  const state = { ...estimate.state, [of]: value };
  const covariance = mapCells(estimate.covariance, (cell, row, column) =>
    row === of || column === of ? 0 : cell,
  );
  covariance[of][of] = variance;
  return { state, covariance };
}
