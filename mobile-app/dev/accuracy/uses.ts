import { GLANCE_SECONDS } from '../simulator/glances';
import { createRandom } from './random';
import { gpsHeightOf, type Row } from './row';

/** A way to use the app on a trip. Each trace that it gives is replayed on a fresh install. */
export type Use = (trip: Row[]) => Row[][];

const OPEN_SCORED_AFTER_S = 300;
const GLANCE_SCORED_AFTER_S = 5;

const GLANCE_INTERVALS_S = [10 * 60, 30 * 60];
/** Each interval is tried from several starts this far apart, so that a trip gives many glances. */
const STAGGER_S = 200;

/** Assumed: a trip's receiver ran all along, where a real one would wake at each glance. */
const WAKING_ERROR_M = 10;
const WAKING_FADES_S = 10;

const unscoredBefore = (scoredT: number, rows: Row[]) =>
  rows.map((row) => (row.t < scoredT ? { ...row, trueM: undefined } : row));

export const leftOpen: Use = (trip) => {
  const startT = trip[0]?.t ?? 0;
  return [unscoredBefore(startT + OPEN_SCORED_AFTER_S, trip)];
};

function glanceAt(openedT: number, trip: Row[]): Row[] {
  const rows = trip.filter(({ t }) => t >= openedT && t < openedT + GLANCE_SECONDS);

  // Seeded by the samples alone, so that a file scores the same under any name.
  const seed = rows.map((row) => [row.t, row.gpsAltM]).join();
  const firstErrorM = WAKING_ERROR_M * createRandom(seed).normal();

  function addWakingError(row: Row): Row {
    const height = gpsHeightOf(row);
    const errorM = firstErrorM * Math.exp((openedT - row.t) / WAKING_FADES_S);
    return height ? { ...row, gpsAltM: height.altitudeM + errorM } : row;
  }

  return unscoredBefore(openedT + GLANCE_SCORED_AFTER_S, rows.map(addWakingError));
}

export const inGlances: Use = (trip) => {
  const startT = trip[0]?.t ?? 0;
  const endT = trip.at(-1)?.t ?? 0;

  const traces: Row[][] = [];
  for (const intervalS of GLANCE_INTERVALS_S) {
    for (let delayS = 0; delayS < intervalS; delayS += STAGGER_S) {
      const trace: Row[] = [];
      for (let openedT = startT + delayS; openedT <= endT; openedT += intervalS) {
        trace.push(...glanceAt(openedT, trip));
      }
      traces.push(trace);
    }
  }
  return traces;
};
