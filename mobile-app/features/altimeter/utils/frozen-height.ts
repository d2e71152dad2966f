// Some Android phones repeat one height for minutes while the position goes on. A sound height
// repeats too, on phones that give whole metres, but then the barometer holds still with it.

import { distanceBetweenM } from '@/features/position';
import type { Coordinates } from '@/features/shared';

/** A GPS height as the phone reported it, and where the phone was at the time. */
export interface ReportedHeight extends Coordinates {
  heightM: number;
  baroAltM: number;
}

const MOVED_ALONG_M = 10;
const MOVED_UP_OR_DOWN_M = 5;

/** The earliest of the reports in a row that give the latest one's height. */
export const firstOfRepeats = (first: ReportedHeight | null, latest: ReportedHeight) =>
  first?.heightM === latest.heightM ? first : latest;

export const hasMovedOn = (first: ReportedHeight, latest: ReportedHeight) =>
  Math.abs(latest.baroAltM - first.baroAltM) > MOVED_UP_OR_DOWN_M &&
  distanceBetweenM(first, latest) > MOVED_ALONG_M;
