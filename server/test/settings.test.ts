import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readImportSettings, readServerSettings } from '../src/settings';

const ENV = { FORECAST_URL: 'http://127.0.0.1:8080/', PLACES_DB: 'places.db' };

test('listens on loopback and trusts no proxy by default', () => {
  const { host, port, trustedProxies } = readServerSettings(ENV);

  assert.deepEqual([host, port, trustedProxies], ['127.0.0.1', 8787, undefined]);
});

for (const [name, value, message] of [
  ['PLACES_DB', ' ', 'must not be empty'],
  ['FORECAST_URL', 'localhost:8080', 'must be an origin'],
  ['FORECAST_URL', 'forecast', 'must be an origin'],
  ['FORECAST_URL', 'http://localhost/v1/forecast', 'must be an origin'],
  ['PORT', '80.5', 'must be a whole number'],
  ['PORT', '70000', 'must be from 0 to 65535'],
  ['REQUESTS_PER_MINUTE', '0', 'must be over 0'],
]) {
  test(`refuses ${name}="${value}"`, () => {
    assert.throws(
      () => readServerSettings({ ...ENV, [name]: value }),
      new RegExp(`${name} ${message}`),
    );
  });
}

test('the importer takes exactly one dump', () => {
  assert.throws(() => readImportSettings(ENV, []), /Name one GeoNames dump/);
  assert.throws(() => readImportSettings(ENV, ['CH.txt', 'AT.txt']), /Name one GeoNames dump/);
});
