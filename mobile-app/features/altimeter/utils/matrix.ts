// Rows and columns go by name, so that a model reads `covariance.offsetM.stretch`, not `[0][1]`.

export type Vector<Name extends string> = Record<Name, number>;

export type Matrix<Name extends string> = Record<Name, Vector<Name>>;

export function mapValues<Name extends string, From, To>(
  values: Record<Name, From>,
  change: (value: From, name: Name) => To,
): Record<Name, To> {
  const changed = {} as Record<Name, To>;
  for (const name in values) changed[name] = change(values[name], name);
  return changed;
}

export function mapCells<Name extends string>(
  matrix: Matrix<Name>,
  change: (value: number, row: Name, column: Name) => number,
): Matrix<Name> {
  return mapValues(matrix, (cells, row) =>
    mapValues(cells, (value, column) => change(value, row, column)),
  );
}

export function dot<Name extends string>(a: Vector<Name>, b: Vector<Name>): number {
  let sum = 0;
  for (const name in a) sum += a[name] * b[name];
  return sum;
}

/** A · Bᵀ */
export function timesTransposed<Name extends string>(
  a: Matrix<Name>,
  b: Matrix<Name>,
): Matrix<Name> {
  return mapCells(a, (_value, row, column) => dot(a[row], b[column]));
}
