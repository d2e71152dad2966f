import type { RootState } from '@/app/store-types';
import { selectUnits } from '@/features/settings';
import {
  DASH,
  formatClock,
  formatMargin,
  formatQuiet,
  formatSpan,
  isRecent,
  type LocationAccess,
  selectFrontSinceTs,
  selectNow,
} from '@/features/shared';
import { GPS_QUIET_MS, selectFix, selectLiveFix, selectLocationAccess } from './position-slice';
import { selectNextSunEvent, selectSunToday } from './sun-selectors';
import { formatDecimal, formatDms } from './utils/coordinates';

const NO_SIGNAL = 'No GPS signal';

const NO_FIX_REASONS: Record<LocationAccess, string> = {
  notAsked: 'Location is not allowed',
  refused: 'Location is not allowed',
  switchedOff: 'Location is switched off',
  approximate: 'Needs precise location',
  granted: 'Waiting for GPS',
};

/** Whether GPS has had time to wake, and gives nothing. */
function selectIsSignalLost(state: RootState): boolean {
  const isWaking = isRecent(selectFrontSinceTs(state), selectNow(state), GPS_QUIET_MS);
  return selectLocationAccess(state) === 'granted' && !isWaking && !selectLiveFix(state);
}

export const selectNoFixReason = (state: RootState) =>
  selectIsSignalLost(state) ? NO_SIGNAL : NO_FIX_REASONS[selectLocationAccess(state) ?? 'granted'];

export function selectCoordinateTexts(state: RootState) {
  const fix = selectFix(state);
  if (!fix) return null;
  return {
    decimal: formatDecimal(fix),
    dms: formatDms(fix),
    margin: fix.accuracyM === null ? null : formatMargin(fix.accuracyM, selectUnits(state)),
    age: selectLiveFix(state) ? null : formatQuiet(fix.ts, selectNow(state)),
    signal: selectIsSignalLost(state) ? NO_SIGNAL : null,
  };
}

export function selectSunTexts(state: RootState) {
  const today = selectSunToday(state);
  if (!today) return { sunrise: DASH, sunset: DASH, caption: 'Needs a position' };

  const listed = (times: number[]) =>
    times.map((ts) => formatClock(ts, selectUnits(state))).join(', ') || DASH;
  const next = selectNextSunEvent(state);
  const isPolar = today.sunrises.length + today.sunsets.length === 0;

  const captions = [];
  if (isPolar) {
    captions.push(today.isUpAtStart ? 'The sun stays up all day' : 'The sun stays down all day');
  }
  if (next) captions.push(`${next.isSunrise ? 'Sunrise' : 'Sunset'} in ${formatSpan(next.inMs)}`);
  return {
    sunrise: listed(today.sunrises),
    sunset: listed(today.sunsets),
    caption: captions.join('. '),
  };
}
