import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gazetteerOf, row } from './support/places';

const HERE = { lat: 60, lon: 10 };
const kmNorth = (km) => ({ lat: 60 + km / 111.2, lon: 10 });

test('the nearest settlement goes by distance, not by degrees', async () => {
  const gazetteer = await gazetteerOf(
    row('North', 'P.PPL', { lat: 60.02, lon: 10 }),
    row('East', 'P.PPL', { lat: 60, lon: 10.03 }),
  );

  assert.equal(gazetteer.nearestSettlement(HERE).name, 'East');
});

test('neither a peak nor an abandoned village is a settlement', async () => {
  const gazetteer = await gazetteerOf(
    row('Peak', 'T.PK', HERE),
    row('Ruins', 'P.PPLQ', HERE),
    row('Village', 'P.PPL', kmNorth(9.9)),
  );

  assert.equal(gazetteer.nearestSettlement(HERE).name, 'Village');
});

test('a settlement over 10 km away is not near', async () => {
  const gazetteer = await gazetteerOf(row('Village', 'P.PPL', kmNorth(10.1)));

  assert.equal(gazetteer.nearestSettlement(HERE), undefined);
});

test('the nearest settlement may lie across the date line', async () => {
  const gazetteer = await gazetteerOf(row('Waiyevo', 'P.PPL', { lat: -16.79, lon: -179.98 }));

  assert.equal(gazetteer.nearestSettlement({ lat: -16.8, lon: 179.99 }).name, 'Waiyevo');
});

test('the valley is the lowest settlement of known height within 15 km', async () => {
  const gazetteer = await gazetteerOf(
    row('Unmeasured', 'P.PPL', { ...HERE, dem: -9999 }),
    row('Alp', 'P.PPL', { ...kmNorth(1), dem: 1600 }),
    row('Valley', 'P.PPL', { ...kmNorth(14), dem: 500 }),
    row('Coast', 'P.PPL', { ...kmNorth(16), dem: 5 }),
  );

  assert.equal(gazetteer.lowestSettlement(HERE).name, 'Valley');
});
