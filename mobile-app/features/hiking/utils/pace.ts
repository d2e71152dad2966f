import type { Finding } from '@/features/alerts';
import { formatSpan, formatSpeed, type Units } from '@/features/shared';
import { type Activity, ACTIVITY_NAMES, averageSpeedMps, type Hike } from './hike';
import { recentSpeedMps, speedsByMinuteMps } from './speed';
import { LONG_STOP_MS, PACE_WINDOW_MS, stoppedForMs, type Trail } from './trail';

const SLOWDOWN_SHARE = 0.5;
const SLOWDOWN_AFTER_MS = 2 * PACE_WINDOW_MS;

/** One km/h in metres a second. */
const KMH = 1 / 3.6;

const SPEED_BANDS: Record<Activity, { slowestMps: number; fastestMps: number }> = {
  hiking: { slowestMps: 3 * KMH, fastestMps: 6 * KMH },
  trekking: { slowestMps: 2.5 * KMH, fastestMps: 5 * KMH },
  trailRunning: { slowestMps: 7 * KMH, fastestMps: 15 * KMH },
  mountaineering: { slowestMps: 1 * KMH, fastestMps: 3 * KMH },
};

export function formatSpeedBand(activity: Activity, units: Units): string {
  const { slowestMps, fastestMps } = SPEED_BANDS[activity];
  return `${formatSpeed(slowestMps, units)} to ${formatSpeed(fastestMps, units)}`;
}

const isLongStop = (trail: Trail) => stoppedForMs(trail) >= LONG_STOP_MS;

/** A long stop has its own alert, so it has no pace. */
const paceMps = (trail: Trail) =>
  isLongStop(trail) ? null : recentSpeedMps(trail, PACE_WINDOW_MS);

export function findLongStop(trail: Trail): Finding | null {
  if (!isLongStop(trail)) return null;
  const value = stoppedForMs(trail);
  return { value, message: `You have been stopped or very slow for ${formatSpan(value)}.` };
}

export function findSlowdown(trail: Trail, hike: Hike, units: Units): Finding | null {
  if (hike.elapsedMs < SLOWDOWN_AFTER_MS) return null;

  const pace = paceMps(trail);
  const average = averageSpeedMps(hike);
  if (pace === null || average === null) return null;
  if (pace >= SLOWDOWN_SHARE * average) return null;

  return {
    value: pace,
    message: `You have slowed to ${formatSpeed(pace, units)}, under half your average.`,
  };
}

/** Each of the last five minutes must be outside the band, so that a breather is no alert. */
export function findOffPace(trail: Trail, activity: Activity, units: Units): Finding | null {
  const pace = paceMps(trail);
  if (pace === null) return null;

  const { slowestMps, fastestMps } = SPEED_BANDS[activity];
  const speedsMps = speedsByMinuteMps(trail);
  const isSlow = speedsMps.every((speedMps) => speedMps < slowestMps);
  const isFast = speedsMps.every((speedMps) => speedMps > fastestMps);
  if (!isSlow && !isFast) return null;

  const verdict = `${isSlow ? 'slow' : 'fast'} for ${ACTIVITY_NAMES[activity].toLowerCase()}`;
  return {
    value: pace,
    message: `${formatSpeed(pace, units)} is ${verdict}. The usual pace is ${formatSpeedBand(activity, units)}.`,
  };
}
