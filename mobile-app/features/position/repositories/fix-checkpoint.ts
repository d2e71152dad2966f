import { z } from 'zod';
import { defineCheckpoint, type Fix } from '@/features/shared';

/** Only the position is read back. An old fix's height and speed say nothing of the present. */
const lastFixSchema = z
  .object({ ts: z.number(), lat: z.number(), lon: z.number(), accuracyM: z.number().nullable() })
  .transform((position) => ({
    ...position,
    altitudeM: null,
    altitudeAccuracyM: null,
    speedMps: null,
  }));

/** Lets an SOS give the last known position after a restart with no sky in view. */
export const fixCheckpoint = defineCheckpoint<Fix | null>('fix', lastFixSchema.nullable());
