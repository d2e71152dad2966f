import { distanceBetweenM, GPS_QUIET_MS } from '@/features/position';
import { clamp, isRecent, MINUTE_MS, SECOND_MS } from '@/features/shared';
import { type AltitudeFix, marginM, typicalErrorM } from './gps-error';
import { type Estimate, predict } from './kalman-filter';
import { isWaking, weighFix, weightAfterGap } from './weigh-fix';

/** `slope` is metres up for each metre along. */
export const GROUND_QUANTITIES = ['altitudeM', 'slope'] as const;

type Ground = Estimate<(typeof GROUND_QUANTITIES)[number]>;

/** The altitude by GPS alone. It may change only as the phone moves, so at rest it holds still. */
export interface GpsTrack {
  fix: AltitudeFix;
  ground: Ground;
  trustS: number;
  /** When this unbroken run of fixes began. */
  sinceTs: number;
}

// A mountain route is typically this steep, and keeps its overall slope this far.
const TYPICAL_SLOPE = 0.2;
const SLOPE_MEMORY_M = 10_000;

/** A climber on a rock face gains height at a speed that GPS reads as none. */
const CREEP_MPS = 0.1;

/** With no barometer to vouch for the estimate, it holds out against GPS only briefly. */
const MOST_TRUST_S = 120;

/** After a longer gap the phone could be anywhere. */
const LONGEST_GAP_MS = MINUTE_MS;

const groundAt = (fix: AltitudeFix): Ground => ({
  state: { altitudeM: fix.altitudeM, slope: 0 },
  covariance: {
    altitudeM: { altitudeM: typicalErrorM(fix) ** 2, slope: 0 },
    slope: { altitudeM: 0, slope: TYPICAL_SLOPE ** 2 },
  },
});

function predictGround(ground: Ground, alongM: number, seconds: number): Ground {
  const slopeKept = Math.exp(-alongM / SLOPE_MEMORY_M);
  const transition = {
    altitudeM: { altitudeM: 1, slope: alongM },
    slope: { altitudeM: 0, slope: slopeKept },
  };
  const processNoise = {
    // In any one second, bumps and turns may take the phone as far up or down as it goes along.
    altitudeM: (alongM / seconds) ** 2 * seconds,
    slope: (1 - slopeKept ** 2) * TYPICAL_SLOPE ** 2,
  };
  return predict(ground, transition, processNoise);
}

export function followFix(track: GpsTrack | null, fix: AltitudeFix): GpsTrack {
  if (!track || !isRecent(track.fix.ts, fix.ts, LONGEST_GAP_MS)) {
    return { fix, ground: groundAt(fix), trustS: 0, sinceTs: fix.ts };
  }

  const gapS = (fix.ts - track.fix.ts) / SECOND_MS;
  if (gapS <= 0) return track;

  if (isWaking(track.sinceTs, fix.ts)) {
    return { ...track, fix, ground: groundAt(fix), trustS: track.trustS + gapS };
  }

  // Android reports a speed of 0 when it does not know.
  const reportedM = (fix.speedMps ?? 0) * gapS;
  const movedM = reportedM > 0 ? reportedM : distanceBetweenM(track.fix, fix);
  const { estimate, trustS } = weighFix({
    estimate: predictGround(track.ground, movedM + CREEP_MPS * gapS, gapS),
    measurement: { of: 'altitudeM', value: fix.altitudeM, variance: typicalErrorM(fix) ** 2 },
    gapS,
    weight: weightAfterGap(gapS),
    trustS: track.trustS,
  });
  return { ...track, fix, ground: estimate, trustS: Math.min(trustS, MOST_TRUST_S) };
}

export const isTrackLive = (track: GpsTrack, now: number) =>
  isRecent(track.fix.ts, now, GPS_QUIET_MS);

export function trackedAltitude({ ground, fix }: GpsTrack) {
  const { altitudeM } = ground.state;
  // At speed the estimate is loose, but it is no further off than the latest fix and the gap to it.
  const mostM = Math.hypot(typicalErrorM(fix), fix.altitudeM - altitudeM);
  // Poor fixes repeat their errors, so averaging them can halve the doubt and no more.
  const leastM = typicalErrorM(fix) / 2;
  const variance = clamp(ground.covariance.altitudeM.altitudeM, leastM ** 2, mostM ** 2);
  return { altitudeM, errorM: marginM(variance) };
}
