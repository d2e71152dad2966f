import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApp } from './support/app';
import { allNull, CONDITIONS } from './support/weather';

test('gives the conditions, the sun and the nearest settlement for the position asked', async () => {
  const { get } = await startApp();

  const { sunrise, sunset, ...weather } = (await get('/weather?lat=46.5582&lon=7.9811')).json();

  assert.deepEqual(weather, {
    ...CONDITIONS,
    fetchedAt: '2025-06-01T12:00:00.000Z',
    lat: 46.5582,
    lon: 7.9811,
    placeName: 'Kleine Scheidegg',
  });
  assert.match(sunrise, /^2025-06-01T03:3/);
  assert.match(sunset, /^2025-06-01T19:1/);
});

test('has no sunrise, sunset or place name on the summer pack ice', async () => {
  const { get } = await startApp();

  const { sunrise, sunset, placeName } = (await get('/weather?lat=85&lon=0')).json();

  assert.deepEqual([sunrise, sunset, placeName], [null, null, null]);
});

test('asks for a forecast of its own at each altitude, sea level included', async () => {
  const { get, forecast } = await startApp();

  for (const altitude of ['', '&altM=0', '&altM=3420']) {
    await get(`/weather?lat=46&lon=8${altitude}`);
  }

  const askedM = forecast.conditions.mock.calls.map((call) => call.arguments[0].elevationM);
  assert.deepEqual(askedM, [null, 0, 3400]);
});

test('answers from the cache with the time of the fetch', async () => {
  const { get, setClock } = await startApp();
  await get('/weather?lat=46&lon=8&altM=3410');
  setClock('2025-06-01T12:09:00Z');

  const { fetchedAt } = (await get('/weather?lon=8.00&lat=46.00&altM=3390')).json();

  assert.equal(fetchedAt, '2025-06-01T12:00:00.000Z');
});

test('fetches again after 10 minutes', async () => {
  const { get, setClock } = await startApp();
  await get('/weather?lat=46&lon=8');
  setClock('2025-06-01T12:11:00Z');

  const { fetchedAt } = (await get('/weather?lat=46&lon=8')).json();

  assert.equal(fetchedAt, '2025-06-01T12:11:00.000Z');
});

test('does not keep conditions that are all null', async () => {
  const { get, forecast } = await startApp();
  forecast.conditions.mock.mockImplementationOnce(async () => allNull(CONDITIONS));

  const first = (await get('/weather?lat=46&lon=8')).json();
  const second = (await get('/weather?lat=46&lon=8')).json();

  assert.deepEqual([first.tempC, second.tempC], [null, 2]);
});

test('keeps conditions that lack only some values', async () => {
  const { get, forecast } = await startApp();
  forecast.conditions.mock.mockImplementation(async () => ({ ...CONDITIONS, uvi: null }));

  await get('/weather?lat=46&lon=8');
  await get('/weather?lat=46&lon=8');

  assert.equal(forecast.conditions.mock.callCount(), 1);
});

test('fetches again when the clock is set back', async () => {
  const { get, setClock } = await startApp();
  await get('/weather?lat=46&lon=8');
  setClock('2025-06-01T09:00:00Z');

  const { fetchedAt } = (await get('/weather?lat=46&lon=8')).json();

  assert.equal(fetchedAt, '2025-06-01T09:00:00.000Z');
});
