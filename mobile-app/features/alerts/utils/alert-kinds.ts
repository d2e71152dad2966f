import { z } from 'zod';

export const alertKindSchema = z.enum([
  'altitudeRisk',
  'pressureJump',
  'trend',
  'longStop',
  'slowdown',
  'offPace',
  'wind',
  'uv',
  'humidity',
]);

/** Each kind has its own rule, switch and dismissal. */
export type AlertKind = z.infer<typeof alertKindSchema>;

export const ALERT_KINDS = alertKindSchema.options;

/** Kinds of one type share their notification and its wait. */
export const typeOfKind = (kind: AlertKind) => (kind === 'offPace' ? 'slowdown' : kind);

export const ALERT_TITLES: Record<AlertKind, string> = {
  altitudeRisk: 'Altitude sickness risk',
  pressureJump: 'Rapid pressure change',
  trend: 'Weather trend',
  longStop: 'Long stop',
  slowdown: 'Slowdown',
  offPace: 'Unusual pace',
  wind: 'Strong wind',
  uv: 'Strong sun',
  humidity: 'Humidity shift',
};
