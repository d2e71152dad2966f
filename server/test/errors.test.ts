import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOpenMeteo } from '../src/forecast/open-meteo';
import { startApp } from './support/app';
import { startForecastServer } from './support/forecast-server';

for (const [url, message] of [
  ['/weather?lon=8', 'lat is required.'],
  ['/weather?lat=&lon=8', 'lat must not be empty.'],
  ['/weather?lat=north&lon=8', 'lat must be a number.'],
  ['/weather?lat=1&lat=2&lon=8', 'lat must be given once.'],
  ['/weather?lat=91&lon=8', 'lat must be from -90 to 90.'],
  ['/weather?lat=46&lon=181', 'lon must be from -180 to 180.'],
  ['/weather?lat=46&lon=8&altM=', 'altM must not be empty.'],
  ['/weather?lat=46&lon=8&altM=9001', 'altM must be from -500 to 9000.'],
  ['/glow', 'q is required.'],
  ['/glow?q=%20', 'q must not be empty.'],
  [`/glow?q=${'a'.repeat(101)}`, 'q must have at most 100 characters.'],
  ['/%zz', 'The request is malformed.'],
]) {
  test(`answers 400: ${message}`, async () => {
    const { get } = await startApp();

    const response = await get(url);

    assert.equal(response.statusCode, 400);
    assert.deepEqual(response.json(), { error: 'bad_request', message });
  });
}

test('tells an unknown place from an unknown route', async () => {
  const { get } = await startApp();

  const place = await get('/glow?q=Atlantis');
  const route = await get('/glows?q=Rigi');

  assert.deepEqual([place.statusCode, place.json().error], [404, 'unknown_place']);
  assert.deepEqual([route.statusCode, route.json().error], [404, 'not_found']);
});

test('logs nothing for an answer, a bad request or a 404', async () => {
  const { get, logLines } = await startApp();

  for (const url of ['/glow?q=Rigi', '/weather?lat=46.56', '/glow?q=Atlantis', '/Rigi', '/%zz']) {
    await get(url);
  }

  assert.deepEqual(logLines, []);
});

test('logs a refused forecast without the position that the refusal quotes', async (t) => {
  const { origin } = await startForecastServer(t, (query, response) => {
    response.statusCode = 400;
    return { error: true, reason: `No data for ${query.latitude}` };
  });
  const { get, logLines } = await startApp({ forecast: createOpenMeteo(origin) });

  const response = await get('/weather?lat=46.56&lon=7.98');

  assert.equal(response.statusCode, 502);
  assert.match(logLines.join(), /status 400/);
  assert.doesNotMatch(logLines.join(), /46\.56|7\.98/);
});

test("logs a bug's stack, but neither logs nor sends its message", async () => {
  const sky = (place) => Promise.reject(new TypeError(`Cannot read\n${place.name}`));
  const { get, logLines } = await startApp({ forecast: { sky } });

  const response = await get('/glow?q=Rigi');

  assert.equal(response.statusCode, 500);
  assert.match(logLines.join(), /TypeError.*errors\.test\.ts/);
  assert.doesNotMatch(logLines.join() + response.body, /Rigi/);
});
