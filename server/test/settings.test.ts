import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readImportSettings, readServerSettings } from '../src/settings';

const ENV = { FORECAST_URL: 'http://127.0.0.1:8080/', PLACES_DB: 'places.db' };

test('listens on loopback and trusts no proxy by default', () => {
  const { host, port, trustedProxies } = readServerSettings(ENV);

  assert.deepEqual([host, port, trustedProxies], ['127.0.0.1', 8787, undefined]);
});

test('takes proxies by name, address and range', () => {
  const TRUST_PROXY = 'loopback, 192.0.2.1,10.0.0.0/8,2001:db8::/32';

  assert.equal(readServerSettings({ ...ENV, TRUST_PROXY }).trustedProxies, TRUST_PROXY);
});

for (const [name, fault, value, message] of [
  ['PLACES_DB', 'is blank', ' ', 'must not be empty'],
  ['FORECAST_URL', 'has no scheme', 'localhost:8080', 'must be an origin'],
  ['FORECAST_URL', 'is a bare name', 'forecast', 'must be an origin'],
  ['FORECAST_URL', 'has a path', 'http://localhost/v1/forecast', 'must be an origin'],
  ['PORT', 'is a fraction', '80.5', 'must be a whole number'],
  ['PORT', 'is too high', '70000', 'must be from 0 to 65535'],
  ['REQUESTS_PER_MINUTE', 'allows nothing', '0', 'must be over 0'],
  ['TRUST_PROXY', 'is blank', '', 'must not be empty'],
  ['TRUST_PROXY', 'counts hops', '1', 'must list your proxies'],
  ['TRUST_PROXY', 'is a switch', 'true', 'must list your proxies'],
  ['TRUST_PROXY', 'names a host', 'loopback,nginx', 'must list your proxies'],
  ['TRUST_PROXY', 'no connection comes from', '0.0.0.0', 'must list your proxies'],
]) {
  test(`refuses a ${name} that ${fault}`, () => {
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
