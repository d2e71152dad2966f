import { replay } from '../replay/replay';
import { createPeer } from './peer';
import { createPlainGps } from './plain-gps';
import type { Row } from './row';
import { geometricMean, mean, median, rootMeanSquare } from './statistics';

export interface Score {
  // The RMS error of each altimeter.
  hypsoM: number;
  peerM: number;
  gpsM: number;
  /** How often the truth lay within Hypso's ±, from 0 to 1. */
  heldShare: number;
  medianClaimM: number;
}

/** How far off each altimeter is, at each row that has a truth and that both baselines answer. */
async function* missesIn(trace: Row[]) {
  const shown = [];
  for await (const line of replay(trace)) shown.push(line);

  const peer = createPeer();
  const plainGps = createPlainGps();
  for (const [index, row] of trace.entries()) {
    const peerM = peer(row);
    const gpsM = plainGps(row);
    if (row.trueM === undefined || peerM === null || gpsM === null) continue;

    // Showing nothing where the others show something must not improve Hypso's score.
    const hypsoM = shown[index]?.altitudeM ?? Infinity;
    yield {
      hypsoM: hypsoM - row.trueM,
      peerM: peerM - row.trueM,
      gpsM: gpsM - row.trueM,
      claimM: shown[index]?.errorM ?? 0,
    };
  }
}

/** One score for all the traces together, or null if none has a row to score. */
export async function scoreOf(traces: Row[][]): Promise<Score | null> {
  const misses = [];
  for (const trace of traces) {
    for await (const miss of missesIn(trace)) misses.push(miss);
  }
  if (misses.length === 0) return null;

  const held = misses.filter(({ hypsoM, claimM }) => Math.abs(hypsoM) <= claimM);
  return {
    hypsoM: rootMeanSquare(misses.map(({ hypsoM }) => hypsoM)),
    peerM: rootMeanSquare(misses.map(({ peerM }) => peerM)),
    gpsM: rootMeanSquare(misses.map(({ gpsM }) => gpsM)),
    heldShare: held.length / misses.length,
    medianClaimM: median(misses.map(({ claimM }) => claimM)),
  };
}

/** Every trip counts the same, however long it is and however large its errors. */
export const totalOf = (scores: Score[]): Score => ({
  hypsoM: geometricMean(scores.map(({ hypsoM }) => hypsoM)),
  peerM: geometricMean(scores.map(({ peerM }) => peerM)),
  gpsM: geometricMean(scores.map(({ gpsM }) => gpsM)),
  heldShare: mean(scores.map(({ heldShare }) => heldShare)),
  medianClaimM: median(scores.map(({ medianClaimM }) => medianClaimM)),
});
