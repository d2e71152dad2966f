import type { Site } from '../position';
import { AIR_PARAMETERS, airSchema, toAirForecast } from './air-answer';
import { CONDITIONS_PARAMETERS, conditionsSchema, toConditions } from './conditions-answer';
import { fetchAnswer } from './fetch-answer';
import type { ForecastSource } from './forecast-source';
import { SKY_PARAMETERS, skySchema, toHourlySky } from './sky-answer';

/** Leaves a slow mobile network 4 of the 10 seconds that the app waits. */
const TIMEOUT_MS = 6000;

/** Reads forecasts from a server that speaks the Open-Meteo API. */
export function createOpenMeteo(origin: string, timeoutMs = TIMEOUT_MS): ForecastSource {
  function urlFor({ lat, lon, elevationM }: Site, parameters: Record<string, string>): URL {
    const search = new URLSearchParams({
      latitude: String(lat),
      longitude: String(lon),
      ...(elevationM !== null && { elevation: String(elevationM) }),
      wind_speed_unit: 'ms',
      // A named zone would get one offset for the whole answer, even across a clock change.
      timezone: 'GMT',
      timeformat: 'unixtime',
      ...parameters,
    });
    return new URL(`/v1/forecast?${search.toString()}`, origin);
  }

  return {
    async conditions(site) {
      const url = urlFor(site, CONDITIONS_PARAMETERS);
      return toConditions(await fetchAnswer(url, conditionsSchema, timeoutMs));
    },

    async sky(site) {
      const url = urlFor(site, SKY_PARAMETERS);
      return toHourlySky(await fetchAnswer(url, skySchema, timeoutMs));
    },

    async air(site) {
      const url = urlFor(site, AIR_PARAMETERS);
      return toAirForecast(await fetchAnswer(url, airSchema, timeoutMs), site);
    },
  };
}
