import { toSeaLevelFix } from '@/features/position';
import { fixOf, type TraceRow } from '../replay/trace';

/** A row of a replay. It is scored only if it has a true altitude. */
export type Row = TraceRow & { trueM?: number };

export interface GpsHeight {
  altitudeM: number;
  errorM: number;
}

/** The row's GPS height above sea level, if it has a valid one. */
export function gpsHeightOf(row: TraceRow): GpsHeight | null {
  const deviceFix = fixOf(row);
  const fix = deviceFix && toSeaLevelFix(deviceFix);
  if (!fix) return null;

  const { altitudeM, altitudeAccuracyM: errorM } = fix;
  return altitudeM === null || errorM === null ? null : { altitudeM, errorM };
}
