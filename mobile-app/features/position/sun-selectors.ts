import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { RootState } from '@/app/store-types';
import { createAppSelector, selectNow } from '@/features/shared';
import { selectFix } from './position-slice';
import { sunDay } from './utils/sun';

/** A hundredth of a degree moves sunrise by seconds, and spares working it out for each fix. */
const rounded = (degrees: number | undefined) =>
  degrees === undefined ? null : Math.round(degrees * 100) / 100;

const selectSunDays = createAppSelector(
  [
    (state) => rounded(selectFix(state)?.lat),
    (state) => rounded(selectFix(state)?.lon),
    (state) => startOfDay(selectNow(state)).getTime(),
  ],
  (lat, lon, todayTs) => {
    if (lat === null || lon === null) return null;
    const tomorrowTs = addDays(todayTs, 1).getTime();
    return { today: sunDay({ lat, lon }, todayTs), tomorrow: sunDay({ lat, lon }, tomorrowTs) };
  },
);

export const selectSunToday = (state: RootState) => selectSunDays(state)?.today ?? null;

/** The next sunrise or sunset, if there is one before tomorrow ends. */
export function selectNextSunEvent(state: RootState) {
  const days = selectSunDays(state);
  if (!days) return null;

  const now = selectNow(state);
  const firstToCome = (times: number[]) => Math.min(...times.filter((ts) => ts > now));
  const sunriseTs = firstToCome([...days.today.sunrises, ...days.tomorrow.sunrises]);
  const sunsetTs = firstToCome([...days.today.sunsets, ...days.tomorrow.sunsets]);
  const inMs = Math.min(sunriseTs, sunsetTs) - now;
  return Number.isFinite(inMs) ? { isSunrise: sunriseTs < sunsetTs, inMs } : null;
}
