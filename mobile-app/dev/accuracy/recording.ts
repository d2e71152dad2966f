import { readTrace } from '../replay/trace';
import { addHindsight } from './hindsight';
import type { Row } from './row';

/** For logs that do not rate their fixes, such as a flight instrument's. */
const ASSUMED_ACCURACY_M = 10;

/** A replay file's samples, without what its user did, and with a yardstick to score them by. */
export function readRecording(path: string): Row[] {
  const rows = readTrace(path).map((row) => ({
    ...row,
    accuracyM: row.accuracyM ?? ASSUMED_ACCURACY_M,
    gpsAltAccuracyM: row.gpsAltAccuracyM ?? ASSUMED_ACCURACY_M,
    action: undefined,
  }));
  return addHindsight(rows);
}
