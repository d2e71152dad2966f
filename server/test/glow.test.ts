import assert from 'node:assert/strict';
import { test } from 'node:test';
import { START_MS, startApp } from './support/app';
import { allNull, hourly, sky, valleyAir } from './support/weather';

test('names the match, and gives seven days', async () => {
  const { get } = await startApp();

  const { days, ...match } = (await get('/glow?q=+rigi+')).json();

  assert.deepEqual(match, {
    destination: 'Rigi',
    region: 'SZ',
    country: 'CH',
    countryName: 'Switzerland',
    elevationM: 1798,
    timeZone: 'Europe/Zurich',
    lat: 47.0567,
    lon: 8.4853,
    fetchedAt: '2025-06-01T12:00:00.000Z',
  });
  assert.deepEqual(
    days.map((day) => day.seaCloudsPct),
    Array(7).fill(95),
  );
});

test('answers in UTF-8 JSON', async () => {
  const { get } = await startApp();

  const response = await get('/glow?q=S%C3%A4ntis');

  assert.equal(response.headers['content-type'], 'application/json; charset=utf-8');
  assert.equal(response.json().destination, 'Säntis');
});

test("reads the air in the valley, not in the summit's own cell", async () => {
  const { get, forecast } = await startApp();

  await get('/glow?q=Pilatus');

  assert.equal(forecast.air.mock.calls[0].arguments[0].name, 'Luzern');
});

test('gives a town on the valley floor no sea of clouds', async () => {
  const { get } = await startApp();

  const { days } = (await get('/glow?q=Zermatt')).json();

  assert.equal(days[0].seaCloudsPct, 0);
});

test('shares one fetch between simultaneous searches for a name, in any case', async () => {
  const { get, forecast } = await startApp();

  await Promise.all([get('/glow?q=Matterhorn'), get('/glow?q=matterhorn')]);

  assert.equal(forecast.sky.mock.callCount(), 1);
});

test('keeps a forecast for 30 minutes', async () => {
  const { get, setClock } = await startApp();
  const fetchTimes = [];

  for (const time of ['12:00', '12:29', '12:31']) {
    setClock(`2025-06-01T${time}:00Z`);
    fetchTimes.push((await get('/glow?q=Rigi')).json().fetchedAt.slice(11, 16));
  }

  assert.deepEqual(fetchTimes, ['12:00', '12:00', '12:31']);
});

test("starts a new week at the destination's midnight", async () => {
  const { get, setClock } = await startApp();
  setClock('2025-06-01T23:55:00+05:45');
  await get('/glow?q=Everest');
  setClock('2025-06-02T00:00:00+05:45');

  const { days } = (await get('/glow?q=Everest')).json();

  assert.equal(days[0].date, '2025-06-02');
});

const BLANK_COLUMN = { ...allNull(valleyAir()), layers: [] };

for (const [part, blank] of [
  ['sky', hourly(START_MS, () => allNull(sky()))],
  ['air', { groundM: 400, columns: hourly(START_MS, () => BLANK_COLUMN) }],
]) {
  test(`does not keep a week whose ${part} is all null`, async () => {
    const { get, forecast } = await startApp();
    forecast[part].mock.mockImplementationOnce(async () => blank);

    const first = (await get('/glow?q=Rigi')).json();
    const second = (await get('/glow?q=Rigi')).json();

    assert.deepEqual([first.days[0].seaCloudsPct, second.days[0].seaCloudsPct], [null, 95]);
  });
}
