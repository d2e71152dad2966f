import Database from 'libsql';
import { countryName } from '../src/places/country-name';
import { createGazetteer, type Gazetteer } from '../src/places/gazetteer';
import { createGazetteerWriter } from '../src/places/gazetteer-writer';
import type { PlaceKind, PlaceRecord } from '../src/places/place';
import { MOUNTAINS, type SamplePlace, SETTLEMENTS } from './sample-places';

/** The real search, over a few dozen places in memory. */
export function createSampleGazetteer(): Gazetteer {
  const db = new Database(':memory:');
  const { addPlace, addArea } = createGazetteerWriter(db);
  const places = [
    ...MOUNTAINS.map((sample) => toRecord(sample, 'mountain')),
    ...SETTLEMENTS.map((sample) => toRecord(sample, 'settlement')),
  ];
  places.forEach(addPlace);

  for (const country of new Set(places.map((place) => place.country))) {
    addArea({ names: [countryName(country)], country, admin1: null });
  }
  return createGazetteer(db);
}

function toRecord(sample: SamplePlace, kind: PlaceKind): PlaceRecord {
  const [names, lat, lon, elevationM, countryAndRegion, timeZone] = sample;
  const [name = '', ...alternateNames] = names.split(',');
  const [country = '', admin1 = ''] = countryAndRegion.split('-');
  const place = { name, lat, lon, elevationM, country, admin1, timeZone };
  return { ...place, kind, asciiName: name, alternateNames, population: 0 };
}
