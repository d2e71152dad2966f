import { z } from 'zod';
import { hourlySchema, WEEK_PARAMETERS } from './answer-parts';
import type { Hourly, Sky } from './forecast-source';

const VARIABLES = [
  'cloud_cover_low',
  'cloud_cover_mid',
  'cloud_cover_high',
  'visibility',
  'precipitation',
] as const;

export const SKY_PARAMETERS = { ...WEEK_PARAMETERS, hourly: VARIABLES.join(',') };

export const skySchema = z.object({ hourly: hourlySchema(VARIABLES) });

export function toHourlySky({ hourly }: z.infer<typeof skySchema>): Hourly<Sky> {
  const skies: Hourly<Sky> = new Map();
  for (const hour of hourly) {
    skies.set(hour.timeMs, {
      lowCloudPct: hour.get('cloud_cover_low'),
      midCloudPct: hour.get('cloud_cover_mid'),
      highCloudPct: hour.get('cloud_cover_high'),
      visibilityM: hour.get('visibility'),
      precipMm: hour.get('precipitation'),
    });
  }
  return skies;
}
