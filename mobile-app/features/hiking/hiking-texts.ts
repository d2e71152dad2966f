import type { RootState } from '@/app/store-types';
import { selectLiveFix, selectNoFixReason } from '@/features/position';
import { selectUnits } from '@/features/settings';
import {
  DASH,
  formatDistance,
  formatLength,
  formatSpeed,
  type TileText,
  type Units,
} from '@/features/shared';
import { selectSpeedMps } from './hiking-slice';
import { averageSpeedMps, formatElapsed, type Session } from './utils/session';

export function selectSpeedTile(state: RootState): TileText {
  const label = 'Speed';
  const speedMps = selectSpeedMps(state);
  if (speedMps !== null) {
    return { label, value: formatSpeed(speedMps, selectUnits(state)), caption: 'By GPS' };
  }
  return {
    label,
    value: DASH,
    caption: selectLiveFix(state) ? 'GPS gives none' : selectNoFixReason(state),
  };
}

function formatAverage(session: Session, units: Units) {
  const speedMps = averageSpeedMps(session);
  return speedMps === null ? DASH : formatSpeed(speedMps, units);
}

/** What a running hike and a summary both show. */
export const TOTALS: { label: string; format: (session: Session, units: Units) => string }[] = [
  { label: 'Time', format: ({ elapsedMs }) => formatElapsed(elapsedMs) },
  { label: 'Distance', format: ({ distanceM }, units) => formatDistance(distanceM, units) },
  { label: 'Elevation gain', format: ({ gainM }, units) => formatLength(gainM, units) },
  { label: 'Average speed', format: formatAverage },
];
