import type { SqlDriver } from '@/features/shared';
import Database from 'libsql';

/** Real SQLite for Node. The path may be ":memory:". */
export function openSqlDriver(path: string): SqlDriver {
  const connection = new Database(path);
  // libsql frees a statement only when the garbage collector gets to it, so they are reused.
  const statements = new Map<string, Database.Statement>();

  function prepare(sql: string) {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  // Starting from a promise turns what libsql throws into a rejection, as on the phone.
  const soon = Promise.resolve();
  return {
    exec: (script) => soon.then(() => void connection.exec(script)),
    run: (sql, params) => soon.then(() => void prepare(sql).run(params)),
    all: (sql, params) => soon.then(() => prepare(sql).all(params)),
  };
}
