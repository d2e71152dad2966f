import { z } from 'zod';
import { jsonText } from '../utils/json-text';
import type { Query } from './database';
import { upsert } from './statements';

/** Working state, such as the calibration, that is saved in the same transaction as a reading. */
export function defineCheckpoint<Value>(name: string, schema: z.ZodType<Value>) {
  const query: Query<Value> = {
    sql: 'SELECT json FROM checkpoints WHERE name = ?',
    params: [name],
    row: z.object({ json: jsonText.pipe(schema) }).transform((row) => row.json),
  };
  const write = (value: Value) => upsert('checkpoints', { name, json: JSON.stringify(value) });
  return { query, write };
}
