import { sum } from './statistics';

/** One value for each point. */
type Series = number[];

const ROUNDS = 15;
const ROUNDING_NOISE = 1e-9;

const at = (series: Series, point: number) => series[point] ?? 0;

/** The sum of multiples of `terms` that is closest to `observed`, by Gram–Schmidt. */
function leastSquares(terms: Series[], observed: Series, weights: Series): Series {
  const product = (a: Series, b: Series) =>
    sum(weights.map((weight, point) => weight * at(a, point) * at(b, point)));

  const axes: Series[] = [];

  /** What the axes cannot explain. */
  function residualOf(series: Series): Series {
    let residual = series;
    for (const axis of axes) {
      const along = product(residual, axis) / product(axis, axis);
      residual = residual.map((value, point) => value - along * at(axis, point));
    }
    return residual;
  }

  for (const term of terms) {
    const axis = residualOf(term);
    const addsSomething = product(axis, axis) > ROUNDING_NOISE;
    if (addsSomething) axes.push(axis);
  }
  return residualOf(observed).map((residual, point) => at(observed, point) - residual);
}

/**
 * The fitted value at every point, also where nothing was observed. It is iteratively reweighted
 * least squares, in which a point that lies `halfWeightAt` from the fit counts half.
 */
export function fitIgnoringOutliers(
  terms: Series[],
  observed: (number | null)[],
  halfWeightAt: number,
): Series {
  const values = observed.map((value) => value ?? 0);
  const equalWeights = observed.map((value) => (value === null ? 0 : 1));

  let fitted = leastSquares(terms, values, equalWeights);
  for (let round = 0; round < ROUNDS; round++) {
    const weights = observed.map((value, point) => {
      if (value === null) return 0;
      const miss = (value - at(fitted, point)) / halfWeightAt;
      return 1 / (1 + miss ** 2);
    });
    fitted = leastSquares(terms, values, weights);
  }
  return fitted;
}
