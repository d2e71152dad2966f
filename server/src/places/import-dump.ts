import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';
import Database from 'libsql';
import { createGazetteerWriter } from './gazetteer-writer';
import { toAreaRecord, toPlaceRecord } from './geonames-records';
import { parseRow } from './geonames-row';

export interface ImportCounts {
  lines: number;
  places: number;
}

interface ImportOptions {
  dumpPath: string;
  placesPath: string;
  onProgress?: (counts: ImportCounts) => void;
  signal?: AbortSignal;
}

const LINES_PER_PROGRESS_REPORT = 50_000;

/** Names arrive in no order, so SQLite's default of 2 MB would reread pages all the time. */
const PAGE_CACHE_KIB = 32 * 1024;

/** The encoding that keeps each byte as it is, as one character. */
const RAW_BYTES = 'latin1';

/** Builds a new places file beside the old one, and swaps it in only once it is complete. */
export async function importDump(options: ImportOptions): Promise<ImportCounts> {
  const draftPath = `${options.placesPath}.${process.pid}.draft`;
  await mkdir(dirname(draftPath), { recursive: true });
  try {
    const db = new Database(draftPath);
    const counts = await copyRows(db, options).finally(() => db.close());
    if (counts.places === 0) throw new Error(`${options.dumpPath} holds no places.`);
    await rename(draftPath, options.placesPath);
    return counts;
  } finally {
    await rm(draftPath, { force: true });
  }
}

async function copyRows(
  db: Database.Database,
  { dumpPath, onProgress, signal }: ImportOptions,
): Promise<ImportCounts> {
  // A failed draft is deleted, never rolled back, so it needs no journal.
  db.exec('PRAGMA journal_mode = OFF');
  db.exec(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  db.exec('BEGIN');
  const { addPlace, addArea } = createGazetteerWriter(db);
  let lines = 0;
  let places = 0;

  const input = createReadStream(dumpPath, { encoding: RAW_BYTES, signal });
  for await (const rawLine of createInterface({ input, crlfDelay: Infinity })) {
    lines++;
    const line = decodeUtf8(Buffer.from(rawLine, RAW_BYTES), lines);
    if (line.trim() === '') continue;

    const row = parseRow(line, lines);
    const area = toAreaRecord(row);
    if (area) addArea(area);
    const place = toPlaceRecord(row);
    if (place) {
      addPlace(place);
      places++;
    }
    if (lines % LINES_PER_PROGRESS_REPORT === 0) onProgress?.({ lines, places });
  }

  db.exec('COMMIT');
  return { lines, places };
}

/** Node by itself would read a dump in another encoding without a word, and lose its accents. */
function decodeUtf8(bytes: Buffer, lineNumber: number): string {
  if (isUtf8(bytes)) return bytes.toString();
  throw new Error(`Line ${lineNumber} is not UTF-8. Unzip the dump, and import it as it is.`);
}
