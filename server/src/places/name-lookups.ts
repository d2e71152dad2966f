import type Database from 'libsql';
import { type Position, toCartesianKm } from '../position';
import type { Place } from './place';
import { PLACE_COLUMNS, preparePlaceQuery, SETTLEMENTS_WITHIN_RADIUS } from './place-query';
import { keyOf, type Words } from './search-key';

/** A place, with the rank of the name that found it. */
export interface Match extends Place {
  rank: number;
}

const MATCHES = `SELECT ${PLACE_COLUMNS}, rank FROM names JOIN places ON id = place_id`;

const BEST = `${MATCHES} WHERE key = :name ORDER BY rank, fame DESC LIMIT 1`;

/** `:area` is the code or a name of the place's country or region. */
const IS_IN_AREA = `(
  upper(:area) IN (country, admin1)
  OR EXISTS (
    SELECT 1 FROM areas
    WHERE areas.key = :area AND areas.country = places.country
      AND (areas.admin1 IS NULL OR areas.admin1 = places.admin1)))`;

const IN_AREA = `${MATCHES} WHERE key = :name AND ${IS_IN_AREA} ORDER BY rank, fame DESC LIMIT 1`;

/** Such as CH, VS or SCT. The table of areas holds only their names. */
const AREA_CODE = /^[a-z]{2,3}$/;

/** A peak on a border has the villages of both sides within this distance. */
const BORDER_KM = 15;

const SETTLEMENT_IN_AREA = `${SETTLEMENTS_WITHIN_RADIUS} AND ${IS_IN_AREA} LIMIT 1`;

/** Plain degrees are exact enough to tell namesakes apart. */
const NEAR = `
  ${MATCHES} WHERE key = :name AND max(abs(lat - :lat), abs(lon - :lon)) <= :withinDeg
  ORDER BY rank, abs(lat - :lat) + abs(lon - :lon) LIMIT 1`;

/** Fewer letters than this start too many names for the best of them to be the one meant. */
const MIN_PREFIX_LENGTH = 4;

/** "Matterh" is most of Matterhorn, but whoever types "Paris" does not mean Parisbüchel. */
const MIN_TYPED_SHARE = 0.7;

/** Bounds the work for a prefix that starts thousands of names. */
const MAX_PREFIX_CANDIDATES = 500;

const STARTING_WITH = `
  SELECT ${PLACE_COLUMNS} FROM places WHERE id = (
    SELECT place_id FROM (
      SELECT key, rank, fame, place_id FROM names
      WHERE key BETWEEN :prefix AND :prefix || char(0x10FFFF) LIMIT ${MAX_PREFIX_CANDIDATES})
    WHERE length(:prefix) >= ${MIN_TYPED_SHARE} * length(key)
    ORDER BY rank, fame DESC LIMIT 1)`;

export type NameLookups = ReturnType<typeof createNameLookups>;

/** The questions that a search asks of the places file. */
export function createNameLookups(db: Database.Database) {
  const best = preparePlaceQuery<Match>(db, BEST);
  const inArea = preparePlaceQuery<Match>(db, IN_AREA);
  const near = preparePlaceQuery<Match>(db, NEAR);
  const startingWith = preparePlaceQuery(db, STARTING_WITH);
  const settlementInArea = preparePlaceQuery(db, SETTLEMENT_IN_AREA);
  const areaByName = db.prepare('SELECT 1 FROM areas WHERE key = ?');

  return {
    /** By a whole name or, failing that, by its last words. */
    byName(name: Words) {
      return best({ name: keyOf(name) });
    },

    inArea(name: Words, area: Words) {
      return inArea({ name: keyOf(name), area: keyOf(area) });
    },

    near(name: Words, { lat, lon }: Position, withinDeg: number) {
      return near({ name: keyOf(name), lat, lon, withinDeg });
    },

    startingWith(start: Words) {
      const prefix = keyOf(start);
      return prefix.length >= MIN_PREFIX_LENGTH ? startingWith({ prefix }) : undefined;
    },

    mayBeArea(words: Words): boolean {
      const key = keyOf(words);
      return AREA_CODE.test(key) || areaByName.get(key) !== undefined;
    },

    /** The file has no borders, so this goes by the settlements around the position. */
    touchesArea(position: Position, area: Words): boolean {
      const around = { ...toCartesianKm(position), radiusKm: BORDER_KM };
      return settlementInArea({ ...around, area: keyOf(area) }) !== undefined;
    },
  };
}
