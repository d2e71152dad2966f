import type Database from 'libsql';
import { toCartesianKm } from '../position';
import type { AreaRecord, PlaceRecord } from './place';
import { fame, rankedKeys } from './ranking';
import { SCHEMA } from './schema';
import { searchKey } from './search-key';

/** Makes the tables in an empty database, and returns the functions that fill them. */
export function createGazetteerWriter(db: Database.Database) {
  db.exec(SCHEMA);
  const insertPlace = db.prepare(`
    INSERT INTO places (name, country, admin1, lat, lon, elevation_m, time_zone)
    VALUES (?, ?, ?, ?, ?, ?, ?)`);
  const insertName = db.prepare('INSERT INTO names VALUES (?, ?, ?, ?)');
  const insertArea = db.prepare('INSERT INTO areas VALUES (?, ?, ?)');
  const insertSettlement = db.prepare('INSERT INTO settlements VALUES (?, ?, ?, ?, ?, ?, ?)');

  function addPlace(place: PlaceRecord): void {
    const { name, country, admin1, lat, lon, elevationM, timeZone } = place;
    const inserted = insertPlace.run(name, country, admin1, lat, lon, elevationM, timeZone);
    const id = inserted.lastInsertRowid;

    for (const [key, rank] of rankedKeys(place)) insertName.run(key, rank, fame(place), id);

    if (place.kind === 'settlement') {
      // The index holds boxes, so a point is a box with no size.
      const { x, y, z } = toCartesianKm(place);
      insertSettlement.run(id, x, x, y, y, z, z);
    }
  }

  function addArea({ names, country, admin1 }: AreaRecord): void {
    for (const key of new Set(names.map(searchKey))) insertArea.run(key, country, admin1);
  }

  return { addPlace, addArea };
}
