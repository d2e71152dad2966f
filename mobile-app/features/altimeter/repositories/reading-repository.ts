import { z } from 'zod';
import { DAY_MS, insert, type Query, type Statement } from '@/features/shared';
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

/** The last reading of each step. With `MAX`, SQLite takes the other columns from that same row. */
export const readingsBetween = (fromTs: number, toTs: number, stepMs: number): Query<Reading> => ({
  sql: `SELECT * FROM readings WHERE id IN (
          SELECT id FROM (
            SELECT id, MAX(ts) FROM readings WHERE ts BETWEEN ? AND ? GROUP BY CAST(ts / ? AS INTEGER)
          )
        ) ORDER BY ts`,
  params: [fromTs, toTs, stepMs],
  row: readingSchema,
});

export const lastReadingBefore = (ts: number): Query<Reading> => ({
  sql: 'SELECT * FROM readings WHERE ts < ? ORDER BY ts DESC LIMIT 1',
  params: [ts],
  row: readingSchema,
});

/**
 * Where the newest `count` UTC days that hold a reading begin. There is no row if there are fewer.
 * It hops from day to day along the index, so it does not read the readings in between.
 */
export const startOfNewestDays = (count: number, now: number): Query<number> => ({
  sql: `WITH RECURSIVE days (count, startTs) AS (
          SELECT 0, ?
          UNION ALL
          SELECT count + 1, (SELECT MAX(ts) FROM readings WHERE ts < startTs) / ${DAY_MS} * ${DAY_MS}
          FROM days WHERE count < ?
        )
        SELECT startTs FROM days WHERE count = ? AND startTs IS NOT NULL`,
  params: [now + 1, count, count],
  row: z.object({ startTs: z.number() }).transform(({ startTs }) => startTs),
});
