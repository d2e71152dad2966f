import { pressureAltitudeM, standardPressureHpa } from '@/features/altimeter';
import type { Row } from './row';

/** An altimeter to compare with. It takes rows in order, and gives what it shows after each. */
export type Baseline = (row: Row) => number | null;

/** An altitude, and the pressure at which it was set. */
export interface Anchor {
  altitudeM: number;
  pressureHpa: number | null;
}

/** The anchor's altitude, moved by what the barometer has felt since. */
export function carriedM(anchor: Anchor, pressureHpa: number | null): number {
  if (anchor.pressureHpa === null || pressureHpa === null) return anchor.altitudeM;
  const change = pressureHpa / anchor.pressureHpa;
  return pressureAltitudeM(standardPressureHpa(anchor.altitudeM) * change);
}
