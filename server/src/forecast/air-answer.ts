import { z } from 'zod';
import type { Site } from '../position';
import { type AnswerHour, hourlySchema, WEEK_PARAMETERS, windUnits } from './answer-parts';
import type { AirColumn, AirForecast, AirLayer } from './forecast-source';

/** From sea level to over 10 km, so that there is a level above every summit. */
const LEVELS_HPA = [1000, 975, 950, 925, 900, 850, 800, 700, 600, 500, 400, 300, 250] as const;

const VARIABLES = [
  'temperature_2m',
  'relative_humidity_2m',
  'wind_speed_10m',
  'cloud_cover_low',
  ...LEVELS_HPA.map((level) => `geopotential_height_${level}hPa` as const),
  ...LEVELS_HPA.map((level) => `temperature_${level}hPa` as const),
  ...LEVELS_HPA.map((level) => `relative_humidity_${level}hPa` as const),
] as const;

export const AIR_PARAMETERS = {
  ...WEEK_PARAMETERS,
  hourly: VARIABLES.join(','),
  // Makes the answer's `elevation` the model's own ground, and leaves the temperatures unshifted.
  elevation: 'nan',
};

export const airSchema = z.object({
  elevation: z.number().nullish(),
  hourly_units: windUnits,
  hourly: hourlySchema(VARIABLES),
});

export function toAirForecast(answer: z.infer<typeof airSchema>, site: Site): AirForecast {
  const groundM = answer.elevation ?? site.elevationM;
  const columns = new Map(answer.hourly.map((hour) => [hour.timeMs, toColumn(hour, groundM)]));
  return { groundM, columns };
}

function toColumn(hour: AnswerHour<(typeof VARIABLES)[number]>, groundM: number | null): AirColumn {
  const ground = {
    heightM: groundM,
    tempC: hour.get('temperature_2m'),
    humidityPct: hour.get('relative_humidity_2m'),
  };
  const levels = LEVELS_HPA.map((level) => ({
    heightM: hour.get(`geopotential_height_${level}hPa`),
    tempC: hour.get(`temperature_${level}hPa`),
    humidityPct: hour.get(`relative_humidity_${level}hPa`),
  }));
  // Levels under the ground carry plausible numbers, but they are extrapolated.
  const isAboveGround = ({ heightM }: AirLayer) => groundM !== null && heightM > groundM;
  const levelsAboveGround = levels.filter(isComplete).filter(isAboveGround);

  return {
    layers: isComplete(ground) ? [ground, ...levelsAboveGround] : levelsAboveGround,
    lowCloudPct: hour.get('cloud_cover_low'),
    groundWindMps: hour.get('wind_speed_10m'),
  };
}

function isComplete(layer: Record<keyof AirLayer, number | null>): layer is AirLayer {
  return layer.heightM !== null && layer.tempC !== null && layer.humidityPct !== null;
}
