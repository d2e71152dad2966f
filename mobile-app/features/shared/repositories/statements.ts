import { z } from 'zod';
import type { SqlValue } from '../device';

/** One write. Repositories build them, so that several can share a transaction. */
export interface Statement {
  sql: string;
  params: SqlValue[];
}

type Row<Fields> = Record<keyof Fields, SqlValue | boolean>;

/** SQLite holds a boolean as 0 or 1. */
export const sqlBoolean = z.literal([0, 1]).transform(Boolean);

/** The row's keys are the column names. Its values are bound, never written into the SQL. */
export function insert<Fields extends Row<Fields>>(table: string, row: Fields): Statement {
  const columns = Object.keys(row);
  const values = Object.values<SqlValue | boolean>(row);
  return {
    sql: `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    params: values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  };
}

/** Updates in place. `INSERT OR REPLACE` would delete the row first, and its children with it. */
export function upsert<Fields extends Row<Fields>>(table: string, row: Fields): Statement {
  const { sql, params } = insert(table, row);
  // Setting `id`, even to itself, makes SQLite check every row that refers to it.
  const updates = Object.keys(row)
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return { sql: `${sql} ON CONFLICT DO UPDATE SET ${updates.join()}`, params };
}
