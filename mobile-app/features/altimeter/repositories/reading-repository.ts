import { insert, type Query, type Statement } from '@/features/shared';
import { type Reading, readingSchema } from '../utils/reading';

export const insertReading = (reading: Reading, hikeId: string | null) =>
  insert('readings', { ...reading, sessionId: hikeId });

/** The only way in which a stored reading's altitude ever changes. */
export const zeroOffsetsSince = (ts: number): Statement => ({
  sql: 'UPDATE readings SET altOffsetM = 0 WHERE ts >= ?',
  params: [ts],
});

/** A hike's readings stay until the hike is deleted. */
export const deleteLooseReadingsBefore = (ts: number): Statement => ({
  sql: 'DELETE FROM readings WHERE sessionId IS NULL AND ts < ?',
  params: [ts],
});

const NO_LIMIT = -1;

/**
 * The last reading of each step, oldest first, or of the newest `most` steps that have one. It hops
 * back from step to step along the index, so it never reads the readings in between.
 */
export const readingsBetween = (
  fromTs: number,
  toTs: number,
  stepMs: number,
  most = NO_LIMIT,
): Query<Reading> => ({
  sql: `WITH RECURSIVE picked (id) AS (
          SELECT (SELECT id FROM readings WHERE ts BETWEEN ?1 AND ?2 ORDER BY ts DESC LIMIT 1)
          UNION ALL
          SELECT (
            SELECT id FROM readings
            WHERE ts >= ?1 AND ts < later.ts - later.ts % ?3
            ORDER BY ts DESC LIMIT 1
          )
          FROM picked JOIN readings AS later USING (id)
          LIMIT ?4
        )
        SELECT readings.* FROM picked CROSS JOIN readings USING (id) ORDER BY ts`,
  params: [fromTs, toTs, stepMs, most],
  row: readingSchema,
});

export const lastReadingBefore = (ts: number): Query<Reading> => ({
  sql: 'SELECT * FROM readings WHERE ts < ? ORDER BY ts DESC LIMIT 1',
  params: [ts],
  row: readingSchema,
});
