import type Database from 'libsql';
import type { Place } from './place';
import { PLACE_COLUMNS, preparePlaceQuery } from './place-query';
import { readQuery } from './query-readings';
import { searchKey, searchWords } from './search-key';

const BY_NAME = `
  SELECT ${PLACE_COLUMNS} FROM names JOIN places ON id = place_id
  WHERE key = :name AND (
    :area IS NULL
    OR upper(:area) IN (country, admin1)
    OR EXISTS (
      SELECT 1 FROM areas
      WHERE areas.key = :area AND areas.country = places.country
        AND (areas.admin1 IS NULL OR areas.admin1 = places.admin1)))
  ORDER BY rank, fame DESC LIMIT 1`;

/** About 30 km. Plain degrees are exact enough to tell namesakes apart. */
const NEARBY_DEG = 0.3;

const BY_NAME_NEAR = `
  SELECT ${PLACE_COLUMNS} FROM names JOIN places ON id = place_id
  WHERE key = :name AND max(abs(lat - :lat), abs(lon - :lon)) <= ${NEARBY_DEG}
  ORDER BY rank, abs(lat - :lat) + abs(lon - :lon) LIMIT 1`;

/** Fewer letters than this start too many names for the best of them to be the one meant. */
const MIN_PREFIX_LENGTH = 4;

/** Bounds the work for a prefix that starts thousands of names. */
const MAX_PREFIX_CANDIDATES = 500;

const BY_PREFIX = `
  SELECT ${PLACE_COLUMNS} FROM places WHERE id = (
    SELECT place_id FROM (
      SELECT rank, fame, place_id FROM names
      WHERE key BETWEEN :prefix AND :prefix || char(0x10FFFF) LIMIT ${MAX_PREFIX_CANDIDATES})
    ORDER BY rank, fame DESC LIMIT 1)`;

/** Lookups from the surest to the loosest. Each runs only if those before it found nothing. */
type Attempts = Generator<Place | undefined>;

export function createSearch(db: Database.Database) {
  const findByName = preparePlaceQuery(db, BY_NAME);
  const findByNameNear = preparePlaceQuery(db, BY_NAME_NEAR);
  const findByPrefix = preparePlaceQuery(db, BY_PREFIX);
  const findArea = db.prepare('SELECT 1 FROM areas WHERE key = ?');

  function* wholeNameAttempts(query: string): Attempts {
    const readings = readQuery(query);

    // "Rigi", or "Rothorn, Valais"
    for (const reading of readings) yield findByName(reading);

    // "Pilatus, Lucerne": near the town, though in another canton
    for (const { name, area } of readings) {
      const landmark = area && findByName({ name: area, area: null });
      if (landmark) yield findByNameNear({ name, lat: landmark.lat, lon: landmark.lon });
    }
  }

  /** Drops what follows a comma or, with no comma, the name of a country or region at the end. */
  function withoutArea(query: string): string {
    if (query.includes(',')) return query.slice(0, query.indexOf(','));
    const words = searchWords(query);
    const areaStart = words.findIndex((_, start) => findArea.get(words.slice(start).join('')));
    return areaStart > 0 ? words.slice(0, areaStart).join(' ') : query;
  }

  function* attempts(query: string): Attempts {
    yield* wholeNameAttempts(query);

    // "Matterhorn, Italy": GeoNames files a peak on a border under one country
    const name = withoutArea(query);
    if (name !== query) yield* wholeNameAttempts(name);

    // "Matterh"
    const prefix = searchKey(name);
    if (prefix.length >= MIN_PREFIX_LENGTH) yield findByPrefix({ prefix });
  }

  return (query: string): Place | undefined => {
    for (const place of attempts(query)) if (place) return place;
    return undefined;
  };
}
