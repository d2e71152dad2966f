import type Database from 'libsql';
import { type Position, toCartesianKm } from '../position';
import { createNameLookups } from './name-lookups';
import type { Place } from './place';
import { preparePlaceQuery, SETTLEMENTS_WITHIN_RADIUS } from './place-query';
import { search } from './search';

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

const NEAREST = `${SETTLEMENTS_WITHIN_RADIUS} ORDER BY distance_squared LIMIT 1`;
const LOWEST = `${SETTLEMENTS_WITHIN_RADIUS} ORDER BY elevation_m NULLS LAST LIMIT 1`;

export function createGazetteer(db: Database.Database): Gazetteer {
  const nameLookups = createNameLookups(db);
  const findNearest = preparePlaceQuery(db, NEAREST);
  const findLowest = preparePlaceQuery(db, LOWEST);

  return {
    search: (query) => search(nameLookups, query),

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
