import type Database from 'libsql';
import { type Position, toCartesianKm } from '../position';
import type { Place } from './place';
import { PLACE_COLUMNS, preparePlaceQuery } from './place-query';
import { createSearch } from './search';

export interface Gazetteer {
  /** The place that someone who typed this most likely means. */
  search(query: string): Place | undefined;
  nearestSettlement(position: Position): Place | undefined;
  /** The lowest settlement around, which is where the valley floor is. */
  lowestSettlement(position: Position): Place | undefined;
}

/** Tried in turn, so that a crowded region costs no more than an empty one. The last is "near". */
const NEAREST_RADII_KM = [1, 3, 10];

/** About as far as the valleys that fill the view from a summit. */
const VALLEY_RADIUS_KM = 15;

const SETTLEMENTS_WITHIN_RADIUS = `
  SELECT ${PLACE_COLUMNS} FROM (
    SELECT place_id,
      (min_x - :x) * (min_x - :x) + (min_y - :y) * (min_y - :y) + (min_z - :z) * (min_z - :z)
        AS distance_squared
    FROM settlements
    WHERE max_x >= :x - :radiusKm AND min_x <= :x + :radiusKm
      AND max_y >= :y - :radiusKm AND min_y <= :y + :radiusKm
      AND max_z >= :z - :radiusKm AND min_z <= :z + :radiusKm)
  JOIN places ON id = place_id
  WHERE distance_squared <= :radiusKm * :radiusKm`;

const NEAREST = `${SETTLEMENTS_WITHIN_RADIUS} ORDER BY distance_squared LIMIT 1`;
const LOWEST = `${SETTLEMENTS_WITHIN_RADIUS} ORDER BY elevation_m NULLS LAST LIMIT 1`;

export function createGazetteer(db: Database.Database): Gazetteer {
  const findNearest = preparePlaceQuery(db, NEAREST);
  const findLowest = preparePlaceQuery(db, LOWEST);

  return {
    search: createSearch(db),

    nearestSettlement(position) {
      for (const radiusKm of NEAREST_RADII_KM) {
        const place = findNearest({ ...toCartesianKm(position), radiusKm });
        if (place) return place;
      }
      return undefined;
    },

    lowestSettlement(position) {
      return findLowest({ ...toCartesianKm(position), radiusKm: VALLEY_RADIUS_KM });
    },
  };
}
