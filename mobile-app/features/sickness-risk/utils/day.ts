// A day is a number: the days from 1 January 1970 to a date on the phone's calendar. A night has the
// number of the day on which it began.

import { DAY_MS } from '@/features/shared';

/** Whoever is up at 02:00 is still in tonight, not yet in tomorrow. */
const DAY_TURNS_AT_HOUR = 4;

export const EVENING_HOUR = 18;

export const WEEK_DAYS = 7;

export function dayOf(ts: number): number {
  const local = new Date(ts);
  const calendarDay = Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()) / DAY_MS;
  return local.getHours() < DAY_TURNS_AT_HOUR ? calendarDay - 1 : calendarDay;
}

/** When the phone's clock shows this hour on the day's date. */
export const timeOn = (day: number, hour: number) => new Date(1970, 0, 1 + day, hour).getTime();
