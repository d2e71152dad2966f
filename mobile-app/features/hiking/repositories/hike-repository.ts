// The first release named the table `sessions`, and a reading's hike `sessionId`.

import { z } from 'zod';
import { defineCheckpoint, type Query, type Statement, upsert } from '@/features/shared';
import { type Hike, hikeSchema } from '../utils/hike';
import { progressSchema } from '../utils/tally';

export const progressCheckpoint = defineCheckpoint('hikeProgress', progressSchema.nullable());

export const upsertHike = (hike: Hike) => upsert('sessions', hike);

export const endOpenHikes: Statement = {
  sql: `UPDATE sessions SET state = 'ended', endTs = COALESCE(
          (SELECT MAX(ts) FROM readings WHERE sessionId = sessions.id), startTs
        ) WHERE endTs IS NULL`,
  params: [],
};

/** The risk and the nights rest on its readings, so they stay, without their positions. */
export const eraseHike = (id: string): Statement[] => [
  {
    sql: `UPDATE readings SET sessionId = NULL, lat = NULL, lon = NULL, accuracyM = NULL, speedMs = NULL
          WHERE sessionId = ?`,
    params: [id],
  },
  { sql: 'DELETE FROM sessions WHERE id = ?', params: [id] },
];

export const openHike: Query<Hike> = {
  sql: 'SELECT * FROM sessions WHERE endTs IS NULL ORDER BY startTs DESC LIMIT 1',
  params: [],
  row: hikeSchema,
};

export const endedHikes: Query<Hike> = {
  sql: 'SELECT * FROM sessions WHERE endTs IS NOT NULL ORDER BY endTs DESC',
  params: [],
  row: hikeSchema,
};

export const hikeById = (id: string): Query<Hike> => ({
  sql: 'SELECT * FROM sessions WHERE id = ?',
  params: [id],
  row: hikeSchema,
});

/** The last altitude of each step. With `MAX`, SQLite takes the altitude from that same row. */
export const hikeAltitudes = (id: string, untilTs: number, stepMs: number) => ({
  sql: `SELECT MAX(ts) AS ts, autoAltM + altOffsetM AS altitudeM FROM readings
        WHERE sessionId = ? AND readings.ts <= ?
        GROUP BY CAST(readings.ts / ? AS INTEGER) ORDER BY ts`,
  params: [id, untilTs, stepMs],
  row: z.object({ ts: z.number(), altitudeM: z.number() }),
});

/** It goes by the low end of each ±, so that a poor first reading does not pass for the summit. */
export const highestPoint = (id: string) => ({
  sql: `SELECT autoAltM + altOffsetM AS altitudeM, errorM FROM readings WHERE sessionId = ?
        ORDER BY altitudeM - errorM DESC LIMIT 1`,
  params: [id],
  row: z.object({ altitudeM: z.number(), errorM: z.number() }),
});
