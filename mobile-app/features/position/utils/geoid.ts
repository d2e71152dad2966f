/*
 * egm96-rows.json holds the EGM96 geoid, which is by the US National Geospatial-Intelligence Agency
 * and NASA. `npm run geoid` writes it. Its rows run from the South Pole to the North Pole, and each
 * runs east from 180° W to 180° E. A row is base64, with one signed byte of whole metres a point.
 */
export const POINTS_PER_DEGREE = 4;

function readRow(row: number): string {
  const rows = require('./egm96-rows.json') as string[];
  return atob(rows[row] ?? '');
}

function readPointM(bytes: string, column: number): number {
  const byte = bytes.charCodeAt(column);
  return byte < 128 ? byte : byte - 256;
}

/** The value at a fractional index, on the straight line between the whole ones around it. */
function interpolate(index: number, valueAt: (wholeIndex: number) => number): number {
  const before = valueAt(Math.floor(index));
  const after = valueAt(Math.ceil(index));
  return before + (after - before) * (index % 1);
}

/** How far sea level lies above the WGS 84 ellipsoid. It decodes only the two nearest rows. */
export function geoidHeightM(lat: number, lon: number): number {
  const row = (lat + 90) * POINTS_PER_DEGREE;
  const column = (lon + 180) * POINTS_PER_DEGREE;

  return interpolate(row, (wholeRow) => {
    const bytes = readRow(wholeRow);
    return interpolate(column, (wholeColumn) => readPointM(bytes, wholeColumn));
  });
}
