import type { RootState } from '@/app/store-types';
import { selectLiveFix, selectNoFixReason } from '@/features/position';
import { selectUnits } from '@/features/settings';
import {
  DASH,
  distanceQuantity,
  formatDistance,
  formatLength,
  formatSpan,
  lengthQuantity,
  speedQuantity,
  type TileText,
  type Units,
} from '@/features/shared';
import { selectHike, selectIsRecording, selectSpeedMps } from './hiking-slice';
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

/** As "4.32 km · 400 m up · 1 h 5 min". */
export const formatTotals = ({ distanceM, gainM, elapsedMs }: Session, units: Units) =>
  `${formatDistance(distanceM, units)} · ${formatLength(gainM, units)} up · ${formatSpan(elapsedMs)}`;

function selectOpenHikeTitle(state: RootState): string {
  if (!selectIsRecording(state)) return 'Hike paused';
  return selectLiveFix(state) ? 'Recording a hike' : 'Hike waiting for GPS';
}

export function selectOpenHikeTexts(state: RootState) {
  const hike = selectHike(state);
  if (!hike) return null;
  return { title: selectOpenHikeTitle(state), totals: formatTotals(hike, selectUnits(state)) };
}
