import type Database from 'libsql';
import type { Place } from './place';

export const PLACE_COLUMNS =
  'name, country, admin1, lat, lon, elevation_m AS elevationM, time_zone AS timeZone';

/** Takes a centre (`x`, `y` and `z`, from `toCartesianKm`) and `radiusKm`. */
export const SETTLEMENTS_WITHIN_RADIUS = `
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

/** Gives the first row. */
type PlaceQuery<Row> = (parameters: object) => Row | undefined;

/** For a query that selects `PLACE_COLUMNS`. */
export function preparePlaceQuery<Row extends Place>(
  db: Database.Database,
  sql: string,
): PlaceQuery<Row> {
  const statement = db.prepare(sql);
  return (parameters) => statement.get(parameters) as Row | undefined;
}
