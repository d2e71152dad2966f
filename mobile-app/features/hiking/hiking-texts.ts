import type { RootState } from '@/app/store-types';
import { selectLiveFix, selectNoFixReason } from '@/features/position';
import { selectUnits } from '@/features/settings';
import {
  DASH,
  distanceQuantity,
  lengthQuantity,
  speedQuantity,
  type TileText,
  type Units,
} from '@/features/shared';
import { selectSpeedMps } from './hiking-slice';
import { averageSpeedMps, formatElapsed, type Session } from './utils/session';

export function selectSpeedTile(state: RootState): TileText {
  const label = 'Speed';
  const speedMps = selectSpeedMps(state);
  if (speedMps !== null) {
    return { label, ...speedQuantity(speedMps, selectUnits(state)), caption: 'By GPS' };
  }
  return {
    label,
    value: DASH,
    caption: selectLiveFix(state) ? 'GPS gives none' : selectNoFixReason(state),
  };
}

function formatAverage(session: Session, units: Units) {
  const speedMps = averageSpeedMps(session);
  return speedMps === null ? { value: DASH } : speedQuantity(speedMps, units);
}

/** What a running hike and a summary both show. */
export const TOTALS: {
  label: string;
  format: (session: Session, units: Units) => Pick<TileText, 'value' | 'unit'>;
}[] = [
  { label: 'Time', format: ({ elapsedMs }) => ({ value: formatElapsed(elapsedMs) }) },
  { label: 'Distance', format: ({ distanceM }, units) => distanceQuantity(distanceM, units) },
  { label: 'Elevation gain', format: ({ gainM }, units) => lengthQuantity(gainM, units) },
  { label: 'Average speed', format: formatAverage },
];
