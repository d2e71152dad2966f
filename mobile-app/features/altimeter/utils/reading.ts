import { z } from 'zod';
import { sqlBoolean } from '@/features/shared';
import { ALTITUDE_SOURCES } from './altitude';

export const heightSchema = z.object({
  ts: z.number(),
  /** The automatic altitude. `errorM` and `source` describe it. */
  autoAltM: z.number(),
  errorM: z.number(),
  source: z.enum(ALTITUDE_SOURCES),
  /** What a known altitude added to it. */
  altOffsetM: z.number(),
  /** The uncalibrated pressure altitude. */
  baroAltM: z.number().nullable(),
});

/** The part of a reading that says how high the phone was. */
export type Height = z.infer<typeof heightSchema>;

export const readingSchema = heightSchema.extend({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** The fix's own height, unless that was missing or frozen. */
  gpsAltM: z.number().nullable(),
  speedMs: z.number().nullable(),
  pressureHpa: z.number().nullable(),
  /** Whether a good fix checked the calibration in the minute before. */
  hasGoodFix: sqlBoolean,
  isInCabin: sqlBoolean,
});

/** What the sensors gave and the app showed at one moment. */
export type Reading = z.infer<typeof readingSchema>;

export const shownAltitudeM = ({ autoAltM, altOffsetM }: Height) => autoAltM + altOffsetM;

export const VAGUE_ERROR_M = 100;

/** A vague GPS altitude has no pressure to fall back on, so no rise can be measured from it. */
export const isVague = ({ source, errorM }: Height) => source === 'gps' && errorM > VAGUE_ERROR_M;
