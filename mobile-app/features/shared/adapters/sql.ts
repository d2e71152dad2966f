import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver } from '@/features/shared/device';

const DATABASE_FILE = 'hypso.db';

let connection: Promise<SQLiteDatabase> | undefined;

/** A failed opening is not retried: a later connection would lack the pragmas and migrations. */
function connect(): Promise<SQLiteDatabase> {
  connection ??= openDatabaseAsync(DATABASE_FILE);
  return connection;
}

export const sql: SqlDriver = {
  async exec(script) {
    const database = await connect();
    await database.execAsync(script);
  },

  async run(statement, params) {
    const database = await connect();
    await database.runAsync(statement, params);
  },

  async all(query, params) {
    const database = await connect();
    return database.getAllAsync(query, params);
  },
};
