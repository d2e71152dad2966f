import { z } from 'zod';
import { defineCheckpoint, type Fix } from '@/features/shared';

const fixSchema = z.object({
  ts: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().nullable(),
  altitudeM: z.number().nullable(),
  altitudeAccuracyM: z.number().nullable(),
  speedMs: z.number().nullable(),
});

/** Lets an SOS give the last known position after a restart with no sky in view. */
export const fixCheckpoint = defineCheckpoint<Fix | null>('fix', fixSchema.nullable());
