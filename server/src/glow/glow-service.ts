import { TZDate } from '@date-fns/tz';
import { millisecondsInMinute } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { isWeekBlank } from '../forecast/blank';
import { ALREADY_EXPIRED, createAnswerCache, type ExpiringAnswer } from '../http/answer-cache';
import { ApiError } from '../http/api-error';
import type { Place } from '../places/place';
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
  timeZone: string;
  fetchedAt: string;
  days: DayOutlook[];
}

const MAX_CACHED_PLACES = 5000;

export function createGlowService(sources: Sources) {
  // Without this, the search would cost more than all the rest of a cached answer.
  const matches = new LRUCache<string, { place?: Place }>({
    max: MAX_CACHED_PLACES,
    memoMethod: (query) => ({ place: sources.gazetteer.search(query) }),
  });
  const cachedJson = createAnswerCache(MAX_CACHED_PLACES, sources.now);

  return ({ q }: z.infer<typeof glowQuerySchema>): Promise<string> => {
    const { place } = matches.memo(q);
    if (!place) throw new ApiError('unknown_place', 'No place of that name is known.');

    return cachedJson(`${place.name},${place.lat},${place.lon}`, () => loadGlow(sources, place));
  };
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
  place: Place,
): Promise<ExpiringAnswer<GlowForecast>> {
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
