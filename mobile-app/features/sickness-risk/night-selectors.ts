import type { RootState } from '@/app/store-types';
import {
  breathedHeights,
  selectEarlierReadings,
  selectReading,
  selectRecentReadings,
} from '@/features/altimeter';
import { createAppSelector, isInFuture, MINUTE_MS, selectThisMinute } from '@/features/shared';
import { dayOf, WEEK_DAYS } from './utils/day';
import type { RecordedNight } from './utils/night';
import { withLatestCalibration } from './utils/rough-nights';
import { tripUpTo } from './utils/trip';
import { firstOpenDay, workOutNights } from './utils/work-out-nights';

export const selectToday = createAppSelector([selectThisMinute], dayOf);

const selectRecordedNights = (state: RootState) => state.risk.recordedNights;

export const selectEntries = createAppSelector(
  [(state) => state.risk.entries, selectThisMinute],
  (entries, minute) =>
    entries.filter(({ enteredTs }) => !isInFuture(enteredTs, minute + MINUTE_MS)),
);

const selectFirstOpenDay = createAppSelector(
  [selectRecentReadings, selectRecordedNights],
  firstOpenDay,
);

const NO_NIGHTS: RecordedNight[] = [];

/** The nights since the last stored reading. They count at once, and are stored with the next one. */
export const selectNewNights = createAppSelector(
  [
    selectFirstOpenDay,
    selectToday,
    selectRecentReadings,
    selectReading,
    selectRecordedNights,
    selectEntries,
  ],
  (firstDay, today, recent, reading, recorded, entries) => {
    if (firstDay === null || firstDay >= today) return NO_NIGHTS;

    const readings = breathedHeights(reading ? [...recent, reading] : recent);
    return workOutNights(firstDay, today, { readings, recorded, entries });
  },
);

const selectAllRecorded = createAppSelector(
  [selectRecordedNights, selectNewNights, selectEarlierReadings],
  (stored, fresh, readings) => withLatestCalibration([...stored, ...fresh], readings),
);

export const selectTrip = createAppSelector(
  [selectToday, selectAllRecorded, selectEntries],
  tripUpTo,
);

/** The highest reading of the 7 days before today, or -Infinity if they have none. */
export const selectLastWeeksHighM = createAppSelector(
  [selectAllRecorded, selectToday],
  (nights, today) => {
    const ofLastWeek = nights.filter(({ day }) => day < today && day >= today - WEEK_DAYS);
    return Math.max(...ofLastWeek.map(({ dayHighM }) => dayHighM ?? -Infinity));
  },
);
