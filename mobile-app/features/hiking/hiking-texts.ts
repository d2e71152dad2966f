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
import { selectSpeedMs } from './hiking-slice';
import { averageSpeedMs, formatElapsed, type Session } from './utils/session';

export function selectSpeedTile(state: RootState): TileText {
  const label = 'Speed';
  const speedMs = selectSpeedMs(state);
  if (speedMs !== null) {
    return { label, value: formatSpeed(speedMs, selectUnits(state)), caption: 'By GPS' };
  }
  return {
    label,
    value: DASH,
    caption: selectLiveFix(state) ? 'GPS gives none' : selectNoFixReason(state),
  };
}

function formatAverage(session: Session, units: Units) {
  const speedMs = averageSpeedMs(session);
  return speedMs === null ? DASH : formatSpeed(speedMs, units);
}

/** What a running hike and a summary both show. */
export const TOTALS: { label: string; format: (session: Session, units: Units) => string }[] = [
  { label: 'Time', format: ({ elapsedMs }) => formatElapsed(elapsedMs) },
  { label: 'Distance', format: ({ distanceM }, units) => formatDistance(distanceM, units) },
  { label: 'Elevation gain', format: ({ gainM }, units) => formatLength(gainM, units) },
  { label: 'Average speed', format: formatAverage },
];
