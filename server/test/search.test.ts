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
  row('Matterhorn', 'T.MT', { aka: 'Cervino,マッターホルン' }),
  row('Zermatt', 'P.PPL'),
  row('Parisbüchel'),
  row('Tableten', 'P.PPL'),
);

for (const [rule, typed, name] of [
  ['an accent may be left out', 'monch', 'Mönch'],
  ['case does not matter', 'MOENCH', 'Mönch'],
  ['an accent may be a mark of its own', 'Mo\u0308nch ', 'Mönch'],
  ['an umlaut may be spelt out, though the dump does not', 'luetschental', 'Lütschental'],
  ['ß is ss', 'Großer Mythen', 'Grosser Mythen'],
  ['a dot may be left out', 'st moritz', 'St. Moritz'],
  ['"St." may be written in full', 'Sankt Moritz', 'St. Moritz'],
  ['a hyphen is a space', 'creux-du-van', 'Creux du Van'],
  ['any apostrophe will do', 'chateau d’oex', "Château-d'Oex"],
  ['one word may be typed as two', 'Jungfrau Joch', 'Jungfraujoch'],
  ["a name's last word is enough", 'bernina', 'Piz Bernina'],
  ['an alternate name counts', 'Cervino', 'Matterhorn'],
  ['another script counts', 'マッターホルン', 'Matterhorn'],
  ['most of a name is enough', 'matterh', 'Matterhorn'],
  ['an added "Mt." does no harm', 'Mt. Matterhorn', 'Matterhorn'],
]) {
  test(`${rule}: "${typed}"`, () => {
    assert.equal(alps.search(typed).name, name);
  });
}

for (const [what, typed] of [
  ['a few letters', 'mat'],
  ['a small part of a name', 'Paris'],
  ['the start of a name with words after it', 'Tablet Mountain'],
  ['a wildcard', '%'],
  ['SQL', "' OR 1=1; --"],
]) {
  test(`finds nothing for ${what}: "${typed}"`, () => {
    assert.equal(alps.search(typed), undefined);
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
