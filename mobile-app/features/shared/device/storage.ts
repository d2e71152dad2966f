export type SqlValue = string | number | null;

/** One connection to the app's SQLite file. A failure to open it rejects every call. */
export interface SqlDriver {
  /** Runs a script, which binds no parameters. */
  exec(script: string): Promise<void>;
  run(sql: string, params: SqlValue[]): Promise<void>;
  all(sql: string, params: SqlValue[]): Promise<unknown[]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
