import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { z } from 'zod';

/** Any value can be null, though Open-Meteo's API description says number. */
export const value = z.number().nullable();

/** Open-Meteo's default is km/h. A variable with no values has the unit "undefined". */
export const windUnits = z.object({ wind_speed_10m: z.enum(['m/s', 'undefined']) });

/** The days are UTC's. Seven local days reach at most one of them further, on either side. */
export const WEEK_PARAMETERS = { past_days: '1', forecast_days: '8' };

export interface AnswerHour<Variable> {
  timeMs: number;
  get(variable: Variable): number | null;
}

/** Turns an answer's `hourly`, which has an array for each variable, into a list of hours. */
export function hourlySchema<Variable extends string>(variables: readonly Variable[]) {
  return z
    .object({ time: z.array(z.int()).min(1) })
    .catchall(z.array(value))
    .refine((hourly) =>
      variables.every((name: string) => hourly[name]?.length === hourly.time.length),
    )
    .transform((hourly) =>
      hourly.time.map<AnswerHour<Variable>>((timeS, index) => ({
        timeMs: secondsToMilliseconds(timeS),
        get: (variable: string) => hourly[variable]?.[index] ?? null,
      })),
    );
}
