import { selectReading, selectRecentReadings, selectThisMinute } from '@/features/altimeter';
import { createAppSelector, DAY_MS } from '@/features/shared';
import { findChangeHere, thinOut } from './utils/change-here';
import { LONGEST_JUMP_MS } from './utils/pressure-jump';
import { levelledPressures, measureTrend } from './utils/trend';
import { hasOutdoorPressure, isPlaced } from './utils/weather-change';

/** Makes a selector of the readings with an outdoor pressure in the span that has just passed. */
const pressuresWithin = (spanMs: number) =>
  createAppSelector([selectRecentReadings, selectThisMinute], (readings, minute) => {
    const lastTooOld = readings.findLastIndex(({ ts }) => ts < minute - spanMs);
    return readings.slice(lastTooOld + 1).filter(hasOutdoorPressure);
  });

export const selectLastHour = pressuresWithin(LONGEST_JUMP_MS);

const selectPlacedDay = createAppSelector([pressuresWithin(DAY_MS)], (readings) =>
  readings.filter(isPlaced),
);

export const selectTrend = createAppSelector([selectPlacedDay, selectReading], measureTrend);

export const selectDayOfPressure = createAppSelector([selectPlacedDay], levelledPressures);

const selectThinnedDay = createAppSelector([selectPlacedDay], thinOut);

export const selectChangeHere = createAppSelector(
  [selectThinnedDay, selectReading],
  (earlier, now) => (hasOutdoorPressure(now) ? findChangeHere(earlier, now) : null),
);
