import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gazetteerOf, row } from './support/places';

const at = (lat, lon, elevation, admin1, more) => ({ lat, lon, elevation, admin1, ...more });

// Every place has a height of its own, which tells namesakes apart.
const alps = await gazetteerOf(
  row('Zermatt', 'P.PPL', at(46.02, 7.75, 1608, 'VS')),
  row('Täsch', 'P.PPL', at(46.07, 7.78, 1441, 'VS')),
  row('Matterhorn', 'T.MT', at(45.98, 7.66, 4478, 'VS', { border: 'CH,IT' })),
  row('Hörnlihütte', 'S.HUT', at(45.98, 7.68, 3260, 'VS')),
  row('Rothorn', 'T.PK', at(46.02, 7.8, 3103, 'VS')),
  row('Rothorn', 'T.PK', at(46.45, 7.97, 3277, 'VS')),
  row('Rothorn', 'T.PK', at(46.74, 9.6, 2789, 'GR')),
  row('Rothorn', 'T.PK', at(47.55, 12.62, 2393, '07', { country: 'AT' })),
  row('Grindelwald', 'P.PPL', at(46.62, 8.04, 1034, 'BE')),
  row('First', 'T.PK', at(46.66, 8.05, 2184, 'BE')),
  row('First', 'T.PK', at(46.98, 9, 2548, 'GL')),
  row('Lauterbrunnen', 'P.PPL', at(46.59, 7.91, 787, 'BE')),
  row('Mürren', 'P.PPL', at(46.56, 7.89, 1650, 'BE')),
  row('Engelberg', 'P.PPL', at(46.82, 8.4, 1015, 'OW')),
  row('Engelberg', 'T.MT', at(47.34, 7.95, 698, 'SO')),
  row('Titlis', 'T.MT', at(46.77, 8.44, 3238, 'OW')),
  row('Gadmen', 'P.PPL', at(46.74, 8.35, 1205, 'BE')),
  row('Pontresina', 'P.PPL', at(46.49, 9.9, 1822, 'GR')),
  row('Engadin', 'T.VAL', at(46.5, 10, 2370, 'GR')),
  row('Baden', 'P.PPL', at(47.47, 8.31, 381, 'AG')),
  row('Parisbüchel', 'T.PK', at(46.95, 9.3, 2350, 'SG')),
  row('Petit Mont', 'T.HLL', at(46.55, 6.63, 672, 'VD')),
  row('Roc Blanc', 'T.PK', at(46.6, 6.7, 900, 'VD')),
  row('Kanton Graubünden', 'A.ADM1', at(46.7, 9.6, 2000, 'GR', { aka: 'Grisons' })),
  row('Switzerland', 'A.PCLI'),
  row('Arosa', 'P.PPL', at(46.78, 9.68, 1775, 'GR')),
  row('Republic of Austria', 'A.PCLI', { aka: 'Austria', country: 'AT' }),
);

for (const [rule, typed, elevationM] of [
  ['a bare name is its highest peak', 'Rothorn', 3277],
  ["a region's code picks a namesake", 'Rothorn GR', 2789],
  ['a country picks a namesake', 'Rothorn (Austria)', 2393],
  ['a whole address picks a namesake', 'Rothorn, Grisons, Switzerland', 2789],
  ['an address needs no commas', 'rothorn grisons switzerland', 2789],
  ['a town picks the namesake near it', 'Rothorn, Zermatt', 3103],
  ['that town may be a lesser namesake itself', 'Titlis, Engelberg', 3238],
  ['a village and a mountain is the mountain above that village', 'Grindelwald First', 2184],
  ['that village may be a lesser namesake', 'Engelberg Titlis', 3238],
  ['a country may follow the two', 'Grindelwald-First, Switzerland', 2184],
  ['a village and one high above it is the upper', 'Lauterbrunnen Mürren', 1650],
  ['a village and one a little higher is the first', 'Täsch, Zermatt', 1441],
  ['a village and its valley is the village', 'Pontresina, Engadin', 1822],
  ['a hut and its mountain is the hut', 'Hörnlihütte Matterhorn', 3260],
  ['a peak between regions is found under the other too', 'Titlis BE', 3238],
  ['a peak that the dump puts on a border is found under both', 'Matterhorn, Italy', 4478],
]) {
  test(`${rule}: "${typed}"`, () => {
    assert.equal(alps.search(typed).elevationM, elevationM);
  });
}

for (const [what, typed] of [
  ['a city abroad that starts a name here', 'Paris, France'],
  ['a name that the given country lacks', 'Baden, Austria'],
  ['a country that was not imported', 'Baden, Germany'],
  ['an unknown region', 'Matterhorn, Nevada'],
  ['a region far from the place', 'Matterhorn, Grisons'],
  ['two places far apart', 'Baden Matterhorn'],
  ['two words that only end names', 'Mont Blanc'],
]) {
  test(`finds nothing for ${what}: "${typed}"`, () => {
    assert.equal(alps.search(typed), undefined);
  });
}
