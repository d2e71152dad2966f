import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { gazetteerOf, row } from './support/places';

const alps = await gazetteerOf(
  row('Mönch', 'T.PK', { ascii: 'Moench' }),
  row('Lütschental', 'P.PPL', { ascii: 'Lutschental' }),
  row('Grosser Mythen'),
  row('St. Moritz', 'P.PPL'),
  row('Creux du Van', 'T.CLF'),
  row("Château-d'Oex", 'P.PPL'),
  row('Jungfraujoch', 'T.PASS'),
  row('Piz Bernina'),
  row('Matterhorn', 'T.MT', { aka: 'Cervino,マッターホルン', admin1: 'VS' }),
  row('Zermatt', 'P.PPL', { admin1: 'VS', lat: 46.02, lon: 7.75 }),
  row('Rothorn', 'T.PK', { admin1: 'VS', lat: 46.02, lon: 7.8, elevation: 3103 }),
  row('Rothorn', 'T.PK', { admin1: 'VS', elevation: 3277 }),
  row('Rothorn', 'T.PK', { admin1: 'GR', elevation: 2789 }),
  row('Rothorn', 'T.PK', { country: 'AT', admin1: '07', elevation: 2393 }),
  row('Kanton Graubünden', 'A.ADM1', { aka: 'Grisons', admin1: 'GR' }),
  row('Switzerland', 'A.PCLI'),
  row('Republic of Austria', 'A.PCLI', { aka: 'Austria', country: 'AT' }),
);

for (const [typed, name] of [
  ['monch', 'Mönch'],
  ['MOENCH', 'Mönch'],
  ['Mo\u0308nch ', 'Mönch'],
  ['luetschental', 'Lütschental'],
  ['Großer Mythen', 'Grosser Mythen'],
  ['st moritz', 'St. Moritz'],
  ['Sankt Moritz', 'St. Moritz'],
  ['creux-du-van', 'Creux du Van'],
  ['chateau d’oex', "Château-d'Oex"],
  ['Jungfrau Joch', 'Jungfraujoch'],
  ['bernina', 'Piz Bernina'],
  ['Cervino', 'Matterhorn'],
  ['マッターホルン', 'Matterhorn'],
  ['matterh', 'Matterhorn'],
  ['Mt. Matterhorn', 'Matterhorn'],
  ['Matterhorn, Italy', 'Matterhorn'],
  ['mat', undefined],
  ['%', undefined],
  ["' OR 1=1; --", undefined],
]) {
  test(`"${typed}" finds ${name ?? 'nothing'}`, () => {
    assert.equal(alps.search(typed)?.name, name);
  });
}

for (const [typed, elevationM] of [
  ['Rothorn', 3277],
  ['Rothorn GR', 2789],
  ['Rothorn, Grisons, Switzerland', 2789],
  ['rothorn grisons switzerland', 2789],
  ['Rothorn (Austria)', 2393],
  ['Rothorn, Zermatt', 3103],
]) {
  test(`"${typed}" is the namesake of ${elevationM} m`, () => {
    assert.equal(alps.search(typed).elevationM, elevationM);
  });
}

for (const [rule, winner, loser] of [
  ['a mountain beats a hamlet', ['Rigi', 'T.MT'], ['Rigi', 'P.PPL', { population: 36 }]],
  ['a town beats a mountain', ['Rigi', 'P.PPL', { population: 10_000 }], ['Rigi', 'T.MT']],
  ['a village beats its municipality', ['Rigi', 'P.PPL'], ['Rigi', 'A.ADM3', { population: 5000 }]],
  ['a main name beats an alternate', ['Rigi', 'T.PK'], ['Kulm', 'T.PK', { aka: 'Rigi' }]],
  ['a whole name beats the end of one', ['Rigi', 'S.HUT'], ['Piz Rigi', 'T.PK']],
  ['a whole name beats the start of one', ['Rigi', 'S.HUT'], ['Rigidalstock', 'T.PK']],
  [
    'a peak with more names beats a higher one',
    ['Rigi', 'T.PK', { aka: 'Righi' }],
    ['Rigi', 'T.PK', { dem: 4000 }],
  ],
]) {
  test(rule, async () => {
    const [name, feature, details] = winner;

    const gazetteer = await gazetteerOf(
      row(...loser),
      row(name, feature, { ...details, admin1: 'SZ' }),
    );

    assert.equal(gazetteer.search('rigi').admin1, 'SZ');
  });
}

test('punctuation and query syntax around a name change nothing', () => {
  const noise = fc.string({ unit: fc.constantFrom(...'"\'%_*?;:()^-\\ \0') });

  const property = fc.property(noise, noise, (before, after) => {
    assert.equal(alps.search(`${before}Zermatt${after}`).name, 'Zermatt');
  });
  fc.assert(property, { seed: 1 });
});
