import { z } from 'zod';
import { heightSchema } from '@/features/altimeter';
import { jsonText, type Query, sqlBoolean, type Statement, upsert } from '@/features/shared';
import type { RecordedNight } from '../utils/night';

export const allNights: Query<RecordedNight> = {
  sql: 'SELECT * FROM nights ORDER BY day',
  params: [],
  row: z.object({
    day: z.int(),
    height: jsonText.pipe(heightSchema),
    isSure: sqlBoolean,
    fromTs: z.number(),
    toTs: z.number(),
    dayHighM: z.number().nullable(),
  }),
};

/** The height may be a whole reading. Its schema leaves the position out. */
export const writeNight = (night: RecordedNight) =>
  upsert('nights', { ...night, height: JSON.stringify(heightSchema.parse(night.height)) });

export const deleteNightsBefore = (ts: number): Statement => ({
  sql: 'DELETE FROM nights WHERE toTs < ?',
  params: [ts],
});
