import { useCallback } from 'react';
import type { RootState } from '@/app/store-types';
import {
  breathedHeights,
  selectRecentReadings,
  type Height,
  loadReadings,
  shownAltitudeM,
} from '@/features/altimeter';
import { DAY_MS } from '@/features/shared';
import { useLoaded } from '@/features/shared/hooks/use-loaded';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { selectTrip } from '../night-selectors';
import { selectAssessment, selectChecks } from '../risk-selectors';
import { timeOn } from '../utils/day';
import type { JudgedNight } from '../utils/limit';
import { isUnrecorded, usualHoursOf } from '../utils/night';

const MOST_POINTS = 240;

/** In whole metres, so that the chart is not drawn again for each sample. */
const selectLimitM = (state: RootState) => {
  const assessment = selectAssessment(state);
  return assessment && Math.round(assessment.limitM);
};

/** The stored readings are loaded once, and the newest follows the store. */
function useHeights(spanMs: number) {
  const load = useCallback(() => loadReadings(spanMs, spanMs / MOST_POINTS), [spanMs]);
  const stored = useLoaded(load) ?? [];
  const newest = useAppSelector((state) => selectRecentReadings(state).at(-1));
  if (!newest) return [];

  const earlier = stored.filter(({ ts }) => ts < newest.ts);
  return breathedHeights([...earlier, newest]);
}

/** A night that the app did not record runs to 06:00, though the user may have been up before. */
function untilNextReading(night: JudgedNight, readings: Height[]): JudgedNight {
  const next = readings.find(({ ts }) => ts > night.fromTs);
  return { ...night, toTs: Math.min(night.toTs, next?.ts ?? Infinity) };
}

/** The trip from its first known night until tomorrow morning. */
export function useTripChart() {
  const { nights: allNights, lastNight } = useAppSelector(selectTrip);
  const limitM = useAppSelector(selectLimitM);
  const allChecks = useAppSelector(selectChecks);

  const firstNight = allNights.find((night) => !isUnrecorded(night)) ?? lastNight;
  const nights = allNights.filter(({ day }) => day >= firstNight.day);
  const fromTs = timeOn(firstNight.day, 6);
  const { toTs } = usualHoursOf(lastNight.day + 1);

  const heights = useHeights((nights.length + 1) * DAY_MS);
  const readings = heights
    .filter(({ ts }) => ts >= fromTs)
    .map((height) => ({ ts: height.ts, altitudeM: shownAltitudeM(height) }));
  const checks = allChecks
    .filter(({ ts, verdict }) => ts >= fromTs && verdict !== 'noneYet')
    .flatMap(({ ts, altitudeM }) => (altitudeM === null ? [] : { ts, altitudeM }));
  return {
    nights: nights.map((night) => untilNextReading(night, heights)),
    readings,
    checks,
    limitM,
    fromTs,
    toTs,
  };
}
