import { insert, type Query, type Statement } from '@/features/shared';
import { type SymptomCheck, symptomCheckSchema } from '../utils/symptoms';

/** In the order in which they were made, which a wrong clock cannot upset. */
export const allChecks: Query<SymptomCheck> = {
  sql: 'SELECT * FROM symptomChecks ORDER BY rowid',
  params: [],
  row: symptomCheckSchema,
};

export const insertCheck = (check: SymptomCheck) => insert('symptomChecks', check);

export const deleteCheckById = (id: string): Statement => ({
  sql: 'DELETE FROM symptomChecks WHERE id = ?',
  params: [id],
});

export const deleteChecksBefore = (ts: number): Statement => ({
  sql: 'DELETE FROM symptomChecks WHERE ts < ?',
  params: [ts],
});
