import { insert, type Query, type Statement } from '@/features/shared';
import { type ComfortEntry, comfortEntrySchema } from '../utils/comfort';

export const insertComfortEntry = (entry: ComfortEntry) => insert('comfortEntries', entry);

export const deleteComfortEntry = (id: string): Statement => ({
  sql: 'DELETE FROM comfortEntries WHERE id = ?',
  params: [id],
});

export const allComfortEntries: Query<ComfortEntry> = {
  sql: 'SELECT * FROM comfortEntries ORDER BY rowid DESC',
  params: [],
  row: comfortEntrySchema,
};
