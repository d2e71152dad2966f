import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { MINUTE_MS } from '@/features/shared';
import type { GlowDay, Moment, Sight } from './forecast';

/** A moment's time is when to be there. The sight itself goes on for about this long. */
const SIGHT_LASTS_MS = 30 * MINUTE_MS;

export function chanceOf(day: GlowDay, sight: Sight): number | null {
  const chances = {
    seaOfClouds: day.seaCloudsPct,
    sunrise: day.sunriseGlowPct,
    sunset: day.sunsetGlowPct,
  };
  return chances[sight];
}

export const isOver = (moment: Moment, now: number) =>
  now > parseISO(moment.at).getTime() + SIGHT_LASTS_MS;

/** A day saved in format 1 does not say when it ends, so the phone's midnight stands in. */
export function isPast(day: GlowDay, now: number): boolean {
  const end = day.endsAt === undefined ? addDays(parseISO(day.date), 1) : parseISO(day.endsAt);
  return now >= end.getTime();
}

/** The likeliest sight of these days that is not over yet. The first wins a tie. */
export function bestAhead(days: GlowDay[], now: number): Moment | undefined {
  const ahead = days.flatMap(momentsOf).filter((moment) => !isOver(moment, now));
  const bestPct = Math.max(...ahead.map(({ pct }) => pct));
  return ahead.find(({ pct }) => pct === bestPct);
}

export const momentsOf = (day: GlowDay): Moment[] => day.moments ?? momentsOfFormat1(day);

/** The order in which the backend settles a tie for a day's best time. */
const TIE_ORDER: Sight[] = ['sunrise', 'sunset', 'seaOfClouds'];

/** Such a day has a time for its likeliest sight alone, which is read in the phone's zone. */
function momentsOfFormat1(day: GlowDay): Moment[] {
  const pct = Math.max(...TIE_ORDER.map((sight) => chanceOf(day, sight) ?? 0));
  const sight = TIE_ORDER.find((candidate) => chanceOf(day, candidate) === pct);
  if (sight === undefined || day.bestTime === null) return [];
  return [{ sight, pct, at: `${day.date}T${day.bestTime}`, summary: day.summary }];
}
