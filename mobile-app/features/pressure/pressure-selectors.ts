import { selectRecentReadings, selectReading, selectThisMinute } from '@/features/altimeter';
import { createAppSelector, DAY_MS } from '@/features/shared';
import { findPressureJump, LONGEST_SPAN_MS } from './utils/pressure-jump';
import { findTrendStart, levelledPressures, measureTrend } from './utils/trend';
import { hasOutdoorPressure } from './utils/weather-change';

const selectLastHour = createAppSelector(
  [selectRecentReadings, selectThisMinute],
  (history, minute) =>
    history
      .slice(history.findLastIndex(({ ts }) => ts < minute - LONGEST_SPAN_MS) + 1)
      .filter(hasOutdoorPressure),
);

/** Undefined while there is no outdoor pressure to judge by. */
export const selectPressureJump = createAppSelector(
  [selectLastHour, selectReading],
  (lastHour, reading) =>
    hasOutdoorPressure(reading) ? findPressureJump(lastHour, reading) : undefined,
);

const selectTrendStart = createAppSelector(
  [selectRecentReadings, selectThisMinute],
  findTrendStart,
);

export const selectTrend = createAppSelector([selectTrendStart, selectReading], measureTrend);

export const selectDayOfPressure = createAppSelector(
  [selectRecentReadings, selectThisMinute],
  (history, minute) => levelledPressures(history.filter(({ ts }) => ts >= minute - DAY_MS)),
);
