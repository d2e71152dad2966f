import { z } from 'zod';
import { DAY_MS, isRecent, MINUTE_MS, sqlBoolean } from '@/features/shared';
import { type AlertKind, alertKindSchema, typeOfKind } from './alert-kinds';
import type { Finding } from './condition';

/** The least time between two notifications of one type. */
const WAIT_MS = 15 * MINUTE_MS;

/** The first notification and two repeats. */
const MOST_TIMES_FIRED = 3;

/** A closed app cannot see a condition clear, so last week's dismissal must not silence today. */
export const LONGEST_SPELL_MS = DAY_MS;

export const alertSchema = z.object({
  id: z.string(),
  kind: alertKindSchema,
  /** When the spell began, or last fired. */
  ts: z.number(),
  // These three are of the kind's last notification, in this spell or an earlier one.
  value: z.number(),
  message: z.string(),
  firedTs: z.number().nullable(),
  timesFired: z.number(),
  isDismissed: sqlBoolean,
  isOngoing: sqlBoolean,
});

/** One spell of a condition, from when it starts to hold until it clears. */
export type Alert = z.infer<typeof alertSchema>;

export const isOngoingAt = (alert: Alert, now: number) =>
  alert.isOngoing && isRecent(alert.ts, now, LONGEST_SPELL_MS);

export const isWaiting = (kind: AlertKind, latestAlerts: Alert[], now: number) =>
  latestAlerts
    .filter((alert) => typeOfKind(alert.kind) === typeOfKind(kind))
    .some((alert) => isRecent(alert.firedTs, now, WAIT_MS));

export function callsForNotification(alert: Alert, finding: Finding): boolean {
  if (finding.news) return finding.news === 'fresh';
  return !alert.isDismissed && alert.timesFired < MOST_TIMES_FIRED;
}
