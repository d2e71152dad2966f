import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getPosition } from 'suncalc';
import type { AirColumn, ForecastSource, Hourly, Sky } from '../src/forecast/forecast-source';
import type { Site } from '../src/position';

interface Weather extends Sky {
  /** The air is saturated up to this height, and dry and warmer above it. */
  cloudTopM: number;
  windMps: number;
}

const CLEAR: Weather = {
  lowCloudPct: 0,
  midCloudPct: 0,
  highCloudPct: 3,
  visibilityM: 40_000,
  precipMm: 0,
  cloudTopM: 0,
  windMps: 2,
};

/** One kind of day after another, so that every week shows good, fair and bad cards. */
const DAYS: Weather[] = [
  { ...CLEAR, lowCloudPct: 85, highCloudPct: 14, cloudTopM: 1000, windMps: 3.4 },
  { ...CLEAR, lowCloudPct: 10, highCloudPct: 26, cloudTopM: 500, windMps: 5 },
  { ...CLEAR, lowCloudPct: 35, midCloudPct: 55, highCloudPct: 55, windMps: 7 },
  { ...CLEAR, lowCloudPct: 100, midCloudPct: 95, precipMm: 2.4, cloudTopM: 10_000, windMps: 11 },
  { ...CLEAR, lowCloudPct: 60, highCloudPct: 8, cloudTopM: 1300, windMps: 5.5 },
  CLEAR,
  { ...CLEAR, highCloudPct: 45, visibilityM: 14_000, windMps: 4 },
];

const GROUND_M = 400;
const LAYER_HEIGHTS_M = [GROUND_M, 800, 1000, 1500, 2000, 3000, 4200, 5600, 7200, 9200, 10_400];
const SEA_LEVEL_TEMP_C = 18;
const COOLING_C_PER_M = 0.0065;
const INVERSION_C = 5;
const WIND_CHILL_C_PER_MPS = 0.7;
const OVERHEAD_SUN_UVI = 10;
const SATURATED_PCT = 98;
const DRY_PCT = 48;

/** Made-up weather that depends only on the place and the time. */
export function createStandInForecast(now: () => number): ForecastSource {
  return {
    conditions(site) {
      const weather = weatherAt(site, now());
      const { tempC, humidityPct } = layerAt(weather, site.elevationM ?? GROUND_M);
      const sunDegrees = getPosition(new Date(now()), site.lat, site.lon).altitude;
      return Promise.resolve({
        tempC: Math.round(tempC),
        feelsC: Math.round(tempC - weather.windMps * WIND_CHILL_C_PER_MPS),
        humidity: humidityPct,
        windMs: weather.windMps,
        uvi: Math.round((OVERHEAD_SUN_UVI * Math.max(0, sunDegrees)) / 90),
        precipMm: weather.precipMm,
      });
    },

    sky(site) {
      return Promise.resolve(hourly(now(), (timeMs) => weatherAt(site, timeMs)));
    },

    air(site) {
      const columns = hourly(now(), (timeMs) => toColumn(weatherAt(site, timeMs)));
      return Promise.resolve({ groundM: GROUND_M, columns });
    },
  };
}

function weatherAt({ lat, lon }: Site, timeMs: number): Weather {
  // Rounding moves the weather on at local noon, so that a sunset differs from its sunrise.
  const dayNumber = Math.round(timeMs / millisecondsInDay + lon / 360);
  return DAYS[(dayNumber + Math.round(lat)) % DAYS.length] ?? CLEAR;
}

function layerAt({ cloudTopM }: Weather, heightM: number) {
  const isInCloud = heightM <= cloudTopM;
  return {
    heightM,
    tempC: SEA_LEVEL_TEMP_C - heightM * COOLING_C_PER_M - (isInCloud ? INVERSION_C : 0),
    humidityPct: isInCloud ? SATURATED_PCT : DRY_PCT,
  };
}

function toColumn(weather: Weather): AirColumn {
  return {
    layers: LAYER_HEIGHTS_M.map((heightM) => layerAt(weather, heightM)),
    lowCloudPct: weather.lowCloudPct,
    groundWindMps: weather.windMps,
  };
}

const HOURS_BEFORE_NOW = 24;
const HOURS_AFTER_NOW = 8 * 24;

function hourly<Value>(nowMs: number, valueAt: (timeMs: number) => Value): Hourly<Value> {
  const thisHour = Math.floor(nowMs / millisecondsInHour);
  const values: Hourly<Value> = new Map();
  for (let hour = thisHour - HOURS_BEFORE_NOW; hour <= thisHour + HOURS_AFTER_NOW; hour++) {
    values.set(hour * millisecondsInHour, valueAt(hour * millisecondsInHour));
  }
  return values;
}
