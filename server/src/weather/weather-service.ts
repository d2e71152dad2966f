import { millisecondsInMinute } from 'date-fns/constants';
import { getTimes } from 'suncalc';
import { z } from 'zod';
import { isBlank } from '../forecast/blank';
import type { Conditions } from '../forecast/forecast-source';
import { ALREADY_EXPIRED, createAnswerCache, type ExpiringAnswer } from '../http/answer-cache';
import type { Position, Site } from '../position';
import type { Sources } from '../sources';
import { latitudeText, longitudeText, numberTextBetween } from '../validation';

const MIN_ALTITUDE_M = -500;
const MAX_ALTITUDE_M = 9000;

export const weatherQuerySchema = z.object({
  lat: latitudeText,
  lon: longitudeText,
  altM: numberTextBetween(MIN_ALTITUDE_M, MAX_ALTITUDE_M).optional(),
});

interface Weather extends Position, Conditions {
  fetchedAt: string;
  sunrise: string | null;
  sunset: string | null;
  placeName: string | null;
}

/** Open-Meteo's current conditions move on every 15 minutes. */
const LIFETIME_MS = 10 * millisecondsInMinute;
const MAX_CACHED_SITES = 20_000;

/** Lets people on one slope share a forecast, and moves the temperature by less than 0.2 °C. */
const ALTITUDE_STEP_M = 50;

export function createWeatherService(sources: Sources) {
  const cachedJson = createAnswerCache(MAX_CACHED_SITES, sources.now);

  return ({ lat, lon, altM }: z.infer<typeof weatherQuerySchema>): Promise<string> => {
    const elevationM =
      altM === undefined ? null : Math.round(altM / ALTITUDE_STEP_M) * ALTITUDE_STEP_M;
    const key = `${lat},${lon},${elevationM ?? ''}`;
    return cachedJson(key, () => loadWeather(sources, { lat, lon, elevationM }));
  };
}

async function loadWeather(
  { forecast, gazetteer, now }: Sources,
  site: Site,
): Promise<ExpiringAnswer<Weather>> {
  const conditions = await forecast.conditions(site);
  const fetchedAt = new Date(now());
  const { sunrise, sunset } = getTimes(fetchedAt, site.lat, site.lon);
  const answer = {
    fetchedAt: fetchedAt.toISOString(),
    lat: site.lat,
    lon: site.lon,
    ...conditions,
    sunrise: sunrise?.toISOString() ?? null,
    sunset: sunset?.toISOString() ?? null,
    placeName: gazetteer.nearestSettlement(site)?.name ?? null,
  };
  const expiresAtMs = isBlank(conditions) ? ALREADY_EXPIRED : fetchedAt.getTime() + LIFETIME_MS;
  return { answer, expiresAtMs };
}
