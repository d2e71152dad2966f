import { z } from 'zod';
import { defineCheckpoint } from '@/features/shared';
import { AIR_QUANTITIES } from '../utils/air-model';
import type { Altimeter } from '../utils/altimeter';

const quantity = z.enum(AIR_QUANTITIES);
const byQuantity = z.record(quantity, z.number());

const calibration = z.object({
  ts: z.number(),
  baroAltM: z.number(),
  air: z.object({ best: byQuantity, covariance: z.record(quantity, byQuantity) }),
  setBy: z.enum(['gps', 'user']),
  trustS: z.number(),
  disputeM: z.number(),
  settledTs: z.number().nullable(),
  runStartTs: z.number(),
  jumpM: z.number(),
});

export const calibrationCheckpoint = defineCheckpoint<
  Pick<Altimeter, 'calibration' | 'gpsCorrection' | 'cabinSeenTs'>
>(
  'calibration',
  z.object({
    calibration: calibration.nullable(),
    gpsCorrection: z.object({ altOffsetM: z.number(), ts: z.number() }).nullable(),
    cabinSeenTs: z.number().nullable(),
  }),
);
