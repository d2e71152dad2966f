import {
  formatClock,
  formatDistance,
  formatLength,
  formatSpan,
  MINUTE_MS,
  pressureQuantity,
  type Units,
} from '@/features/shared';
import type { ChangeHere } from './change-here';
import type { PressureJump } from './pressure-jump';
import {
  COMPARABLE_WITHIN_M,
  type KnownTrend,
  SAME_WEATHER_WITHIN_M,
  type UnknownTrend,
} from './trend';

const NOISE_HPA = 0.5;

export const TREND_NAMES = {
  deteriorating: 'Deteriorating',
  slowlyFalling: 'Slowly falling',
  steady: 'Steady',
  slowlyRising: 'Slowly rising',
  improving: 'Improving',
  unknown: 'Not known',
};

const OUTLOOKS = {
  deteriorating: 'Wind, cloud and rain or snow are more likely.',
  slowlyFalling: 'The weather may worsen within a day.',
  steady: 'That points to no big change, though a local storm can come without one.',
  slowlyRising: 'The weather may settle within a day.',
  improving: 'Clearer weather is more likely, and it may be windy at first.',
};

/** As "2.4 hPa", or "9 hPa" for a whole number. */
function formatSize(changeHpa: number, units: Units): string {
  const { value, unit } = pressureQuantity(Math.abs(changeHpa), units);
  return `${Number(value)} ${unit}`;
}

const formatToNearestMinute = (spanMs: number) =>
  formatSpan(Math.round(spanMs / MINUTE_MS) * MINUTE_MS);

function announceChange({ changeHpa, spanMs }: PressureJump | KnownTrend, units: Units): string {
  const verb = changeHpa < 0 ? 'fell' : 'rose';
  return `Pressure ${verb} ${formatSize(changeHpa, units)} in ${formatToNearestMinute(spanMs)}.`;
}

export function announceJump(jump: PressureJump, units: Units): string {
  const doubt = jump.isHeightKnown ? '' : ', unless you changed height';
  return `${announceChange(jump, units)} The weather may turn fast${doubt}.`;
}

export const announceTrend = (trend: KnownTrend, units: Units) =>
  `${announceChange(trend, units)} ${OUTLOOKS[trend.label]}`;

/** As "Fell 9 hPa in 10 h". */
export function describeTrend({ changeHpa, spanMs }: KnownTrend, units: Units): string {
  const span = formatToNearestMinute(spanMs);
  if (Math.abs(changeHpa) < NOISE_HPA) return `Hardly moved in ${span}`;
  return `${changeHpa < 0 ? 'Fell' : 'Rose'} ${formatSize(changeHpa, units)} in ${span}`;
}

export function explainTrend({ label, doubtHpa }: KnownTrend, units: Units): string {
  if (doubtHpa < NOISE_HPA) return OUTLOOKS[label];
  return `${OUTLOOKS[label]} GPS is unsure of your height, so the change may be off by ${formatSize(doubtHpa, units)}.`;
}

export function explainUnknownTrend({ lacks }: UnknownTrend, units: Units): string {
  const reasons = {
    barometer: 'The barometer is giving no outdoor pressure.',
    record:
      'It takes a reading with a good GPS fix from 3 to 12 h ago. Open Hypso outdoors now and then.',
    fix: 'It takes good GPS to tell the weather from a change of height.',
    sameHeight: `Your height has changed by over ${formatLength(COMPARABLE_WITHIN_M, units)}, which hides the weather’s share.`,
    sameArea: `You have travelled over ${formatDistance(SAME_WEATHER_WITHIN_M, units, 0)}, so the earlier pressure is another place’s.`,
  };
  return reasons[lacks];
}

/** As "Down 8 hPa since 20:00". */
export function describeChangeHere({ changeHpa, sinceTs }: ChangeHere, units: Units): string {
  const since = `since ${formatClock(sinceTs, units)}`;
  if (Math.abs(changeHpa) < NOISE_HPA) return `Steady ${since}`;
  return `${changeHpa < 0 ? 'Down' : 'Up'} ${formatSize(changeHpa, units)} ${since}`;
}
