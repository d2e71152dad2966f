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
import { selectCanRecord, selectHike, selectSpeedMps, selectTrail } from './hiking-slice';
import { averageSpeedMps, formatElapsed, type Hike } from './utils/hike';
import { isRiding, isSharpEnough } from './utils/trail';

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

function formatAverage(hike: Hike, units: Units) {
  const speedMps = averageSpeedMps(hike);
  return speedMps === null ? { value: DASH } : speedQuantity(speedMps, units);
}

/** What a running hike and a summary both show. */
export const TOTALS: {
  label: string;
  format: (hike: Hike, units: Units) => Pick<TileText, 'value' | 'unit'>;
}[] = [
  { label: 'Time', format: ({ elapsedMs }) => ({ value: formatElapsed(elapsedMs) }) },
  { label: 'Distance', format: ({ distanceM }, units) => distanceQuantity(distanceM, units) },
  { label: 'Elevation gain', format: ({ gainM }, units) => lengthQuantity(gainM, units) },
  { label: 'Average speed', format: formatAverage },
];

/** As "4.32 km · 400 m up · 1 h 5 min". */
export const formatTotals = ({ distanceM, gainM, elapsedMs }: Hike, units: Units) =>
  `${formatDistance(distanceM, units)} · ${formatLength(gainM, units)} up · ${formatSpan(elapsedMs)}`;

const STATUSES = {
  recording: {
    title: 'Recording a hike',
    explanation: 'Recording. It goes on when you lock the phone.',
  },
  noGps: {
    title: 'Hike waiting for GPS',
    explanation: 'Waiting for GPS. The time counts, but no distance or pace is measured.',
  },
  riding: {
    title: 'Hike waiting for the ride to end',
    explanation: 'You are moving too fast to be on foot, so no distance or gain is counted.',
  },
  paused: {
    title: 'Hike paused',
    explanation: 'Paused. Nothing is counted, and a locked phone gives no alerts.',
  },
};

function statusOf(hike: Hike, state: RootState) {
  if (hike.state === 'paused') return STATUSES.paused;

  const fix = selectLiveFix(state);
  if (!fix || !isSharpEnough(fix)) return STATUSES.noGps;

  const trail = selectTrail(state);
  return trail && isRiding(trail) ? STATUSES.riding : STATUSES.recording;
}

/** What is being recorded, or why nothing is. */
export function selectStatusText(state: RootState): string {
  const hike = selectHike(state);
  if (!selectCanRecord(state)) {
    return `A hike cannot ${hike ? 'go on' : 'start'} without precise location.`;
  }
  return hike ? statusOf(hike, state).explanation : 'No hike is running.';
}

export function selectOpenHikeTexts(state: RootState) {
  const hike = selectHike(state);
  if (!hike) return null;
  return { title: statusOf(hike, state).title, totals: formatTotals(hike, selectUnits(state)) };
}
