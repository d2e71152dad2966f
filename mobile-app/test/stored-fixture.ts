import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSqlDriver } from '@/dev/headless/sql-driver';
import { scratchFile } from './scratch-file';

export const keyValuesOf = (format) =>
  JSON.parse(readFileSync(join(__dirname, 'fixtures', format, 'key-values.json'), 'utf8'));

/** A fixture is what a release stored. It never changes, so a test opens a copy. */
export function copyFixture(format) {
  const path = scratchFile();
  copyFileSync(join(__dirname, 'fixtures', format, 'hypso.db'), path);

  const entries = Object.entries(keyValuesOf(format)).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return { sql: openSqlDriver(path), values: new Map(entries) };
}
