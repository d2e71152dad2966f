export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: number[]) => sum(values) / values.length;

export const rootMeanSquare = (values: number[]) =>
  Math.sqrt(mean(values.map((value) => value ** 2)));

/** Halving any one value changes it by as much as halving any other. */
export const geometricMean = (values: number[]) =>
  values.reduce((product, value) => product * value, 1) ** (1 / values.length);

export function median(values: number[]): number {
  const middle = (values.length - 1) / 2;
  const sorted = values.toSorted((a, b) => a - b);
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** `Math.min(...values)` would overflow the stack on a long recording. */
export function rangeOf(values: number[]) {
  const lowest = values.reduce((a, b) => Math.min(a, b), Infinity);
  const highest = values.reduce((a, b) => Math.max(a, b), -Infinity);
  return { lowest, span: highest - lowest };
}
