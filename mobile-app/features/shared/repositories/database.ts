import { z } from 'zod';
import type { SqlDriver, SqlValue } from '../device';
import { createSerialQueue } from '../utils/serial-queue';
import { MIGRATIONS } from './migrations';
import type { Statement } from './statements';

/** One read, with the shape of its rows. */
export interface Query<Row> {
  sql: string;
  params: SqlValue[];
  row: z.ZodType<Row>;
}

export interface Database {
  read(sql: string, params: SqlValue[]): Promise<unknown[]>;
  /** Writes all of the statements or none. */
  write(statements: Statement[]): Promise<void>;
}

const versionRows = z.tuple([z.object({ user_version: z.number() })]);

async function inTransaction(driver: SqlDriver, work: () => Promise<void>) {
  await driver.exec('BEGIN');
  try {
    await work();
    await driver.exec('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this fails too. The first error matters.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(driver: SqlDriver) {
  await driver.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');

  const [{ user_version: version }] = versionRows.parse(
    await driver.all('PRAGMA user_version', []),
  );
  if (version > MIGRATIONS.length) throw new Error('A newer release wrote this database.');

  for (const [step, script] of MIGRATIONS.slice(version).entries()) {
    await inTransaction(driver, () =>
      driver.exec(`${script} PRAGMA user_version = ${version + step + 1}`),
    );
  }
}

/** Jobs run one at a time, because a transaction takes in whatever else uses its connection. */
export function openDatabase(driver: SqlDriver): Database {
  let isMigrated = false;
  const inTurn = createSerialQueue();

  function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    return inTurn(async () => {
      if (!isMigrated) await migrate(driver);
      isMigrated = true;
      return job();
    });
  }

  async function runAll(statements: Statement[]) {
    for (const { sql, params } of statements) await driver.run(sql, params);
  }

  return {
    read: (sql, params) => enqueue(() => driver.all(sql, params)),
    write: (statements) => enqueue(() => inTransaction(driver, () => runAll(statements))),
  };
}
