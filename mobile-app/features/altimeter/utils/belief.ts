/**
 * Best guesses at a few named quantities, and how wrong they may be. The functions here are the
 * steps of a Kalman filter, one idea each. docs/altitude.md walks through them.
 */
export interface Belief<Name extends string> {
  best: Record<Name, number>;
  /**
   * `covariance[a][a]` is the variance of a: its typical error, squared.
   * `covariance[a][b]` says how far the errors of a and b go together.
   */
  covariance: Record<Name, Record<Name, number>>;
}

export interface Guess {
  value: number;
  variance: number;
}

function mapValues<Name extends string, From, To>(
  record: Record<Name, From>,
  change: (value: From, name: Name) => To,
) {
  const changed = {} as Record<Name, To>;
  for (const name in record) changed[name] = change(record[name], name);
  return changed;
}

const mapCovariance = <Name extends string>(
  { covariance }: Belief<Name>,
  change: (value: number, a: Name, b: Name) => number,
) => mapValues(covariance, (row, a) => mapValues(row, (value, b) => change(value, a, b)));

/** Starts from guesses that have nothing to do with each other. */
export function believe<Name extends string>(guesses: Record<Name, Guess>): Belief<Name> {
  return {
    best: mapValues(guesses, (guess) => guess.value),
    covariance: mapValues(guesses, (guess, a) =>
      mapValues(guesses, (_, b) => (a === b ? guess.variance : 0)),
    ),
  };
}

/** Throws away what was known of one quantity, and keeps the rest. */
export function replace<Name extends string>(
  belief: Belief<Name>,
  name: NoInfer<Name>,
  guess: Guess,
): Belief<Name> {
  const forgotten = mapCovariance(belief, (value, a, b) => (a === name || b === name ? 0 : value));
  const best = { ...belief.best, [name]: guess.value };
  return blur({ best, covariance: forgotten }, name, guess.variance);
}

/** Grows less sure of one quantity. */
export function blur<Name extends string>(
  belief: Belief<Name>,
  name: NoInfer<Name>,
  variance: number,
): Belief<Name> {
  return {
    best: belief.best,
    covariance: mapCovariance(belief, (value, a, b) =>
      a === name && b === name ? value + variance : value,
    ),
  };
}

/** Does `to += factor * from`, so that doubt about `from` becomes doubt about `to`. */
export function carry<Name extends string>(
  belief: Belief<Name>,
  from: NoInfer<Name>,
  to: NoInfer<Name>,
  factor: number,
): Belief<Name> {
  const carried = (values: Record<Name, number>) =>
    mapValues(values, (value, name) => (name === to ? value + factor * values[from] : value));
  const covariance: Belief<Name>['covariance'] = mapValues(belief.covariance, carried);
  covariance[to] = mapValues(
    covariance[to],
    (value, name) => value + factor * covariance[from][name],
  );
  return { best: carried(belief.best), covariance };
}

/** Keeps a share of one quantity. With none kept, it is back to 0 give or take `spread`. */
export function fade<Name extends string>(
  belief: Belief<Name>,
  name: NoInfer<Name>,
  keptShare: number,
  spread: number,
): Belief<Name> {
  const shrunk = carry(belief, name, name, keptShare - 1);
  return blur(shrunk, name, (1 - keptShare ** 2) * spread ** 2);
}

interface Trend<Name> {
  level: Name;
  /** The level's change each second. */
  rate: Name;
  /** How large the rate typically is. */
  spread: number;
  /** How long a rate typically lasts. */
  memoryS: number;
}

/** Lets a level run on at a rate that slowly changes: an integrated Ornstein-Uhlenbeck process. */
export function coast<Name extends string>(
  belief: Belief<Name>,
  { level, rate, spread, memoryS }: Trend<NoInfer<Name>>,
  seconds: number,
): Belief<Name> {
  const keptShare = Math.exp(-seconds / memoryS);
  const foreseenS = memoryS * (1 - keptShare);
  const unforeseenS = Math.max(0, seconds - (foreseenS * (3 - keptShare)) / 2);

  const moved = carry(belief, rate, level, foreseenS);
  return fade(blur(moved, level, 2 * spread ** 2 * memoryS * unforeseenS), rate, keptShare, spread);
}

/** How many typical errors lie between a measurement and the belief. Over 3 is rare by chance. */
export const surprise = <Name extends string>(
  belief: Belief<Name>,
  name: NoInfer<Name>,
  seen: Guess,
) =>
  Math.abs(seen.value - belief.best[name]) /
  Math.sqrt(belief.covariance[name][name] + seen.variance);

/**
 * Moves one quantity towards a measurement of it: far if the measurement is the surer of the two,
 * and little if not. The quantities whose errors go with its error move along.
 */
export function observe<Name extends string>(
  belief: Belief<Name>,
  name: NoInfer<Name>,
  seen: Guess,
): Belief<Name> {
  const link = belief.covariance[name];
  const totalVariance = link[name] + seen.variance;
  const miss = seen.value - belief.best[name];
  return {
    best: mapValues(belief.best, (value, other) => value + (miss * link[other]) / totalVariance),
    covariance: mapCovariance(belief, (value, a, b) => value - (link[a] * link[b]) / totalVariance),
  };
}
