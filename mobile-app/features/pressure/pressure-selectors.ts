import {
  type Reading,
  selectEarlierReadings,
  selectReading,
  selectRecentReadings,
} from '@/features/altimeter';
import { createAppSelector, DAY_MS, selectThisMinute } from '@/features/shared';
import { findChangeHere, thinOut } from './utils/change-here';
import { LONGEST_JUMP_MS } from './utils/pressure-jump';
import { levelledPressures, measureTrend } from './utils/trend';
import { hasOutdoorPressure, isPlaced } from './utils/weather-change';

function pressuresSince(readings: Reading[], sinceTs: number) {
  const lastTooOld = readings.findLastIndex(({ ts }) => ts < sinceTs);
  return readings.slice(lastTooOld + 1).filter(hasOutdoorPressure);
}

const placedInLastDay = (readings: Reading[], now: number) =>
  pressuresSince(readings, now - DAY_MS).filter(isPlaced);

export const selectLastHour = createAppSelector(
  [selectRecentReadings, selectThisMinute],
  (readings, minute) => pressuresSince(readings, minute - LONGEST_JUMP_MS),
);

const selectPlacedDay = createAppSelector(
  [selectEarlierReadings, selectThisMinute],
  placedInLastDay,
);

export const selectTrend = createAppSelector([selectPlacedDay, selectReading], measureTrend);

export const selectDayOfPressure = createAppSelector(
  [selectRecentReadings, selectThisMinute],
  (readings, minute) => levelledPressures(placedInLastDay(readings, minute)),
);

const selectThinnedDay = createAppSelector([selectPlacedDay], thinOut);

export const selectChangeHere = createAppSelector(
  [selectThinnedDay, selectReading],
  (earlier, now) => (hasOutdoorPressure(now) ? findChangeHere(earlier, now) : null),
);
