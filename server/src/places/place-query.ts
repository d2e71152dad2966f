import type Database from 'libsql';
import type { Place } from './place';

export const PLACE_COLUMNS =
  'name, country, admin1, lat, lon, elevation_m AS elevationM, time_zone AS timeZone';

/** For a query that selects `PLACE_COLUMNS`. The function that it returns gives the first row. */
export function preparePlaceQuery(db: Database.Database, sql: string) {
  const statement = db.prepare(sql);
  return (parameters: object) => statement.get(parameters) as Place | undefined;
}
