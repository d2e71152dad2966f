import { writeFileSync } from 'node:fs';
import { scratchFile } from '../scratch-file';

export const GARBAGE = 'This is not a database. '.repeat(200);

export function damagedFile() {
  const path = scratchFile();
  writeFileSync(path, GARBAGE);
  return path;
}

/** SQLite then fails as it does on a full disk, once the pages that it has are used up. */
export const fillDisk = (app) => app.phone.sql.exec('PRAGMA max_page_count = 1');
export const freeDisk = (app) => app.phone.sql.exec('PRAGMA max_page_count = 100000');

/** SQLite then answers nothing until the returned function is called. */
export function stallStorage(app) {
  const { sql } = app.phone;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  app.phone.sql = { ...sql, exec: (script) => released.then(() => sql.exec(script)) };
  return release;
}
