import { TZDate } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { z } from 'zod';
import { isWeekBlank } from '../forecast/blank';
import { ALREADY_EXPIRED, createAnswerCache, type ExpiringAnswer } from '../http/answer-cache';
import { ApiError } from '../http/api-error';
import { countryName } from '../places/country-name';
import type { Site } from '../position';
import type { Sources } from '../sources';
import { requiredText } from '../validation';
import { type DayOutlook, weekOutlook } from './outlook';

const MAX_QUERY_LENGTH = 100;

export const glowQuerySchema = z.object({
  q: requiredText.max(MAX_QUERY_LENGTH, `must have at most ${MAX_QUERY_LENGTH} characters`),
});

interface GlowForecast extends Site {
  destination: string;
  region: string | null;
  country: string;
  countryName: string;
  timeZone: string;
  fetchedAt: string;
  days: DayOutlook[];
}

const MAX_CACHED_SEARCHES = 5000;

export function createGlowService(sources: Sources) {
  const cachedJson = createAnswerCache(MAX_CACHED_SEARCHES, sources.now);

  return ({ q }: z.infer<typeof glowQuerySchema>): Promise<string> =>
    cachedJson(q.toLowerCase(), () => loadGlow(sources, q));
}

/** Weather models are run again every few hours. */
const LIFETIME_MS = 30 * millisecondsInMinute;

/** A week also expires at the destination's midnight, so that it never starts on yesterday. */
function expiryMs(fetchedAtMs: number, timeZone: string): number {
  const midnight = endOfDay(new TZDate(fetchedAtMs, timeZone));
  return Math.min(fetchedAtMs + LIFETIME_MS, midnight.getTime());
}

/** A code such as "VS" or "CO" tells a reader where a place is. GeoNames' own numbers do not. */
const READABLE_REGION = /^[A-Z]+$/;

async function loadGlow(
  { forecast, gazetteer, now }: Sources,
  query: string,
): Promise<ExpiringAnswer<GlowForecast>> {
  const place = gazetteer.search(query);
  if (!place) throw new ApiError('unknown_place', 'No place of that name is known.');

  // The weather model has no real air under a summit's own cell, so that is read in the valley.
  const valley = gazetteer.lowestSettlement(place);
  const [skies, air] = await Promise.all([forecast.sky(place), forecast.air(valley ?? place)]);
  const nowMs = now();
  const scene = {
    ...place,
    viewpointM: place.elevationM,
    valleyM: valley?.elevationM ?? air.groundM,
    skies,
    valleyAir: air.columns,
  };

  const answer = {
    destination: place.name,
    region: READABLE_REGION.test(place.admin1) ? place.admin1 : null,
    country: place.country,
    countryName: countryName(place.country),
    elevationM: place.elevationM,
    timeZone: place.timeZone,
    lat: place.lat,
    lon: place.lon,
    fetchedAt: new Date(nowMs).toISOString(),
    days: weekOutlook(scene, nowMs),
  };
  const expiresAtMs = isWeekBlank(skies, air) ? ALREADY_EXPIRED : expiryMs(nowMs, place.timeZone);
  return { answer, expiresAtMs };
}
