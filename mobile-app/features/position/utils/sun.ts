import { addDays } from 'date-fns/addDays';
import { type Coordinates, DAY_MS, MINUTE_MS, toDegrees, toRadians } from '@/features/shared';

/** Refraction and the sun's own radius show its top edge while its centre is this far down. */
const HORIZON_DEG = -0.833;

/** Short enough to catch the briefest polar day, and for the sun's path to be straight. */
const STEP_MS = 5 * MINUTE_MS;

const J2000_TS = Date.UTC(2000, 0, 1, 12);

export interface SunDay {
  sunrises: number[];
  /** A day near the midnight sun can have two. */
  sunsets: number[];
  isUpAtStart: boolean;
}

const sin = (degrees: number) => Math.sin(toRadians(degrees));
const cos = (degrees: number) => Math.cos(toRadians(degrees));

/** The low-precision almanac formulas for the sun's place. All angles are in degrees. */
function sunElevationDeg({ lat, lon }: Coordinates, ts: number): number {
  const days = (ts - J2000_TS) / DAY_MS;
  const anomaly = 357.529 + 0.98560028 * days;
  const longitude = 280.459 + 0.98564736 * days + 1.915 * sin(anomaly) + 0.02 * sin(2 * anomaly);
  const tilt = 23.439 - 0.00000036 * days;

  const rightAscension = toDegrees(Math.atan2(cos(tilt) * sin(longitude), cos(longitude)));
  const declination = toDegrees(Math.asin(sin(tilt) * sin(longitude)));
  const hourAngle = 280.46061837 + 360.98564736629 * days + lon - rightAscension;

  return toDegrees(
    Math.asin(sin(lat) * sin(declination) + cos(lat) * cos(declination) * cos(hourAngle)),
  );
}

/**
 * Follows the sun through one calendar day of the phone and notes where it crosses the horizon.
 * Polar days, the date line and clock changes then need no rules of their own.
 */
export function sunDay(place: Coordinates, dayStartTs: number): SunDay {
  const clearanceAt = (ts: number) => sunElevationDeg(place, ts) - HORIZON_DEG;
  const dayEndTs = addDays(dayStartTs, 1).getTime();

  let before = clearanceAt(dayStartTs);
  const day: SunDay = { sunrises: [], sunsets: [], isUpAtStart: before > 0 };

  for (let ts = dayStartTs; ts < dayEndTs; ts += STEP_MS) {
    const after = clearanceAt(ts + STEP_MS);
    const crossingTs = Math.round(ts + (STEP_MS * before) / (before - after));
    if (before <= 0 && after > 0) day.sunrises.push(crossingTs);
    if (before > 0 && after <= 0) day.sunsets.push(crossingTs);
    before = after;
  }
  return day;
}
