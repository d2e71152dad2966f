import { z } from 'zod';
import { defineCheckpoint, type Query, type Statement, upsert } from '@/features/shared';
import { progressSchema } from '../utils/hike';
import { type Session, sessionSchema } from '../utils/session';

export const progressCheckpoint = defineCheckpoint('hikeProgress', progressSchema);

export const writeSession = (session: Session) => upsert('sessions', session);

/** Its readings go with it. */
export const deleteSession = (id: string): Statement => ({
  sql: 'DELETE FROM sessions WHERE id = ?',
  params: [id],
});

export const openSession: Query<Session> = {
  sql: 'SELECT * FROM sessions WHERE endTs IS NULL ORDER BY startTs DESC LIMIT 1',
  params: [],
  row: sessionSchema,
};

export const endedSessions: Query<Session> = {
  sql: 'SELECT * FROM sessions WHERE endTs IS NOT NULL ORDER BY endTs DESC',
  params: [],
  row: sessionSchema,
};

/** The last altitude of each step. With `MAX`, SQLite takes the altitude from that same row. */
export const sessionAltitudes = (id: string, stepMs: number) => ({
  sql: `SELECT MAX(ts) AS ts, autoAltM + altOffsetM AS altitudeM FROM readings WHERE sessionId = ?
        GROUP BY CAST(readings.ts / ? AS INTEGER) ORDER BY ts`,
  params: [id, stepMs],
  row: z.object({ ts: z.number(), altitudeM: z.number() }),
});

export const sessionById = (id: string): Query<Session> => ({
  sql: 'SELECT * FROM sessions WHERE id = ?',
  params: [id],
  row: sessionSchema,
});
