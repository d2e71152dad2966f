import { z } from 'zod';
import { DAY_MS, HOUR_MS, isRecent, MINUTE_MS, sqlBoolean } from '@/features/shared';

/** The least time between two alerts of one type. */
const WAIT_MS = 15 * MINUTE_MS;

/** An alert that nothing has repeated or cleared for this long is old news. */
const LONGEST_SHOWING_MS = 3 * HOUR_MS;

/** A closed app cannot see a condition clear, so last week's dismissal must not silence today. */
export const LONGEST_DISMISSAL_MS = DAY_MS;

export const alertSchema = z.object({
  id: z.string(),
  type: z.enum([
    'slowdown',
    'longStop',
    'pressureJump',
    'altitudeRisk',
    'wind',
    'uv',
    'humidity',
    'trend',
  ]),
  ts: z.number(),
  value: z.number(),
  message: z.string(),
  isDismissed: sqlBoolean,
  isOngoing: sqlBoolean,
});

export type Alert = z.infer<typeof alertSchema>;
export type AlertType = Alert['type'];

/** What a rule reports while its condition holds. */
export type Finding = Pick<Alert, 'value' | 'message'>;

export const ALERT_TITLES: Record<AlertType, string> = {
  slowdown: 'Pace',
  longStop: 'Long stop',
  pressureJump: 'Rapid pressure change',
  altitudeRisk: 'Altitude sickness risk',
  wind: 'Strong wind',
  uv: 'Strong sun',
  humidity: 'Humidity shift',
  trend: 'Weather trend',
};

export const isWaiting = (latest: Alert | undefined, now: number) =>
  isRecent(latest?.ts, now, WAIT_MS);

export const isSilenced = ({ isDismissed, isOngoing, ts }: Alert, now: number) =>
  isDismissed && isOngoing && isRecent(ts, now, LONGEST_DISMISSAL_MS);

/** A cleared alert stays a while, so that whoever felt the phone buzz can still read why. */
export const isShowing = ({ isDismissed, isOngoing, ts }: Alert, now: number) =>
  !isDismissed && isRecent(ts, now, isOngoing ? LONGEST_SHOWING_MS : WAIT_MS);
