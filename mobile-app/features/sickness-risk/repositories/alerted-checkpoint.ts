import { z } from 'zod';
import { defineCheckpoint } from '@/features/shared';
import type { AlertedLevel } from '../risk-slice';
import { RISK_LEVELS } from '../utils/risk';

export const alertedCheckpoint = defineCheckpoint<AlertedLevel | null>(
  'alertedRisk',
  z.object({ level: z.enum(RISK_LEVELS), reachedTs: z.number() }).nullable(),
);
