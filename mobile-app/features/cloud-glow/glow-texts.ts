import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { selectUnits } from '@/features/settings';
import {
  createAppSelector,
  formatClock,
  formatDateTime,
  formatLength,
  selectThisMinute,
  type Units,
} from '@/features/shared';
import { selectLastGlow } from './glow-slice';
import type { GlowDay, GlowForecast, Moment, Sight } from './utils/forecast';
import { bestAhead, chanceOf, isOver, isPast, momentsOf } from './utils/moments';

export interface ChanceText {
  name: string;
  pct: number | null;
  isOver: boolean;
}

export interface DayText {
  title: string;
  tag: 'Today' | 'Past' | null;
  chances: ChanceText[];
  /** When to go, and why. A past day has neither. */
  advice?: string;
  reason?: string;
}

export interface BestMomentText extends Moment {
  name: string;
  when: string;
}

const SIGHTS: Sight[] = ['seaOfClouds', 'sunrise', 'sunset'];

const SIGHT_NAMES: Record<Sight, string> = {
  seaOfClouds: 'Sea of clouds',
  sunrise: 'Sunrise glow',
  sunset: 'Sunset glow',
};

const formatDay = (date: Date) => format(date, 'EEEE d MMMM');

/** Drops a time's offset, so that the phone prints it as the destination's clock shows it. */
const onLocalClock = ({ at }: Moment) => parseISO(at.slice(0, 'yyyy-MM-ddTHH:mm'.length));

const formatMomentTime = (moment: Moment, units: Units) =>
  formatClock(onLocalClock(moment).getTime(), units);

function describePlace(forecast: GlowForecast, units: Units): string {
  const { region, country, countryName = country, elevationM } = forecast;
  const area = region === null ? countryName : `${region}, ${countryName}`;
  return elevationM === null ? area : `${area} · ${formatLength(elevationM, units)}`;
}

function describeBestMoment(days: GlowDay[], now: number, units: Units): BestMomentText | null {
  const best = bestAhead(days, now);
  if (!best || best.pct === 0) return null;

  const when = `${formatDay(onLocalClock(best))} at ${formatMomentTime(best, units)}`;
  return { ...best, name: SIGHT_NAMES[best.sight], when };
}

function describeChances(day: GlowDay, now: number): Pick<DayText, 'title' | 'chances'> {
  const over = momentsOf(day).filter((moment) => isOver(moment, now));
  return {
    title: formatDay(parseISO(day.date)),
    chances: SIGHTS.map((sight) => ({
      name: SIGHT_NAMES[sight],
      pct: chanceOf(day, sight),
      isOver: isPast(day, now) || over.some((moment) => moment.sight === sight),
    })),
  };
}

function advise(day: GlowDay, now: number, units: Units): Pick<DayText, 'advice' | 'reason'> {
  const best = bestAhead([day], now);
  const hasBegun = momentsOf(day).some((moment) => isOver(moment, now));

  if (!best && hasBegun) return { advice: 'The best time has passed' };
  if (!best) return { advice: 'No best time', reason: day.summary };
  if (best.pct === 0) {
    return { advice: hasBegun ? 'No good time is left' : 'No best time', reason: best.summary };
  }

  const lead = hasBegun ? 'Still to come' : 'Best';
  const sight = SIGHT_NAMES[best.sight].toLowerCase();
  return { advice: `${lead}: ${sight} at ${formatMomentTime(best, units)}`, reason: best.summary };
}

/** The last forecast as it reads now: the days ahead, and then those that are past. */
export const selectForecastText = createAppSelector(
  [selectLastGlow, selectThisMinute, selectUnits],
  (last, now, units) => {
    if (!last) return null;

    const { forecast } = last;
    const daysAhead = forecast.days.filter((day) => !isPast(day, now));
    const pastDays = forecast.days.filter((day) => isPast(day, now));
    return {
      destination: forecast.destination,
      place: describePlace(forecast, units),
      fetched: `Forecast from ${formatDateTime(forecast.fetchedAt, units)}`,
      bestMoment: describeBestMoment(daysAhead, now, units),
      daysAhead: daysAhead.map<DayText>((day, index) => ({
        tag: index === 0 ? 'Today' : null,
        ...describeChances(day, now),
        ...advise(day, now, units),
      })),
      pastDays: pastDays.map<DayText>((day) => ({ tag: 'Past', ...describeChances(day, now) })),
    };
  },
);
