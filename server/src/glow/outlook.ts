import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { getTimes } from 'suncalc';
import { summarise } from './summary';
import { bestOf, type Scene, type Sight, viewGlow, type Viewing, viewSeaOfClouds } from './viewing';

/** One sight at its best time. With these, a client can pass over what is already past. */
interface Moment {
  sight: Sight;
  pct: number;
  at: string;
  summary: string;
}

export interface DayOutlook {
  date: string;
  endsAt: string;
  seaCloudsPct: number | null;
  sunriseGlowPct: number | null;
  sunsetGlowPct: number | null;
  bestTime: string | null;
  summary: string;
  moments: Moment[];
}

const DAY_COUNT = 7;

/** A day is handled by its noon, because clocks change at night. */
const NOON_HOUR = 12;

/** Today and the six days after it, by the viewpoint's calendar and clock. */
export function weekOutlook(scene: Scene, nowMs: number): DayOutlook[] {
  const noon = setHours(startOfDay(new TZDate(nowMs, scene.timeZone)), NOON_HOUR);
  return Array.from({ length: DAY_COUNT }, (_, days) => dayOutlook(scene, addDays(noon, days)));
}

/** Sun times are for a level horizon, as almanacs give them. */
const OBSERVER_HEIGHT_M = 0;

/** Stands in for sunrise under the midnight sun. */
const POLAR_MORNING_HOUR = 6;

function dayOutlook(scene: Scene, noon: TZDate): DayOutlook {
  const minutesAheadOfUtc = -noon.getTimezoneOffset();
  const sun = getTimes(noon, scene.lat, scene.lon, OBSERVER_HEIGHT_M, minutesAheadOfUtc);
  const morning = sun.sunrise ?? setHours(noon, POLAR_MORNING_HOUR);

  const sea = sun.alwaysDown ? null : viewSeaOfClouds(scene, morning.getTime());
  const sunrise = sun.sunrise && viewGlow(scene, 'sunrise', sun.sunrise.getTime());
  const sunset = sun.sunset && viewGlow(scene, 'sunset', sun.sunset.getTime());
  const viewings = [sunrise, sunset, sea].filter((viewing) => viewing !== null);
  const best = bestOf(viewings);

  return {
    date: format(noon, 'yyyy-MM-dd'),
    endsAt: formatISO(startOfDay(addDays(noon, 1))),
    seaCloudsPct: sea?.pct ?? null,
    sunriseGlowPct: sunrise?.pct ?? null,
    sunsetGlowPct: sunset?.pct ?? null,
    bestTime: best && best.pct > 0 ? format(timeToBeThere(best, noon), 'HH:mm') : null,
    summary: summarise(best, sun),
    moments: viewings.map((viewing) => ({
      sight: viewing.sight,
      pct: viewing.pct,
      at: formatISO(timeToBeThere(viewing, noon)),
      summary: summarise(viewing, sun),
    })),
  };
}

/** The morning's colours come before the sun does. The evening's begin as it sets. */
const SUNRISE_LEAD_MS = 20 * millisecondsInMinute;

function timeToBeThere({ sight, timeMs }: Viewing, noon: TZDate): TZDate {
  const leadMs = sight === 'sunrise' ? SUNRISE_LEAD_MS : 0;
  // Near the poles the sun can rise just after midnight, and the time must stay on its own day.
  return new TZDate(Math.max(timeMs - leadMs, startOfDay(noon).getTime()), noon.timeZone);
}
