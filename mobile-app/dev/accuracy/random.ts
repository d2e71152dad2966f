import { createHash } from 'node:crypto';

/** The same seed gives the same numbers on every machine. */
export function createRandom(seed: string) {
  let draws = 0;

  /** From 0 up to 1. */
  function uniform(): number {
    draws += 1;
    return createHash('md5').update(`${seed} ${draws}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** With a mean of 0 and a standard deviation of 1, by the Box–Muller transform. */
  function normal(): number {
    const radius = Math.sqrt(-2 * Math.log(1 - uniform()));
    const angle = 2 * Math.PI * uniform();
    return radius * Math.sin(angle);
  }

  /** Call the result once a second for a `normal` that changes slowly: a Gauss–Markov process. */
  function drifting(memoryS: number): () => number {
    const correlation = Math.exp(-1 / memoryS);
    const stepSize = Math.sqrt(1 - correlation ** 2);
    let level = normal();
    return () => {
      level = correlation * level + stepSize * normal();
      return level;
    };
  }

  return { uniform, normal, drifting };
}

export type Random = ReturnType<typeof createRandom>;
