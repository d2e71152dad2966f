import { type Altitude, formatAltitude } from '@/features/altimeter';
import { formatDecimal } from '@/features/position';
import {
  type Fix,
  formatClock,
  formatMargin,
  formatQuiet,
  METRIC,
  MINUTE_MS,
} from '@/features/shared';

const FRESH_MS = 2 * MINUTE_MS;

type SosAltitude = Pick<Altitude, 'altitudeM' | 'errorM' | 'sensedTs'>;

export interface SosFacts {
  now: number;
  fix: Fix | null;
  altitude: SosAltitude | null;
  note: string;
}

/** Whether the text gives the age of what was sensed at `ts`. */
export const isOld = (ts: number, now: number) => Math.abs(now - ts) > FRESH_MS;

const ageIfOld = (ts: number, now: number) => (isOld(ts, now) ? ` (${formatQuiet(ts, now)})` : '');

function describePosition(fix: Fix | null, now: number): string {
  if (!fix) return 'Position unknown';
  const margin = fix.accuracyM === null ? '' : ` ${formatMargin(fix.accuracyM, METRIC)}`;
  return `Position ${formatDecimal(fix)}${margin}${ageIfOld(fix.ts, now)}`;
}

function describeAltitude(altitude: SosAltitude, now: number): string {
  return `altitude ${formatAltitude(altitude, METRIC)}${ageIfOld(altitude.sensedTs, now)}`;
}

/** Rescuers read it, so it has metres, 24 hour time and decimal points whatever the settings. */
export function writeSosText(
  { now, fix, altitude, note }: SosFacts,
  batteryPct: number | null,
): string {
  const whereabouts = [describePosition(fix, now)];
  if (altitude) whereabouts.push(describeAltitude(altitude, now));
  whereabouts.push(`at ${formatClock(now, METRIC)}`);

  const sentences = ['SOS. I need help.', `${whereabouts.join(', ')}.`];
  if (batteryPct !== null) sentences.push(`Battery ${batteryPct}%.`);
  if (note.trim() !== '') sentences.push(note.trim());
  return sentences.join(' ');
}
