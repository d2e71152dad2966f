import { pathToFileURL } from 'node:url';
import Database from 'libsql';
import { FORMAT_VERSION } from './schema';

/** Opens a file that `importDump` wrote, for reading only. */
export function openPlacesFile(path: string): Database.Database {
  try {
    // libsql ignores its `readonly` and `fileMustExist` options, but passes SQLite's URIs on.
    const db = new Database(`${pathToFileURL(path).href}?mode=ro`);
    const [version] = db.prepare('PRAGMA user_version').pluck().all();
    if (version !== FORMAT_VERSION) throw new Error(`The format is ${String(version)}.`);
    return db;
  } catch (cause) {
    throw new Error(
      `${path} is missing, unreadable or not a places file of this version. ` +
        'Make it with: npm run import-places -w server -- FILE.txt',
      { cause },
    );
  }
}
