import { format } from 'date-fns/format';
import { z } from 'zod';
import type { Units } from './units';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Network time nudges a phone's clock by seconds. That is no reason to forget anything. */
const CLOCK_NUDGE_MS = MINUTE_MS;

export const isInFuture = (ts: number, now: number) => ts - now > CLOCK_NUDGE_MS;

/** Whether `ts` is less than `windowMs` old. What a changed clock left in the future has expired. */
export const isRecent = (ts: number | null | undefined, now: number, windowMs: number) =>
  typeof ts === 'number' && now - ts < windowMs && !isInFuture(ts, now);

/** A time as the backend writes it, read into epoch milliseconds. */
export const isoTime = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

export const startOfMinute = (ts: number) => Math.floor(ts / MINUTE_MS) * MINUTE_MS;

export const formatClock = (ts: number, units: Units) =>
  format(ts, units.clock === '24h' ? 'HH:mm' : 'h:mm a');

export const formatDateTime = (ts: number, units: Units) =>
  `${format(ts, 'd MMM yyyy')}, ${formatClock(ts, units)}`;

/** As "40 s", "12 min", "3 h 5 min" or "4 days". */
export function formatSpan(spanMs: number): string {
  if (spanMs < MINUTE_MS) return `${Math.max(0, Math.floor(spanMs / SECOND_MS))} s`;
  if (spanMs >= 2 * DAY_MS) return `${Math.floor(spanMs / DAY_MS)} days`;

  const hours = Math.floor(spanMs / HOUR_MS);
  const minutes = Math.floor((spanMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** The age of a value whose sensor has gone quiet. */
export const formatQuiet = (ts: number, now: number) =>
  isInFuture(ts, now) ? 'age unknown' : `${formatSpan(now - ts)} old`;

export function formatAge(ts: number, now: number): string {
  if (isInFuture(ts, now)) return 'before the clock changed';
  return now - ts < MINUTE_MS ? 'just now' : `${formatSpan(now - ts)} ago`;
}
