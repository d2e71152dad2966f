import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { value, windUnits } from './answer-parts';
import type { Conditions } from './forecast-source';

const VARIABLES = {
  temperature_2m: value,
  apparent_temperature: value,
  relative_humidity_2m: value,
  wind_speed_10m: value,
  uv_index: value,
  precipitation: value,
};

export const CONDITIONS_PARAMETERS = { current: Object.keys(VARIABLES).join(',') };

export const conditionsSchema = z.object({
  current_units: windUnits,
  current: z.object({ interval: z.number().positive(), ...VARIABLES }),
});

export function toConditions({ current }: z.infer<typeof conditionsSchema>): Conditions {
  // Precipitation is the sum over `interval` seconds, which is usually a quarter of an hour.
  const intervalsPerHour = secondsInHour / current.interval;
  return {
    tempC: current.temperature_2m,
    feelsC: current.apparent_temperature,
    humidity: current.relative_humidity_2m,
    windMs: current.wind_speed_10m,
    uvi: current.uv_index,
    precipMm: current.precipitation === null ? null : current.precipitation * intervalsPerHour,
  };
}
