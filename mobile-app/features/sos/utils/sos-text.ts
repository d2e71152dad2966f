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

interface SosFacts {
  now: number;
  fix: Fix | null;
  altitude: Pick<Altitude, 'altitudeM' | 'errorM' | 'sensedTs'> | null;
  batteryPct: number | null;
  note: string;
}

const ageIfOld = (ts: number, now: number) =>
  Math.abs(now - ts) > FRESH_MS ? ` (${formatQuiet(ts, now)})` : '';

function describePosition(fix: Fix | null, now: number): string {
  if (!fix) return 'Position unknown';
  const margin = fix.accuracyM === null ? '' : ` ${formatMargin(fix.accuracyM, METRIC)}`;
  return `Position ${formatDecimal(fix)}${margin}${ageIfOld(fix.ts, now)}`;
}

/** Rescuers read it, so it is in metres with decimal points whatever the phone's settings. */
export function writeSosText({ now, fix, altitude, batteryPct, note }: SosFacts): string {
  const whereabouts = [
    describePosition(fix, now),
    altitude && `altitude ${formatAltitude(altitude, METRIC)}${ageIfOld(altitude.sensedTs, now)}`,
    `at ${formatClock(now, METRIC)}.`,
  ];
  const sentences = [
    'SOS. I need help.',
    whereabouts.filter(Boolean).join(', '),
    batteryPct !== null && `Battery ${batteryPct}%.`,
    note.trim(),
  ];
  return sentences.filter(Boolean).join(' ');
}
