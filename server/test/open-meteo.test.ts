import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createOpenMeteo } from '../src/forecast/open-meteo';
import { currentAnswer, hourlyAnswer, startForecastServer } from './support/forecast-server';
import { CONDITIONS } from './support/weather';

const SITE = { lat: 46.56, lon: 7.98, elevationM: 1400 };
const ANSWER_HOUR_MS = 3_600_000;
const OVER_A_MEGABYTE = ' '.repeat(1_000_001);

async function connect(t, respond, timeoutMs) {
  const { origin, queries } = await startForecastServer(t, respond);
  return { forecast: createOpenMeteo(origin, timeoutMs), queries };
}

function level(hpa, heightM, tempC, humidityPct) {
  return {
    [`geopotential_height_${hpa}hPa`]: heightM,
    [`temperature_${hpa}hPa`]: tempC,
    [`relative_humidity_${hpa}hPa`]: humidityPct,
  };
}

const heightsM = (air) => air.columns.get(ANSWER_HOUR_MS).layers.map((layer) => layer.heightM);

test("asks for the site's height, metres per second and UTC", async (t) => {
  const { forecast, queries } = await connect(t, () => currentAnswer());

  await forecast.conditions(SITE);

  const { current, ...parameters } = queries[0];
  assert.match(current, /apparent_temperature/);
  assert.deepEqual(parameters, {
    latitude: '46.56',
    longitude: '7.98',
    elevation: '1400',
    wind_speed_unit: 'ms',
    timezone: 'GMT',
    timeformat: 'unixtime',
  });
});

test('turns rain in a quarter of an hour into rain per hour', async (t) => {
  const { forecast } = await connect(t, () => currentAnswer({ precipitation: 0.3 }));

  assert.equal((await forecast.conditions(SITE)).precipMm, 1.2);
});

test('keeps a missing value missing', async (t) => {
  const missing = { wind_speed_10m: null, precipitation: null };
  const { forecast } = await connect(t, () => currentAnswer(missing, 'undefined'));

  assert.deepEqual(await forecast.conditions(SITE), {
    ...CONDITIONS,
    windMs: null,
    precipMm: null,
  });
});

test('reads the sky by the hour', async (t) => {
  const values = {
    cloud_cover_low: 10,
    cloud_cover_mid: 20,
    cloud_cover_high: 30,
    precipitation: 0,
  };
  const { forecast } = await connect(t, (query) => hourlyAnswer(query, values));

  assert.deepEqual((await forecast.sky(SITE)).get(ANSWER_HOUR_MS), {
    lowCloudPct: 10,
    midCloudPct: 20,
    highCloudPct: 30,
    visibilityM: null,
    precipMm: 0,
  });
});

test("starts the air column at the model's ground, and drops the levels under it", async (t) => {
  const ground = { temperature_2m: 8, relative_humidity_2m: 90 };
  const values = { ...ground, ...level(925, 780, 9, 99), ...level(900, 1000, 7, 80) };
  const { forecast } = await connect(t, (query) => ({
    ...hourlyAnswer(query, values),
    elevation: 900,
  }));

  assert.deepEqual(heightsM(await forecast.air(SITE)), [900, 1000]);
});

test("takes the site's height as the ground when the answer has none", async (t) => {
  const values = { ...level(900, 1000, 7, 80), ...level(850, 1500, 4, 70) };
  const { forecast } = await connect(t, (query) => hourlyAnswer(query, values));

  assert.deepEqual(heightsM(await forecast.air(SITE)), [1500]);
});

test('drops a level that lacks its humidity', async (t) => {
  const values = { ...level(850, 1500, 4, null), ...level(800, 2000, 1, 70) };
  const { forecast } = await connect(t, (query) => hourlyAnswer(query, values));

  assert.deepEqual(heightsM(await forecast.air(SITE)), [2000]);
});

test('fails with 502 on columns that are shorter than the hours', async (t) => {
  const { forecast } = await connect(t, (query) => ({
    hourly: { ...hourlyAnswer(query).hourly, time: [3600, 7200] },
  }));

  await assert.rejects(forecast.sky(SITE), { statusCode: 502 });
});

for (const [fault, respond, message] of [
  ['a refusal', (response) => response.writeHead(429).end('{"error":true}'), /status 429/],
  ['a dropped connection', (response) => response.destroy(), /could not be reached/],
  ['a large answer, before its end', (response) => response.write(OVER_A_MEGABYTE), /over 1 MB/],
  [
    'a small answer that unzips to a large one',
    (response) => response.setHeader('content-encoding', 'gzip').end(gzipSync(OVER_A_MEGABYTE)),
    /over 1 MB/,
  ],
  ['an empty body', (response) => response.end(), /broken JSON/],
  [
    'JSON that breaks off',
    (response) => response.end('{"current":Unexpected error'),
    /broken JSON/,
  ],
  [
    'wind in km/h',
    (response) => response.end(JSON.stringify(currentAnswer({}, 'km/h'))),
    /current_units.wind_speed_10m/,
  ],
]) {
  test(`fails with 502 on ${fault}`, async (t) => {
    const { forecast } = await connect(t, (_, response) => void respond(response));

    await assert.rejects(forecast.conditions(SITE), { statusCode: 502, message });
  });
}

for (const [fault, respond] of [
  ['no answer', () => {}],
  ['a body that stalls', (response) => response.write('{"current":')],
]) {
  test(`fails with 504 on ${fault}`, async (t) => {
    const { forecast } = await connect(t, (_, response) => void respond(response), 100);

    await assert.rejects(forecast.conditions(SITE), { statusCode: 504 });
  });
}
