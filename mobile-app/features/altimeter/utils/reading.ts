import { z } from 'zod';
import { sqlBoolean } from '@/features/shared';
import { ALTITUDE_SOURCES } from './altitude';

export const readingSchema = z.object({
  ts: z.number(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  gpsAltM: z.number().nullable(),
  speedMs: z.number().nullable(),
  pressureHpa: z.number().nullable(),
  baroAltM: z.number().nullable(),
  altitudeM: z.number(),
  errorM: z.number(),
  source: z.enum(ALTITUDE_SOURCES),
  altOffsetM: z.number(),
  settledTs: z.number().nullable(),
  /** Whether a good fix checked the calibration in the minute before. */
  hasGoodFix: sqlBoolean,
  isInCabin: sqlBoolean,
});

/** What the sensors gave and the app showed at one moment. */
export type Reading = z.infer<typeof readingSchema>;

export type Height = Pick<
  Reading,
  'altitudeM' | 'baroAltM' | 'source' | 'altOffsetM' | 'settledTs'
>;

/** Whether the altitude stands on its own, or may yet be moved by a calibration. */
export const isFirm = (height: Height) => height.settledTs !== null || height.source === 'gps';

/**
 * How far the user went up. Firm altitudes leave the weather out of it. Any others are compared by
 * pressure, which leaves the calibration out of it.
 */
export function riseBetweenM(from: Height, to: Height): number {
  const areFirm = isFirm(from) && isFirm(to);
  if (!areFirm && from.baroAltM !== null && to.baroAltM !== null)
    return to.baroAltM - from.baroAltM;

  const areFromGps = from.source === 'gps' && to.source === 'gps';
  return to.altitudeM - from.altitudeM - (areFromGps ? to.altOffsetM - from.altOffsetM : 0);
}
