import { distanceBetweenM, GPS_QUIET_MS } from '@/features/position';
import { clamp, isRecent, MINUTE_MS, SECOND_MS } from '@/features/shared';
import { type Belief, believe, blur, carry, fade } from './belief';
import { type AltitudeFix, marginM, typicalErrorM } from './gps-error';
import { weighFix } from './weigh-fix';

/** The altitude by GPS alone. It may change only as the phone moves, so at rest it holds still. */
export interface GpsTrack {
  fix: AltitudeFix;
  /** `slope` is metres up for each metre along. */
  belief: Belief<'altitudeM' | 'slope'>;
  trustS: number;
  startTs: number;
  /** How far the last fix moved the altitude at a stroke. A weighed fix leaves this 0. */
  jumpM: number;
}

// A mountain route is typically this steep, and keeps its overall slope this far.
const SLOPE_SPREAD = 0.2;
const SLOPE_MEMORY_M = 10_000;

/** Bumps and turns that the overall slope does not foresee, as a share of the speed. */
const ROUGHNESS = 1;

/** A climber on a rock face gains height at a speed that GPS reads as none. */
const CREEP_MPS = 0.1;

/** With no barometer to vouch for the belief, it holds out against GPS only briefly. */
const MOST_TRUST_S = 120;

/** After a longer gap the phone could be anywhere. */
const LONGEST_GAP_MS = MINUTE_MS;

export function followFix(track: GpsTrack | null, fix: AltitudeFix): GpsTrack {
  const seen = { value: fix.altitudeM, variance: typicalErrorM(fix) ** 2 };
  if (!track || !isRecent(track.fix.ts, fix.ts, LONGEST_GAP_MS)) {
    const slope = { value: 0, variance: SLOPE_SPREAD ** 2 };
    return {
      fix,
      belief: believe({ altitudeM: seen, slope }),
      trustS: 0,
      startTs: fix.ts,
      jumpM: 0,
    };
  }

  const gapS = (fix.ts - track.fix.ts) / SECOND_MS;
  if (gapS <= 0) return track;

  // Android reports a speed of 0 when it does not know.
  const movedM = fix.speedMps ? fix.speedMps * gapS : distanceBetweenM(track.fix, fix);
  const alongM = movedM + CREEP_MPS * gapS;

  const uphill = carry(track.belief, 'slope', 'altitudeM', alongM);
  const bumpy = blur(uphill, 'altitudeM', (ROUGHNESS * alongM) ** 2 / gapS);
  const expected = fade(bumpy, 'slope', Math.exp(-alongM / SLOPE_MEMORY_M), SLOPE_SPREAD);

  const { belief, trustS, jumpM } = weighFix({
    belief: expected,
    name: 'altitudeM',
    seen,
    gapS,
    trustS: track.trustS,
  });
  return { ...track, fix, belief, jumpM, trustS: Math.min(trustS, MOST_TRUST_S) };
}

export const isTrackLive = (track: GpsTrack, now: number) =>
  isRecent(track.fix.ts, now, GPS_QUIET_MS);

export function trackedAltitude({ belief, fix }: GpsTrack) {
  const { altitudeM } = belief.best;
  // At speed the belief is loose, but it is no further off than the latest fix and the gap to it.
  const mostM = Math.hypot(typicalErrorM(fix), fix.altitudeM - altitudeM);
  // Poor fixes repeat their errors, so averaging them can halve the doubt and no more.
  const leastM = typicalErrorM(fix) / 2;
  return {
    altitudeM,
    errorM: marginM(clamp(belief.covariance.altitudeM.altitudeM, leastM ** 2, mostM ** 2)),
  };
}
