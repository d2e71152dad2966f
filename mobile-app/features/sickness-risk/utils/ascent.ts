// The app is mostly closed, so the record has gaps. Ascent is measured from a line through the
// readings and the nights, on which each night lies level.

import { type Height, isComparable, riseBetweenM, shownAltitudeM } from '@/features/altimeter';
import { isSure, type Night, type Place, riseFromM } from './night';

interface Point extends Place {
  ts: number;
  /** The night that it begins or ends. */
  night?: Night;
}

/** The few points of the line, from `sinceTs` on, that can be its lowest. */
export interface LowPoints {
  sinceTs: number;
  points: Point[];
  /** The points on either side of `sinceTs`. With no `first`, the line runs straight to now. */
  before: Point | undefined;
  first: Point | undefined;
}

const pointOf = (height: Height): Point => ({
  ts: height.ts,
  altitudeM: shownAltitudeM(height),
  height,
});

const endsOf = (night: Night): Point[] =>
  [night.fromTs, night.toTs].map((ts) => ({
    ts,
    altitudeM: night.altitudeM,
    height: night.height,
    night,
  }));

function lowestOf(readings: Height[], newest: Height): Height | undefined {
  let lowest: Height | undefined;
  let largestRiseM = -Infinity;
  for (const reading of readings) {
    const riseM = riseBetweenM(reading, newest);
    if (riseM > largestRiseM && isComparable(reading, newest)) {
      lowest = reading;
      largestRiseM = riseM;
    }
  }
  return lowest;
}

/** Of all the readings, the two around `sinceTs` and the lowest after it. */
export function tellingReadings(readings: Height[], sinceTs: number): Height[] {
  const lastBefore = readings.findLastIndex(({ ts }) => ts < sinceTs);
  const since = readings.slice(lastBefore + 1);
  const newest = since.at(-1);
  const telling = [readings[lastBefore], since[0], newest && lowestOf(since, newest)];
  return telling.filter((reading) => reading !== undefined);
}

export function findLowPoints(readings: Height[], nights: Night[], sinceTs: number): LowPoints {
  const line = [...readings.map(pointOf), ...nights.flatMap(endsOf)].sort((a, b) => a.ts - b.ts);
  const points = line.filter(({ ts }) => ts >= sinceTs);
  return { sinceTs, points, before: line.findLast(({ ts }) => ts < sinceTs), first: points[0] };
}

export function lowestAssumedNight({ before, points }: LowPoints): Night | null {
  const nights = [before, ...points].flatMap((point) => point?.night ?? []);
  const [lowest] = nights
    .filter((night) => !isSure(night))
    .sort((a, b) => a.altitudeM - b.altitudeM);
  return lowest ?? null;
}

/** The rise from where the line was at `sinceTs`, between two of its points. */
function riseFromStartM({ sinceTs, before, first }: LowPoints, here: Height): number {
  const after = first ?? pointOf(here);
  if (!before || after.ts < sinceTs) return 0;

  const share = (sinceTs - before.ts) / (after.ts - before.ts);
  return (1 - share) * riseFromM(before, here) + share * riseFromM(after, here);
}

/** The largest rise to here from any point of the line. */
export function ascentFromM(lowPoints: LowPoints, here: Height): number {
  const usable = lowPoints.points.filter(({ height }) => !height || isComparable(height, here));
  return Math.max(
    0,
    riseFromStartM(lowPoints, here),
    ...usable.map((point) => riseFromM(point, here)),
  );
}
