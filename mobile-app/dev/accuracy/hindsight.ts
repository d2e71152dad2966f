import { pressureAltitudeM } from '@/features/altimeter';
import type { TraceRow } from '../replay/trace';
import { fitIgnoringOutliers } from './fit';
import { gpsHeightOf, type Row } from './row';
import { rangeOf } from './statistics';

/** The weather's share is a line that may bend about this often. */
const BEND_EVERY_S = 3600;
/** Over less height than this, warm or cold air cannot be told from GPS error. */
const LEAST_RELIEF_M = 150;
const OUTLIER_M = 10;
/** Longer after a GPS height than this, the fit is a guess. */
const LONGEST_GAP_S = 600;

/** One triangle for each bend. Their multiples add up to any line that bends only there. */
function weatherTerms(times: number[]): number[][] {
  const { lowest: startT, span } = rangeOf(times);
  const pieces = Math.max(1, Math.round(span / BEND_EVERY_S));
  const pieceS = span / pieces;
  const bends = Array.from({ length: pieces + 1 }, (_, index) => startT + index * pieceS);
  return bends.map((bendT) => times.map((t) => Math.max(0, 1 - Math.abs(t - bendT) / pieceS)));
}

/**
 * Gives a recording the nearest thing that it has to a true altitude: its pressure altitude, with
 * the weather and the air's warmth fitted to all of its GPS heights. A constant GPS bias stays in.
 */
export function addHindsight(rows: TraceRow[]): Row[] {
  const points = rows.flatMap((row) =>
    row.pressureHpa
      ? { t: row.t, barometerM: pressureAltitudeM(row.pressureHpa), gps: gpsHeightOf(row) }
      : [],
  );

  const terms = weatherTerms(points.map(({ t }) => t));
  const heights = points.map(({ barometerM }) => barometerM);
  if (rangeOf(heights).span > LEAST_RELIEF_M) terms.push(heights);

  const offsets = points.map(({ gps, barometerM }) => gps && gps.altitudeM - barometerM);
  const fittedOffsets = fitIgnoringOutliers(terms, offsets, OUTLIER_M);

  const trueByTime = new Map<number, number>();
  let lastGpsT = -Infinity;
  for (const [index, { t, barometerM, gps }] of points.entries()) {
    if (gps) lastGpsT = t;
    if (t - lastGpsT <= LONGEST_GAP_S) trueByTime.set(t, barometerM + (fittedOffsets[index] ?? 0));
  }
  return rows.map((row) => ({ ...row, trueM: trueByTime.get(row.t) }));
}
