export type Hindrance =
  | 'lowViewpoint'
  | 'rain'
  | 'fog'
  | 'clearValleys'
  | 'noInversion'
  | 'wind'
  | 'emptySky'
  | 'overcast'
  | 'lowCloud'
  | 'haze';

export interface Score {
  pct: number;
  /** What costs the score most. */
  hindrance: Hindrance;
}

interface Factor {
  hindrance: Hindrance;
  /** How much of the chance it leaves: from 0 (none) to 1 (all). */
  share: number;
}

/** A forecast is never sure. */
const BEST_PCT = 95;

/** Multiplies the factors, since any one of them can spoil the view. The first wins a tie. */
export function combine(factors: [Factor, ...Factor[]]): Score {
  const chance = factors.reduce((product, { share }) => product * share, 1);
  const worst = factors.reduce((least, factor) => (factor.share < least.share ? factor : least));
  return { pct: Math.round(BEST_PCT * chance), hindrance: worst.hindrance };
}

export interface Ramp {
  worst: number;
  best: number;
  /** The share that is left at the worst. */
  floor: number;
}

/** A share that runs in a straight line from the floor at `worst` to 1 at `best`. */
export function rate(value: number, { worst, best, floor }: Ramp): number {
  const progress = Math.min(1, Math.max(0, (value - worst) / (best - worst)));
  return floor + (1 - floor) * progress;
}

/** Rain or snow hides a sea of clouds and a glow alike. */
export const PRECIPITATION_MM: Ramp = { worst: 1, best: 0, floor: 0 };
