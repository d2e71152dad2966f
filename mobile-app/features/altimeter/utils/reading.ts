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
  /** Whether a good fix came in the minute before. */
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

/** Neither weather nor legs move the altitude this far between two samples. */
export const IMPOSSIBLE_JUMP_M = 100;

const VAGUE_ERROR_M = 100;

/** The most that a day's weather and the air's warmth can put between a rise and its pressure. */
const MOST_AIR_EFFECT = { metres: 250, share: 0.1 };

/** A vague GPS altitude has no pressure to fall back on, so no rise can be measured from it. */
export const isVague = ({ source, errorM }: Reading) => source === 'gps' && errorM > VAGUE_ERROR_M;

/**
 * How far the user went up. Firm altitudes leave the weather out of it. Any others are compared by
 * pressure, which leaves the calibration out of it.
 */
export function riseBetweenM(from: Height, to: Height): number {
  const byAltitudeM = to.altitudeM - from.altitudeM;
  if (from.source === 'gps' && to.source === 'gps') {
    return byAltitudeM - (to.altOffsetM - from.altOffsetM);
  }
  if (from.baroAltM === null || to.baroAltM === null) return byAltitudeM;

  const byPressureM = to.baroAltM - from.baroAltM;
  // Beyond this, one of the altitudes was mistyped.
  const mostGapM = MOST_AIR_EFFECT.metres + MOST_AIR_EFFECT.share * Math.abs(byPressureM);
  const areSound = isFirm(from) && isFirm(to) && Math.abs(byAltitudeM - byPressureM) <= mostGapM;
  return areSound ? byAltitudeM : byPressureM;
}
