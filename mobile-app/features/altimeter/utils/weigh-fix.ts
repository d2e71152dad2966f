import { type Belief, type Guess, observe, replace, surprise } from './belief';

/** A GPS error lasts about this long, so all the fixes in that time are worth one opinion. */
const ERROR_MEMORY_S = 40;

/** A fix this surprising counts half. Beyond it the weight falls away fast. */
const HALF_WEIGHT_SURPRISE = 1.8;

const DISAGREEING_SURPRISE = 3;

// A fix speaks for the time since the one before, up to a minute. After a break it speaks only for itself.
const LONGEST_SAY_S = 60;
const BREAK_S = 10 * 60;

export const agrees = <Name extends string>(
  belief: Belief<Name>,
  name: NoInfer<Name>,
  seen: Guess,
) => surprise(belief, name, seen) < DISAGREEING_SURPRISE;

interface Weighing<Name extends string> {
  belief: Belief<Name>;
  /** The quantity that the fix measures. */
  name: NoInfer<Name>;
  seen: Guess;
  /** The time since the fix before. */
  gapS: number;
  /** How long GPS has agreed with the belief, less how long it has disagreed. */
  trustS: number;
}

/** Weighs one fix against a belief. Once GPS has used up the trust, the belief jumps to it. */
export function weighFix<Name extends string>({
  belief,
  name,
  seen,
  gapS,
  trustS,
}: Weighing<Name>) {
  const sayS = gapS > BREAK_S ? 1 : Math.min(gapS, LONGEST_SAY_S);
  const trustLeftS = trustS + (agrees(belief, name, seen) ? sayS : -sayS);
  if (trustLeftS < 0) {
    return {
      belief: replace(belief, name, seen),
      trustS: 0,
      jumpM: seen.value - belief.best[name],
    };
  }

  const freshness = Math.min(1, gapS / ERROR_MEMORY_S);
  const plausibility = 1 / (1 + (surprise(belief, name, seen) / HALF_WEIGHT_SURPRISE) ** 4);
  const variance = seen.variance / (freshness * plausibility);
  return { belief: observe(belief, name, { ...seen, variance }), trustS: trustLeftS, jumpM: 0 };
}
